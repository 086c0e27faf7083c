"""Runs a service outside the API's process, whose event loop and GIL the agents' requests need."""

import asyncio
import gc
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from typing import TypeVar

from anyio import CapacityLimiter, to_process

from app.core.context import open_context
from app.core.settings import Settings

ResultT = TypeVar("ResultT")

# Bounds the memory and the database connections that the child processes of one API process use.
process_limiter = CapacityLimiter(2)


def run_service(
    settings: Settings, service: Callable[..., Awaitable[ResultT]], *arguments: object
) -> ResultT:
    """Calls `service(context, *arguments)` on a new event loop, with connections of its own."""

    async def run_with_context() -> ResultT:
        async with open_context(settings) as context:
            return await service(context, *arguments)

    return asyncio.run(run_with_context())


def run_service_without_gc(
    settings: Settings, service: Callable[..., Awaitable[ResultT]], *arguments: object
) -> ResultT:
    """A large import keeps all of its rows alive, so collections during it would free nothing."""
    gc.disable()
    try:
        return run_service(settings, service, *arguments)
    finally:
        gc.enable()


async def run_service_in_process(
    settings: Settings, service: Callable[..., Awaitable[ResultT]], *arguments: object
) -> ResultT:
    """`run_service` in a pooled child process. Arguments, result and errors are pickled."""
    return await to_process.run_sync(
        run_service_without_gc, settings, service, *arguments, limiter=process_limiter
    )


@asynccontextmanager
async def preload_service(service: Callable[..., object]) -> AsyncIterator[None]:
    """Starts a child process with the API, which spares the first request its start-up."""
    # To unpickle `service`, the child imports its module and that module's libraries.
    await to_process.run_sync(callable, service, limiter=process_limiter)
    yield
