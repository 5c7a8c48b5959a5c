"""`farelane serve`: uvicorn with the options that production needs."""

import os
from contextlib import suppress

import uvicorn
from uvicorn.supervisors import Multiprocess

from farelane.logs import configure_logging
from farelane.settings import ServingSettings, load_settings

# A process uses one core. More than two would come close to PostgreSQL's default of 100 connections.
DEFAULT_WORKER_COUNT = min(os.cpu_count() or 1, 2)
# The app's own timeout, so every request that a user still waits for can finish.
REQUEST_SHUTDOWN_TIMEOUT_SECONDS = 15
# Above the 60 s of common proxies, so that a proxy does not reuse a connection while it is being closed.
KEEP_ALIVE_TIMEOUT_SECONDS = 75
# libuv accepts one connection for each listener and loop iteration. With a single listener, a busy worker
# would leave connections in the kernel's backlog, where the admission timeout does not apply.
LISTENER_COUNT = 16


def run_server(*, host: str, port: int, worker_count: int) -> None:
    # Loaded before the workers start, so that an invalid variable is reported once.
    settings = load_settings(ServingSettings)
    configure_logging(settings.log_level)
    config = uvicorn.Config(
        "farelane.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        # An empty list trusts no peer, whereas uvicorn's default trusts loopback.
        forwarded_allow_ips=[str(network) for network in settings.forwarded_allow_ips],
        timeout_graceful_shutdown=REQUEST_SHUTDOWN_TIMEOUT_SECONDS,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        log_config=None,
        # uvicorn logs the query string of a WebSocket request, and the API has no such route.
        ws="none",
    )
    listener = config.bind_socket()
    # Connections wait in the backlog until a worker has started.
    listener.listen(config.backlog)
    sockets = [listener, *(listener.dup() for _ in range(LISTENER_COUNT - 1))]
    with suppress(KeyboardInterrupt):
        if worker_count > 1:
            Multiprocess(config, sockets).run()
        else:
            uvicorn.Server(config).run(sockets)
