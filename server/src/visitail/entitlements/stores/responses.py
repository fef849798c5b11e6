"""Turns every failure of a store's HTTP API into `StoreUnavailableError`."""

import logging
from typing import TypeVar

import httpx
from pydantic import BaseModel, ValidationError

from visitail.entitlements.stores.protocol import StoreUnavailableError

logger = logging.getLogger(__name__)

ModelT = TypeVar("ModelT", bound=BaseModel)


def send_request(client: httpx.Client, request: httpx.Request) -> httpx.Response:
    try:
        return client.send(request)
    except httpx.HTTPError as error:
        raise _report_failure(request, type(error).__name__) from error


def parse_response(response: httpx.Response, model: type[ModelT]) -> ModelT:
    """A 401 or 403 concerns the server's credentials, so it counts as an outage too."""
    if not response.is_success:
        raise _report_failure(response.request, f"status {response.status_code}")
    try:
        return model.model_validate_json(response.content)
    except ValidationError as error:
        raise _report_failure(response.request, "an unexpected response body") from error


def _report_failure(request: httpx.Request, reason: str) -> StoreUnavailableError:
    message = f"The request to {request.url.host} failed with {reason}"
    logger.warning(message)
    return StoreUnavailableError(message)
