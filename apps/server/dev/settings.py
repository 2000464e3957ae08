from pydantic import Field, SecretStr

from branchlight.provider_keys.encryption import MasterKey
from branchlight.settings import CommaSeparated, DatabaseUrl, RedisUrl, Settings

# A stock PostgreSQL admits the local user without a password on its Unix socket.
DEFAULT_DATABASE_URL = "postgresql:///branchlight_dev"
DEV_MASTER_KEY = SecretStr("YnJhbmNobGlnaHQtZGV2ZWxvcG1lbnQtb25seS1rZXk=")


class DevSettings(Settings):
    database_url: DatabaseUrl = Field(default=DEFAULT_DATABASE_URL, repr=False)
    redis_url: RedisUrl = Field(default="redis://localhost:6379/0", repr=False)
    provider_key_master_keys: CommaSeparated[MasterKey] = Field(default=[DEV_MASTER_KEY])
    api_port: int = 8000
