from dataclasses import dataclass
from datetime import datetime, time
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from baton.businesses.models import Business
from baton.core.database import Base, Entity
from baton.core.i18n import Language


def normalize_email(email: str) -> str:
    return email.strip().lower()


class UserRole(StrEnum):
    OWNER = "owner"
    STAFF = "staff"


@dataclass(frozen=True)
class NotificationPreferences:
    waiting: bool
    agent_booking: bool
    summary: bool
    summary_time: time


class User(Entity):
    __tablename__ = "users"

    # Null before the user joins a business and after removal from it.
    business_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("businesses.id", ondelete="SET NULL"), index=True
    )
    name: Mapped[str]
    email: Mapped[str] = mapped_column(unique=True)
    # Null until the user accepts the invitation.
    password_hash: Mapped[str | None]
    role: Mapped[UserRole] = mapped_column(default=UserRole.STAFF)
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    last_seen_at: Mapped[datetime | None]

    notify_waiting: Mapped[bool] = mapped_column(default=True)
    notify_agent_booking: Mapped[bool] = mapped_column(default=True)
    notify_summary: Mapped[bool] = mapped_column(default=True)
    # A local time in the business's timezone.
    summary_time: Mapped[time] = mapped_column(default=time(8))

    business: Mapped[Business | None] = relationship()
    sessions: Mapped[list["UserSession"]] = relationship(viewonly=True)

    @property
    def notif_prefs(self) -> NotificationPreferences:
        return NotificationPreferences(
            self.notify_waiting, self.notify_agent_booking, self.notify_summary, self.summary_time
        )

    @property
    def push_tokens(self) -> list[str]:
        return [session.push_token for session in self.sessions if session.push_token]

    @validates("email")
    def validate_email(self, _key: str, email: str) -> str:
        return normalize_email(email)


class UserSession(Entity):
    """One sign-in. Its access and refresh tokens are valid only while this row exists."""

    __tablename__ = "user_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
    # The device registration. It is a column of the session so that it ends with the session.
    push_token: Mapped[str | None] = mapped_column(unique=True)

    user: Mapped[User] = relationship()


class SocketConnection(Base):
    """An open socket, recorded so that any process can close it."""

    __tablename__ = "socket_connections"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    user_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE"), index=True
    )

    user_session: Mapped[UserSession] = relationship()


class PasswordLink(Entity):
    """An e-mailed link that sets the user's password: an invitation or a reset."""

    __tablename__ = "password_links"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship()


class RateLimitCounter(Base):
    """The attempts of one key in a window that starts with its first attempt."""

    __tablename__ = "rate_limit_counters"

    # A key contains an e-mail address or an IP address.
    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
