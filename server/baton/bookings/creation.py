"""Idempotent creation of bookings, for staff and for the agent."""

from collections.abc import Callable
from functools import partial
from hashlib import sha256

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from baton.accounts.models import User
from baton.accounts.queries import get_user_business
from baton.bookings.actor import Actor
from baton.bookings.attendees import get_attendee_name, resolve_agent_client, resolve_staff_client
from baton.bookings.changes import record_booking_change
from baton.bookings.errors import IdempotencyKeyReusedError
from baton.bookings.models import Booking, BookingChange, BookingChangeKind
from baton.bookings.schemas import AgentBookingInput, BaseBookingInput, BookingInput
from baton.bookings.slots import build_slot, validate_slot
from baton.clients.models import Client
from baton.conversations.models import Conversation
from baton.core.database import db, get_business_entity
from baton.professionals.models import Professional


def create_staff_booking(user: User, booking_input: BookingInput) -> Booking:
    business = get_user_business(user)
    conversation = None
    client_id = booking_input.client_id
    if booking_input.conversation_id is not None:
        conversation = get_business_entity(Conversation, business.id, booking_input.conversation_id)
        client_id = client_id or conversation.client_id
    name, typed_phone = booking_input.client_name, booking_input.client_phone
    return create_booking(
        Actor(business, user, conversation),
        booking_input,
        resolve_client=partial(resolve_staff_client, business, client_id, name, typed_phone),
        idempotency_key=booking_input.idempotency_key,
        allow_outside_hours=booking_input.allow_outside_hours,
    )


def create_agent_booking(conversation: Conversation, booking_input: AgentBookingInput) -> Booking:
    business, typed_phone = conversation.business, booking_input.client_phone
    return create_booking(
        Actor(business, conversation=conversation),
        booking_input,
        resolve_client=partial(resolve_agent_client, business, conversation.client_id, typed_phone),
        # The prefix keeps a key of one conversation from returning another client's booking.
        idempotency_key=f"{conversation.id}:{booking_input.idempotency_key}",
        allow_outside_hours=False,
    )


def hash_booking_input(booking_input: BaseBookingInput) -> str:
    # Confirming the outside-hours warning does not make it a different request.
    values = booking_input.model_dump_json(exclude={"allow_outside_hours"})
    return sha256(values.encode()).hexdigest()


def create_booking(
    actor: Actor,
    booking_input: BaseBookingInput,
    *,
    resolve_client: Callable[[], Client],
    idempotency_key: str,
    allow_outside_hours: bool,
) -> Booking:
    """Create the booking, or return the one that the same request has already created.

    `resolve_client` is deferred because it locks the client, which must follow the professional.
    """
    business = actor.business
    # The row lock serializes all writes to the professional's calendar, including retries.
    professional = get_business_entity(
        Professional, business.id, booking_input.professional_id, for_update=True
    )
    request_hash = hash_booking_input(booking_input)
    existing_booking = db.session.scalar(
        select(Booking).filter_by(business_id=business.id, idempotency_key=idempotency_key)
    )
    if existing_booking is not None:
        if existing_booking.request_hash != request_hash:
            raise IdempotencyKeyReusedError
        return existing_booking

    slot = build_slot(
        booking_input.date,
        booking_input.start_time,
        booking_input.duration_minutes,
        business.zone_info,
    )
    validate_slot(professional, slot, allow_outside_hours=allow_outside_hours)
    client = resolve_client()
    booking = db.session.scalar(
        insert(Booking)
        .values(
            business_id=business.id,
            professional_id=professional.id,
            client_id=client.id,
            attendee_name=get_attendee_name(client, booking_input.client_name),
            service=booking_input.service or None,
            start=slot.start,
            end=slot.end,
            created_by=actor.kind,
            created_by_user_id=actor.user.id if actor.user else None,
            idempotency_key=idempotency_key,
            request_hash=request_hash,
        )
        .on_conflict_do_nothing(index_elements=["business_id", "idempotency_key"])
        .returning(Booking)
    )
    if booking is None:
        # A concurrent request used the key under the lock of another professional.
        raise IdempotencyKeyReusedError
    record_booking_change(actor, booking, BookingChange(kind=BookingChangeKind.CREATED))
    return booking
