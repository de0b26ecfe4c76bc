"""Notifications about what the agent books, reschedules and cancels."""

from datetime import timedelta

from babel.dates import format_datetime

from baton.accounts.models import User
from baton.bookings.models import ActorKind, Booking, BookingChange
from baton.core.clock import get_current_time
from baton.notifications.delivery import send_notifications, withdraw_notifications
from baton.notifications.models import Notification, NotificationKind
from baton.notifications.queries import get_active_users
from baton.notifications.texts import TEXTS

NOTIFICATION_LIFETIME = timedelta(hours=24)


def notify_booking_change(booking: Booking, change: BookingChange) -> None:
    # A change by staff notifies nobody, but it also outdates the booking's notifications.
    withdraw_notifications(Notification.booking_id == booking.id)
    if change.actor == ActorKind.AGENT:
        users = get_active_users(booking.business_id)
        send_notifications(build_booking_notification(booking, change, user) for user in users)


def build_booking_notification(booking: Booking, change: BookingChange, user: User) -> Notification:
    language = user.language
    start_pattern = TEXTS.format_text(language, "booking_start_pattern")
    details = [
        booking.attendee_name or booking.client.name,
        format_datetime(booking.local_start, start_pattern, locale=language.locale),
        booking.professional.name,
    ]
    return Notification(
        business_id=booking.business_id,
        user=user,
        kind=NotificationKind.AGENT_BOOKING,
        title=TEXTS.format_text(language, f"booking_{change.kind}"),
        body=" · ".join(details),
        booking_id=booking.id,
        expires_at=min(get_current_time() + NOTIFICATION_LIFETIME, booking.end),
    )
