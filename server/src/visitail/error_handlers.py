import logging

import kombu.exceptions
import redis
import sqlalchemy.exc
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from visitail.errors import ApiError, ErrorCode, ErrorResponse

logger = logging.getLogger(__name__)

_MAX_REPORTED_FIELD_COUNT = 5
_ERROR_CODES_BY_HTTP_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.BODY_TOO_LARGE,
}


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(
        code=error.code,
        message=str(error),
        retry_after_seconds=error.retry_after_seconds,
        current_revision=error.current_revision,
    )
    headers = {"Cache-Control": "no-store"}
    if error.retry_after_seconds is not None:
        headers["Retry-After"] = str(error.retry_after_seconds)
    if error.code.status_code == 401:
        headers["WWW-Authenticate"] = "Bearer"
    return JSONResponse(body.model_dump(exclude_none=True), error.code.status_code, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        message = "; ".join(
            f"{'.'.join(map(str, field_error['loc']))}: {field_error['msg']}"
            for field_error in error.errors()[:_MAX_REPORTED_FIELD_COUNT]
        )
        return build_error_response(ApiError(ErrorCode.INVALID_REQUEST, message))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: Request, error: HTTPException) -> JSONResponse:
        code = _ERROR_CODES_BY_HTTP_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        response = build_error_response(ApiError(code, error.detail))
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(sqlalchemy.exc.OperationalError)
    @app.exception_handler(sqlalchemy.exc.TimeoutError)
    @app.exception_handler(redis.RedisError)
    @app.exception_handler(kombu.exceptions.OperationalError)
    async def handle_outage(_: Request, error: Exception) -> JSONResponse:
        message = "PostgreSQL or Redis is unavailable"
        logger.error("%s: %s", message, error)
        return build_error_response(ApiError(ErrorCode.SERVICE_UNAVAILABLE, message))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        # Starlette re-raises the exception afterwards, and the ASGI server logs it.
        return build_error_response(ApiError(ErrorCode.INTERNAL_ERROR, "Unexpected server error"))
