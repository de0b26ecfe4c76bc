"""At-least-once delivery of stored e-mails."""

from datetime import timedelta
from uuid import UUID

import structlog
from celery import shared_task
from sqlalchemy import delete, select, update

from baton.core.clock import get_current_time
from baton.core.database import db
from baton.core.transactions import commit_transaction
from baton.gateways import get_gateways
from baton.gateways.mail import MailDeliveryError, MailMessage
from baton.mail.actions import enqueue_delivery
from baton.mail.models import Email, EmailState

RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (10, 60, 300, 1800)]
MAX_ATTEMPT_COUNT = len(RETRY_DELAYS) + 1
# No other worker attempts the e-mail for this long after an attempt starts.
ATTEMPT_LEASE = timedelta(minutes=3)
STALE_EMAIL_AGE = timedelta(seconds=30)
MAX_REQUEUED_EMAIL_COUNT = 500
EMAIL_RETENTION = timedelta(days=7)

logger = structlog.get_logger(__name__)


@shared_task(name="mail.send_email")
def send_email(email_id: str) -> None:
    email = claim_due_email(UUID(email_id))
    if email is None:
        return
    if email.attempt_count > MAX_ATTEMPT_COUNT:
        record_failed_attempt(email, "the worker stopped during the last attempt")
        return

    commit_transaction()
    message = MailMessage(email.recipient, email.subject, email.text_body, email.html_body)
    try:
        get_gateways().mail.send_message(message)
    except MailDeliveryError as error:
        record_failed_attempt(email, str(error))
    else:
        finish_email(email, EmailState.SENT)


@shared_task(name="mail.requeue_stale_emails")
def requeue_stale_emails() -> None:
    statement = select(Email.id).where(
        Email.state == EmailState.PENDING,
        Email.next_attempt_at <= get_current_time() - STALE_EMAIL_AGE,
    )
    statement = statement.order_by(Email.next_attempt_at).limit(MAX_REQUEUED_EMAIL_COUNT)
    for email_id in db.session.scalars(statement):
        enqueue_delivery(email_id)


@shared_task(name="mail.delete_expired_emails")
def delete_expired_emails() -> None:
    db.session.execute(
        delete(Email).where(
            Email.state != EmailState.PENDING,
            Email.created_at <= get_current_time() - EMAIL_RETENTION,
        )
    )


def claim_due_email(email_id: UUID) -> Email | None:
    """Start an attempt. Return None if the e-mail is finished, in flight or not due yet."""
    now = get_current_time()
    return db.session.scalar(
        update(Email)
        .where(
            Email.id == email_id, Email.state == EmailState.PENDING, Email.next_attempt_at <= now
        )
        .values(attempt_count=Email.attempt_count + 1, next_attempt_at=now + ATTEMPT_LEASE)
        .returning(Email)
    )


def record_failed_attempt(email: Email, error_message: str) -> None:
    email.last_error = error_message
    if email.attempt_count >= MAX_ATTEMPT_COUNT:
        finish_email(email, EmailState.FAILED)
        logger.error("email_failed", email_id=str(email.id))
        return
    delay = RETRY_DELAYS[email.attempt_count - 1]
    email.next_attempt_at = get_current_time() + delay
    enqueue_delivery(email.id, delay=delay)


def finish_email(email: Email, state: EmailState) -> None:
    email.state = state
    email.text_body = ""
    email.html_body = ""
