"""Runs Alembic on the Flask app's database."""

from typing import Literal

from alembic import context

from baton.core.database import Base, db
from baton.core.encryption import EncryptedText


def render_item(item_type: str, item: object, _context: object) -> str | Literal[False]:
    """Render `EncryptedText` as its storage type, so that migrations import no app code."""
    return "sa.Text()" if item_type == "type" and isinstance(item, EncryptedText) else False


with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
