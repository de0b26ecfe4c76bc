"""Factories that commit rows. `business` defaults to the business of the related row."""

from datetime import time, timedelta
from uuid import uuid4

from factory import LazyAttribute, LazyFunction, SelfAttribute, Sequence, SubFactory
from factory.alchemy import SQLAlchemyModelFactory
from werkzeug.security import generate_password_hash

from baton.accounts.models import User, UserRole
from baton.bookings.models import ActorKind, Booking
from baton.businesses.models import Business
from baton.channels.models import Channel
from baton.clients.models import Client, ClientIdentity
from baton.conversations.models import Conversation, ConversationEvent
from baton.core.clock import get_current_time
from baton.core.database import db
from baton.core.encryption import hash_token
from baton.core.i18n import Language
from baton.messages.models import DeliveryState, Message, MessageKind, MessageSender
from baton.professionals.models import Professional, WorkInterval
from dev import businesses

PASSWORD = "correct-password"
# One iteration keeps sign-in tests fast.
PASSWORD_HASH = generate_password_hash(PASSWORD, method="pbkdf2:sha256:1")


def build_work_hours():
    return [WorkInterval(weekday=weekday, start=time(9), end=time(18)) for weekday in range(1, 8)]


def get_channel_link(business, channel=Channel.WHATSAPP):
    return next(link for link in business.channel_links if link.channel == channel)


class ModelFactory(SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = db.session
        sqlalchemy_session_persistence = "commit"


class BusinessFactory(ModelFactory):
    class Meta:
        model = Business

    id = LazyFunction(uuid4)
    name = "Aurora Clinic"
    timezone = "America/Sao_Paulo"
    country = "BR"
    currency = "BRL"
    locale = Language.ENGLISH
    agent_url = "http://agent.test/events"
    agent_api_key_hash = LazyAttribute(
        lambda business: hash_token(businesses.build_agent_api_key(business.id))
    )
    agent_signing_secret = businesses.AGENT_SIGNING_SECRET
    channel_links = LazyFunction(businesses.build_channel_links)


class UserFactory(ModelFactory):
    class Meta:
        model = User

    business = SubFactory(BusinessFactory)
    name = "Bruna Reis"
    email = Sequence(lambda index: f"user{index}@clinic.example")
    password_hash = PASSWORD_HASH
    role = UserRole.STAFF


class ClientFactory(ModelFactory):
    class Meta:
        model = Client

    business = SubFactory(BusinessFactory)
    name = "Marina Queiroz"
    phone = Sequence(lambda index: f"+5511970{index:06}")


class ClientIdentityFactory(ModelFactory):
    class Meta:
        model = ClientIdentity

    client = SubFactory(ClientFactory)
    business_id = SelfAttribute("client.business_id")
    channel = Channel.WHATSAPP
    external_id = LazyAttribute(
        lambda identity: (identity.client.phone or businesses.generate_account_id()).lstrip("+")
    )


class ConversationFactory(ModelFactory):
    """When passing `client`, also pass its `business`."""

    class Meta:
        model = Conversation

    business = SubFactory(BusinessFactory)
    channel = Channel.WHATSAPP
    client = SubFactory(ClientFactory, business=SelfAttribute("..business"))
    client_identity = SubFactory(
        ClientIdentityFactory, client=SelfAttribute("..client"), channel=SelfAttribute("..channel")
    )
    channel_link = LazyAttribute(lambda row: get_channel_link(row.business, row.channel))
    last_message_at = LazyFunction(get_current_time)
    last_client_message_at = SelfAttribute("last_message_at")


class ConversationEventFactory(ModelFactory):
    class Meta:
        model = ConversationEvent

    conversation = SubFactory(ConversationFactory)
    business_id = SelfAttribute("conversation.business_id")


class MessageFactory(ModelFactory):
    class Meta:
        model = Message

    conversation = SubFactory(ConversationFactory)
    business_id = SelfAttribute("conversation.business_id")
    sender = MessageSender.CLIENT
    kind = MessageKind.TEXT
    text = "Hello"
    delivery_state = DeliveryState.DELIVERED


class ProfessionalFactory(ModelFactory):
    class Meta:
        model = Professional

    business = SubFactory(BusinessFactory)
    name = "Dr. Paula"
    work_hours = LazyFunction(build_work_hours)


class BookingFactory(ModelFactory):
    class Meta:
        model = Booking

    class Params:
        duration_minutes = 30

    professional = SubFactory(ProfessionalFactory)
    business = SelfAttribute("professional.business")
    client = SubFactory(ClientFactory, business=SelfAttribute("..business"))
    start = LazyFunction(lambda: get_current_time() + timedelta(hours=2))
    end = LazyAttribute(lambda row: row.start + timedelta(minutes=row.duration_minutes))
    created_by = ActorKind.STAFF
