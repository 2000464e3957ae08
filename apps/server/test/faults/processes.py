"""Starts the API and the worker as child processes, with the real adapters, queue and storage."""

import faulthandler
import multiprocessing
import os
import signal
import socket
import sys
from contextlib import suppress
from datetime import timedelta

import uvicorn
from structlog.processors import JSONRenderer

from branchlight.app import create_app
from branchlight.logs import configure_logging
from branchlight.task_registry import TASK_INTERVALS
from dev.api import KEEP_ALIVE_SECONDS
from dev.services import create_dev_services
from dev.worker import run_celery
from test.support.providers import create_loopback_gateway
from test.support.waiting import wait_until

# The fork server imports the modules once, so that each process starts in a fraction of a second.
_PROCESS_CONTEXT = multiprocessing.get_context("forkserver")
_PROCESS_CONTEXT.set_forkserver_preload(
    [
        __name__,
        "anthropic",
        "celery.apps.worker",
        "celery.bin.celery",
        "google.genai",
        "openai.resources.responses",
    ]
)


class ServerProcess:
    def __init__(self, function, *arguments, log_path):
        self._process = _PROCESS_CONTEXT.Process(
            target=_run_with_log_file, args=(log_path, function, *arguments)
        )
        self._process.start()
        self._is_exit_requested = False

    @property
    def unexpected_exit_code(self):
        """None unless the process has exited by itself."""
        return None if self._is_exit_requested else self._process.exitcode

    def send_signal(self, signal_number):
        if self._process.is_alive():
            self._is_exit_requested |= signal_number in (signal.SIGKILL, signal.SIGTERM)
            with suppress(ProcessLookupError):
                os.kill(self._process.pid, signal_number)

    async def wait_for_exit(self):
        await wait_until(lambda: not self._process.is_alive())

    async def kill(self):
        self.send_signal(signal.SIGKILL)
        await self.wait_for_exit()


class ApiProcess(ServerProcess):
    def __init__(self, settings, create_services, *, log_path):
        """The port listens at once, so an early request waits until the process has started."""
        with socket.create_server(("127.0.0.1", 0)) as listener:
            self.port = listener.getsockname()[1]
            super().__init__(_serve_api, settings, create_services, listener, log_path=log_path)


class WorkerProcess(ServerProcess):
    def __init__(self, settings, create_services, *, interval_seconds_by_task, log_path):
        super().__init__(
            _serve_tasks, settings, create_services, interval_seconds_by_task, log_path=log_path
        )


def create_process_services(settings, *, provider_port, create_storage):
    return create_dev_services(
        settings,
        model_gateway=create_loopback_gateway(provider_port),
        attachment_storage=create_storage(),
    )


def _run_with_log_file(log_path, function, *arguments):
    with log_path.open("ab") as log_file:
        os.dup2(log_file.fileno(), sys.stderr.fileno())
    faulthandler.enable()
    function(*arguments)


def _serve_api(settings, create_services, listener):
    configure_logging(JSONRenderer(), level=settings.log_level)
    app = create_app(settings, create_services(settings))
    config = uvicorn.Config(app, log_config=None, timeout_keep_alive=KEEP_ALIVE_SECONDS)
    uvicorn.Server(config).run([listener])


def _serve_tasks(settings, create_services, interval_seconds_by_task):
    for task, interval_seconds in interval_seconds_by_task.items():
        TASK_INTERVALS[task] = timedelta(seconds=interval_seconds)
    configure_logging(JSONRenderer(), level=settings.log_level)
    run_celery(settings, create_services(settings))
