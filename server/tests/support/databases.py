import os
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).parents[2]
ADMIN_DATABASE_URL = os.environ.get("TEST_DATABASE_URL", "postgresql:///postgres")


def migrate_database(database_url):
    config = Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})
    command.upgrade(config, "head")


@contextmanager
def create_temporary_database(admin_url=ADMIN_DATABASE_URL):
    """Yields the URL of a new, migrated database, and drops the database afterwards."""
    name = f"doorstamp_test_{uuid4().hex}"
    database_url = make_url(admin_url).set(database=name).render_as_string(hide_password=False)
    execute_admin_statement(admin_url, "CREATE DATABASE {}", name)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        execute_admin_statement(admin_url, "DROP DATABASE {} WITH (FORCE)", name)


def execute_admin_statement(admin_url, template, database_name):
    with psycopg.connect(admin_url, autocommit=True) as connection:
        connection.execute(sql.SQL(template).format(sql.Identifier(database_name)))
