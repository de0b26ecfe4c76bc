"""Makes the test database unreachable."""

from contextlib import contextmanager

from psycopg import sql

from baton.core.database import db
from baton.core.settings import get_settings
from baton.core.transactions import commit_transaction
from dev.databases import connect_to_server, get_database_name


@contextmanager
def refuse_database_connections():
    database_url = get_settings().database_url
    name = sql.Identifier(get_database_name(database_url))
    allow_connections = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    commit_transaction()
    db.engine.dispose()
    with connect_to_server(database_url) as connection:
        connection.execute(allow_connections.format(name, False))
        try:
            yield
        finally:
            connection.execute(allow_connections.format(name, True))
