"""Socket.IO handshake: a token on connect, then a subscription to the user's business."""

import structlog
from flask import request
from flask_socketio import join_room
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy import delete

from baton.accounts.authentication import authenticate_member
from baton.accounts.models import SocketConnection
from baton.core.database import db
from baton.core.errors import ApiError
from baton.core.realtime import get_business_room, get_session_room, socket_server
from baton.core.transactions import commit_transaction
from baton.notifications.delivery import push_missed_update

logger = structlog.get_logger(__name__)


def get_socket_id() -> str:
    # Flask-SocketIO adds `sid` to Flask's request.
    return str(request.sid)  # type: ignore[attr-defined]


def handle_connect(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        user_session = authenticate_member(str(token))
    except ApiError as error:
        raise SocketRefusedError(error.code) from error

    db.session.add(SocketConnection(socket_id=get_socket_id(), user_session=user_session))
    commit_transaction()
    join_room(get_session_room(user_session.id))


def handle_subscribe(payload: object = None) -> dict[str, bool]:
    user_session = db.session.get_one(SocketConnection, get_socket_id()).user_session
    user = user_session.user
    if user.business_id is None or payload != {"businessId": str(user.business_id)}:
        return {"ok": False}
    join_room(get_business_room(user.business_id))
    push_missed_update(user_session)
    commit_transaction()
    return {"ok": True}


def handle_disconnect(_reason: object = None) -> None:
    db.session.execute(delete(SocketConnection).filter_by(socket_id=get_socket_id()))
    commit_transaction()


def handle_error(error: BaseException) -> bool:
    """Log `error`, which gevent would print unredacted. Returning False refuses a connection."""
    logger.error("socket_handler_failed", exc_info=error)
    return False


def register_socket_handlers() -> None:
    socket_server.on_error_default(handle_error)
    socket_server.on_event("connect", handle_connect)
    socket_server.on_event("subscribe", handle_subscribe)
    socket_server.on_event("disconnect", handle_disconnect)
