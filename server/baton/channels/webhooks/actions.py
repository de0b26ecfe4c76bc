"""Storage, replay and erasure of webhook events."""

from collections import defaultdict
from functools import cache, lru_cache
from hashlib import sha256
from threading import Semaphore
from uuid import UUID

from sqlalchemy import Select, bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert

from baton.channels.webhooks.envelopes import RawEvent, split_webhook
from baton.channels.webhooks.models import WebhookEvent, WebhookEventState
from baton.clients.models import Client
from baton.core.clock import get_current_time
from baton.core.database import db
from baton.core.tasks import LOW_PRIORITY, NORMAL_PRIORITY, enqueue_task
from baton.core.transactions import commit_transaction

PROCESS_TASK_NAME = "channels.process_webhook_event"
# An account with more pending events than this waits for the other accounts.
BACKLOG_THRESHOLD = 20
# Per web process. A flood would otherwise take its database connections and most of its CPU time.
MAX_CONCURRENT_WEBHOOKS_PER_ACCOUNT = 2
INSERT_NEW_EVENTS = (
    insert(WebhookEvent)
    .on_conflict_do_nothing()
    .returning(WebhookEvent.id, WebhookEvent.account_id)
)


def store_webhook(body: bytes) -> None:
    """Store the events of a verified webhook, and enqueue those that are new."""
    raw_events = split_webhook(body)
    if not raw_events:
        return
    with get_account_semaphore(raw_events[0].account_id):
        insert_events(raw_events)
        commit_transaction()


@lru_cache(maxsize=1024)
def get_account_semaphore(_account_id: str | None) -> Semaphore:
    return Semaphore(MAX_CONCURRENT_WEBHOOKS_PER_ACCOUNT)


def insert_events(raw_events: list[RawEvent]) -> None:
    rows = [build_row(raw_event) for raw_event in raw_events]
    event_ids_by_account_id = defaultdict(list)
    for event_id, account_id in db.session.execute(INSERT_NEW_EVENTS, rows):
        event_ids_by_account_id[account_id].append(event_id)
    for account_id, event_ids in event_ids_by_account_id.items():
        priority = LOW_PRIORITY if has_backlog(account_id) else NORMAL_PRIORITY
        for event_id in event_ids:
            enqueue_task(PROCESS_TASK_NAME, event_id, priority=priority)


def has_backlog(account_id: str | None) -> bool:
    return bool(db.session.scalar(select_event_beyond_threshold(), {"account_id": account_id}))


@cache
def select_event_beyond_threshold() -> Select[UUID]:
    statement = select(WebhookEvent.id).where(
        WebhookEvent.account_id == bindparam("account_id"),
        # The predicate of the index on `account_id`.
        WebhookEvent.contact_id.is_not(None),
        WebhookEvent.state == WebhookEventState.PENDING,
    )
    return statement.offset(BACKLOG_THRESHOLD).limit(1)


def build_row(raw_event: RawEvent) -> dict[str, object]:
    identity = f"{raw_event.channel}:{raw_event.account_id}:{raw_event.payload}"
    return {
        "fingerprint": sha256(identity.encode()).hexdigest(),
        "channel": raw_event.channel,
        "account_id": raw_event.account_id,
        "contact_id": raw_event.contact_id,
        "payload": raw_event.payload,
        "state": WebhookEventState.FAILED if raw_event.error else WebhookEventState.PENDING,
        "last_error": raw_event.error,
    }


def replay_webhook_event(event: WebhookEvent) -> None:
    """Process a failed event again, with a full set of attempts."""
    if event.state is not WebhookEventState.FAILED:
        return
    event.state = WebhookEventState.PENDING
    event.attempt_count = 0
    event.next_attempt_at = get_current_time()
    enqueue_task(PROCESS_TASK_NAME, event.id)


def delete_client_webhook_events(client: Client) -> None:
    """Delete the client's unprocessed events. Processed ones hold no personal data."""
    account_ids = [link.account_id for link in client.business.channel_links]
    contact_ids = [
        contact_id
        for identity in client.identities
        for contact_id in (identity.external_id, identity.whatsapp_user_id)
    ]
    if client.phone:
        # A WhatsApp sender has no identity until one of their events is processed.
        contact_ids.append(client.phone.removeprefix("+"))
    db.session.execute(
        delete(WebhookEvent).where(
            WebhookEvent.account_id.in_(account_ids), WebhookEvent.contact_id.in_(contact_ids)
        )
    )
