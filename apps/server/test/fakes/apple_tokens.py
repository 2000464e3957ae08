from branchlight.auth.identity import AppleTokenError


class FakeAppleTokenClient:
    def __init__(self) -> None:
        self.is_available = True
        self.revoked_tokens: list[str] = []

    async def exchange_code(self, *, client_id: str, authorization_code: str) -> str:
        self._check_available()
        return f"refresh-token-for-{authorization_code}"

    async def revoke_token(self, *, client_id: str, refresh_token: str) -> None:
        self._check_available()
        self.revoked_tokens.append(refresh_token)

    def _check_available(self) -> None:
        if not self.is_available:
            raise AppleTokenError("is_available is False")
