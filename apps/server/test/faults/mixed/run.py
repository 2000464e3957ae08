"""Runs random operations from concurrent clients under faults, then checks the invariants.

The seed fixes the sequences of operations and faults. Their interleaving depends on timing.
"""

import asyncio
from collections import Counter
from dataclasses import dataclass
from random import Random

import httpx

from test.faults.mixed import invariants, operations
from test.faults.mixed.account import Account
from test.faults.mixed.failover_transport import FailoverTransport
from test.faults.mixed.fault_injector import FaultInjector
from test.support.clients import sign_in

CLIENTS_PER_ACCOUNT = 3
ACTIVE_CHAT_COUNT = 2
OPERATION_TIMEOUT_SECONDS = 120

# Another client has deleted the record, or has used up a limit of the account.
EXPECTED_ERROR_CODES = {"not_found", "too_few_excerpts", "too_many_replies", "too_many_requests"}


@dataclass(frozen=True, kw_only=True)
class MixedRunReport:
    fault_count: int
    retried_request_count: int
    acknowledged_message_count: int
    lost_message_ids: list
    stuck_reply_ids: list
    unbalanced_user_ids: list
    # (operation name, error code) -> count
    unexpected_errors: Counter


class Workload:
    def __init__(self, accounts, random):
        self.unexpected_errors = Counter()
        self._accounts = accounts
        self._random = random
        self._idle_clients = asyncio.Semaphore(len(accounts) * CLIENTS_PER_ACCOUNT)

    async def run_operations(self, operation_count, faults):
        """Start the `faults` at even intervals, each after the previous one has been repaired."""
        interval = operation_count // (len(faults) + 1)
        faults_by_index = {interval * number: fault for number, fault in enumerate(faults, start=1)}
        fault_lock = asyncio.Lock()
        async with asyncio.TaskGroup() as tasks:
            for index in range(operation_count):
                # Waits early, so that the clients are busy again when the next fault starts.
                if index + interval // 2 in faults_by_index:
                    await fault_lock.acquire()
                if fault := faults_by_index.get(index):
                    tasks.create_task(fault()).add_done_callback(lambda _: fault_lock.release())
                await self._idle_clients.acquire()
                tasks.create_task(self._run_operation(Random(self._random.random())))

    async def _run_operation(self, random):
        operation = operations.choose_weighted(random, operations.OPERATION_WEIGHTS)
        account = random.choice(self._accounts)
        chat = random.choice(account.chats[-ACTIVE_CHAT_COUNT:])
        deleted_count = len(chat.deleted_message_ids)
        try:
            async with asyncio.timeout(OPERATION_TIMEOUT_SECONDS):
                await operation(account, chat, random)
        except httpx.HTTPStatusError as error:
            code = error.response.json()["code"]
            # A reply was retried by another client, or a repeated request's branch was deleted.
            is_expected_conflict = code == "conflict" and (
                operation is operations.retry_reply or len(chat.deleted_message_ids) > deleted_count
            )
            if code not in EXPECTED_ERROR_CODES and not is_expected_conflict:
                self.unexpected_errors[operation.__name__, code] += 1
        except (TimeoutError, httpx.TimeoutException):
            self.unexpected_errors[operation.__name__, "timeout"] += 1
        except (httpx.NetworkError, httpx.RemoteProtocolError):
            pass  # The process was killed during its response.
        finally:
            self._idle_clients.release()


async def run_mixed_operations(
    cluster, *, seed, account_count, operation_count, fault_repeat_count, uses_s3
):
    """`fault_repeat_count` is how often each kind of fault occurs."""
    s3_proxy = await cluster.start_s3() if uses_s3 else None
    injector = FaultInjector(cluster, Random(seed), s3_proxy=s3_proxy)
    faults = injector.list_faults(repeat_count=fault_repeat_count)
    database_url = cluster.settings.database_url
    async with FailoverTransport(injector.apis) as transport:
        accounts = [await _create_account(transport) for _ in range(account_count)]
        workload = Workload(accounts, Random(seed))
        await workload.run_operations(operation_count, faults)
        chats = [chat for account in accounts for chat in account.chats]
        return MixedRunReport(
            fault_count=len(faults),
            retried_request_count=transport.retry_count,
            acknowledged_message_count=sum(len(chat.list_messages()) for chat in chats),
            stuck_reply_ids=await invariants.list_stuck_reply_ids(database_url),
            lost_message_ids=await invariants.list_lost_message_ids(chats),
            unbalanced_user_ids=await invariants.list_unbalanced_user_ids(database_url, accounts),
            unexpected_errors=workload.unexpected_errors,
        )


async def _create_account(transport):
    # The transport chooses the port.
    client = httpx.AsyncClient(
        transport=transport, base_url="http://127.0.0.1", timeout=OPERATION_TIMEOUT_SECONDS
    )
    account = Account(client, (await sign_in(client))["id"])
    await account.purchase_credits()
    await account.create_chat()
    return account
