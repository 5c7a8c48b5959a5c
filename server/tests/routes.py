"""The app's routes, for the tests that cover every one of them."""

import re

from fastapi.routing import iter_route_contexts

from farelane.api import create_api

API = create_api()
# By "METHOD /path". Unlike the OpenAPI document, this includes routes that are hidden from the schema.
CONTEXT_BY_ROUTE = {
    f"{method} {context.path}": context
    for context in iter_route_contexts(API.routes)
    for method in sorted(context.methods or ["GET"])
}
ROUTES = sorted(CONTEXT_BY_ROUTE)


def list_path_parameters(route):
    return re.findall(r"{(\w+)}", route)
