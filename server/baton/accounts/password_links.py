"""Invitations and password resets. Both e-mail a single-use, expiring link."""

from datetime import timedelta
from functools import partial
from secrets import token_urlsafe
from typing import Literal

from sqlalchemy import delete, select

from baton.accounts.actions import revoke_sessions
from baton.accounts.errors import TooManyResetRequestsError
from baton.accounts.models import PasswordLink, User, UserSession, normalize_email
from baton.accounts.passwords import hash_password
from baton.accounts.queries import find_user_by_email, get_user_business
from baton.accounts.rate_limits import RateLimit, acquire_attempt
from baton.accounts.texts import TEXTS
from baton.core.clock import get_current_time
from baton.core.database import db
from baton.core.encryption import hash_token
from baton.core.settings import get_settings
from baton.hosted_login.models import AuthorizationCode
from baton.mail.actions import queue_email
from baton.mail.layout import EmailButton, EmailContent

LinkPurpose = Literal["invitation", "reset"]

SET_PASSWORD_PATH = "/account/password"
# The texts of the e-mails state these lifetimes.
LINK_LIFETIMES = {"invitation": timedelta(days=7), "reset": timedelta(hours=1)}
RESET_LIMIT_PER_EMAIL = RateLimit(max_attempt_count=3, window_minutes=15)
RESET_LIMIT_PER_ADDRESS = RateLimit(max_attempt_count=30, window_minutes=15)


class InvalidPasswordLinkError(Exception):
    """The token is unknown, expired or already used."""


def send_password_link(user: User, purpose: LinkPurpose) -> None:
    token = token_urlsafe()
    expires_at = get_current_time() + LINK_LIFETIMES[purpose]
    db.session.add(PasswordLink(user=user, token_hash=hash_token(token), expires_at=expires_at))

    url = f"{get_settings().public_url}{SET_PASSWORD_PATH}?token={token}"
    format_text = partial(
        TEXTS.format_text, user.language, name=user.name, business=get_user_business(user).name
    )
    content = EmailContent(
        language=user.language,
        subject=format_text(f"{purpose}_email_subject"),
        heading=format_text(f"{purpose}_email_heading"),
        paragraphs=[format_text("email_greeting"), format_text(f"{purpose}_email_body")],
        button=EmailButton(format_text(f"{purpose}_email_button"), url),
        footer=format_text(f"{purpose}_email_footer"),
    )
    queue_email(user.email, content)


def request_password_reset(email: str, remote_address: str) -> None:
    """E-mail a link if `email` is a member's. The result does not reveal whether it is."""
    for limit, key in [
        (RESET_LIMIT_PER_ADDRESS, f"reset-address:{remote_address}"),
        (RESET_LIMIT_PER_EMAIL, f"reset-email:{normalize_email(email)}"),
    ]:
        if not acquire_attempt(limit, key):
            raise TooManyResetRequestsError(f"password reset requests exceed {limit}")

    user = find_user_by_email(email)
    if user is not None and user.business_id is not None:
        send_password_link(user, "reset")


def get_password_link(token: str) -> PasswordLink:
    link = db.session.scalar(
        select(PasswordLink).where(
            PasswordLink.token_hash == hash_token(token),
            PasswordLink.expires_at > get_current_time(),
        )
    )
    if link is None:
        raise InvalidPasswordLinkError
    return link


def set_password(token: str, password: str) -> None:
    """Use the link of `token`, and revoke everything that the previous password granted."""
    password_hash = hash_password(password)
    user = get_password_link(token).user
    # A concurrent request may use the link while this one waits for the row lock.
    db.session.refresh(user, with_for_update={"key_share": True})
    get_password_link(token)

    user.password_hash = password_hash
    revoke_user_access(user)


def delete_password_links(user: User) -> None:
    db.session.execute(delete(PasswordLink).filter_by(user_id=user.id))


def revoke_user_access(user: User) -> None:
    """Invalidate the user's links, authorization codes and sessions."""
    delete_password_links(user)
    db.session.execute(delete(AuthorizationCode).filter_by(user_id=user.id))
    revoke_sessions(UserSession.user_id == user.id)
