"""Applies stored webhook events, each in its own transaction."""

import json
from datetime import timedelta
from functools import cache
from typing import cast
from uuid import UUID

import psycopg
import structlog
from sqlalchemy import Select, bindparam, select
from sqlalchemy.orm import aliased, joinedload

from baton.channels.event_handlers import handle_inbound_event
from baton.channels.lookup import SendInFlightError, UnknownMessageError
from baton.channels.messenger import parser as messenger_parser
from baton.channels.models import Channel, ChannelLink
from baton.channels.webhooks.actions import PROCESS_TASK_NAME
from baton.channels.webhooks.models import WebhookEvent, WebhookEventState
from baton.channels.whatsapp import parser as whatsapp_parser
from baton.core.clock import get_current_time
from baton.core.database import db
from baton.core.tasks import enqueue_task
from baton.core.transactions import commit_transaction, roll_back_transaction

PARSERS = {
    Channel.WHATSAPP: whatsapp_parser.parse_event,
    Channel.INSTAGRAM: messenger_parser.parse_event,
    Channel.MESSENGER: messenger_parser.parse_event,
}
# The delay doubles from 1 s, so 6 attempts span 31 s and 11 attempts span 17 min.
MAX_UNKNOWN_MESSAGE_ATTEMPTS = 6
MAX_ATTEMPTS = 11

logger = structlog.get_logger(__name__)


def process_event_in_order(event_id: UUID) -> None:
    """Process the contact's earlier events first, since workers take tasks in any order."""
    for earlier_event_id in get_earlier_event_ids(event_id):
        process_event(earlier_event_id)
    process_event(event_id)


def get_earlier_event_ids(event_id: UUID) -> list[UUID]:
    parameters = {"event_id": event_id, "now": get_current_time()}
    return list(db.session.scalars(select_earlier_event_ids(), parameters))


@cache
def select_earlier_event_ids() -> Select[UUID]:
    event = aliased(WebhookEvent)
    statement = select(WebhookEvent.id).where(
        event.id == bindparam("event_id"),
        WebhookEvent.account_id == event.account_id,
        WebhookEvent.contact_id == event.contact_id,
        WebhookEvent.state == WebhookEventState.PENDING,
        WebhookEvent.sequence_number < event.sequence_number,
        WebhookEvent.next_attempt_at <= bindparam("now"),
    )
    return statement.order_by(WebhookEvent.sequence_number)


def lock_pending_event(event_id: UUID) -> WebhookEvent | None:
    return db.session.scalar(select_pending_event_for_update(), {"event_id": event_id})


@cache
def select_pending_event_for_update() -> Select[WebhookEvent]:
    return (
        select(WebhookEvent)
        .filter_by(id=bindparam("event_id"), state=WebhookEventState.PENDING)
        .with_for_update()
        .execution_options(populate_existing=True)
    )


@cache
def select_account_link() -> Select[ChannelLink]:
    return (
        select(ChannelLink)
        .filter_by(channel=bindparam("channel"), account_id=bindparam("account_id"))
        .options(joinedload(ChannelLink.business))
    )


def process_event(event_id: UUID) -> None:
    event = lock_pending_event(event_id)
    if event is None:
        return
    connection = cast(psycopg.Connection, db.session.connection().connection.driver_connection)
    try:
        apply_event(event)
        mark_processed(event)
        commit_transaction()
    except Exception as error:
        # The type of `error` does not tell: pydantic wraps a failed lazy load in a ValueError.
        if connection.closed:
            # The event stays due. A retry delay would let the contact's later events overtake it.
            raise
        # Any other cause is stored with the event, where the back office shows it.
        roll_back_transaction()
        if event := lock_pending_event(event_id):
            record_failed_attempt(event, error)
        commit_transaction()


def apply_event(event: WebhookEvent) -> None:
    if event.channel is None or event.account_id is None or event.payload is None:
        raise ValueError("webhook envelope is malformed")
    inbound_event = PARSERS[event.channel](json.loads(event.payload), event.account_id)
    if inbound_event is None:
        return
    link = db.session.scalar(
        select_account_link(), {"channel": event.channel, "account_id": event.account_id}
    )
    if link is None:
        raise ValueError(f"no {event.channel} link has account_id {event.account_id}")
    handle_inbound_event(link, inbound_event)


def mark_processed(event: WebhookEvent) -> None:
    event.state = WebhookEventState.PROCESSED
    event.contact_id = None
    event.payload = None
    event.last_error = None


def record_failed_attempt(event: WebhookEvent, error: Exception) -> None:
    event.attempt_count += 1
    event.last_error = f"{type(error).__name__}: {error}"
    if not isinstance(error, SendInFlightError | UnknownMessageError):
        logger.error("webhook_event_attempt_failed", event_id=str(event.id), exc_info=error)

    is_unknown_message = isinstance(error, UnknownMessageError)
    if is_unknown_message and event.attempt_count >= MAX_UNKNOWN_MESSAGE_ATTEMPTS:
        # The message predates the link, or another tool sent it.
        mark_processed(event)
    elif isinstance(error, ValueError) or event.attempt_count >= MAX_ATTEMPTS:
        event.state = WebhookEventState.FAILED
    else:
        delay = timedelta(seconds=2 ** (event.attempt_count - 1))
        event.next_attempt_at = get_current_time() + delay
        enqueue_task(PROCESS_TASK_NAME, event.id, delay=delay)
