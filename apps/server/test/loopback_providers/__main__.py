"""Serves every provider's wire format on a loopback port, until it is interrupted."""

import argparse

from aiohttp import web

from test.loopback_providers.addresses import get_base_urls
from test.loopback_providers.server import LoopbackProviders

parser = argparse.ArgumentParser(description=__doc__)
parser.add_argument("--port", type=int, required=True)
parser.add_argument("--token-interval-seconds", type=float, default=0)
arguments = parser.parse_args()

for provider_id, base_url in get_base_urls(arguments.port).items():
    print(f"BRANCHLIGHT_{provider_id.upper()}_BASE_URL={base_url}")
providers = LoopbackProviders(token_interval_seconds=arguments.token_interval_seconds)
web.run_app(
    providers.create_app(),
    host="127.0.0.1",
    port=arguments.port,
    access_log=None,
    handler_cancellation=True,
    shutdown_timeout=1,
    backlog=1024,
)
