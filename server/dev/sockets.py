import socket


def create_listener(host: str, port: int) -> socket.socket:
    """asyncio leaves Nagle's algorithm on for this kind of socket, which adds 40 ms to a response."""
    listener = socket.create_server((host, port))
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    return listener
