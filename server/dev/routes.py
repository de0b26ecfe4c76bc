"""The routes with which an end-to-end test sets up its own business."""

from datetime import timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from apiflask import APIBlueprint
from phonenumbers import SUPPORTED_REGIONS
from pydantic import field_validator
from sqlalchemy import select

from baton.accounts.models import UserRole
from baton.bookings.models import Booking
from baton.bookings.queries import get_booking_history
from baton.businesses.models import Business
from baton.channels.models import Channel
from baton.core.database import db
from baton.core.schemas import RequestSchema, ResponseSchema
from baton.core.settings import get_settings
from baton.professionals.models import Service
from baton.reminders.actions import enqueue_due_reminders
from dev import businesses

TEST_PASSWORD = "test-password"
EVERY_WEEKDAY = range(1, 8)

blueprint = APIBlueprint("dev", __name__, url_prefix="/dev", enable_openapi=False)


class NewDevBusiness(RequestSchema):
    timezone: ZoneInfo = ZoneInfo("America/Sao_Paulo")
    country: str = "BR"
    agent_mode: businesses.AgentMode = "manual"

    @field_validator("country")
    @classmethod
    def validate_country(cls, country: str) -> str:
        if country not in SUPPORTED_REGIONS:
            raise ValueError(f"country ({country}) must be an ISO 3166-1 alpha-2 code")
        return country


class DevLogin(ResponseSchema):
    email: str
    password: str


class DevBusiness(ResponseSchema):
    business_id: UUID
    owner: DevLogin
    staff: DevLogin
    agent_api_key: str
    meta_app_secret: str
    channel_account_ids: dict[Channel, str]


def create_login(business: Business, role: UserRole, name: str) -> DevLogin:
    email = f"{role}-{uuid4().hex[:12]}@clinic.example"
    businesses.create_user(business, role, name=name, email=email, password=TEST_PASSWORD)
    return DevLogin(email=email, password=TEST_PASSWORD)


@blueprint.post("/businesses")
@blueprint.input(NewDevBusiness, arg_name="body")
@blueprint.output(DevBusiness, status_code=201)
def create_business(body: NewDevBusiness) -> DevBusiness:
    business = businesses.create_business(
        "Aurora Clinic", body.timezone.key, body.country, body.agent_mode
    )
    # Working every day keeps tests independent of the weekday.
    businesses.create_professional(business, "Dr. Paula", EVERY_WEEKDAY)
    businesses.create_professional(business, "Dr. Ivan", EVERY_WEEKDAY)
    db.session.add(Service(business=business, name="Cleaning", duration_minutes=45))
    return DevBusiness(
        business_id=business.id,
        owner=create_login(business, UserRole.OWNER, "Ana Lima"),
        staff=create_login(business, UserRole.STAFF, "Bruna Reis"),
        agent_api_key=businesses.build_agent_api_key(business.id),
        meta_app_secret=get_settings().meta_app_secret.get_secret_value(),
        channel_account_ids={link.channel: link.account_id for link in business.channel_links},
    )


@blueprint.post("/businesses/<uuid:business_id>/reminders")
@blueprint.output({}, status_code=204)
def run_reminders(business_id: UUID) -> str:
    """Enqueue the due reminders now, as if bookings were made and moved a day earlier."""
    for booking in db.session.scalars(select(Booking).filter_by(business_id=business_id)).all():
        for row in (booking, *get_booking_history(booking)):
            row.created_at -= timedelta(days=1)
    enqueue_due_reminders(db.get_or_404(Business, business_id))
    return ""
