from datetime import timedelta

import jwt
import pytest

from tests.support.requests import get_error


def get_account(api_client, token):
    return api_client.get("/account", headers={"Authorization": f"Bearer {token}"})


def test_token_is_valid_for_89_days(api_client, sign_in_client, clock):
    session = sign_in_client.create_session()
    clock.advance_time(timedelta(days=89))

    assert get_account(api_client, session["token"]).json() == session["account"]


def test_token_expires_after_90_days(api_client, sign_in_client, clock):
    token = sign_in_client.create_session()["token"]
    clock.advance_time(timedelta(days=90))

    assert get_error(get_account(api_client, token)) == (401, "invalid_token")


def test_refreshed_token_outlasts_the_original(api_client, headers, clock):
    clock.advance_time(timedelta(days=89))

    token = api_client.post("/auth/refresh", headers=headers).json()["token"]
    clock.advance_time(timedelta(days=89))

    assert get_account(api_client, token).status_code == 200


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("another-key" * 4, "HS256"), "HS256"), (None, "none")]
)
def test_token_without_the_server_signature_is_rejected(api_client, create_sitter, key, algorithm):
    token = jwt.encode({"sub": str(create_sitter().id), "exp": 2**32}, key, algorithm)

    assert get_error(get_account(api_client, token)) == (401, "invalid_token")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/auth/refresh"),
        ("GET", "/account"),
        ("PUT", "/account"),
        ("DELETE", "/account"),
        ("GET", "/account/logo"),
        ("PUT", "/account/logo"),
        ("DELETE", "/account/logo"),
        ("POST", "/entitlements/verify"),
    ],
)
def test_private_route_rejects_an_anonymous_request(api_client, method, path):
    assert get_error(api_client.request(method, path)) == (401, "invalid_token")
