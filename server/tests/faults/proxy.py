"""A loopback TCP proxy that cuts or stalls the connections passing through it."""

import socket
from contextlib import suppress
from threading import Event, Thread

from dev.processes import LOOPBACK_HOST

CHUNK_BYTES = 64 * 1024


class FaultProxy:
    """Forwards `port` to `target_address`: a `(host, port)` pair or the path of a Unix socket."""

    def __init__(self, target_address):
        self._target_address = target_address
        self._listener = socket.create_server((LOOPBACK_HOST, 0))
        self.port = self._listener.getsockname()[1]
        self.received_chunks = []
        self._sockets = set()
        self._is_cut = False
        self._forwarding = Event()
        self._forwarding.set()
        self._stall_trigger = None
        Thread(target=self._accept_connections, daemon=True).start()

    @property
    def is_stalled(self):
        return not self._forwarding.is_set()

    def stall(self):
        """Accept connections and bytes, but forward nothing."""
        self._forwarding.clear()

    def stall_at(self, marker, *, is_delivered):
        """Stall once a client sends `marker`, which reaches the target only if `is_delivered`."""
        self._stall_trigger = (marker, is_delivered)

    def drop_connections(self):
        """Close the open connections and discard their stalled bytes."""
        for connection in self._sockets.copy():
            shut_down_socket(connection)

    def cut(self):
        """Close the open connections, and each new one."""
        self._is_cut = True
        self.drop_connections()

    def restore(self):
        self._is_cut = False
        self._stall_trigger = None
        self._forwarding.set()

    def close(self):
        self.cut()
        self._forwarding.set()
        shut_down_socket(self._listener)
        self._listener.close()

    def _accept_connections(self):
        with suppress(OSError):
            while True:
                client, _ = self._listener.accept()
                Thread(target=self._serve_client, args=[client], daemon=True).start()

    def _serve_client(self, client):
        with suppress(OSError), client, self._connect_to_target() as target:
            client.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
            self._sockets |= {client, target}
            if not self._is_cut:
                responder = Thread(target=self._forward_bytes, args=[target, client], daemon=True)
                responder.start()
                self._forward_bytes(client, target)
                responder.join()
            self._sockets -= {client, target}

    def _connect_to_target(self):
        if isinstance(self._target_address, tuple):
            return socket.create_connection(self._target_address)
        target = socket.socket(socket.AF_UNIX)
        target.connect(self._target_address)
        return target

    def _forward_bytes(self, source, destination):
        with suppress(OSError):
            while chunk := source.recv(CHUNK_BYTES):
                self.received_chunks.append(chunk)
                marker, is_delivered = self._stall_trigger or (None, False)
                is_triggered = marker is not None and marker in chunk
                if is_triggered:
                    self._stall_trigger = None
                    self.stall()
                if not (is_triggered and is_delivered):
                    self._forwarding.wait()
                destination.sendall(chunk)
        shut_down_socket(source)
        shut_down_socket(destination)


def shut_down_socket(connection):
    with suppress(OSError):
        connection.shutdown(socket.SHUT_RDWR)
