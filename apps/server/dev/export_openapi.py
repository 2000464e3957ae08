"""Writes openapi.json, from which the app's API types are generated."""

import argparse
import json

from branchlight.app import declare_api
from branchlight.settings import SERVER_DIRECTORY

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--check", action="store_true", help="fail if the file is out of date")
    arguments = parser.parse_args()

    document = json.dumps(declare_api().openapi(), indent=2) + "\n"
    if not arguments.check:
        OPENAPI_PATH.write_text(document)
    elif OPENAPI_PATH.read_text() != document:
        raise SystemExit("openapi.json differs from the server. Run `npm run generate:api`.")


if __name__ == "__main__":
    main()
