"""The production API: `uvicorn branchlight.main:app`."""

import gc

from branchlight.app import create_app
from branchlight.production import configure_process

settings, external_services = configure_process()
app = create_app(settings, external_services)
# A full collection would otherwise scan every imported module, and pause all streams for 200 ms.
gc.freeze()
