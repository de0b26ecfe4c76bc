"""Extensions and functions that the schema depends on."""

from alembic import op

revision = "0001"
down_revision = None

# All are trusted extensions: the database's owner can create them without superuser rights.
EXTENSIONS = ["btree_gin", "btree_gist", "pg_trgm", "unaccent"]


def upgrade() -> None:
    for extension in EXTENSIONS:
        op.execute(f"CREATE EXTENSION IF NOT EXISTS {extension}")
    # A generated column requires an IMMUTABLE function, and unaccent is only STABLE.
    op.execute(
        """
        CREATE FUNCTION normalize_search_text(value text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
        RETURN lower(public.unaccent('public.unaccent', value))
        """
    )
    op.execute(
        """
        CREATE FUNCTION build_search_name(value text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
        RETURN normalize_search_text(value) || ' '
            || regexp_replace(normalize_search_text(value), '[^a-z]+', ' ', 'g')
        """
    )


def downgrade() -> None:
    op.execute("DROP FUNCTION build_search_name")
    op.execute("DROP FUNCTION normalize_search_text")
    for extension in EXTENSIONS:
        op.execute(f"DROP EXTENSION {extension}")
