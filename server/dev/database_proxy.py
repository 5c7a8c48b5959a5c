"""A loopback TCP proxy in front of PostgreSQL, which can break the connections that are open."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from sqlalchemy import make_url

HOST = "127.0.0.1"
DEFAULT_PORT = 5432


class DatabaseProxy:
    def __init__(self, database_url: str) -> None:
        self.url = database_url
        self._target = make_url(database_url)
        self._writers: set[asyncio.StreamWriter] = set()
        self._stalled_writers: set[asyncio.StreamWriter] = set()
        self._forgotten_writers: set[asyncio.StreamWriter] = set()

    def stall_connections(self) -> None:
        """Discard everything on the open connections, as after a failover. New connections work."""
        self._stalled_writers |= self._writers

    def forget_connections(self) -> None:
        """Close each open connection at its next packet, as a firewall does after its idle timeout."""
        self._forgotten_writers |= self._writers

    def close_connections(self) -> None:
        for writer in self._writers:
            writer.close()

    async def accept_connection(self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
        port = self._target.port or DEFAULT_PORT
        if self._target.host:
            server_reader, server_writer = await asyncio.open_connection(self._target.host, port)
        else:
            socket_path = f"{self._target.query['host']}/.s.PGSQL.{port}"
            server_reader, server_writer = await asyncio.open_unix_connection(socket_path)
        self._writers |= {writer, server_writer}
        await asyncio.gather(self._forward(reader, server_writer), self._forward(server_reader, writer))

    async def _forward(self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
        with suppress(ConnectionError):
            while (packet := await reader.read(65536)) and writer not in self._forgotten_writers:
                if writer not in self._stalled_writers:
                    writer.write(packet)
        if writer not in self._stalled_writers:
            writer.close()


@asynccontextmanager
async def serve_database_proxy(database_url: str) -> AsyncIterator[DatabaseProxy]:
    proxy = DatabaseProxy(database_url)
    async with await asyncio.start_server(proxy.accept_connection, HOST, 0) as server:
        url = make_url(database_url).difference_update_query(["host"])
        proxy.url = url.set(host=HOST, port=server.sockets[0].getsockname()[1]).render_as_string(False)
        try:
            yield proxy
        finally:
            proxy.close_connections()
