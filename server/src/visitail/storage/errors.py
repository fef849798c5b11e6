import logging
from collections.abc import Iterator
from contextlib import contextmanager

from visitail.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)


@contextmanager
def translate_backend_errors(*error_types: type[Exception]) -> Iterator[None]:
    """Log the backend's message, which names paths and buckets, and keep it out of the response."""
    try:
        yield
    except error_types as error:
        message = "Object storage is unavailable"
        logger.error("%s: %s", message, error)
        raise ApiError(ErrorCode.STORAGE_UNAVAILABLE, message) from error
