import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from pydantic import ValidationError

from tests.support.store_api import serialize_private_key
from visitail.database import parse_database_url
from visitail.entitlements.stores.factory import create_store_verifiers
from visitail.entitlements.stores.protocol import Store
from visitail.settings import Settings


@pytest.mark.parametrize("secret_name", ["token_signing_key", "hash_key"])
def test_secret_has_no_default(settings, secret_name):
    with pytest.raises(ValidationError, match=secret_name):
        Settings(**settings.model_dump(exclude={secret_name}))


@pytest.mark.parametrize(
    ("overrides", "expected_name"),
    [
        ({"hash_key": "short"}, "hash_key"),
        ({"public_base_url": "example.com"}, "public_base_url"),
        ({"code_requests_per_ip": "many"}, "code_requests_per_ip"),
        ({"storage_backend": "s3"}, "S3_BUCKET"),
        ({"google_play": {"client_email": "a@example.com", "private_key": "x"}}, "private_key"),
    ],
)
def test_invalid_setting_is_named(settings, overrides, expected_name):
    with pytest.raises(ValidationError, match=expected_name):
        Settings(**settings.model_dump() | overrides)


def test_only_a_store_with_credentials_gets_a_verifier(settings, clock, monkeypatch):
    pem = serialize_private_key(ec.generate_private_key(ec.SECP256R1()))
    monkeypatch.setenv("APP_STORE__ISSUER_ID", "issuer-1")
    monkeypatch.setenv("APP_STORE__KEY_ID", "KEY1")
    monkeypatch.setenv("APP_STORE__PRIVATE_KEY", pem.replace("\n", "\\n"))

    store_settings = Settings(**settings.model_dump(exclude={"app_store"}))

    assert list(create_store_verifiers(store_settings, clock)) == [Store.APP_STORE]


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_database_url_selects_psycopg(scheme):
    assert parse_database_url(f"{scheme}://localhost/visitail").get_driver_name() == "psycopg"
