"""Sends push messages to a registered device."""

from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from pydantic import JsonValue

from baton.core.realtime import get_session_room, socket_server


@dataclass(frozen=True)
class PushMessage:
    device_token: str
    session_id: UUID
    payload: dict[str, JsonValue]


class PushGateway(Protocol):
    def send_message(self, message: PushMessage) -> None:
        """Send without waiting for the device, which acknowledges through the API."""


class SocketPushGateway:
    """Reaches a device only while the app's socket is connected."""

    def send_message(self, message: PushMessage) -> None:
        room = get_session_room(message.session_id)
        socket_server.emit("notifications.updated", message.payload, to=room)
