from uuid import uuid4

import pytest

from baton.channels.models import Channel
from baton.conversations.models import ConversationHandler
from baton.core.database import db
from baton.messages.models import Message
from tests.support.factories import ConversationFactory
from tests.support.media_files import upload_file


@pytest.fixture
def send_staff_file(staff, staff_client):
    """Upload a file and queue it in a new conversation."""

    def send_file(content, channel=Channel.WHATSAPP, **fields):
        conversation = ConversationFactory(
            business=staff.business,
            channel=channel,
            handler=ConversationHandler.HUMAN,
            assigned_user=staff,
        )
        upload = upload_file(staff_client, content).json
        response = staff_client.post(
            f"/api/v1/conversations/{conversation.id}/messages",
            json={**upload, **fields, "idempotencyKey": str(uuid4())},
        )
        return db.session.get(Message, response.json["id"])

    return send_file


@pytest.fixture
def receive_whatsapp_file(webhooks, fake_graph_api):
    def receive_file(message_type, content, **fields):
        file = fake_graph_api.host_file(Channel.WHATSAPP, content, "application/octet-stream")
        webhooks.send_whatsapp_message(message_type, {"id": file.id, **fields})

    return receive_file
