"""Waits until the workers and the scheduler have finished all pending work."""

from datetime import timedelta
from time import monotonic, sleep

from sqlalchemy import func, select, update

from baton.agent.models import AgentEvent, AgentEventState
from baton.channels.webhooks.models import WebhookEvent, WebhookEventState
from baton.core.clock import get_current_time
from baton.core.database import db
from baton.mail.models import Email, EmailState
from baton.mail.tasks import ATTEMPT_LEASE
from baton.media.models import Media, MediaState
from baton.media.processing import ATTEMPT_TIMEOUT
from baton.messages.dispatch import MEDIA_ATTEMPT_LEASE
from baton.messages.models import DeliveryState, Message
from faults.system import System

# Longer than the longest lease, which is that of a media conversion.
RECOVERY_TIMEOUT_SECONDS = 420
POLL_INTERVAL_SECONDS = 1
# No scenario causes a longer attempt or a longer retry delay.
MAX_ATTEMPT_DURATION = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(seconds=60)
LEASE_DURATIONS = {Media: ATTEMPT_TIMEOUT, Email: ATTEMPT_LEASE}
PENDING_CONDITIONS = {
    WebhookEvent: WebhookEvent.state == WebhookEventState.PENDING,
    Message: Message.delivery_state == DeliveryState.PENDING,
    AgentEvent: AgentEvent.state == AgentEventState.PENDING,
    Media: Media.state == MediaState.PROCESSING,
    Email: Email.state == EmailState.PENDING,
}


def wait_for_recovery(system: System, *, keep_leases: bool) -> dict[str, int]:
    """Return each table's count of rows that are still pending at the timeout, if any."""
    deadline = monotonic() + RECOVERY_TIMEOUT_SECONDS
    while (pending_counts := count_pending_rows(system)) and monotonic() < deadline:
        system.require_running_processes()
        if not keep_leases:
            expire_abandoned_leases(system)
        sleep(POLL_INTERVAL_SECONDS)
    return pending_counts


def count_pending_rows(system: System) -> dict[str, int]:
    with system.deployment.open_transaction():
        return {
            model.__tablename__: row_count
            for model, condition in PENDING_CONDITIONS.items()
            if (row_count := db.session.scalar(select(func.count()).where(condition)))
        }


def expire_abandoned_leases(system: System) -> None:
    """Skip the 1.5 to 5 minutes for which an interrupted attempt keeps its row reserved."""
    now = get_current_time()
    abandoned_before = now - MAX_ATTEMPT_DURATION
    with system.deployment.open_transaction():
        db.session.execute(
            update(Message)
            .where(PENDING_CONDITIONS[Message], Message.dispatch_started_at < abandoned_before)
            .values(dispatch_started_at=now - MEDIA_ATTEMPT_LEASE)
        )
        for model in (Media, Email):
            is_abandoned = model.next_attempt_at.between(
                now + MAX_RETRY_DELAY, abandoned_before + LEASE_DURATIONS[model]
            )
            statement = update(model).where(PENDING_CONDITIONS[model], is_abandoned)
            db.session.execute(statement.values(next_attempt_at=abandoned_before))
