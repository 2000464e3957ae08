"""The production worker and scheduler: `celery --app branchlight.worker worker`, and `beat`."""

from branchlight.production import configure_process
from branchlight.task_registry import create_worker

settings, external_services = configure_process()
app = create_worker(settings, external_services)
