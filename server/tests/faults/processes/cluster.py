"""Two production server processes and the fake gateway's process, on a temporary database."""

import asyncio
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass, replace
from pathlib import Path

import httpx
from sqlalchemy import make_url, text

from dev.clock import ControllableClock
from dev.databases import create_temporary_database
from dev.processes import PRODUCTION_APP_FACTORY, GatewayProcess, ServerProcess, build_production_environment
from dev.stand_ins import DevServer, create_dev_server
from tests.loopback import wait_until

# The `application_name` of each server process's database connections.
APPLICATION_NAMES = ["server_0", "server_1"]
# Only bounds a hang. The slowest job that a test waits for runs every 60 s.
JOB_TIMEOUT_SECONDS = 180


def add_application_name(database_url, name):
    return (
        make_url(database_url)
        .update_query_dict({"application_name": name})
        .render_as_string(hide_password=False)
    )


async def poll_until(check_condition):
    await wait_until(check_condition, timeout_seconds=JOB_TIMEOUT_SECONDS, interval_seconds=0.1)


@dataclass(frozen=True)
class Cluster:
    # Runs in the test's process, without jobs. It creates a test's data and receives the mail.
    setup_server: DevServer
    gateway: GatewayProcess
    servers: list[ServerProcess]
    transport: httpx.AsyncHTTPTransport
    log_path: Path

    def connect_member(self, member, server_index, *, timeout_seconds=JOB_TIMEOUT_SECONDS):
        """Return `member` with a client that calls one of the server processes."""
        client = httpx.AsyncClient(
            base_url=self.servers[server_index].url,
            headers=member.client.headers,
            transport=self.transport,
            timeout=timeout_seconds,
        )
        return replace(member, client=client)

    async def execute_sql(self, statement, **parameters):
        async with self.setup_server.runtime.engine.begin() as connection:
            return await connection.execute(text(statement), parameters)

    async def fetch_value(self, statement, **parameters):
        return (await self.execute_sql(statement, **parameters)).scalar()


@asynccontextmanager
async def start_cluster(output_directory, **variables):
    """`variables` override the environment of the server processes."""
    log_path = output_directory / "processes.log"
    async with AsyncExitStack() as stack:
        database_url = stack.enter_context(create_temporary_database())
        output = stack.enter_context(log_path.open("ab"))
        setup_server = await stack.enter_async_context(create_dev_server(database_url, ControllableClock()))
        gateway = GatewayProcess(database_url, output=output)
        environment = build_production_environment(
            database_url=database_url, smtp_port=setup_server.mailbox.port, gateway_url=gateway.url
        )
        servers = [
            ServerProcess(
                PRODUCTION_APP_FACTORY,
                environment | variables | {"DATABASE_URL": add_application_name(database_url, name)},
                output=output,
            )
            for name in APPLICATION_NAMES
        ]

        async def start_process(process):
            await asyncio.to_thread(process.start)
            # In a thread, because the mailbox must answer while the process finishes its jobs.
            stack.push_async_callback(asyncio.to_thread, process.stop)

        async with asyncio.TaskGroup() as tasks:
            for process in [gateway, *servers]:
                tasks.create_task(start_process(process))
        transport = await stack.enter_async_context(httpx.AsyncHTTPTransport())
        print(f"\nProcess output: {log_path}")
        yield Cluster(setup_server, gateway, servers, transport, log_path)
