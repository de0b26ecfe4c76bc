"""Tells a client, at the request of staff, that a booking was made, moved or cancelled."""

from uuid import UUID

from sqlalchemy import select

from baton.bookings.actions import require_status
from baton.bookings.models import Booking, BookingStatus
from baton.businesses.models import Business
from baton.core.database import db, get_business_entity
from baton.core.errors import ConflictError
from baton.messages.content import MessageContent
from baton.messages.models import DeliveryState, Message
from baton.reminders.drafts import draft_booking_message
from baton.reminders.schemas import BookingNoticeSchema, NoticeMethod, NoticeUnavailableReason
from baton.reminders.sending import lock_booking_for_sending, send_draft
from baton.templates.models import TemplatePurpose


class NoticeUnavailableError(ConflictError):
    code = "notice_unavailable"

    def __init__(self, reason: NoticeUnavailableReason) -> None:
        super().__init__(f"no channel allows the notice: {reason}", {"reason": reason.value})


def preview_notice(business: Business, booking_id: UUID) -> BookingNoticeSchema:
    booking = get_business_entity(Booking, business.id, booking_id)
    if sent_message := find_notice_message(booking):
        return build_sent_notice(sent_message)

    draft = draft_booking_message(booking, get_notice_purpose(booking))
    if isinstance(draft, NoticeUnavailableReason):
        return BookingNoticeSchema(unavailable_reason=draft)
    return BookingNoticeSchema(
        method=get_notice_method(draft.content),
        channel=draft.link.channel,
        conversation_id=draft.conversation.id if draft.conversation else None,
        text=draft.content.text,
    )


def send_notice(business: Business, booking_id: UUID) -> BookingNoticeSchema:
    """Send one notice per state of the booking. Only a failed one is sent again."""
    booking = lock_booking_for_sending(get_business_entity(Booking, business.id, booking_id))
    if sent_message := find_notice_message(booking):
        return build_sent_notice(sent_message)

    draft = draft_booking_message(booking, get_notice_purpose(booking))
    if isinstance(draft, NoticeUnavailableReason):
        raise NoticeUnavailableError(draft)
    message = send_draft(booking, draft)
    booking.notice_message_id = message.id
    return build_sent_notice(message)


def get_notice_purpose(booking: Booking) -> TemplatePurpose:
    require_status(booking, BookingStatus.SCHEDULED, BookingStatus.CANCELLED)
    if booking.status == BookingStatus.CANCELLED:
        return TemplatePurpose.BOOKING_CANCELLED
    if booking.rescheduled_from is not None:
        return TemplatePurpose.BOOKING_MOVED
    return TemplatePurpose.BOOKING_CONFIRMED


def get_notice_method(content: MessageContent | Message) -> NoticeMethod:
    return NoticeMethod.MESSAGE if content.template is None else NoticeMethod.TEMPLATE


def find_notice_message(booking: Booking) -> Message | None:
    if booking.notice_message_id is None:
        return None
    return db.session.scalar(
        select(Message).where(
            Message.business_id == booking.business_id,
            Message.id == booking.notice_message_id,
            Message.delivery_state != DeliveryState.FAILED,
        )
    )


def build_sent_notice(message: Message) -> BookingNoticeSchema:
    return BookingNoticeSchema(
        method=get_notice_method(message),
        channel=message.conversation.channel,
        conversation_id=message.conversation_id,
        text=message.text,
        sent_at=message.sent_at,
    )
