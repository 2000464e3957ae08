from pydantic import Field

from branchlight.settings import Settings

# A stock PostgreSQL admits the local user without a password on its Unix socket, which is in the
# first of these directories on Linux and in the second on macOS.
DEFAULT_DATABASE_URL = "postgresql:///branchlight_dev?host=/var/run/postgresql,/tmp"


class DevSettings(Settings):
    database_url: str = Field(default=DEFAULT_DATABASE_URL, repr=False)
    redis_url: str = Field(default="redis://localhost:6379/0", repr=False)
    api_port: int = 8000
    preview_port: int = 5173
