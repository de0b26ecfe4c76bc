"""Lookup, authentication and passwords of provider accounts."""

from uuid import UUID, uuid4

from sqlalchemy import select

from baton.accounts.models import normalize_email
from baton.accounts.passwords import hash_password, verify_password
from baton.backoffice.models import ProviderAccount
from baton.core.database import db


def find_account_by_email(email: str) -> ProviderAccount | None:
    return db.session.scalar(select(ProviderAccount).filter_by(email=normalize_email(email)))


def find_account_by_session_key(session_key: str) -> ProviderAccount | None:
    return db.session.scalar(select(ProviderAccount).filter_by(session_key=UUID(session_key)))


def authenticate_account(email: str, password: str, remote_address: str) -> ProviderAccount:
    return verify_password(
        find_account_by_email(email),
        password,
        account_key=f"provider:{normalize_email(email)}",
        remote_address=remote_address,
    )


def revoke_account_sessions(account: ProviderAccount) -> None:
    account.session_key = uuid4()


def set_account_password(account: ProviderAccount, password: str) -> None:
    account.password_hash = hash_password(password)
    revoke_account_sessions(account)
