import asyncio
from functools import partial
from unittest.mock import patch

from branchlight.ticks import BATCH_SIZE, call_on_next_tick
from test.support.waiting import wait_until


def call_on_one_tick(callbacks):
    loop = asyncio.get_running_loop()
    with patch.object(loop, "time", return_value=loop.time()):
        for callback in callbacks:
            call_on_next_tick(loop, callback)


async def test_tick_runs_every_callback_in_order():
    indexes = []
    expected_indexes = list(range(2 * BATCH_SIZE + 1))

    call_on_one_tick(partial(indexes.append, index) for index in expected_indexes)
    await wait_until(lambda: len(indexes) == len(expected_indexes))

    assert indexes == expected_indexes


async def test_work_that_a_batch_queues_runs_before_the_next_batch():
    calls = []
    queue_send = partial(asyncio.get_running_loop().call_soon, calls.append, "send")

    call_on_one_tick([*[queue_send] * BATCH_SIZE, partial(calls.append, "next batch")])
    await wait_until(lambda: len(calls) > BATCH_SIZE)

    assert calls[-1] == "next batch"
