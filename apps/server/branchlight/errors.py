"""The errors that the API reports, over HTTP and in reply streams."""

from enum import StrEnum, auto
from http import HTTPStatus

from branchlight.schemas import Schema


class ErrorCode(StrEnum):
    # Any request
    INVALID_REQUEST = auto()
    UNAUTHORIZED = auto()
    NOT_FOUND = auto()
    CONFLICT = auto()
    PAYLOAD_TOO_LARGE = auto()
    TOO_MANY_REQUESTS = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()

    # Accounts
    SIGN_IN_FAILED = auto()

    # Branches, comparisons and merges
    ROOT_BRANCH_NOT_DELETABLE = auto()
    REPLY_NOT_COMPLETE = auto()
    TOO_FEW_EXCERPTS = auto()

    # Replies
    TOO_MANY_REPLIES = auto()
    MODEL_BUSY = auto()
    MODEL_TIMEOUT = auto()
    MODEL_UNAVAILABLE = auto()
    PROVIDER_ERROR = auto()
    CONTEXT_TOO_LONG = auto()
    EMPTY_REPLY = auto()
    CONTENT_REFUSED = auto()
    REPLY_INTERRUPTED = auto()

    # Keys and credits
    INSUFFICIENT_CREDITS = auto()
    KEY_REQUIRED = auto()
    INVALID_KEY = auto()
    QUOTA_EXHAUSTED = auto()
    PURCHASE_REFUSED = auto()
    PURCHASE_PENDING = auto()
    PURCHASE_REVOKED = auto()
    PURCHASE_ACCOUNT_MISMATCH = auto()
    STORE_UNAVAILABLE = auto()

    # Attachments
    ATTACHMENT_UNSUPPORTED = auto()
    ATTACHMENT_UNREADABLE = auto()
    ATTACHMENT_EMPTY = auto()
    ATTACHMENT_ENCRYPTED = auto()
    ATTACHMENT_OVER_LIMIT = auto()

    # Imports
    IMPORT_IN_PROGRESS = auto()
    IMPORT_UNSUPPORTED = auto()
    IMPORT_VERSION_UNSUPPORTED = auto()
    IMPORT_DAMAGED = auto()
    IMPORT_ENCRYPTED = auto()
    IMPORT_NESTED_ARCHIVE = auto()
    IMPORT_EXPANDS_TOO_FAR = auto()
    IMPORT_TOO_DEEP = auto()
    IMPORT_TEXT_TOO_LONG = auto()


class ErrorBody(Schema):
    code: ErrorCode
    message: str


class ApiError(Exception):
    """An expected failure. `message` is sent to the client, so it contains no secret."""

    status_code: HTTPStatus

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


class UnauthorizedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED


class PaymentRequiredError(ApiError):
    status_code = HTTPStatus.PAYMENT_REQUIRED


class NotFoundError(ApiError):
    """The record does not exist, or belongs to another user."""

    status_code = HTTPStatus.NOT_FOUND

    def __init__(self, record_name: str) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{record_name} not found.")


class ConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT


class PayloadTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class InvalidRequestError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class TooManyRequestsError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS


class ServiceUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
