"""Fills an empty database with the demo clinic, an empty business and a user without one."""

from baton.accounts.models import UserRole
from dev.businesses import create_business, create_professional
from dev.seed.accounts import seed_provider_account, seed_user
from dev.seed.ads import seed_ads
from dev.seed.clinic import MONDAY_TO_SATURDAY, create_demo_clinic
from dev.seed.leads import seed_featured_leads, seed_routine_leads
from dev.seed.schedule import DemoSchedule


def seed_demo_clinic() -> None:
    clinic = create_demo_clinic()
    schedule = DemoSchedule(clinic)
    schedule.create_lunch_blocks()
    seed_featured_leads(schedule)
    seed_routine_leads(schedule, seed_ads(clinic))
    schedule.create_staff_bookings()


def seed_database() -> None:
    seed_demo_clinic()

    empty_business = create_business("Studio Nova", "America/Sao_Paulo", "BR", "scripted")
    seed_user("emptyBusinessOwner", empty_business, UserRole.OWNER)
    create_professional(empty_business, "Nina Prado", MONDAY_TO_SATURDAY)

    seed_user("withoutBusiness", None, UserRole.STAFF)
    seed_provider_account()
