"""A business with a row in each state that an API operation requires."""

from datetime import timedelta

from baton.accounts.models import UserRole
from baton.ads.models import AdSpendDay
from baton.bookings.models import ActorKind, BookingStatus
from baton.conversations.models import ConversationHandler, EscalationCause
from baton.conversations.waiting import start_waiting
from baton.core.database import db
from baton.core.transactions import commit_transaction
from baton.media.models import Media, MediaKind, MediaState
from baton.messages.models import DeliveryState, FailureReason, MessageSender
from baton.notifications.models import Notification, NotificationKind
from baton.saved_replies.models import SavedReply
from baton.templates.models import MessageTemplate
from tests.support.bookings import MARINA_PHONE, ServiceFactory, TimeBlockFactory
from tests.support.clock import NOW, TODAY, parse_local_time
from tests.support.factories import (
    BookingFactory,
    BusinessFactory,
    ClientFactory,
    ConversationFactory,
    MessageFactory,
    ProfessionalFactory,
    UserFactory,
    get_channel_link,
)


def create_business_rows():
    """Return the rows by name. Every call uses the same names, phone and times."""
    business = BusinessFactory(ad_account_linked=True)
    owner = UserFactory(business=business, role=UserRole.OWNER)
    client = ClientFactory(business=business, phone=MARINA_PHONE, is_lead=True)
    return {
        "business": business,
        "owner": owner,
        "client": client,
        **create_conversation_rows(client, owner),
        **create_calendar_rows(client),
        **create_remaining_rows(business, owner),
    }


def create_conversation_rows(client, owner):
    conversation = ConversationFactory(business=client.business, client=client)
    MessageFactory(conversation=conversation)
    waiting_conversation = ConversationFactory(business=client.business)
    start_waiting(waiting_conversation, EscalationCause.AGENT_TIMEOUT)
    assigned_conversation = ConversationFactory(
        business=client.business, handler=ConversationHandler.HUMAN, assigned_user=owner
    )
    return {
        "conversation": conversation,
        "second_client": waiting_conversation.client,
        "assigned_conversation": assigned_conversation,
        "failed_message": MessageFactory(
            conversation=assigned_conversation,
            sender=MessageSender.STAFF,
            user=owner,
            delivery_state=DeliveryState.FAILED,
            failure_reason=FailureReason.CHANNEL_UNAVAILABLE,
        ),
    }


def create_calendar_rows(client):
    professional = ProfessionalFactory(business=client.business)
    fields = {"professional": professional, "client": client, "created_by": ActorKind.AGENT}
    return {
        "professional": professional,
        "service": ServiceFactory(business=client.business),
        "booking": BookingFactory(**fields, start=parse_local_time("10:00")),
        "started_booking": BookingFactory(**fields, start=parse_local_time("07:00")),
        "attended_booking": BookingFactory(
            **fields, start=parse_local_time("06:00"), status=BookingStatus.ATTENDED
        ),
        "time_block": TimeBlockFactory(
            professional=professional,
            start=parse_local_time("12:00"),
            end=parse_local_time("13:00"),
        ),
    }


def create_remaining_rows(business, owner):
    rows = {
        "ad_spend": AdSpendDay(date=TODAY, campaign="Braces", spend=100, currency="BRL"),
        "media": Media(kind=MediaKind.IMAGE, state=MediaState.PROCESSING),
        "saved_reply": SavedReply(title="Address", text="Rua Aurora, 120"),
        "template": MessageTemplate(
            channel_link_id=get_channel_link(business).id,
            name="follow_up",
            language="en",
            category="UTILITY",
            body_text="Hi {{client_name}}, we are following up on {{subject}}.",
        ),
        "notification": Notification(
            user=owner,
            kind=NotificationKind.MORNING_SUMMARY,
            title="Your day",
            body="3 appointments",
            summary_date=TODAY,
            expires_at=NOW + timedelta(hours=1),
        ),
    }
    for row in rows.values():
        row.business_id = business.id
    db.session.add_all(rows.values())
    commit_transaction()
    return rows
