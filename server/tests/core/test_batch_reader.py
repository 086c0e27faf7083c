import asyncio
from uuid import uuid4

import pytest


@pytest.fixture
def batches():
    return []


@pytest.fixture
def read_row(context, batches):
    """Each key's row is the index of the query that read it."""

    async def query_batch_index(connection, keys):
        batches.append(set(keys))
        await asyncio.sleep(0)
        return dict.fromkeys(keys, len(batches) - 1)

    return lambda key: context.batch_reader.read_row(query_batch_index, key)


def test_concurrent_reads_share_one_query(read_row, batches, run_async):
    keys = {uuid4(), uuid4(), uuid4()}

    async def read_rows():
        await asyncio.gather(*map(read_row, keys))

    run_async(read_rows)

    assert batches == [keys]


def test_read_during_a_query_waits_for_the_next_one(context, run_async):
    key = uuid4()
    reads = []

    def start_read():
        reads.append(asyncio.create_task(context.batch_reader.read_row(query_read_count, key)))

    async def query_read_count(connection, keys):
        read_count = len(reads)
        if read_count == 1:
            start_read()
            await asyncio.sleep(0)
        return {key: read_count}

    async def read_during_query():
        start_read()
        return [await reads[0], await reads[1]]

    assert run_async(read_during_query) == [1, 2]


def test_cancelled_read_leaves_the_others_running(read_row, run_async):
    async def cancel_first_read():
        first_read, second_read = (asyncio.create_task(read_row(uuid4())) for _ in range(2))
        await asyncio.sleep(0)
        first_read.cancel()
        return await second_read

    assert run_async(cancel_first_read) == 0
