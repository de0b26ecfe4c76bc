from uuid import UUID

from apiflask import APIBlueprint

from baton.accounts.authentication import get_current_business, staff_auth
from baton.bookings.schemas import BookingSchema
from baton.calendar import actions, availability
from baton.calendar.intervals import build_date_interval
from baton.calendar.queries import get_overlapping_bookings, get_overlapping_time_blocks
from baton.calendar.schemas import (
    AvailabilityQuery,
    CalendarQuery,
    CalendarSchema,
    FreeTimeList,
    TimeBlockInput,
    TimeBlockSchema,
)

blueprint = APIBlueprint("calendar", __name__)


@blueprint.get("/calendar")
@blueprint.auth_required(staff_auth)
@blueprint.input(CalendarQuery, location="query", arg_name="query")
@blueprint.output(CalendarSchema)
@blueprint.doc(operation_id="getCalendar")
def get_calendar(query: CalendarQuery) -> CalendarSchema:
    business = get_current_business()
    interval = build_date_interval(query.first_date, query.last_date, business.zone_info)
    bookings = get_overlapping_bookings(business.id, interval)
    time_blocks = get_overlapping_time_blocks(business.id, interval)
    return CalendarSchema(
        bookings=[BookingSchema.model_validate(booking) for booking in bookings],
        time_blocks=[TimeBlockSchema.model_validate(time_block) for time_block in time_blocks],
    )


@blueprint.get("/availability")
@blueprint.auth_required(staff_auth)
@blueprint.input(AvailabilityQuery, location="query", arg_name="query")
@blueprint.output(FreeTimeList)
@blueprint.doc(operation_id="getAvailability", responses=[404])
def get_availability(query: AvailabilityQuery) -> FreeTimeList:
    return FreeTimeList(items=availability.get_availability(get_current_business().id, query))


@blueprint.post("/time-blocks")
@blueprint.auth_required(staff_auth)
@blueprint.input(TimeBlockInput, arg_name="body")
@blueprint.output(TimeBlockSchema, status_code=201)
@blueprint.doc(operation_id="createTimeBlock", responses=[404, 409])
def create_time_block(body: TimeBlockInput) -> TimeBlockSchema:
    return TimeBlockSchema.model_validate(actions.create_time_block(get_current_business(), body))


@blueprint.delete("/time-blocks/<uuid:time_block_id>")
@blueprint.auth_required(staff_auth)
@blueprint.output({}, status_code=204)
@blueprint.doc(operation_id="deleteTimeBlock")
def delete_time_block(time_block_id: UUID) -> str:
    actions.delete_time_block(get_current_business(), time_block_id)
    return ""
