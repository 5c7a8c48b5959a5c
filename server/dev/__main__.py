"""The development entry point: `python -m dev`."""

import argparse
import asyncio
import json
import logging
import signal
import socket
import sys
from contextlib import AbstractContextManager, nullcontext
from datetime import UTC, datetime

import psycopg
import uvicorn
from fastapi import FastAPI
from sqlalchemy import make_url

from dev.clock import ControllableClock
from dev.control import allow_browser_preview, create_control_app
from dev.databases import connect_to_server, create_temporary_database, get_database_url, prepare_database
from dev.demo import TEST_LOGINS, seed_demo_company
from dev.scheduling import PausableScheduler
from dev.sockets import create_listener
from dev.stand_ins import create_dev_server

LOOPBACK_HOST = "127.0.0.1"


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument(
        "--temporary",
        action="store_true",
        help="use a throwaway database and free loopback ports, and print the addresses as JSON",
    )
    parser.add_argument("--no-demo", action="store_true", help="do not create the demo company")
    return parser.parse_args()


def open_socket(host: str, port: int) -> socket.socket:
    try:
        return create_listener(host, port)
    except OSError:
        sys.exit(f"Port {port} is in use. Stop the program that listens on it.")


def open_database(*, is_temporary: bool) -> AbstractContextManager[str]:
    try:
        connect_to_server().close()
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        sys.exit(
            f"Start PostgreSQL, or set DATABASE_URL=postgresql://user:password@host/farelane_dev ({cause})"
        )
    if is_temporary:
        return create_temporary_database()
    return nullcontext(prepare_database(make_url(get_database_url()).database or "farelane_dev"))


def get_url(listener: socket.socket) -> str:
    return f"http://{LOOPBACK_HOST}:{listener.getsockname()[1]}"


async def serve_app(app: FastAPI, listener: socket.socket) -> None:
    # Node keeps idle connections for uvicorn's default of 5 s, and could reuse one just as it closes.
    config = uvicorn.Config(
        app, lifespan="off", log_level="warning", timeout_graceful_shutdown=2, timeout_keep_alive=75
    )
    await uvicorn.Server(config).serve([listener])


async def serve(database_url: str, arguments: argparse.Namespace) -> None:
    # Phones on the local network reach the API. The control API is for this machine only.
    api_socket = open_socket(LOOPBACK_HOST, 0) if arguments.temporary else open_socket("0.0.0.0", 8000)
    control_socket = open_socket(LOOPBACK_HOST, 0 if arguments.temporary else 8001)
    receiver_socket = open_socket(LOOPBACK_HOST, 0 if arguments.temporary else 8002)
    async with create_dev_server(database_url, ControllableClock(), receiver_socket) as server:
        allow_browser_preview(server.app)
        if not arguments.no_demo:
            await seed_demo_company(server)
            server.clock.set_now(datetime.now(UTC))
            await server.run_jobs()
        if arguments.temporary:
            print(
                json.dumps({"apiUrl": get_url(api_socket), "controlUrl": get_url(control_socket)}), flush=True
            )
        else:
            server.mailbox.prints_mail = True
            lines = [
                f"API: {get_url(api_socket)}",
                f"Control API: {get_url(control_socket)}/docs",
                f"Webhook receiver: {server.webhook_receiver.url}",
                "Test logins (each sign-in code is printed here):",
                *(f"  {login.email}" for login in TEST_LOGINS),
            ]
            print("\n".join(lines) + "\n", end="", flush=True)
        async with server.runtime.topic_broker.run_listener(), PausableScheduler(server.runtime) as scheduler:
            control_app = create_control_app(server, scheduler, is_temporary=arguments.temporary)
            await asyncio.gather(serve_app(server.app, api_socket), serve_app(control_app, control_socket))


def main() -> None:
    arguments = parse_arguments()
    logging.basicConfig(level=logging.WARNING)
    # uvicorn raises its signal again after shutting down. Ignoring that lets the cleanup run.
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: None)
    with open_database(is_temporary=arguments.temporary) as database_url:
        asyncio.run(serve(database_url, arguments))


main()
