import pytest

from test.support.sign_in_platforms import LoopbackSignInPlatforms


@pytest.fixture
async def platforms():
    platforms = LoopbackSignInPlatforms()
    async with platforms.server:
        yield platforms
