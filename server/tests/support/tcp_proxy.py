import socket
import threading
from contextlib import suppress
from urllib.parse import urlsplit

LOOPBACK_ADDRESS = "127.0.0.1"


def find_free_port():
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as listener:
        return listener.getsockname()[1]


class TcpProxy:
    """Forwards to the server of `target_url`, so that a test can take it down for itself alone."""

    def __init__(self, target_url, target_address):
        parts = urlsplit(target_url)
        self._target_address = target_address
        self._listener = socket.create_server((LOOPBACK_ADDRESS, 0))
        self._connections = []
        self._is_available = True
        credentials, separator, _ = parts.netloc.rpartition("@")
        address = f"{LOOPBACK_ADDRESS}:{self._listener.getsockname()[1]}"
        self.url = parts._replace(netloc=credentials + separator + address, query="").geturl()

    def __enter__(self):
        threading.Thread(target=self._accept_connections, daemon=True).start()
        return self

    def __exit__(self, *_):
        self.start_outage()
        _close_socket(self._listener)

    def start_outage(self):
        self._is_available = False
        while self._connections:
            _close_socket(self._connections.pop())

    def end_outage(self):
        self._is_available = True

    def _accept_connections(self):
        # accept() raises once the listener is closed.
        with suppress(OSError):
            while True:
                client, _ = self._listener.accept()
                if self._is_available:
                    self._connect_to_target(client)
                else:
                    _close_socket(client)

    def _connect_to_target(self, client):
        target = _open_connection(self._target_address)
        self._connections += [client, target]
        for source, destination in [(client, target), (target, client)]:
            threading.Thread(target=_copy_bytes, args=(source, destination), daemon=True).start()


def _open_connection(address):
    """`address` is a (host, port) pair or the path of a Unix socket."""
    if isinstance(address, tuple):
        return socket.create_connection(address)
    connection = socket.socket(socket.AF_UNIX)
    connection.connect(address)
    return connection


def _copy_bytes(source, destination):
    with suppress(OSError):
        while data := source.recv(65536):
            destination.sendall(data)
        destination.shutdown(socket.SHUT_WR)


def _close_socket(connection):
    with suppress(OSError):
        connection.shutdown(socket.SHUT_RDWR)
    connection.close()
