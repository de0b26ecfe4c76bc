"""Publication of Socket.IO events after the commit."""

from functools import partial
from uuid import UUID

from flask_socketio import SocketIO

from baton.core.schemas import ResponseSchema
from baton.core.transactions import run_after_commit

socket_server = SocketIO()


def get_business_room(business_id: UUID) -> str:
    return f"business:{business_id}"


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


def publish_event(business_id: UUID, event_name: str, payload: ResponseSchema) -> None:
    room = get_business_room(business_id)
    run_after_commit(
        partial(socket_server.emit, event_name, payload.model_dump(mode="json"), to=room)
    )


def close_socket(socket_id: str) -> None:
    """Close the socket after the commit, in whichever web process holds it."""
    # The type stub of SocketIO lacks `server`.
    run_after_commit(partial(socket_server.server.disconnect, socket_id))  # type: ignore[attr-defined]
