"""Creation and removal of development and test databases."""

import psycopg
from psycopg import sql
from sqlalchemy import make_url


def connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)


def get_database_name(database_url: str) -> str:
    return str(make_url(database_url).database)


def create_missing_database(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def copy_database(source_url: str, copy_url: str) -> None:
    names = [sql.Identifier(get_database_name(url)) for url in (copy_url, source_url)]
    # The default strategy returns before the copy is on disk, which slows the following commits.
    statement = sql.SQL("CREATE DATABASE {} TEMPLATE {} STRATEGY FILE_COPY")
    with connect_to_server(source_url) as connection:
        connection.execute(statement.format(*names))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
