"""Acts on one conversation over HTTP as its client, its agent or a staff user."""

from uuid import uuid4

from baton.channels.models import Channel
from baton.core.clock import get_current_time
from baton.core.database import db
from baton.media.models import Media, MediaKind, MediaState
from tests.support.api_client import create_user_client
from tests.support.webhooks import WebhookClient, build_whatsapp_message


class ConversationDriver:
    def __init__(self, conversation, staff, agent_client, task_queue, clock):
        self.conversation = conversation
        self.url = f"/api/v1/conversations/{conversation.id}"
        self.agent_url = f"/api/v1/agent/conversations/{conversation.id}"
        self.staff = staff
        self.agent_client = agent_client
        self.task_queue = task_queue
        self.clock = clock
        self.external_id = conversation.client_identity.external_id
        self.webhooks = WebhookClient(conversation.business, task_queue)

    @property
    def staff_client(self):
        """A newly signed-in client, because tests shift the clock past a token's lifetime."""
        return create_user_client(self.staff)

    def get_conversation(self):
        return self.staff_client.get(self.url).json

    def get_messages(self):
        return self.staff_client.get(f"{self.url}/messages").json["items"]

    def get_last_message(self):
        return self.get_messages()[0]

    def get_events(self):
        return self.staff_client.get(f"{self.url}/messages").json["events"]

    def post_as_staff(self, action, **body):
        return self.staff_client.post(f"{self.url}/{action}", json=body)

    def post_as_agent(self, action, **body):
        return self.agent_client.post(f"{self.agent_url}/{action}", json=body)

    def send_staff_text(self, text="Hello", idempotency_key=None):
        idempotency_key = idempotency_key or str(uuid4())
        return self.post_as_staff(
            "messages", idempotencyKey=idempotency_key, kind="text", text=text
        )

    def send_agent_text(self, text="How can I help?"):
        return self.post_as_agent("messages", text=text)

    def escalate_conversation(self):
        return self.post_as_agent("escalate", reason="Asks about a refund", summary="Charged twice")

    def receive_client_text(self, text="Oi", *, sent_at=None):
        self.webhooks.send(self.build_text_webhook(text, sent_at=sent_at))

    def receive_whatsapp_status(self, channel_message_id, status, **fields):
        receipt = {
            "id": channel_message_id,
            "status": status,
            "timestamp": str(int(get_current_time().timestamp())),
            "recipient_id": self.external_id,
            **fields,
        }
        self.webhooks.send(self.webhooks.build_whatsapp(statuses=[receipt]))

    def advance_time(self, duration):
        """Shift the clock, then apply the timeouts as the scheduler would."""
        self.clock.shift(duration)
        self.task_queue.run_task("conversations.escalate_unanswered_conversations")
        self.task_queue.run_task("conversations.close_idle_conversations")

    def build_text_webhook(self, text, *, sent_at=None):
        timestamp = (sent_at or get_current_time()).timestamp()
        if self.conversation.channel == Channel.WHATSAPP:
            message = build_whatsapp_message(
                "text", {"body": text}, sender=self.external_id, timestamp=str(int(timestamp))
            )
            return self.webhooks.build_whatsapp(messages=[message])
        return self.webhooks.build_messenger(
            self.conversation.channel,
            self.external_id,
            timestamp=int(timestamp * 1000),
            message={"mid": str(uuid4()), "text": text},
        )


def create_media(business, kind=MediaKind.IMAGE, state=MediaState.PROCESSING):
    """Create the row of an upload, without its file."""
    media = Media(business_id=business.id, kind=kind, state=state)
    db.session.add(media)
    db.session.commit()
    return media
