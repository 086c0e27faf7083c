"""Creates and migrates the database of DATABASE_URL, and loads the demo hub for today."""

import argparse
import sys
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import create_engine, make_url
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import Session

SERVER_DIRECTORY = Path(__file__).resolve().parents[2] / "server"
sys.path.insert(0, str(SERVER_DIRECTORY))

from demo_hub import load_demo_hub  # noqa: E402

from app.core.database import build_engine_url  # noqa: E402
from app.core.settings import DatabaseSettings, EnvironmentSettings, load_settings  # noqa: E402


class MediaSettings(EnvironmentSettings):
    media_directory: Path


def create_database(database_url: str, should_reset: bool) -> None:
    url = make_url(database_url)
    admin_url = url.set(drivername="postgresql", database="postgres")
    name = sql.Identifier(url.database or "")
    with psycopg.connect(admin_url.render_as_string(hide_password=False), autocommit=True) as admin:
        if should_reset:
            admin.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
        if not admin.execute("SELECT FROM pg_database WHERE datname = %s", [url.database]).rowcount:
            admin.execute(sql.SQL("CREATE DATABASE {}").format(name))


def prepare_database(should_reset: bool, should_load_demo: bool) -> None:
    database_url = load_settings(DatabaseSettings).database_url
    create_database(database_url, should_reset)
    config = Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})
    command.upgrade(config, "head")
    if should_load_demo:
        media_directory = load_settings(MediaSettings).media_directory
        with Session(create_engine(build_engine_url(database_url))) as session, session.begin():
            load_demo_hub(session, media_directory)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    parser.add_argument("--no-demo", action="store_true", help="leave the tables empty")
    arguments = parser.parse_args()
    try:
        prepare_database(arguments.reset, not arguments.no_demo)
    except (psycopg.Error, DBAPIError, OSError) as error:
        sys.exit(f"Cannot prepare the database: {str(error).splitlines()[0]}")


if __name__ == "__main__":
    main()
