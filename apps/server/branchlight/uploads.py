"""Receives a file in the multipart field `file`.

FastAPI's `File()` parameter would store the whole body before any dependency runs, so a client
without a session could fill the disk.
"""

from collections.abc import AsyncIterator
from dataclasses import dataclass

from fastapi import Request
from starlette.datastructures import UploadFile

from branchlight.dependencies import CurrentUser
from branchlight.errors import ErrorCode, InvalidRequestError, PayloadTooLargeError
from branchlight.limits import set_body_limit

MULTIPART_OVERHEAD_BYTES = 64 * 1024

# The `openapi_extra` of a route that depends on `UploadReceiver`.
UPLOAD_OPENAPI = {
    "requestBody": {
        "required": True,
        "content": {
            "multipart/form-data": {
                "schema": {
                    "type": "object",
                    "required": ["file"],
                    "properties": {"file": {"type": "string", "format": "binary"}},
                }
            }
        },
    }
}


@dataclass(frozen=True, kw_only=True)
class UploadReceiver:
    """A dependency that authenticates the request and then spools its file to disk."""

    max_size_bytes: int

    async def __call__(self, request: Request, _user: CurrentUser) -> AsyncIterator[UploadFile]:
        set_body_limit(request.scope, self.max_size_bytes + MULTIPART_OVERHEAD_BYTES)
        async with request.form(max_files=1, max_fields=10) as form:
            file = form.get("file")
            if not isinstance(file, UploadFile):
                raise InvalidRequestError(
                    ErrorCode.INVALID_REQUEST, "The multipart field `file` is required."
                )
            if (file.size or 0) > self.max_size_bytes:
                raise PayloadTooLargeError(
                    ErrorCode.PAYLOAD_TOO_LARGE, f"The file exceeds {self.max_size_bytes} bytes."
                )
            yield file
