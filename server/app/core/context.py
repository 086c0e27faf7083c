from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from app.core.batch_reader import BatchReader
from app.core.database import create_database_engine
from app.core.event_bus import RedisEventBus
from app.core.event_dispatcher import EventDispatcher
from app.core.settings import Settings


@dataclass(frozen=True, slots=True)
class AppContext:
    """The settings and connections of one API process or one background job."""

    settings: Settings
    engine: AsyncEngine
    # For single statements, which are atomic without the round trips of BEGIN and COMMIT.
    autocommit_engine: AsyncEngine
    batch_reader: BatchReader
    events: RedisEventBus
    dispatcher: EventDispatcher

    def create_session(self) -> AsyncSession:
        return AsyncSession(
            self.engine, expire_on_commit=False, info={"event_publisher": self.events}
        )


@asynccontextmanager
async def open_context(settings: Settings) -> AsyncIterator[AppContext]:
    autocommit_engine = create_database_engine(
        settings, isolation_level="AUTOCOMMIT", skip_autocommit_rollback=True
    )
    context = AppContext(
        settings=settings,
        engine=create_database_engine(settings),
        autocommit_engine=autocommit_engine,
        batch_reader=BatchReader(autocommit_engine),
        events=RedisEventBus(settings),
        dispatcher=EventDispatcher(),
    )
    try:
        async with context.events.run_publisher():
            yield context
    finally:
        await context.engine.dispose()
        await context.autocommit_engine.dispose()
