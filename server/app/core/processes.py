"""Runs a service outside the API's process, whose event loop and GIL the agents' requests need."""

import asyncio
from collections.abc import Awaitable, Callable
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


async def run_service_in_process(
    settings: Settings, service: Callable[..., Awaitable[ResultT]], *arguments: object
) -> ResultT:
    """`run_service` in a pooled child process. Arguments, result and errors are pickled."""
    return await to_process.run_sync(
        run_service, settings, service, *arguments, limiter=process_limiter
    )
