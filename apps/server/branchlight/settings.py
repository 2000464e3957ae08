"""Settings, read from the environment and from `.env` at the repository root."""

from pathlib import Path
from typing import Annotated, Literal, TypeVar

from pydantic import BeforeValidator, Field, ValidationError
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from branchlight.provider_keys.encryption import MasterKey

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
ENV_FILE = SERVER_DIRECTORY.parent.parent / ".env"

ItemT = TypeVar("ItemT")
SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def _split_on_commas(value: object) -> object:
    return [item.strip() for item in value.split(",")] if isinstance(value, str) else value


DatabaseUrl = Annotated[str, Field(pattern=r"^postgres(ql)?(\+psycopg)?://")]
RedisUrl = Annotated[str, Field(pattern=r"^rediss?://")]
CommaSeparated = Annotated[
    list[ItemT], NoDecode, BeforeValidator(_split_on_commas), Field(min_length=1)
]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=ENV_FILE, env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )


class Settings(EnvironmentSettings):
    """The settings of the API and the worker. Each external service has a class of its own."""

    database_url: DatabaseUrl = Field(repr=False)
    database_pool_size: int = Field(default=10, ge=2)
    # For each statement of the API. The worker has a longer, fixed timeout.
    database_timeout_seconds: float = Field(default=15, gt=0)
    redis_url: RedisUrl = Field(repr=False)
    requests_per_user_per_minute: int = Field(default=6_000, ge=1)
    sign_ins_per_address_per_minute: int = Field(default=600, ge=1)
    max_concurrent_replies: int = Field(default=16, ge=1)
    # Counted from a reply's last token, reasoning included.
    reply_timeout_seconds: float = Field(default=60, gt=0)
    image_timeout_seconds: float = Field(default=180, gt=0)
    # A running reply without a checkpoint for this long belongs to a process that has died.
    reply_heartbeat_expiry_seconds: float = Field(default=30, gt=0)
    # The time that running replies have to finish after SIGTERM.
    shutdown_grace_seconds: float = Field(default=120, ge=0)
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"
    catalog_path: Path = SERVER_DIRECTORY / "catalog.toml"
    # Fernet keys, newest first.
    provider_key_master_keys: CommaSeparated[MasterKey]


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class`, or exit with one line for each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [
            f"  {'.'.join(map(str, problem['loc'])).upper()}: {problem['msg']}"
            for problem in error.errors()
        ]
        raise SystemExit("\n".join(["Missing or invalid settings:", *lines])) from None
