"""Reads and restores the rows of all tables, each in one statement."""

import json

from sqlalchemy import text

from baton.core.database import Base, db


def take_snapshot():
    """Return each table's rows as JSON objects, in a stable order."""
    columns = [
        f"(SELECT coalesce(jsonb_agg(item ORDER BY to_jsonb(item)), '[]') FROM {name} item) {name}"
        for name in Base.metadata.tables
    ]
    return dict(db.session.execute(text(f"SELECT {', '.join(columns)}")).mappings().one())


def restore_snapshot(snapshot):
    delete_all_rows()
    rows_by_table = {name: json.dumps(rows) for name, rows in snapshot.items() if rows}
    inserts = [f"insert_{name} AS ({build_insert(name)})" for name in rows_by_table]
    db.session.execute(text(f"WITH {', '.join(inserts)} SELECT"), rows_by_table)
    db.session.commit()


def build_insert(table_name):
    table = Base.metadata.tables[table_name]
    columns = ", ".join(f'"{column.name}"' for column in table.columns if column.computed is None)
    rows = f"jsonb_populate_recordset(NULL::{table_name}, CAST(:{table_name} AS jsonb))"
    return f"INSERT INTO {table_name} ({columns}) SELECT {columns} FROM {rows}"


def delete_all_rows():
    # One statement defers foreign key checks to its end, and is much faster than TRUNCATE.
    deletes = [f"delete_{name} AS (DELETE FROM {name})" for name in Base.metadata.tables]
    db.session.execute(text(f"WITH {', '.join(deletes)} SELECT"))
    db.session.commit()
