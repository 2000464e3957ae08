"""Token estimates that need no provider call."""

BYTES_PER_TOKEN = 3


def estimate_token_count(byte_count: int) -> int:
    """Estimate the tokens in `byte_count` bytes of UTF-8 text, rounded up."""
    return (byte_count + BYTES_PER_TOKEN - 1) // BYTES_PER_TOKEN
