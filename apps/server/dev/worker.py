"""Runs the Celery worker and its schedule with the development stand-ins."""

import warnings
from threading import Thread

from celery.beat import Scheduler, Service
from celery.exceptions import SecurityWarning

from branchlight.external_services import ExternalServices
from branchlight.settings import load_settings
from branchlight.task_registry import create_worker
from dev.services import create_dev_services
from dev.settings import DevSettings
from dev.startup import prepare_process


def run_worker(settings: DevSettings, services: ExternalServices) -> None:
    prepare_process(settings)
    run_celery(settings, services)


def run_celery(settings: DevSettings, services: ExternalServices) -> None:
    """Run everything in threads of one process, which behaves the same on Linux and macOS."""
    # Celery warns about running as root, which development containers usually do.
    warnings.simplefilter("ignore", SecurityWarning)
    celery = create_worker(settings, services)
    Thread(target=Service(celery, scheduler_cls=Scheduler).start, name="beat", daemon=True).start()
    celery.worker_main(["--quiet", "worker", "--pool=threads", "--concurrency=3"])


if __name__ == "__main__":
    dev_settings = load_settings(DevSettings)
    run_worker(dev_settings, create_dev_services(dev_settings))
