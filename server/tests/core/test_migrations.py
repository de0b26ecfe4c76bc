import flask_migrate
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from baton.core.database import Base, db
from baton.core.transactions import commit_transaction
from tests.support.business_rows import create_business_rows
from tests.support.database_snapshot import take_snapshot


def test_migrated_schema_matches_models():
    migration_context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(migration_context, Base.metadata) == []


def test_upgrade_from_0002_keeps_existing_rows():
    create_business_rows()
    expected_snapshot = take_snapshot()
    # The migrations use another connection, which would wait for this transaction's table locks.
    commit_transaction()
    flask_migrate.downgrade(revision="0002")

    flask_migrate.upgrade()

    assert take_snapshot() == expected_snapshot
