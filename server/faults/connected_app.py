"""A client that keeps a cache current by the app's rules, with every thread open.

It applies socket events, reconnects by itself, and refetches after each subscription and every
`REFETCH_INTERVAL_SECONDS`.
"""

from contextlib import suppress
from datetime import datetime
from time import sleep
from uuid import UUID

import gevent
import socketio
from pydantic import AliasPath, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel
from socketio.exceptions import SocketIOError

from faults.api_client import ApiClient
from faults.system import REQUEST_TIMEOUT_SECONDS

REFETCH_INTERVAL_SECONDS = 30
RECONNECT_DELAY_SECONDS = 1


class Resource(BaseModel):
    """Validates from the API's JSON and from a database row, so that the two can be compared."""

    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True, from_attributes=True)

    id: UUID


class ConversationState(Resource):
    handler: str
    status: str
    unread_count: int
    last_message_at: datetime


class MessageState(Resource):
    text: str | None
    sent_at: datetime
    updated_at: datetime
    delivery_state: str
    media_state: str | None = Field(default=None, validation_alias=AliasPath("media", "state"))


class ConnectedApp:
    def __init__(self, api: ApiClient) -> None:
        self.api = api
        self.conversations: dict[UUID, ConversationState] = {}
        self.messages: dict[UUID, MessageState] = {}
        self.socket_message_texts: set[str | None] = set()
        self.greenlets = [gevent.spawn(self.keep_connected), gevent.spawn(self.poll_server)]

    def close(self) -> None:
        gevent.killall(self.greenlets)

    def keep_connected(self) -> None:
        while True:
            socket = socketio.Client(reconnection=False, handle_sigint=False)
            try:
                with suppress(SocketIOError):
                    self.receive_events(socket)
            finally:
                socket.disconnect()
            sleep(RECONNECT_DELAY_SECONDS)

    def receive_events(self, socket: socketio.Client) -> None:
        """Connect and subscribe `socket`, and return when it disconnects."""
        credentials = self.api.credentials
        socket.on("conversation.updated", self.store_conversation)
        socket.on("message.created", self.handle_message_event)
        socket.on("message.state", self.handle_message_event)
        socket.connect(
            self.api.system.deployment.web_url,
            auth={"token": credentials.owner_access_token},
            transports=["websocket"],
            wait_timeout=REQUEST_TIMEOUT_SECONDS,
        )
        subscription = {"businessId": str(credentials.business_id)}
        if socket.call("subscribe", subscription, timeout=REQUEST_TIMEOUT_SECONDS) == {"ok": True}:
            self.refetch_all()
            socket.wait()

    def poll_server(self) -> None:
        while True:
            sleep(REFETCH_INTERVAL_SECONDS)
            self.refetch_all()

    def refetch_all(self) -> None:
        for conversation in self.fetch_items("/conversations"):
            self.store_conversation(conversation)
        for conversation_id in list(self.conversations):
            for message in self.fetch_items(f"/conversations/{conversation_id}/messages"):
                self.store_message(MessageState.model_validate(message))

    def fetch_items(self, path: str) -> list[object]:
        page = self.api.call_api("GET", path).raise_for_status().json()
        items: list[object] = page["items"]
        while cursor := page["nextCursor"]:
            page = self.api.call_api("GET", f"{path}?cursor={cursor}").raise_for_status().json()
            items += page["items"]
        return items

    def store_conversation(self, payload: object) -> None:
        conversation = ConversationState.model_validate(payload)
        self.conversations[conversation.id] = conversation

    def handle_message_event(self, payload: object) -> None:
        message = MessageState.model_validate(payload)
        self.socket_message_texts.add(message.text)
        self.store_message(message)

    def store_message(self, message: MessageState) -> None:
        if message.updated_at >= self.messages.get(message.id, message).updated_at:
            self.messages[message.id] = message
