"""Builds webhooks for a business, posts them and runs the resulting tasks."""

from uuid import uuid4

from sqlalchemy import select

from baton.channels.models import Channel
from baton.channels.webhooks.models import WebhookEvent
from baton.clients.models import Client
from baton.core.clock import get_current_time
from baton.core.database import db
from baton.messages.models import Message
from dev.graph_api.records import Thread
from dev.graph_api.webhooks import build_messenger_webhook, build_whatsapp_webhook
from tests.support.factories import get_channel_link
from tests.support.graph_api import post_webhook

WA_ID = "5531988124455"
SENDER_ID = "7100200300404821"


def build_whatsapp_message(message_type="text", content=None, *, sender=WA_ID, **fields):
    message = {
        "from": sender,
        "id": f"wamid.{uuid4().hex}",
        "timestamp": str(int(get_current_time().timestamp())),
        "type": message_type,
        message_type: {"body": "Oi"} if content is None else content,
        **fields,
    }
    return {key: value for key, value in message.items() if value is not None}


def get_messages():
    return db.session.scalars(select(Message).order_by(Message.sequence_number)).all()


def get_clients():
    return db.session.scalars(select(Client).order_by(Client.name)).all()


def get_webhook_events():
    return db.session.scalars(select(WebhookEvent).order_by(WebhookEvent.sequence_number)).all()


class WebhookClient:
    def __init__(self, business, task_queue):
        self.business = business
        self.task_queue = task_queue

    def get_account_id(self, channel=Channel.WHATSAPP):
        return get_channel_link(self.business, channel).account_id

    def build_whatsapp(self, field="messages", **value):
        return build_whatsapp_webhook(self.get_account_id(), value, field)

    def build_messenger(self, channel=Channel.MESSENGER, sender_id=SENDER_ID, **event):
        thread = Thread(channel, self.get_account_id(channel), sender_id)
        return build_messenger_webhook(thread, event)

    def send(self, webhook):
        assert post_webhook(webhook).status_code == 200
        self.task_queue.run_due_tasks()

    def send_whatsapp(self, field="messages", **value):
        self.send(self.build_whatsapp(field, **value))

    def send_whatsapp_message(self, *args, name="Marina Queiroz", **fields):
        self.send_whatsapp(
            contacts=[{"profile": {"name": name}}],
            messages=[build_whatsapp_message(*args, **fields)],
        )

    def send_messenger(self, channel=Channel.MESSENGER, sender_id=SENDER_ID, **event):
        self.send(self.build_messenger(channel, sender_id, **event))
