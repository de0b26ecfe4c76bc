"""The development logins, which the app's dev/accounts.json defines."""

import json
from pathlib import Path

from baton.accounts.models import User, UserRole
from baton.backoffice.models import ProviderAccount
from baton.businesses.models import Business
from baton.core.database import db
from dev.businesses import create_user, get_cached_password_hash

ACCOUNTS_PATH = Path(__file__).parents[3] / "dev" / "accounts.json"
ACCOUNTS: dict[str, dict[str, str]] = json.loads(ACCOUNTS_PATH.read_text(encoding="utf-8"))


def seed_user(account_key: str, business: Business | None, role: UserRole) -> User:
    account = ACCOUNTS[account_key]
    return create_user(
        business, role, name=account["name"], email=account["email"], password=account["password"]
    )


def seed_provider_account() -> None:
    account = ACCOUNTS["provider"]
    password_hash = get_cached_password_hash(account["password"])
    db.session.add(ProviderAccount(email=account["email"], password_hash=password_hash))
