from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from baton.core.database import Base, db


def test_migrated_schema_matches_models():
    migration_context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(migration_context, Base.metadata) == []
