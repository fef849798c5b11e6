from enum import StrEnum
from typing import Self

from visitail.schemas import ApiSchema


class ErrorCode(StrEnum):
    """The machine-readable reason of an error response."""

    status_code: int

    def __new__(cls, value: str, status_code: int) -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.status_code = status_code
        return member

    INVALID_REQUEST = "invalid_request", 422
    NOT_FOUND = "not_found", 404
    METHOD_NOT_ALLOWED = "method_not_allowed", 405
    BODY_TOO_LARGE = "body_too_large", 413
    RATE_LIMITED = "rate_limited", 429
    INTERNAL_ERROR = "internal_error", 500
    SERVICE_UNAVAILABLE = "service_unavailable", 503

    INVALID_CODE = "invalid_code", 400
    CODE_EXPIRED = "code_expired", 400
    TOO_MANY_ATTEMPTS = "too_many_attempts", 429
    INVALID_TOKEN = "invalid_token", 401
    ACCOUNT_NOT_FOUND = "account_not_found", 401

    PRO_REQUIRED = "pro_required", 403
    INVALID_RECEIPT = "invalid_receipt", 422
    PURCHASE_PENDING = "purchase_pending", 409
    PURCHASE_OWNED_BY_OTHER_ACCOUNT = "purchase_owned_by_other_account", 409
    PURCHASE_EXPIRED = "purchase_expired", 410
    PURCHASE_REFUNDED = "purchase_refunded", 410
    STORE_UNAVAILABLE = "store_unavailable", 503

    LOGO_NOT_FOUND = "logo_not_found", 404
    PHOTO_NOT_FOUND = "photo_not_found", 404
    IMAGE_TOO_LARGE = "image_too_large", 413
    INVALID_IMAGE = "invalid_image", 422
    STORAGE_UNAVAILABLE = "storage_unavailable", 503

    JOURNAL_NOT_FOUND = "journal_not_found", 404
    STALE_REVISION = "stale_revision", 409
    JOURNAL_EXPIRED = "journal_expired", 410


class ErrorResponse(ApiSchema):
    code: ErrorCode
    message: str
    """Technical English for developers. The app derives its own text from `code`."""
    retry_after_seconds: int | None = None
    """Present with status 429; equals the Retry-After header."""
    current_revision: int | None = None
    """Present with `stale_revision`."""


class ApiError(Exception):
    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        retry_after_seconds: int | None = None,
        current_revision: int | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.retry_after_seconds = retry_after_seconds
        self.current_revision = current_revision
