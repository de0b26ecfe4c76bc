"""Fills an empty database with the demo clinic, an empty business and a user without one."""

from baton.accounts.models import UserRole
from dev.businesses import create_business, create_professional
from dev.seed.accounts import seed_user

MONDAY_TO_SATURDAY = range(1, 7)


def seed_database() -> None:
    clinic = create_business("Aurora Clinic", "America/Sao_Paulo", "BR", "scripted")
    seed_user("owner", clinic, UserRole.OWNER)
    seed_user("staff", clinic, UserRole.STAFF)
    for name in ["Dr. Paula", "Dr. Ivan", "Bia Rocha"]:
        create_professional(clinic, name, MONDAY_TO_SATURDAY)

    empty_business = create_business("Studio Nova", "America/Sao_Paulo", "BR", "scripted")
    seed_user("emptyBusinessOwner", empty_business, UserRole.OWNER)
    create_professional(empty_business, "Nina Prado", MONDAY_TO_SATURDAY)

    seed_user("withoutBusiness", None, UserRole.STAFF)
