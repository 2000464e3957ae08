"""Converts exceptions to `{code, message}` responses."""

from http import HTTPStatus

import structlog
from cryptography.fernet import InvalidToken as DecryptionError
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import IntegrityError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect
from structlog.contextvars import get_contextvars

from branchlight.attachments.storage import StorageError
from branchlight.database import TRANSIENT_DATABASE_ERRORS
from branchlight.errors import ApiError, ErrorCode
from branchlight.logs import REQUEST_ID_HEADER

logger = structlog.get_logger()

MAX_REPORTED_PROBLEM_COUNT = 5

EXPECTED_EXCEPTION_CLASSES = (
    ApiError,
    RequestValidationError,
    HTTPException,
    IntegrityError,
    *TRANSIENT_DATABASE_ERRORS,
    StorageError,
    DecryptionError,
    ClientDisconnect,
)

# For the errors that the framework raises.
ERROR_CODES_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.UNAUTHORIZED: ErrorCode.UNAUTHORIZED,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
}


def add_error_handler(app: FastAPI) -> None:
    for exception_class in EXPECTED_EXCEPTION_CLASSES:
        app.add_exception_handler(exception_class, _handle_error)
    app.add_exception_handler(Exception, _handle_unexpected_error)


async def _handle_error(_request: Request, error: Exception) -> JSONResponse:
    status_code, code, message = _classify_error(error)
    return JSONResponse(
        {"code": code, "message": message},
        status_code=status_code,
        headers=getattr(error, "headers", None),
    )


async def _handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
    """Starlette sends this response outside `RequestLogMiddleware`, so it adds the id itself."""
    response = await _handle_error(request, error)
    response.headers[REQUEST_ID_HEADER] = get_contextvars()["request_id"]
    return response


def _classify_error(error: Exception) -> tuple[int, ErrorCode, str]:
    match error:
        case ApiError():
            return error.status_code, error.code, error.message
        case RequestValidationError():
            return HTTPStatus.UNPROCESSABLE_ENTITY, ErrorCode.INVALID_REQUEST, _list_problems(error)
        case HTTPException():
            code = ERROR_CODES_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
            return error.status_code, code, error.detail
        case IntegrityError():
            # Later lines of the driver's message quote the row.
            logger.warning("constraint_violated", reason=str(error.orig).partition("\n")[0])
            message = "An id is already in use, or a record that the request refers to is gone."
            return HTTPStatus.CONFLICT, ErrorCode.CONFLICT, message
        case _ if isinstance(error, TRANSIENT_DATABASE_ERRORS):
            cause = getattr(error, "orig", error)
            logger.error("database_unavailable", reason=str(cause).partition("\n")[0])
            message = "The database (PostgreSQL) is unavailable."
            return HTTPStatus.SERVICE_UNAVAILABLE, ErrorCode.SERVICE_UNAVAILABLE, message
        case StorageError():
            logger.error("storage_unavailable", reason=str(error))
            message = "The attachment storage is unavailable."
            return HTTPStatus.SERVICE_UNAVAILABLE, ErrorCode.SERVICE_UNAVAILABLE, message
        case DecryptionError():
            logger.error("master_key_missing")
            message = "No configured master key decrypts the user's provider key."
            return HTTPStatus.SERVICE_UNAVAILABLE, ErrorCode.SERVICE_UNAVAILABLE, message
        case ClientDisconnect():
            return HTTPStatus.BAD_REQUEST, ErrorCode.INVALID_REQUEST, "The body is incomplete."
        case _:
            return HTTPStatus.INTERNAL_SERVER_ERROR, ErrorCode.INTERNAL_ERROR, "Internal error."


def _list_problems(error: RequestValidationError) -> str:
    """Name each invalid field without its value, which can be a prompt or a key."""
    return "; ".join(
        f"{'.'.join(map(str, problem['loc']))}: {problem['msg']}"
        for problem in error.errors()[:MAX_REPORTED_PROBLEM_COUNT]
    )
