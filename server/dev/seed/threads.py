"""Builds the rows of one past conversation from a script."""

from datetime import datetime, timedelta

from baton.accounts.models import User
from baton.bookings.models import Booking
from baton.channels.models import Channel
from baton.clients.models import Client, ClientIdentity
from baton.conversations.models import (
    Conversation,
    ConversationEvent,
    ConversationEventKind,
    ConversationHandler,
    ConversationStatus,
    EscalationCause,
)
from baton.core.clock import get_current_time
from baton.core.database import db
from baton.media.models import MediaKind
from baton.messages.models import DeliveryState, Message, MessageKind, MessageSender
from baton.reminders.drafts import build_text
from baton.templates.models import TemplatePurpose
from dev.businesses import generate_account_id
from dev.seed.media import create_sample_media
from dev.seed.schedule import DemoSchedule
from dev.seed.scripts import Script, StepKind

STEP_INTERVAL = timedelta(seconds=95)
IDLE_TIMEOUT = timedelta(hours=24)


class ThreadBuilder:
    def __init__(self, schedule: DemoSchedule, client: Client, channel: Channel) -> None:
        self.schedule = schedule
        self.business = schedule.clinic.business
        self.staff = schedule.clinic.staff
        self.step_time = client.created_at
        self.text_values: dict[str, object] = {}
        self.conversation = Conversation(
            business=self.business,
            client=client,
            client_identity=ClientIdentity(
                business_id=self.business.id,
                client=client,
                channel=channel,
                external_id=client.phone.lstrip("+") if client.phone else generate_account_id(),
            ),
            channel=channel,
            channel_link=next(
                link for link in self.business.channel_links if link.channel == channel
            ),
            created_at=client.created_at,
        )
        db.session.add(self.conversation)

    def run_script(self, script: Script) -> None:
        for kind, text in script.steps:
            self.run_step(kind, text.format(**self.text_values))
            self.step_time += STEP_INTERVAL
        closing_time = self.conversation.last_message_at + IDLE_TIMEOUT
        if closing_time < get_current_time():
            self.close_conversation(closing_time)

    def run_step(self, kind: StepKind, text: str) -> None:
        match kind:
            case "client" | "agent" | "staff":
                self.add_message(MessageSender(kind), MessageKind.TEXT, text)
            case "client_media":
                media = create_sample_media(self.business.id, MediaKind(text))
                self.add_message(MessageSender.CLIENT, MessageKind(text), None).media = media
            case "book":
                self.add_booking(user=None)
            case "book_and_notify":
                self.add_notice(self.add_booking(self.staff))
            case "escalate":
                self.escalate_conversation(*text.split(": "))
            case "take_over":
                self.set_handler(self.staff)
                self.add_event(ConversationEventKind.TAKEN_OVER, user=self.staff)
            case "return":
                self.set_handler(None)
                self.add_event(ConversationEventKind.RETURNED, user=self.staff, text=text or None)
            case "note":
                self.add_event(ConversationEventKind.NOTE, user=self.staff, text=text)

    def add_message(self, sender: MessageSender, kind: MessageKind, text: str | None) -> Message:
        message = Message(
            business_id=self.business.id,
            conversation=self.conversation,
            sender=sender,
            user=self.staff if sender == MessageSender.STAFF else None,
            kind=kind,
            text=text,
            sent_at=self.step_time,
            created_at=self.step_time,
            delivery_state=DeliveryState.DELIVERED,
        )
        db.session.add(message)
        self.conversation.last_message = message
        self.conversation.last_message_at = self.step_time
        if sender == MessageSender.CLIENT:
            self.conversation.last_client_message_at = self.step_time
        return message

    def add_event(self, kind: ConversationEventKind, **attributes: object) -> None:
        db.session.add(
            ConversationEvent(
                business_id=self.business.id,
                conversation=self.conversation,
                kind=kind,
                created_at=self.step_time,
                **attributes,
            )
        )

    def add_booking(self, user: User | None) -> Booking:
        client = self.conversation.client
        # A booking needs a phone, which Instagram and Messenger do not provide.
        client.phone = client.phone or next(self.schedule.clinic.unused_phones)
        channel = None if user else self.conversation.channel
        booking = self.schedule.create_upcoming_booking(client, channel, self.step_time)
        self.add_event(ConversationEventKind.BOOKED, booking=booking, user=user)
        self.text_values = {
            "service": booking.service,
            "professional": booking.professional.name,
            "start": f"{booking.local_start:%A at %H:%M}",
        }
        return booking

    def add_notice(self, booking: Booking) -> None:
        content = build_text(booking, TemplatePurpose.BOOKING_CONFIRMED)
        message = self.add_message(MessageSender.AGENT, content.kind, content.text)
        message.is_automated = True
        message.booking = booking
        db.session.flush()
        booking.notice_message_id = message.id

    def escalate_conversation(self, reason: str, summary: str) -> None:
        cause = EscalationCause.AGENT_REQUEST
        self.conversation.status = ConversationStatus.WAITING
        self.conversation.needs_attention = True
        self.conversation.waiting_since = self.step_time
        self.conversation.escalation_cause = cause
        self.conversation.escalation_reason = reason
        self.conversation.escalation_summary = summary
        self.conversation.unread_count = 1
        self.add_event(ConversationEventKind.ESCALATED, text=reason, escalation_cause=cause)

    def set_handler(self, user: User | None) -> None:
        self.conversation.handler = ConversationHandler.HUMAN if user else ConversationHandler.AGENT
        self.conversation.assigned_user = user
        self.conversation.status = ConversationStatus.OPEN
        self.conversation.needs_attention = False
        self.conversation.waiting_since = None
        self.conversation.escalation_cause = None
        self.conversation.escalation_reason = None
        self.conversation.escalation_summary = None
        self.conversation.unread_count = 0

    def close_conversation(self, closing_time: datetime) -> None:
        self.step_time = closing_time
        self.conversation.is_missed = self.conversation.status == ConversationStatus.WAITING
        self.conversation.status = ConversationStatus.CLOSED
        self.conversation.needs_attention = False
        self.conversation.waiting_since = None
        self.add_event(ConversationEventKind.CLOSED)
