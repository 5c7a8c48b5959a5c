from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from sqlalchemy.ext.asyncio import async_sessionmaker
from starlette.types import Lifespan

from farelane.api import create_api
from farelane.core.connections import create_database_engine, create_read_sessions
from farelane.core.job_monitor import JobMonitor
from farelane.core.tokens import TokenSigner
from farelane.core.topics import TopicBroker
from farelane.runtime import Dependencies, Runtime
from farelane.scheduler import run_scheduler
from farelane.settings import Settings


def create_runtime(settings: Settings, dependencies: Dependencies) -> Runtime:
    engine = create_database_engine(settings.database_url)
    return Runtime(
        settings=settings,
        dependencies=dependencies,
        engine=engine,
        probe_engine=create_database_engine(settings.database_url, pool_size=1, max_overflow=0),
        sessions=async_sessionmaker(engine, expire_on_commit=False),
        read_sessions=create_read_sessions(engine),
        token_signer=TokenSigner(settings.token_private_key.get_secret_value()),
        topic_broker=TopicBroker(settings.database_url),
        job_monitor=JobMonitor(),
    )


@asynccontextmanager
async def run_background_work(app: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = app.state.runtime
    try:
        async with runtime.topic_broker.run_listener(), run_scheduler(runtime):
            yield
    finally:
        await runtime.close_connections()


def create_app(
    settings: Settings, dependencies: Dependencies, lifespan: Lifespan[FastAPI] = run_background_work
) -> FastAPI:
    app = create_api(lifespan)
    app.state.runtime = create_runtime(settings, dependencies)
    return app
