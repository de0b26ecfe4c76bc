from sqlalchemy import event

from baton.core.database import db


def count_queries(api_client, url):
    """Return the number of SQL statements that a successful GET of `url` executes."""
    statements = []

    def record_statement(statement, **_arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement, named=True)
    try:
        response = api_client.get(url)
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
    assert response.status_code == 200
    return len(statements)
