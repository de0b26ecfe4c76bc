from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from baton.businesses.models import Business
from baton.core.database import db
from baton.reminders import actions


@shared_task(name="reminders.enqueue_due_reminders")
def enqueue_due_reminders() -> None:
    for business in db.session.scalars(select(Business).where(Business.reminders_enabled)).all():
        actions.enqueue_due_reminders(business)


@shared_task(name="reminders.send_reminder")
def send_reminder(booking_id: str) -> None:
    actions.send_reminder(UUID(booking_id))
