"""The clients, staff and agent of one business, and a record of what the server accepted."""

from dataclasses import dataclass, field
from functools import partial
from io import BytesIO
from threading import Event
from time import sleep
from uuid import UUID

import gevent
from PIL import Image
from sqlalchemy import select

from baton.channels.inbound_events import Contact
from baton.channels.models import Channel, ChannelLink
from baton.clients.identities import resolve_client_identity
from baton.conversations.lookup import get_or_create_conversation
from baton.conversations.models import ConversationHandler
from baton.core.clock import get_current_time
from baton.core.database import db
from dev.graph_api.records import ChannelMessage, Thread
from dev.routes import TEST_PASSWORD
from faults.api_client import ApiClient

CONVERSATION_KINDS = [
    (Channel.WHATSAPP, ConversationHandler.HUMAN),
    (Channel.WHATSAPP, ConversationHandler.AGENT),
    (Channel.INSTAGRAM, ConversationHandler.HUMAN),
    (Channel.MESSENGER, ConversationHandler.AGENT),
]
# Messages that follow each other at once are the ones that can change order.
BURST_SIZE = 2
BURST_INTERVAL_SECONDS = 0.5
# The server accepts three password resets for one address.
EMAIL_COUNT = 3
EMAIL_INTERVAL_SECONDS = 2.5
SIGN_IN_INTERVAL_SECONDS = 2


def create_photo() -> bytes:
    buffer = BytesIO()
    Image.new("RGB", (80, 60), "teal").save(buffer, "JPEG")
    return buffer.getvalue()


@dataclass
class ConversationLog:
    """Every text is unique, and is appended once the server has accepted its message."""

    conversation_id: UUID
    thread: Thread
    handler: ConversationHandler
    inbound_texts: list[str] = field(default_factory=list)
    outbound_texts: list[str] = field(default_factory=list)


def create_conversation(
    api: ApiClient, channel: Channel, handler: ConversationHandler, external_id: str
) -> ConversationLog:
    thread = Thread(channel, api.credentials.channel_account_ids[channel], external_id)
    with api.system.deployment.open_transaction():
        statement = select(ChannelLink).filter_by(account_id=thread.account_id)
        link = db.session.scalars(statement).one()
        identity = resolve_client_identity(link.business, channel, Contact(external_id))
        conversation = get_or_create_conversation(identity, link)
        # Opens the reply window without waiting for a worker.
        conversation.last_client_message_at = get_current_time()
    if handler is ConversationHandler.HUMAN:
        path = f"/conversations/{conversation.id}/take-over"
        api.call_api("POST", path, {}).raise_for_status()
    return ConversationLog(conversation.id, thread, handler)


class Traffic:
    """Sends from its creation until `stop`."""

    def __init__(self, api: ApiClient) -> None:
        self.api = api
        self.owner_email: str = api.call_api("GET", "/me").json()["user"]["email"]
        self.accepted_email_count = 0
        self.logs = [
            create_conversation(api, channel, handler, f"552198000000{index}")
            for index, (channel, handler) in enumerate(CONVERSATION_KINDS)
        ]
        self.stop_event = Event()
        self.senders = [gevent.spawn(partial(self.exchange_messages, log)) for log in self.logs]
        self.senders += [gevent.spawn(self.request_emails), gevent.spawn(self.repeat_sign_in)]

    def stop(self) -> None:
        self.stop_event.set()

    def wait_for_senders(self) -> None:
        """Wait for the requests in progress, and raise the error of a sender that failed."""
        gevent.joinall(self.senders, raise_error=True)

    def exchange_messages(self, log: ConversationLog) -> None:
        while True:
            for send_message in (self.send_inbound_message, self.send_outbound_message):
                for message_index in range(BURST_SIZE):
                    send_message(log, has_photo=message_index == 0)
                if self.stop_event.wait(BURST_INTERVAL_SECONDS):
                    return

    def send_inbound_message(self, log: ConversationLog, *, has_photo: bool) -> None:
        text = f"inbound {len(log.inbound_texts)} of {log.conversation_id}"
        message = ChannelMessage(log.thread, text=text, is_from_client=True)
        if has_photo:
            message.kind = "image"
            message.file = self.api.system.host_client_file(
                log.thread.channel, create_photo(), "image/jpeg"
            )
        self.api.post_client_message(message)
        log.inbound_texts.append(text)

    def send_outbound_message(self, log: ConversationLog, *, has_photo: bool) -> None:
        """Send as the conversation's handler. Only staff on WhatsApp can caption a photo."""
        text = f"outbound {len(log.outbound_texts)} of {log.conversation_id}"
        path = f"/conversations/{log.conversation_id}/messages"
        body = {"idempotencyKey": text, "kind": "text", "text": text}
        if log.handler is ConversationHandler.AGENT:
            path = f"/agent{path}"
        elif has_photo and log.thread.channel is Channel.WHATSAPP:
            upload = self.api.call_api("POST", "/media", file=create_photo()).raise_for_status()
            body |= {"kind": "image", "mediaId": upload.json()["mediaId"]}
        self.api.call_api("POST", path, body).raise_for_status()
        log.outbound_texts.append(text)

    def request_emails(self) -> None:
        for _ in range(EMAIL_COUNT):
            sleep(EMAIL_INTERVAL_SECONDS)
            response = self.api.call_api(
                "POST", "/auth/password-reset", {"email": self.owner_email}
            )
            self.accepted_email_count += response.is_success

    def repeat_sign_in(self) -> None:
        credentials = {"email": self.owner_email, "password": TEST_PASSWORD}
        while not self.stop_event.wait(SIGN_IN_INTERVAL_SECONDS):
            self.api.call_api("POST", "/auth/login", credentials).raise_for_status()
