"""Maps providers' error responses to `GatewayError`.

One table serves every protocol, because a Chat Completions server can relay any provider's errors.
"""

import json
import re
from collections.abc import Iterator
from contextlib import contextmanager

import aiohttp
import httpx2

from branchlight.providers.gateway import FailureKind, GatewayError

# The first match in the body decides. The body precedes the status because statuses are ambiguous:
# 429 is a rate limit or an exhausted quota, and an error inside a stream has status 200.
_KINDS_BY_BODY_PATTERN = {
    "invalid_api_key|authentication_error|API_KEY_INVALID|reported as leaked": (
        FailureKind.INVALID_KEY
    ),
    "insufficient_quota|credit.balance|billing_(error|hard_limit)|spend_limit_reached"
    "|specified.{0,20}usage limits|PerDay|quota_exceeded": FailureKind.QUOTA_EXHAUSTED,
    "rate_limit|slow_down|overloaded": FailureKind.BUSY,
    "context_length_exceeded|maximum context length|prompt is too long|input token count": (
        FailureKind.CONTEXT_OVERFLOW
    ),
    "moderation_blocked|policy_violation|bio_policy|content_filter|invalid_prompt": (
        FailureKind.REFUSED
    ),
    '"(image_)?(safety|recitation|prohibited_content|blocklist|spii|content_blocked)"': (
        FailureKind.REFUSED
    ),
}

_KINDS_BY_STATUS = {
    401: FailureKind.INVALID_KEY,
    402: FailureKind.QUOTA_EXHAUSTED,
    413: FailureKind.CONTEXT_OVERFLOW,
    429: FailureKind.BUSY,
    503: FailureKind.BUSY,
    529: FailureKind.BUSY,
}

# Only identifiers are logged, because a provider's message can quote the key or the prompt.
_LOGGED_FIELD_PATTERN = re.compile(r'"(type|code|status|param|reason)": ?"([\w.\[\]]{1,64})"')
_MAX_LOGGED_FIELD_COUNT = 6

_CONNECTION_ERRORS = (httpx2.HTTPError, aiohttp.ClientError)
_MALFORMED_RESPONSE_ERRORS = (ValueError, LookupError, TypeError, AttributeError)


def classify_failure(status_code: int, body: str) -> GatewayError:
    kind = next(
        (kind for pattern, kind in _KINDS_BY_BODY_PATTERN.items() if re.search(pattern, body)),
        _KINDS_BY_STATUS.get(status_code, FailureKind.PROVIDER_ERROR),
    )
    fields = [f"{name}={value}" for name, value in _LOGGED_FIELD_PATTERN.findall(body)]
    return GatewayError(kind, " ".join([f"HTTP {status_code}", *fields[:_MAX_LOGGED_FIELD_COUNT]]))


def classify_stream_failure(error: object) -> GatewayError:
    """Classify an error object from a stream. Some servers put an HTTP status in its `code`."""
    code = error.get("code") if isinstance(error, dict) else None
    return classify_failure(code if isinstance(code, int) else 200, json.dumps(error))


@contextmanager
def translate_errors(sdk_error_class: type[Exception]) -> Iterator[None]:
    """Raise `GatewayError` for each failure of a provider call, without its cause's message."""
    try:
        yield
    except GatewayError:
        raise
    except (sdk_error_class, *_CONNECTION_ERRORS) as error:
        response = getattr(error, "response", None)
        if isinstance(response, httpx2.Response):
            raise classify_failure(response.status_code, response.text) from None
        detail = f"request failed with {type(error).__name__}"
        raise GatewayError(FailureKind.PROVIDER_ERROR, detail) from None
    except _MALFORMED_RESPONSE_ERRORS as error:
        detail = f"malformed response caused {type(error).__name__}"
        raise GatewayError(FailureKind.PROVIDER_ERROR, detail) from None
