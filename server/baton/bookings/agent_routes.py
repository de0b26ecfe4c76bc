"""The booking routes of the agent API."""

from uuid import UUID

from apiflask import APIBlueprint

from baton.agent.actions import reject_human_handler, reject_paused_agent
from baton.agent.authentication import agent_auth, get_agent_business
from baton.bookings import actions
from baton.bookings.actor import Actor
from baton.bookings.creation import create_agent_booking
from baton.bookings.models import Booking
from baton.bookings.queries import get_upcoming_client_bookings
from baton.bookings.schemas import (
    AgentBookingInput,
    AgentBookingList,
    AgentBookingSchema,
    CancelInput,
    SlotInput,
)
from baton.calendar import availability
from baton.calendar.schemas import AvailabilityQuery, FreeTimeList
from baton.conversations.models import Conversation
from baton.core.database import get_business_entity
from baton.professionals.queries import get_professionals, get_services
from baton.professionals.schemas import (
    ProfessionalList,
    ProfessionalSchema,
    ProfessionalSummarySchema,
    ServiceList,
    ServiceSchema,
)

blueprint = APIBlueprint("agent_bookings", __name__)


def get_writable_conversation(conversation_id: UUID) -> Conversation:
    """Return the conversation if the agent may currently change bookings from it."""
    business = get_agent_business()
    conversation = get_business_entity(Conversation, business.id, conversation_id)
    reject_human_handler(conversation)
    reject_paused_agent(business)
    return conversation


def get_agent_actor(conversation_id: UUID) -> Actor:
    return Actor(get_agent_business(), conversation=get_writable_conversation(conversation_id))


def build_agent_booking(booking: Booking) -> AgentBookingSchema:
    return AgentBookingSchema(
        id=booking.id,
        professional=ProfessionalSummarySchema.model_validate(booking.professional),
        attendee_name=booking.attendee_name,
        service=booking.service,
        status=booking.status,
        start=booking.start,
        date=booking.local_start.date(),
        start_time=booking.local_start.time(),
        duration_minutes=booking.duration_minutes,
    )


@blueprint.get("/agent/professionals")
@blueprint.auth_required(agent_auth)
@blueprint.output(ProfessionalList)
@blueprint.doc(operation_id="agentListProfessionals")
def list_professionals() -> ProfessionalList:
    professionals = get_professionals(get_agent_business().id)
    items = [ProfessionalSchema.model_validate(row) for row in professionals if row.active]
    return ProfessionalList(items=items)


@blueprint.get("/agent/services")
@blueprint.auth_required(agent_auth)
@blueprint.output(ServiceList)
@blueprint.doc(operation_id="agentListServices")
def list_services() -> ServiceList:
    services = get_services(get_agent_business().id)
    return ServiceList(items=[ServiceSchema.model_validate(service) for service in services])


@blueprint.get("/agent/availability")
@blueprint.auth_required(agent_auth)
@blueprint.input(AvailabilityQuery, location="query", arg_name="query")
@blueprint.output(FreeTimeList)
@blueprint.doc(operation_id="agentGetAvailability", responses=[404])
def get_availability(query: AvailabilityQuery) -> FreeTimeList:
    return FreeTimeList(items=availability.get_availability(get_agent_business().id, query))


@blueprint.get("/agent/conversations/<uuid:conversation_id>/bookings")
@blueprint.auth_required(agent_auth)
@blueprint.output(AgentBookingList)
@blueprint.doc(operation_id="agentListBookings")
def list_bookings(conversation_id: UUID) -> AgentBookingList:
    conversation = get_business_entity(Conversation, get_agent_business().id, conversation_id)
    bookings = get_upcoming_client_bookings(conversation.client_id)
    return AgentBookingList(items=[build_agent_booking(booking) for booking in bookings])


@blueprint.post("/agent/conversations/<uuid:conversation_id>/bookings")
@blueprint.auth_required(agent_auth)
@blueprint.input(AgentBookingInput, arg_name="body")
@blueprint.output(AgentBookingSchema, status_code=201)
@blueprint.doc(operation_id="agentCreateBooking", responses=[409])
def create_booking(conversation_id: UUID, body: AgentBookingInput) -> AgentBookingSchema:
    conversation = get_writable_conversation(conversation_id)
    return build_agent_booking(create_agent_booking(conversation, body))


@blueprint.post("/agent/conversations/<uuid:conversation_id>/bookings/<uuid:booking_id>/reschedule")
@blueprint.auth_required(agent_auth)
@blueprint.input(SlotInput, arg_name="body")
@blueprint.output(AgentBookingSchema)
@blueprint.doc(operation_id="agentRescheduleBooking", responses=[409])
def reschedule_booking(
    conversation_id: UUID, booking_id: UUID, body: SlotInput
) -> AgentBookingSchema:
    actor = get_agent_actor(conversation_id)
    booking = actions.reschedule_booking(actor, booking_id, body, allow_outside_hours=False)
    return build_agent_booking(booking)


@blueprint.post("/agent/conversations/<uuid:conversation_id>/bookings/<uuid:booking_id>/cancel")
@blueprint.auth_required(agent_auth)
@blueprint.input(CancelInput, arg_name="body")
@blueprint.output(AgentBookingSchema)
@blueprint.doc(operation_id="agentCancelBooking", responses=[409])
def cancel_booking(
    conversation_id: UUID, booking_id: UUID, body: CancelInput
) -> AgentBookingSchema:
    actor = get_agent_actor(conversation_id)
    return build_agent_booking(actions.cancel_booking(actor, booking_id, body.reason))
