"""Runs two API processes and a worker, and breaks and repairs one part at a time."""

import asyncio
import signal
from functools import partial

from branchlight.attachments.tasks import purge_unused_attachments
from branchlight.conversations.tasks import purge_deleted_conversations
from branchlight.replies.tasks import fail_stalled_replies
from test.faults.cluster import COMMIT_STATEMENT
from test.support.waiting import wait_until

API_PROCESS_COUNT = 2
# Some outages are longer than the timeouts, and others are shorter.
OUTAGE_SECONDS_RANGE = (0.5, 6)
SHORT_TIMEOUTS = {
    "database_timeout_seconds": 4,
    "reply_heartbeat_expiry_seconds": 4,
    "reply_timeout_seconds": 3,
    "shutdown_grace_seconds": 1,
}
INTERVAL_SECONDS_BY_TASK = {
    fail_stalled_replies: 2,
    purge_deleted_conversations: 10,
    purge_unused_attachments: 10,
}


class FaultInjector:
    def __init__(self, cluster, random, *, s3_proxy):
        self.apis = [cluster.start_api(**SHORT_TIMEOUTS) for _ in range(API_PROCESS_COUNT)]
        self._worker = cluster.start_worker(INTERVAL_SECONDS_BY_TASK, **SHORT_TIMEOUTS)
        self._cluster = cluster
        self._random = random
        proxies = [proxy for proxy in (cluster.postgresql, cluster.redis, s3_proxy) if proxy]
        self._faults = [
            *(partial(self._cut_connections, proxy) for proxy in proxies),
            self._stall_postgresql,
            self._lose_commit_confirmation,
            partial(self._restart_api, signal.SIGKILL),
            partial(self._restart_api, signal.SIGTERM),
            self._suspend_api,
            self._restart_worker,
        ]

    def list_faults(self, *, repeat_count):
        """Return each kind of fault `repeat_count` times, shuffled, as async functions."""
        faults = self._faults * repeat_count
        self._random.shuffle(faults)
        return faults

    async def _cut_connections(self, proxy):
        proxy.cut_connections()
        await self._sleep_during_outage()
        proxy.restore_connections()

    async def _stall_postgresql(self):
        self._cluster.postgresql.stall_connections()
        await self._sleep_during_outage()
        self._cluster.postgresql.restore_connections()

    async def _lose_commit_confirmation(self):
        self._cluster.postgresql.stall_after(COMMIT_STATEMENT)
        await wait_until(self._cluster.postgresql.is_stalled)
        await self._cluster.postgresql.reset_connections()

    async def _restart_api(self, signal_number):
        index = self._random.randrange(API_PROCESS_COUNT)
        self.apis[index].send_signal(signal_number)
        await self.apis[index].wait_for_exit()
        self.apis[index] = self._cluster.start_api(**SHORT_TIMEOUTS)

    async def _suspend_api(self):
        api = self._random.choice(self.apis)
        api.send_signal(signal.SIGSTOP)
        await self._sleep_during_outage()
        api.send_signal(signal.SIGCONT)

    async def _restart_worker(self):
        await self._worker.kill()
        self._worker = self._cluster.start_worker(INTERVAL_SECONDS_BY_TASK, **SHORT_TIMEOUTS)

    async def _sleep_during_outage(self):
        await asyncio.sleep(self._random.uniform(*OUTAGE_SECONDS_RANGE))
