from sqlalchemy.ext.asyncio import async_sessionmaker

from branchlight.catalog.catalog import load_catalog
from branchlight.database import create_database_engine
from branchlight.external_services import ExternalServices
from branchlight.limits import RateLimiter
from branchlight.provider_keys.encryption import create_key_cipher
from branchlight.settings import Settings


class ServerContext:
    """The long-lived objects that requests and background tasks use."""

    def __init__(self, settings: Settings, services: ExternalServices) -> None:
        self.settings = settings
        self.services = services
        self.catalog = load_catalog(settings.catalog_path)
        self.key_cipher = create_key_cipher(settings.provider_key_master_keys)
        self.user_rate_limiter = RateLimiter(settings.requests_per_user_per_minute)
        self.sign_in_rate_limiter = RateLimiter(settings.sign_ins_per_address_per_minute)
        self.engine = create_database_engine(
            settings.database_url,
            pool_size=settings.database_pool_size,
            timeout_seconds=settings.database_timeout_seconds,
        )
        self.session_factory = async_sessionmaker(self.engine, expire_on_commit=False)
        # For a single statement, which then needs no round trips for BEGIN and COMMIT.
        self.autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")

    async def aclose(self) -> None:
        await self.engine.dispose()
