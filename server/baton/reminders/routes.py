from uuid import UUID

from apiflask import APIBlueprint

from baton.accounts.authentication import get_current_business, staff_auth
from baton.accounts.models import UserRole
from baton.businesses.schemas import BusinessSchema
from baton.reminders import actions, notices
from baton.reminders.schemas import BookingNoticeSchema, ReminderSettings

blueprint = APIBlueprint("reminders", __name__)


@blueprint.get("/bookings/<uuid:booking_id>/notice")
@blueprint.auth_required(staff_auth)
@blueprint.output(BookingNoticeSchema)
@blueprint.doc(operation_id="getBookingNotice", responses=[409])
def get_booking_notice(booking_id: UUID) -> BookingNoticeSchema:
    return notices.preview_notice(get_current_business(), booking_id)


@blueprint.post("/bookings/<uuid:booking_id>/notice")
@blueprint.auth_required(staff_auth)
@blueprint.output(BookingNoticeSchema)
@blueprint.doc(operation_id="sendBookingNotice", responses=[409])
def send_booking_notice(booking_id: UUID) -> BookingNoticeSchema:
    return notices.send_notice(get_current_business(), booking_id)


@blueprint.put("/reminders/settings")
@blueprint.auth_required(staff_auth, roles=[UserRole.OWNER])
@blueprint.input(ReminderSettings, arg_name="body")
@blueprint.output(BusinessSchema)
@blueprint.doc(operation_id="updateReminderSettings", responses=[403])
def update_reminder_settings(body: ReminderSettings) -> BusinessSchema:
    business = actions.set_reminders_enabled(get_current_business(), is_enabled=body.enabled)
    return BusinessSchema.model_validate(business)
