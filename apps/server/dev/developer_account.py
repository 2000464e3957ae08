from branchlight.accounts.models import IdentityProvider
from branchlight.accounts.service import upsert_user
from branchlight.auth.identity import Identity
from branchlight.catalog.catalog import load_catalog
from dev.databases import open_transaction
from dev.identity import DEV_IDENTITY, DevIdentityVerifier
from dev.seeding.service import credit_first_pack
from dev.settings import DevSettings


class CreditingIdentityVerifier(DevIdentityVerifier):
    """Also gives the developer's account its first pack, so that it can chat at once."""

    def __init__(self, settings: DevSettings) -> None:
        self._database_url = settings.database_url
        self._catalog = load_catalog(settings.catalog_path)

    async def verify_token(self, provider: IdentityProvider, id_token: str) -> Identity:
        identity = await super().verify_token(provider, id_token)
        if identity == DEV_IDENTITY:
            async with open_transaction(self._database_url) as session:
                user = await upsert_user(session, identity=identity)
                await credit_first_pack(session, self._catalog, user_id=user.id)
        return identity
