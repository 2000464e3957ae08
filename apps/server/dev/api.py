"""Serves the API on loopback with the development stand-ins."""

import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from branchlight.app import create_app
from branchlight.external_services import ExternalServices
from branchlight.settings import load_settings
from dev.services import create_dev_services
from dev.settings import DevSettings
from dev.startup import prepare_process

# Only the browser preview needs CORS. A phone has no origin.
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1):\d+"


def run_api(settings: DevSettings, services: ExternalServices) -> None:
    prepare_process(settings)
    app = CORSMiddleware(
        create_app(settings, services),
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    uvicorn.run(app, host="127.0.0.1", port=settings.api_port, log_config=None)


if __name__ == "__main__":
    dev_settings = load_settings(DevSettings)
    run_api(dev_settings, create_dev_services(dev_settings))
