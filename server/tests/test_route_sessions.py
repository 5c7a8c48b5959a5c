from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from inspect import get_annotations, isasyncgenfunction

import pytest
from fastapi import Request
from sqlalchemy import event, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.auth.dependencies import authenticate_caller
from farelane.companies.models import User
from farelane.runtime import open_read_session
from tests.routes import CONTEXT_BY_ROUTE


def collect_session_providers(dependant):
    """Authentication releases its session unless the route shares it."""
    dependencies = [item for item in dependant.dependencies if item.call is not authenticate_caller]
    providers = set().union(*map(collect_session_providers, dependencies))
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


async def test_list_request_checks_out_one_connection(admin, engine):
    checkouts = []

    def record_checkout(*arguments):
        checkouts.append(arguments)

    event.listen(engine.sync_engine, "checkout", record_checkout)
    await admin.get_json("/orders")
    event.remove(engine.sync_engine, "checkout", record_checkout)

    assert len(checkouts) == 1


async def test_read_session_refuses_an_update_statement(server):
    async with server.runtime.read_sessions() as session:
        with pytest.raises(RuntimeError, match="only SELECT"):
            await session.execute(update(User).values(name="Changed"))


async def test_read_session_refuses_a_flush(server, admin):
    async with server.runtime.read_sessions() as session:
        (await session.scalar(select(User))).name = "Changed"
        with pytest.raises(RuntimeError, match="only SELECT"):
            await session.flush()


async def test_transaction_rolls_back_on_a_read_sessions_connection(server, admin):
    """The pool hands out the connection that was returned last, which must have left autocommit mode."""
    async with server.runtime.read_sessions() as session:
        name = await session.scalar(select(User.name))
    async with server.runtime.sessions() as session:
        await session.execute(update(User).values(name="Changed"))
        await session.rollback()

        assert await session.scalar(select(User.name)) == name


async def test_read_session_refuses_a_changed_model(server, admin):
    with pytest.raises(RuntimeError, match="only SELECT"):
        async with asynccontextmanager(open_read_session)(
            Request({"type": "http", "app": server.app})
        ) as session:
            (await session.scalar(select(User))).name = "Changed"
