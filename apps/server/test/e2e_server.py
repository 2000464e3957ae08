"""Runs the development API and worker on a temporary database until SIGTERM or SIGINT."""

import argparse
import multiprocessing
import signal
import sys
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from branchlight.attachments.disk_storage import DiskStorage
from dev.api import run_api
from dev.gateway import create_fake_gateway
from dev.services import create_dev_services
from dev.worker import run_worker
from test.support.settings import create_temporary_settings


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, required=True)
    arguments = parser.parse_args()

    for signal_number in (signal.SIGTERM, signal.SIGINT):
        signal.signal(signal_number, exit_once)
    with (
        create_temporary_settings(api_port=arguments.port) as settings,
        TemporaryDirectory() as attachment_directory,
        start_process(run_worker, settings, attachment_directory),
        start_process(run_api, settings, attachment_directory) as api_process,
    ):
        api_process.join()
    sys.exit(api_process.exitcode)


def exit_once(signal_number, _frame):
    """Exit, and ignore a repeated signal, which would interrupt the cleanup."""
    signal.signal(signal_number, signal.SIG_IGN)
    sys.exit()


@contextmanager
def start_process(*arguments):
    process = multiprocessing.Process(target=run_with_services, args=arguments)
    process.start()
    try:
        yield process
    finally:
        # A graceful shutdown would wait for stalled replies, whose database is about to be dropped.
        process.kill()
        process.join()


def run_with_services(run_entry_point, settings, attachment_directory):
    services = create_dev_services(
        settings,
        model_gateway=create_fake_gateway(settings),
        attachment_storage=DiskStorage(Path(attachment_directory)),
    )
    run_entry_point(settings, services)


if __name__ == "__main__":
    main()
