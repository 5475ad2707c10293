"""The Socket.IO server. Clients only listen; each socket is in the room of its device session."""

from uuid import UUID

import flask_socketio
from flask import Flask
from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_socketio import SocketIO, join_room
from gevent.monkey import is_module_patched
from jwt import PyJWTError

from countersign.auth.sessions import find_active_session, is_session_user_deleted
from countersign.core.interfaces import SocketMessage
from countersign.core.runtime import get_adapters

NAMESPACE = "/"
ALL_SOCKETS_ROOM = "all"
MAX_CLIENT_MESSAGE_BYTES = 4096


class SocketServer:
    def __init__(self, app: Flask) -> None:
        self.socketio = SocketIO(
            app,
            async_mode="gevent" if is_module_patched("socket") else "threading",
            # Long polling needs sticky routing, which gunicorn does not have.
            transports=["websocket"],
            # The token is in the connection's payload and no cookie is read, so the origin grants nothing.
            cors_allowed_origins="*",
            max_http_buffer_size=MAX_CLIENT_MESSAGE_BYTES,
        )
        self.socketio.on_event("connect", self.authenticate_socket)

    def authenticate_socket(self, auth: object = None) -> None:
        session_id = read_session_id(auth)
        get_adapters().socket_relay.subscribe(self.deliver_message, self.disconnect_all_sockets)
        # Joining precedes the check, so that a revocation that commits between the two still finds the socket.
        join_room(str(session_id))
        join_room(ALL_SOCKETS_ROOM)
        if find_active_session(session_id) is None:
            details = {"isUserDeleted": is_session_user_deleted(session_id)}
            raise flask_socketio.ConnectionRefusedError("unauthorized", details)

    def deliver_message(self, message: SocketMessage) -> None:
        if message.event_name is None:
            self.disconnect_rooms(message.session_ids)
        else:
            self.socketio.server.emit(message.event_name, message.data, to=message.session_ids)

    def disconnect_all_sockets(self) -> None:
        """Make each app reconnect, which repeats its authentication and refetches what it missed."""
        self.disconnect_rooms([ALL_SOCKETS_ROOM])

    def disconnect_rooms(self, rooms: list[str]) -> None:
        server = self.socketio.server
        for socket_id, _engine_id in server.manager.get_participants(NAMESPACE, rooms):
            server.disconnect(socket_id)


def read_session_id(auth: object) -> UUID:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        claims = decode_token(str(token))
    except (PyJWTError, JWTExtendedException):
        raise flask_socketio.ConnectionRefusedError("unauthorized") from None
    if claims["type"] != "access":
        raise flask_socketio.ConnectionRefusedError("unauthorized")
    return UUID(claims["sub"])
