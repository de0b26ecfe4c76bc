"""Waits until the workers and the scheduler have finished all pending work."""

from time import monotonic, sleep

from sqlalchemy import func, select, update

from baton.agent.models import AgentEvent, AgentEventState
from baton.channels.webhooks.models import WebhookEvent, WebhookEventState
from baton.core.clock import get_current_time
from baton.core.database import db
from baton.mail.models import Email, EmailState
from baton.media.models import Media, MediaState
from baton.messages.dispatch import DISPATCH_TIMEOUT
from baton.messages.models import DeliveryState, Message
from faults.system import System

# Longer than the longest lease, which is that of a media conversion.
RECOVERY_TIMEOUT_SECONDS = 420
POLL_INTERVAL_SECONDS = 1
PENDING_CONDITIONS = {
    WebhookEvent: WebhookEvent.state == WebhookEventState.PENDING,
    Message: Message.delivery_state == DeliveryState.PENDING,
    AgentEvent: AgentEvent.state == AgentEventState.PENDING,
    Media: Media.state == MediaState.PROCESSING,
    Email: Email.state == EmailState.PENDING,
}


def wait_for_recovery(system: System) -> dict[str, int]:
    """Return each table's count of rows that are still pending at the timeout, if any."""
    deadline = monotonic() + RECOVERY_TIMEOUT_SECONDS
    while (pending_counts := count_pending_rows(system)) and monotonic() < deadline:
        system.require_running_processes()
        sleep(POLL_INTERVAL_SECONDS)
    return pending_counts


def count_pending_rows(system: System) -> dict[str, int]:
    with system.deployment.open_transaction():
        return {
            model.__tablename__: row_count
            for model, condition in PENDING_CONDITIONS.items()
            if (row_count := db.session.scalar(select(func.count()).where(condition)))
        }


def expire_leases(system: System) -> None:
    """End the leases of 3 to 5 minutes that killed workers hold. No worker may be running."""
    with system.deployment.open_transaction():
        db.session.execute(
            update(Message)
            .where(PENDING_CONDITIONS[Message])
            .values(dispatch_started_at=Message.dispatch_started_at - DISPATCH_TIMEOUT)
        )
        for model in (Media, Email):
            statement = update(model).where(PENDING_CONDITIONS[model])
            db.session.execute(statement.values(next_attempt_at=get_current_time()))
