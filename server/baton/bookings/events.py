from baton.bookings.models import Booking
from baton.bookings.schemas import BookingSchema
from baton.core.database import db
from baton.core.realtime import publish_event


def publish_booking_updated(booking: Booking) -> None:
    # The flush sets `updated_at` and the foreign keys that the payload contains.
    db.session.flush()
    publish_event(booking.business_id, "booking.updated", BookingSchema.model_validate(booking))
