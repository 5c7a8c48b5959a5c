from collections.abc import AsyncIterator
from inspect import get_annotations, isasyncgenfunction

from sqlalchemy.ext.asyncio import AsyncSession

from tests.routes import CONTEXT_BY_ROUTE


def collect_session_providers(dependant):
    providers = set().union(*map(collect_session_providers, dependant.dependencies))
    call = dependant.call
    if isasyncgenfunction(call) and get_annotations(call)["return"] == AsyncIterator[AsyncSession]:
        providers.add(call)
    return providers


def test_no_route_depends_on_two_sessions():
    """Requests that each hold one connection and wait for a second can exhaust the pool."""
    session_count_by_route = {
        route: len(collect_session_providers(context.dependant))
        for route, context in CONTEXT_BY_ROUTE.items()
    }

    assert session_count_by_route["GET /home"] == 1
    assert [route for route, count in session_count_by_route.items() if count > 1] == []
