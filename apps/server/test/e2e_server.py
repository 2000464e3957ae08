"""Runs the development API and worker on a temporary database until SIGTERM or SIGINT."""

import argparse
import multiprocessing
import signal
import sys
from contextlib import ExitStack, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from aiohttp.test_utils import get_unused_port_socket

from branchlight.attachments.disk_storage import DiskStorage
from dev.api import run_api
from dev.gateway import FAKE_TOKEN_INTERVAL_SECONDS, create_fake_gateway
from dev.services import create_dev_services
from dev.worker import run_worker
from test.loopback_providers.server import serve_providers
from test.support.providers import create_loopback_gateway
from test.support.settings import create_temporary_settings

EXIT_SIGNALS = (signal.SIGTERM, signal.SIGINT)


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, required=True)
    parser.add_argument(
        "--loopback-providers",
        action="store_true",
        help="use the real adapters and loopback providers instead of the fake gateway",
    )
    arguments = parser.parse_args()

    for signal_number in EXIT_SIGNALS:
        signal.signal(signal_number, exit_once)
    with ExitStack() as stack:
        settings = stack.enter_context(
            create_temporary_settings(api_port=arguments.port, log_level="ERROR")
        )
        storage = DiskStorage(Path(stack.enter_context(TemporaryDirectory())))
        provider_port = None
        if arguments.loopback_providers:
            provider_port = stack.enter_context(start_loopback_providers())
        stack.enter_context(start_process(run_entry, run_worker, settings, storage, None))
        api = stack.enter_context(
            start_process(run_entry, run_api, settings, storage, provider_port)
        )
        api.join()
    sys.exit(api.exitcode)


def exit_once(_signal_number, _frame):
    """Exit, and ignore further signals, which would interrupt the cleanup."""
    for signal_number in EXIT_SIGNALS:
        signal.signal(signal_number, signal.SIG_IGN)
    sys.exit()


@contextmanager
def start_process(function, *arguments):
    process = multiprocessing.Process(target=function, args=arguments)
    process.start()
    try:
        yield process
    finally:
        # A graceful shutdown would wait for stalled replies, whose database is about to be dropped.
        process.kill()
        process.join()


@contextmanager
def start_loopback_providers():
    with (
        get_unused_port_socket("127.0.0.1") as listener,
        start_process(serve_providers, listener, FAKE_TOKEN_INTERVAL_SECONDS),
    ):
        yield listener.getsockname()[1]


def run_entry(run_server, settings, storage, provider_port):
    gateway = (
        create_loopback_gateway(provider_port) if provider_port else create_fake_gateway(settings)
    )
    services = create_dev_services(settings, model_gateway=gateway, attachment_storage=storage)
    run_server(settings, services)


if __name__ == "__main__":
    main()
