"""Replaces SMTP with a Redis list, which the worker writes and the web process reads."""

from typing import cast

from pydantic import TypeAdapter
from redis import Redis

from baton.gateways.mail import MailMessage

MAILBOX_KEY = "dev:mailbox"
MAX_MESSAGE_COUNT = 100
MESSAGE_ADAPTER = TypeAdapter(MailMessage)


class FakeMailGateway:
    def __init__(self, redis_url: str) -> None:
        self.redis = Redis.from_url(redis_url)

    def send_message(self, message: MailMessage) -> None:
        self.redis.lpush(MAILBOX_KEY, MESSAGE_ADAPTER.dump_json(message))
        self.redis.ltrim(MAILBOX_KEY, 0, MAX_MESSAGE_COUNT - 1)

    def list_messages(self) -> list[MailMessage]:
        """Return the most recent messages, newest first."""
        entries = cast(list[bytes], self.redis.lrange(MAILBOX_KEY, 0, -1))
        return [MESSAGE_ADAPTER.validate_json(entry) for entry in entries]
