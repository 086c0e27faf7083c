from typing import Any

from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from app.core.settings import DatabaseSettings

POOL_TIMEOUT_SECONDS = 10
CONNECT_TIMEOUT_SECONDS = 5


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: DatabaseSettings, **options: Any) -> AsyncEngine:
    # No `pool_pre_ping`, which costs a round trip per request. After a PostgreSQL restart the
    # first statement fails with 503, and SQLAlchemy then replaces every pooled connection.
    return create_async_engine(
        build_engine_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        hide_parameters=True,
        **options,
    )
