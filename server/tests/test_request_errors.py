import asyncio

import httpx
import pytest
from fastapi.testclient import TestClient

from tests.support.requests import JSON_HEADERS, get_error
from visitail.body_limit import DEFAULT_BODY_LIMIT_BYTES

VALID_BODY = b'{"email": "sitter@example.com"}'


def test_body_at_the_limit_is_accepted(api_client):
    content = VALID_BODY.ljust(DEFAULT_BODY_LIMIT_BYTES)

    assert api_client.post("/auth/code", content=content, headers=JSON_HEADERS).status_code == 204


def test_body_over_the_limit_is_rejected(api_client):
    content = VALID_BODY.ljust(DEFAULT_BODY_LIMIT_BYTES + 1)

    response = api_client.post("/auth/code", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")


def test_chunked_body_is_not_read_past_the_limit(app):
    sent_chunk_indexes = []

    async def generate_chunks():
        for index in range(100):
            sent_chunk_indexes.append(index)
            yield b" " * (DEFAULT_BODY_LIMIT_BYTES // 2)

    client = httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://testserver")
    response = asyncio.run(client.post("/auth/code", content=generate_chunks()))

    assert get_error(response) == (413, "body_too_large")
    assert sent_chunk_indexes == [0, 1, 2]


def test_oversized_multipart_body_is_rejected(api_client):
    response = api_client.put("/account/logo", files={"file": bytes(11 * 1024 * 1024)})

    assert get_error(response) == (413, "body_too_large")


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b"\xff\xfe\xfd", b"[" * 20_000, rb'{"email": "\ud800@example.com"}'],
    ids=["empty", "truncated", "array", "not UTF-8", "deeply nested", "lone surrogate"],
)
def test_malformed_json_is_an_invalid_request(api_client, content):
    response = api_client.post("/auth/code", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("path", "expected_error"),
    [("/unknown", (404, "not_found")), ("/auth/code", (405, "method_not_allowed"))],
)
def test_routing_error_has_a_code(api_client, path, expected_error):
    assert get_error(api_client.get(path)) == expected_error


def test_unexpected_error_reveals_no_detail(app):
    @app.get("/failing")
    def raise_unexpected_error():
        raise RuntimeError("private detail")

    response = TestClient(app, raise_server_exceptions=False).get("/failing")

    assert response.json() == {"code": "internal_error", "message": "Unexpected server error"}
