from uuid import UUID, uuid4

from flask_login import UserMixin
from sqlalchemy.orm import Mapped, mapped_column

from baton.core.database import Entity


# Flask-Login ships no type information.
class ProviderAccount(Entity, UserMixin):  # type: ignore[misc]
    """A member of the provider's team. It has access to the back office, and not to the app."""

    __tablename__ = "provider_accounts"

    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    # Identifies the account in session cookies. Replacing it ends every session.
    session_key: Mapped[UUID] = mapped_column(default=uuid4, unique=True)

    def get_id(self) -> str:
        return str(self.session_key)
