"""At-least-once delivery of agent events."""

from datetime import timedelta
from functools import cache
from uuid import UUID

from celery import shared_task
from sqlalchemy import Select, bindparam, delete, select
from sqlalchemy.orm import joinedload

from baton.agent.events import enqueue_delivery
from baton.agent.models import AgentEvent, AgentEventState
from baton.agent.schemas import AgentEventPayload
from baton.businesses.models import Business
from baton.conversations.models import Conversation
from baton.core.clock import get_current_time
from baton.core.database import db
from baton.core.transactions import commit_transaction
from baton.gateways import get_gateways
from baton.gateways.agent import AgentDeliveryError

RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (2, 8, 30, 60, 300)]
# No other worker attempts the event for this long after an attempt starts.
ATTEMPT_LEASE = timedelta(seconds=30)
STALE_EVENT_AGE = timedelta(seconds=15)
# Bounds the duplicate tasks that a backlog in the queue causes.
MAX_REQUEUED_EVENT_COUNT = 500
EVENT_RETENTION = timedelta(days=7)


@shared_task(name="agent.deliver_event")
def deliver_event(event_id: str) -> None:
    event = claim_due_event(UUID(event_id))
    if event is None:
        return
    url, signing_secret = event.business.agent_url, event.business.agent_signing_secret
    if not url or not signing_secret:
        event.state = AgentEventState.FAILED
        event.last_error = "the business has no agent_url or no agent_signing_secret"
        return

    body = AgentEventPayload.model_validate(event).model_dump_json().encode()
    commit_transaction()
    try:
        get_gateways().agent.post_event(url, body, signing_secret)
    except AgentDeliveryError as error:
        record_failed_attempt(event, error)
    else:
        event.state = AgentEventState.DELIVERED


@shared_task(name="agent.requeue_stale_events")
def requeue_stale_events() -> None:
    statement = select(AgentEvent.id).where(
        AgentEvent.state == AgentEventState.PENDING,
        AgentEvent.next_attempt_at <= get_current_time() - STALE_EVENT_AGE,
    )
    statement = statement.order_by(AgentEvent.next_attempt_at).limit(MAX_REQUEUED_EVENT_COUNT)
    for event_id in db.session.scalars(statement):
        enqueue_delivery(event_id)


@shared_task(name="agent.delete_expired_events")
def delete_expired_events() -> None:
    db.session.execute(
        delete(AgentEvent).where(
            AgentEvent.state != AgentEventState.PENDING,
            AgentEvent.created_at <= get_current_time() - EVENT_RETENTION,
        )
    )


def claim_due_event(event_id: UUID) -> AgentEvent | None:
    """Start an attempt. Return None if the event is finished, in flight or not due yet."""
    now = get_current_time()
    event = db.session.scalar(select_due_event_for_update(), {"event_id": event_id, "now": now})
    if event is not None:
        event.attempt_count += 1
        event.next_attempt_at = now + ATTEMPT_LEASE
    return event


@cache
def select_due_event_for_update() -> Select[AgentEvent]:
    return (
        select(AgentEvent)
        .where(
            AgentEvent.id == bindparam("event_id"),
            AgentEvent.state == AgentEventState.PENDING,
            AgentEvent.next_attempt_at <= bindparam("now"),
        )
        .options(
            joinedload(AgentEvent.business).undefer(Business.agent_signing_secret),
            joinedload(AgentEvent.conversation).joinedload(Conversation.client),
            joinedload(AgentEvent.message),
        )
        .with_for_update(of=AgentEvent, key_share=True)
        .execution_options(populate_existing=True)
    )


def record_failed_attempt(event: AgentEvent, error: AgentDeliveryError) -> None:
    event.last_error = str(error)
    if event.attempt_count > len(RETRY_DELAYS):
        event.state = AgentEventState.FAILED
        return
    delay = RETRY_DELAYS[event.attempt_count - 1]
    event.next_attempt_at = get_current_time() + delay
    enqueue_delivery(event.id, delay=delay)
