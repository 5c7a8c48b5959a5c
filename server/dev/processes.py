"""Runs the production server and the fake gateway as uvicorn processes on loopback."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Mapping
from pathlib import Path
from typing import IO, Self

import httpx
from pydantic import SecretStr

from dev.databases import SERVER_DIRECTORY
from dev.gateway.modes import GatewayModes
from dev.gateway.standalone import GATEWAY_TOKEN
from dev.settings import create_dev_settings

HOST = "127.0.0.1"
PRODUCTION_APP_FACTORY = "farelane.main:create_production_app"
START_TIMEOUT_SECONDS = 120
SHUTDOWN_TIMEOUT_SECONDS = 15


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


class ServerProcess:
    """One uvicorn worker. It keeps its port across restarts, and `with` starts and stops it."""

    def __init__(
        self,
        app_factory: str,
        environment: Mapping[str, str],
        *,
        output: IO[bytes] | None = None,
        directory: Path = SERVER_DIRECTORY,
    ) -> None:
        """`environment` extends `os.environ`. `output`, if given, receives stdout and stderr.

        `directory` can be the `server` directory of another checkout, whose `.venv` is then used.
        """
        self.port = find_free_port()
        self.url = f"http://{HOST}:{self.port}"
        self._app_factory = app_factory
        self._environment = environment
        self._output = output
        self._directory = directory
        self._python = sys.executable if directory == SERVER_DIRECTORY else directory / ".venv/bin/python"

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_exception: object) -> None:
        self.stop()

    @property
    def pid(self) -> int:
        return self._process.pid

    def build_command(self) -> list[str]:
        options = (
            f"--factory {self._app_factory} --host {HOST} --port {self.port} --log-level warning "
            f"--timeout-keep-alive 600 --timeout-graceful-shutdown {SHUTDOWN_TIMEOUT_SECONDS}"
        )
        return [str(self._python), "-m", "uvicorn", *options.split()]

    def start(self) -> None:
        """Block until the process accepts connections."""
        self._process = subprocess.Popen(
            self.build_command(),
            cwd=self._directory,
            env={**os.environ, **self._environment},
            stdout=self._output,
            stderr=self._output,
        )
        try:
            self._wait_until_listening()
        except BaseException:
            self.kill()
            raise

    def stop(self) -> None:
        """Send SIGTERM and wait for the exit. Does nothing if the process has exited."""
        self._process.terminate()
        try:
            self._process.wait(SHUTDOWN_TIMEOUT_SECONDS + 5)
        finally:
            self.kill()

    def kill(self) -> None:
        """Send SIGKILL and wait for the exit."""
        self._process.kill()
        self._process.wait()

    def _wait_until_listening(self) -> None:
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        while self._process.poll() is None:
            with socket.socket() as probe:
                if probe.connect_ex((HOST, self.port)) == 0:
                    return
            if time.monotonic() > deadline:
                raise TimeoutError(f"{self._app_factory} did not listen within {START_TIMEOUT_SECONDS} s")
            time.sleep(0.05)
        raise RuntimeError(f"{self._app_factory} exited with returncode={self._process.returncode}")


class GatewayProcess(ServerProcess):
    """The fake gateway over HTTP. It stores its bookings in the `fake_gateway` schema of `database_url`."""

    def __init__(self, database_url: str, *, output: IO[bytes] | None = None) -> None:
        factory = "dev.gateway.standalone:create_standalone_app"
        super().__init__(factory, {"DATABASE_URL": database_url}, output=output)

    def set_modes(self, modes: GatewayModes) -> None:
        self._send_request("PUT", "/modes", modes.model_dump())

    def _send_request(self, method: str, path: str, body: object = None) -> httpx.Response:
        headers = {"Authorization": f"Bearer {GATEWAY_TOKEN}"}
        response = httpx.request(method, self.url + path, json=body, headers=headers, trust_env=False)
        return response.raise_for_status()


def build_production_environment(*, database_url: str, smtp_port: int, gateway_url: str) -> dict[str, str]:
    """Uses the development keys, so the process accepts the tokens and data of a `DevServer`."""
    environment = {"SUPPLIER_GATEWAY_URL": gateway_url, "SUPPLIER_GATEWAY_TOKEN": GATEWAY_TOKEN}
    settings = create_dev_settings(database_url=database_url, smtp_port=smtp_port)
    for name, value in settings.model_dump(exclude_defaults=True).items():
        if isinstance(value, SecretStr):
            value = value.get_secret_value()
        environment[name.upper()] = ",".join(map(str, value)) if isinstance(value, list) else str(value)
    return environment
