"""Authenticated Socket.IO connections and their rooms."""

import logging
import re
import time
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from flask import Flask, request
from flask_socketio import Namespace, SocketIO, join_room, leave_room, rooms
from socketio.exceptions import ConnectionRefusedError as HandshakeRefusedError
from sqlalchemy import Uuid, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from cueline.accounts.errors import UNAUTHORIZED
from cueline.accounts.models import AuthSession
from cueline.accounts.sessions import decode_claims, load_session
from cueline.core.config import MAX_BODY_BYTES, REDIS_TIMEOUT_SECONDS
from cueline.core.database import DATABASE_FAILURES, db
from cueline.core.errors import SERVICE_UNAVAILABLE, RefusalError
from cueline.core.message_queue import RedisMessageQueue
from cueline.core.realtime import MODERATOR_ROOM, get_user_room
from cueline.core.redis_publishing import RETRY_DELAY_SECONDS

logger = logging.getLogger(__name__)

JOINABLE_ROOM_PATTERN = re.compile(r"(tournament|league):[0-9a-f-]{36}")
MAX_ROOMS_PER_SOCKET = 20
SESSION_CHECK_INTERVAL_SECONDS = 5
# WebSocket-only transport needs no sticky sessions.
ENGINE_OPTIONS: dict[str, Any] = {
    "transports": ["websocket"],
    "max_http_buffer_size": MAX_BODY_BYTES,
}


@dataclass(frozen=True)
class Connection:
    session_id: UUID
    token_expires_at: int


class PlayerNamespace(Namespace):
    """Admits sockets that present an access token, for as long as that token is valid."""

    def __init__(self) -> None:
        super().__init__("/")
        self._connection_by_socket_id: dict[str, Connection] = {}

    def on_connect(self, auth: Any = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        if not isinstance(token, str):
            raise HandshakeRefusedError(UNAUTHORIZED.code)
        try:
            claims = decode_claims(token, "access")
            auth_session = load_session(claims)
        except RefusalError as error:
            raise HandshakeRefusedError(error.refusal.code) from error
        except DATABASE_FAILURES as error:
            logger.exception("Socket handshake failed")
            raise HandshakeRefusedError(SERVICE_UNAVAILABLE.code) from error
        self._connection_by_socket_id[get_socket_id()] = Connection(auth_session.id, claims["exp"])
        join_room(get_user_room(auth_session.user_id))
        if auth_session.user.is_moderator:
            join_room(MODERATOR_ROOM)

    def on_disconnect(self, reason: str) -> None:
        self._connection_by_socket_id.pop(get_socket_id(), None)

    def on_join(self, payload: Any = None) -> dict[str, bool]:
        room = parse_joinable_room(payload)
        if room is None or len(rooms()) >= MAX_ROOMS_PER_SOCKET:
            return {"joined": False}
        join_room(room)
        return {"joined": True}

    def on_leave(self, payload: Any = None) -> None:
        room = parse_joinable_room(payload)
        if room is not None:
            leave_room(room)

    def disconnect_invalid_sockets(self) -> None:
        """Disconnect this process's sockets whose token expired or whose session was revoked."""
        connections = dict(self._connection_by_socket_id)
        if not connections:
            return
        session_ids = literal([item.session_id for item in connections.values()], ARRAY(Uuid))
        valid_session_ids = set(
            db.session.scalars(select(AuthSession.id).where(AuthSession.id == any_(session_ids)))
        )
        for socket_id, connection in connections.items():
            is_expired = connection.token_expires_at <= time.time()
            if is_expired or connection.session_id not in valid_session_ids:
                self.disconnect(socket_id)

    def disconnect_stale_sockets(self) -> None:
        """Make the clients that may have missed events reconnect, on which they refetch."""
        # Publishers resume up to this long after Redis does, and a refetch must come later.
        time.sleep(RETRY_DELAY_SECONDS + REDIS_TIMEOUT_SECONDS)
        for socket_id in list(self._connection_by_socket_id):
            self.disconnect(socket_id)


def get_socket_id() -> str:
    socket_id: str = vars(request)["sid"]
    return socket_id


def parse_joinable_room(payload: Any) -> str | None:
    room = payload.get("room") if isinstance(payload, dict) else None
    return room if isinstance(room, str) and JOINABLE_ROOM_PATTERN.fullmatch(room) else None


def create_socket_server(app: Flask) -> SocketIO:
    namespace = app.extensions["player_namespace"] = PlayerNamespace()
    queue_url = app.config["SOCKETIO_MESSAGE_QUEUE"]
    message_queue = queue_url and RedisMessageQueue(
        queue_url,
        app.config["SOCKETIO_CHANNEL"],
        on_resubscribe=lambda: socket_server.start_background_task(
            namespace.disconnect_stale_sockets
        ),
    )
    socket_server: SocketIO = SocketIO(
        app,
        async_mode=app.config["SOCKETIO_ASYNC_MODE"],
        client_manager=message_queue,
        # Without loggers of ours, the libraries add handlers that bypass the log format.
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
        cors_allowed_origins=app.config["SOCKETIO_ALLOWED_ORIGINS"],
        **ENGINE_OPTIONS,
    )
    socket_server.on_namespace(namespace)
    return socket_server


def start_session_checks(app: Flask) -> None:
    """Start the loop that closes invalid sockets. Every process that serves sockets calls this."""
    socket_server = app.extensions["socketio"]

    def run_session_checks() -> None:
        while True:
            socket_server.sleep(SESSION_CHECK_INTERVAL_SECONDS)
            try:
                with app.app_context():
                    app.extensions["player_namespace"].disconnect_invalid_sockets()
            except Exception:
                logger.exception("Socket session check failed")

    socket_server.start_background_task(run_session_checks)
