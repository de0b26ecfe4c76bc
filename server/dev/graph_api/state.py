"""The in-memory state and channel-neutral behavior of the fake Graph API."""

from collections import defaultdict, deque
from collections.abc import Callable
from datetime import timedelta

from baton.channels.models import Channel
from baton.core.clock import get_current_time
from baton.gateways.graph_api import JsonObject
from dev.graph_api import webhooks
from dev.graph_api.records import ChannelMessage, HostedFile, MetaError, Thread, generate_numeric_id
from dev.graph_api.templates import load_templates


class FakeGraphApi:
    def __init__(self, base_url: str, send_webhook: Callable[[JsonObject], None]) -> None:
        self.base_url = base_url
        self.send_webhook = send_webhook
        self.threads: defaultdict[Thread, list[ChannelMessage]] = defaultdict(list)
        self.sent_messages: list[ChannelMessage] = []
        self.files: dict[str, HostedFile] = {}
        self.profile_names: dict[str, str] = {}
        self.templates = load_templates()
        self.send_errors: deque[MetaError] = deque()
        self.response_delay_sec = 0.0

    def get_sent_messages(self) -> list[ChannelMessage]:
        """Return the business messages that reached a client, oldest first."""
        return list(self.sent_messages)

    def reject_next_send(self, code: int, subcode: int | None = None) -> None:
        self.send_errors.append(MetaError("Injected failure", code, subcode))

    def host_file(self, channel: Channel, content: bytes, mime_type: str) -> HostedFile:
        file_id = generate_numeric_id()
        url = f"{self.base_url}/cdn/{file_id}"
        requires_token = channel is Channel.WHATSAPP
        self.files[file_id] = HostedFile(file_id, url, mime_type, content, requires_token)
        return self.files[file_id]

    def is_window_open(self, thread: Thread, duration: timedelta) -> bool:
        """A client who never wrote through the fake, such as a seeded one, has an open window."""
        for message in reversed(self.threads[thread]):
            if message.is_from_client:
                return get_current_time() < message.sent_at + duration
        return True

    def deliver_to_client(self, message: ChannelMessage) -> None:
        self.threads[message.thread].append(message)
        self.sent_messages.append(message)
        for webhook in webhooks.build_delivery_webhooks(message):
            self.send_webhook(webhook)

    def deliver_to_business(self, message: ChannelMessage, client_name: str) -> None:
        self.threads[message.thread].append(message)
        self.profile_names[message.thread.client_id] = client_name
        self.send_webhook(webhooks.build_client_message_webhook(message, client_name))

    def mark_thread_read(self, thread: Thread) -> None:
        for message in self.threads[thread]:
            if not message.is_from_client and not message.is_read:
                message.is_read = True
                self.send_webhook(webhooks.build_read_webhook(message))
