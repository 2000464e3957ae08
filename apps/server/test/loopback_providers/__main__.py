"""Serves every provider's wire format on a loopback port, until it is interrupted."""

import argparse
import socket

from test.loopback_providers.addresses import get_base_urls
from test.loopback_providers.server import serve_providers

parser = argparse.ArgumentParser(description=__doc__)
parser.add_argument("--port", type=int, required=True)
parser.add_argument("--token-interval-seconds", type=float, default=0)
arguments = parser.parse_args()

for provider_id, base_url in get_base_urls(arguments.port).items():
    print(f"BRANCHLIGHT_{provider_id.upper()}_BASE_URL={base_url}")
listener = socket.create_server(("127.0.0.1", arguments.port))
serve_providers(listener, arguments.token_interval_seconds)
