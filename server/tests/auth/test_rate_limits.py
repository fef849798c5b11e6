import pytest

from tests.support.requests import get_error
from tests.support.sign_in import WRONG_CODE

RATE_LIMIT_ERROR = (429, "rate_limited")


@pytest.fixture
def settings_overrides():
    return {
        "code_requests_per_address": "1/10 minutes",
        "code_requests_per_ip": "2/hour",
        "code_entries_per_ip": "1/hour",
    }


def test_code_requests_are_limited_by_address(sign_in_client):
    sign_in_client.request_code(ip="192.0.2.1")

    assert get_error(sign_in_client.request_code(ip="192.0.2.2")) == RATE_LIMIT_ERROR


def test_code_requests_are_limited_by_ip(sign_in_client):
    sign_in_client.request_code("first@example.com")
    sign_in_client.request_code("second@example.com")

    assert get_error(sign_in_client.request_code("third@example.com")) == RATE_LIMIT_ERROR


def test_code_entries_are_limited_by_ip(sign_in_client):
    sign_in_client.enter_code(WRONG_CODE, "first@example.com")

    response = sign_in_client.enter_code(WRONG_CODE, "second@example.com")

    assert get_error(response) == RATE_LIMIT_ERROR


def test_limited_request_says_when_to_retry(sign_in_client, monkeypatch):
    # The limits library reads the system time instead of the context's clock.
    monkeypatch.setattr("time.time", lambda: 1_800_000_000.0)
    sign_in_client.request_code()

    response = sign_in_client.request_code()

    assert response.json()["retryAfterSeconds"] == 600


def test_signing_in_resets_the_request_count_of_the_address(sign_in_client):
    sign_in_client.create_session()

    assert sign_in_client.request_code().status_code == 204
