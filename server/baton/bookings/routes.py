from uuid import UUID

from apiflask import APIBlueprint

from baton.accounts.authentication import get_current_business, get_current_user, staff_auth
from baton.bookings import actions
from baton.bookings.actor import Actor
from baton.bookings.creation import create_staff_booking
from baton.bookings.models import Booking, BookingStatus
from baton.bookings.queries import get_booking_history, get_upcoming_bookings
from baton.bookings.schemas import (
    BookingChangeSchema,
    BookingDetailSchema,
    BookingInput,
    BookingList,
    BookingSchema,
    CancelInput,
    RescheduleInput,
    UpcomingBookingsQuery,
)
from baton.clients.queries import get_client_conversations
from baton.clients.schemas import ClientConversationSchema
from baton.core.database import get_business_entity

blueprint = APIBlueprint("bookings", __name__)


def get_current_actor() -> Actor:
    return Actor(get_current_business(), get_current_user())


def build_booking_detail(booking: Booking) -> BookingDetailSchema:
    conversations = get_client_conversations(booking.client)
    return BookingDetailSchema(
        **dict(BookingSchema.model_validate(booking)),
        history=[BookingChangeSchema.model_validate(row) for row in get_booking_history(booking)],
        conversation=(
            ClientConversationSchema.model_validate(conversations[0]) if conversations else None
        ),
    )


@blueprint.post("/bookings")
@blueprint.auth_required(staff_auth)
@blueprint.input(BookingInput, arg_name="body")
@blueprint.output(BookingDetailSchema, status_code=201)
@blueprint.doc(operation_id="createBooking", responses=[404, 409])
def create_booking(body: BookingInput) -> BookingDetailSchema:
    return build_booking_detail(create_staff_booking(get_current_user(), body))


@blueprint.get("/bookings/upcoming")
@blueprint.auth_required(staff_auth)
@blueprint.input(UpcomingBookingsQuery, location="query", arg_name="query")
@blueprint.output(BookingList)
@blueprint.doc(operation_id="listUpcomingBookings")
def list_upcoming_bookings(query: UpcomingBookingsQuery) -> BookingList:
    bookings = get_upcoming_bookings(get_current_business().id, query.limit)
    return BookingList(items=[BookingSchema.model_validate(booking) for booking in bookings])


@blueprint.get("/bookings/<uuid:booking_id>")
@blueprint.auth_required(staff_auth)
@blueprint.output(BookingDetailSchema)
@blueprint.doc(operation_id="getBooking")
def get_booking(booking_id: UUID) -> BookingDetailSchema:
    return build_booking_detail(get_business_entity(Booking, get_current_business().id, booking_id))


@blueprint.post("/bookings/<uuid:booking_id>/attend")
@blueprint.auth_required(staff_auth)
@blueprint.output(BookingDetailSchema)
@blueprint.doc(operation_id="markBookingAttended", responses=[409])
def mark_booking_attended(booking_id: UUID) -> BookingDetailSchema:
    booking = actions.mark_attendance(get_current_actor(), booking_id, BookingStatus.ATTENDED)
    return build_booking_detail(booking)


@blueprint.post("/bookings/<uuid:booking_id>/no-show")
@blueprint.auth_required(staff_auth)
@blueprint.output(BookingDetailSchema)
@blueprint.doc(operation_id="markBookingNoShow", responses=[409])
def mark_booking_no_show(booking_id: UUID) -> BookingDetailSchema:
    booking = actions.mark_attendance(get_current_actor(), booking_id, BookingStatus.NO_SHOW)
    return build_booking_detail(booking)


@blueprint.post("/bookings/<uuid:booking_id>/undo-attendance")
@blueprint.auth_required(staff_auth)
@blueprint.output(BookingDetailSchema)
@blueprint.doc(operation_id="undoBookingAttendance", responses=[409])
def undo_booking_attendance(booking_id: UUID) -> BookingDetailSchema:
    return build_booking_detail(actions.undo_attendance(get_current_actor(), booking_id))


@blueprint.post("/bookings/<uuid:booking_id>/cancel")
@blueprint.auth_required(staff_auth)
@blueprint.input(CancelInput, arg_name="body")
@blueprint.output(BookingDetailSchema)
@blueprint.doc(operation_id="cancelBooking", responses=[409])
def cancel_booking(booking_id: UUID, body: CancelInput) -> BookingDetailSchema:
    booking = actions.cancel_booking(get_current_actor(), booking_id, body.reason)
    return build_booking_detail(booking)


@blueprint.post("/bookings/<uuid:booking_id>/reschedule")
@blueprint.auth_required(staff_auth)
@blueprint.input(RescheduleInput, arg_name="body")
@blueprint.output(BookingDetailSchema)
@blueprint.doc(operation_id="rescheduleBooking", responses=[409])
def reschedule_booking(booking_id: UUID, body: RescheduleInput) -> BookingDetailSchema:
    booking = actions.reschedule_booking(
        get_current_actor(), booking_id, body, allow_outside_hours=body.allow_outside_hours
    )
    return build_booking_detail(booking)
