"""The production API: `uvicorn branchlight.main:app`."""

from branchlight.app import create_app
from branchlight.production import configure_process

settings, external_services = configure_process()
app = create_app(settings, external_services)
