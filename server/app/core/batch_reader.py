"""Lets concurrent requests share a statement, whose cost hardly depends on its number of keys."""

import asyncio
from collections.abc import Awaitable, Callable, Collection, Mapping
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

RowT = TypeVar("RowT")
BatchQuery = Callable[[AsyncConnection, Collection[UUID]], Awaitable[Mapping[UUID, RowT]]]


class BatchReader:
    """Runs one query at a time. The keys that arrive meanwhile go together in the next one.

    This is not a cache: each result comes from a query that started after its `read_row` call.
    """

    def __init__(self, engine: AsyncEngine) -> None:
        self._engine = engine
        self._lock = asyncio.Lock()
        self._waiting_batches: dict[BatchQuery[Any], tuple[set[UUID], asyncio.Task[Any]]] = {}

    async def read_row(self, query: BatchQuery[RowT], key: UUID) -> RowT | None:
        if query not in self._waiting_batches:
            self._waiting_batches[query] = (set(), asyncio.create_task(self._run_batch(query)))
        keys, task = self._waiting_batches[query]
        keys.add(key)
        # One cancelled request must not cancel the query of the others.
        rows: Mapping[UUID, RowT] = await asyncio.shield(task)
        return rows.get(key)

    async def _run_batch(self, query: BatchQuery[RowT]) -> Mapping[UUID, RowT]:
        async with self._lock:
            keys, _ = self._waiting_batches.pop(query)
            async with self._engine.connect() as connection:
                return await query(connection, keys)
