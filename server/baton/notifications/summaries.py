"""The morning summary: one notification and one e-mail per user and local date."""

from collections.abc import Iterator
from datetime import date
from functools import partial
from uuid import UUID
from zoneinfo import ZoneInfo

from babel.dates import format_date
from babel.numbers import format_decimal
from sqlalchemy import ColumnElement, and_, exists, select

from baton.accounts.models import User
from baton.businesses.models import Business
from baton.conversations.queries import count_waiting_conversations
from baton.core.clock import get_current_date, get_current_time, get_day_end, get_day_start
from baton.core.database import db
from baton.mail.actions import queue_email
from baton.mail.layout import EmailButton, EmailContent, EmailFigure
from baton.metrics.periods import ONE_DAY, Period
from baton.metrics.queries import count_metric
from baton.metrics.types import Metric
from baton.notifications.delivery import send_notifications
from baton.notifications.link_routes import build_app_url
from baton.notifications.models import Notification, NotificationKind
from baton.notifications.queries import HAS_ACCEPTED_INVITATION
from baton.notifications.texts import TEXTS

# A notification has space for these figures. The e-mail lists all of them.
NOTIFICATION_FIGURES = ["appointments", "waiting", "leads"]


def is_summary_due(timezone: ZoneInfo) -> ColumnElement[bool]:
    """Match users whose time has passed today, so a skipped hour or scheduler run loses nothing."""
    local_now = get_current_time().astimezone(timezone)
    today = local_now.date()
    return and_(
        User.notify_summary,
        HAS_ACCEPTED_INVITATION,
        User.created_at < get_day_start(today, timezone),
        User.summary_time <= local_now.time(),
        ~exists().where(Notification.user_id == User.id, Notification.summary_date == today),
    )


def iterate_due_user_ids() -> Iterator[UUID]:
    for timezone in db.session.scalars(select(Business.timezone).distinct()).all():
        statement = select(User.id).join(User.business).where(Business.timezone == timezone)
        yield from db.session.scalars(statement.where(is_summary_due(ZoneInfo(timezone))))


def send_due_summary(user_id: UUID) -> None:
    # The row lock makes a duplicate task wait, and then find the summary already sent.
    user = db.session.get(User, user_id, with_for_update={"key_share": True})
    if user is None or user.business is None:
        return
    business = user.business
    statement = select(User.id).where(User.id == user_id, is_summary_due(business.zone_info))
    if db.session.scalar(statement) is None:
        return

    today = get_current_date(business.zone_info)
    figures = count_figures(business, today)
    notification = build_summary_notification(user, business, today, figures)
    send_notifications([notification])
    queue_email(user.email, build_summary_email(notification, figures))


def count_figures(business: Business, local_date: date) -> dict[str, int]:
    today = Period(local_date, local_date)
    yesterday = Period(local_date - ONE_DAY, local_date - ONE_DAY)
    return {
        "appointments": count_metric(business, Metric.SCHEDULED_BOOKING_COUNT, today),
        "waiting": count_waiting_conversations(business.id),
        "conversations": count_metric(business, Metric.CONVERSATION_COUNT, yesterday),
        "leads": count_metric(business, Metric.LEAD_COUNT, yesterday),
        "bookings": count_metric(business, Metric.CREATED_BOOKING_COUNT, yesterday),
    }


def build_summary_notification(
    user: User, business: Business, local_date: date, figures: dict[str, int]
) -> Notification:
    format_text = partial(TEXTS.format_text, user.language)
    phrases = [format_text(f"summary_{name}", count=figures[name]) for name in NOTIFICATION_FIGURES]
    return Notification(
        business_id=business.id,
        user=user,
        kind=NotificationKind.MORNING_SUMMARY,
        title=format_text("summary_title", business=business.name),
        body=" · ".join(phrases),
        summary_date=local_date,
        expires_at=get_day_end(local_date, business.zone_info),
    )


def build_summary_email(notification: Notification, figures: dict[str, int]) -> EmailContent:
    language = notification.user.language
    locale = language.locale
    format_text = partial(TEXTS.format_text, language)
    day = format_date(notification.summary_date, format_text("summary_date_pattern"), locale)
    return EmailContent(
        language=language,
        subject=f"{notification.title} · {day}",
        heading=notification.title,
        paragraphs=[format_text("summary_email_introduction", date=day)],
        figures=[
            EmailFigure(format_text(f"figure_{name}"), format_decimal(count, locale=locale))
            for name, count in figures.items()
        ],
        button=EmailButton(format_text("summary_email_button"), build_app_url("today")),
        footer=format_text("email_footer"),
    )
