"""Prints the OpenAPI document: `python -m dev.openapi`."""

import json

from farelane.api import create_api

print(json.dumps(create_api().openapi(), indent=2))
