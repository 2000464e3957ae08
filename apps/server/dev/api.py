"""Serves the API on loopback with the development stand-ins."""

import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from branchlight.app import create_app
from branchlight.external_services import ExternalServices
from branchlight.settings import load_settings
from dev.seeding.router import router as seeding_router
from dev.services import create_dev_services
from dev.settings import DevSettings
from dev.startup import prepare_process

# Only the browser preview needs CORS. A phone has no origin.
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1):\d+"
# Longer than clients keep a connection, so that none sends a request on one that is closing.
KEEP_ALIVE_SECONDS = 360


def run_api(settings: DevSettings, services: ExternalServices) -> None:
    prepare_process(settings)
    app = create_app(settings, services)
    app.include_router(seeding_router)
    # Wraps the whole application, so that a 500 has the CORS headers too.
    app_with_cors = CORSMiddleware(
        app,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    uvicorn.run(
        app_with_cors,
        host="127.0.0.1",
        port=settings.api_port,
        log_config=None,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
    )


if __name__ == "__main__":
    dev_settings = load_settings(DevSettings)
    run_api(dev_settings, create_dev_services(dev_settings))
