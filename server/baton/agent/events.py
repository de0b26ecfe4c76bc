"""Creates the events that `baton.agent.tasks` posts to a business's agent."""

from datetime import timedelta
from uuid import UUID, uuid4

from baton.agent.models import AgentEvent, AgentEventKind, AgentEventState
from baton.conversations.models import Conversation
from baton.core.clock import get_current_time
from baton.core.database import db
from baton.core.tasks import enqueue_task
from baton.messages.models import Message


def create_agent_event(
    conversation: Conversation,
    kind: AgentEventKind,
    *,
    message: Message | None = None,
    instruction: str | None = None,
) -> None:
    event = AgentEvent(
        id=uuid4(),
        business_id=conversation.business_id,
        conversation_id=conversation.id,
        kind=kind,
        message=message,
        instruction=instruction,
    )
    db.session.add(event)
    enqueue_delivery(event.id)


def replay_agent_event(event: AgentEvent) -> None:
    """Deliver `event` again with the same id and a full set of attempts."""
    event.state = AgentEventState.PENDING
    event.attempt_count = 0
    event.next_attempt_at = get_current_time()
    enqueue_delivery(event.id)


def enqueue_delivery(event_id: UUID, *, delay: timedelta | None = None) -> None:
    enqueue_task("agent.deliver_event", event_id, delay=delay)
