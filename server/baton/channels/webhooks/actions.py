"""Storage, replay and erasure of webhook events."""

from hashlib import sha256

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from baton.channels.webhooks.envelopes import RawEvent, split_webhook
from baton.channels.webhooks.models import WebhookEvent, WebhookEventState
from baton.clients.models import Client
from baton.core.clock import get_current_time
from baton.core.database import db
from baton.core.tasks import enqueue_task

PROCESS_TASK_NAME = "channels.process_webhook_event"


def store_webhook(body: bytes) -> None:
    """Store the events of a verified webhook, and enqueue those that are new."""
    rows = [build_row(raw_event) for raw_event in split_webhook(body)]
    if not rows:
        return
    statement = insert(WebhookEvent).on_conflict_do_nothing().returning(WebhookEvent.id)
    for event_id in db.session.scalars(statement, rows):
        enqueue_task(PROCESS_TASK_NAME, event_id)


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
    db.session.execute(
        delete(WebhookEvent).where(
            WebhookEvent.account_id.in_(account_ids), WebhookEvent.contact_id.in_(contact_ids)
        )
    )
