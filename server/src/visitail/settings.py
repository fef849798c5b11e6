from pathlib import Path
from typing import Annotated, Literal, Self

import limits
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import (
    AfterValidator,
    AnyHttpUrl,
    BaseModel,
    Field,
    NameEmail,
    SecretStr,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

APP_IDENTIFIER = "com.visitail.app"


def _validate_rate_limit(notation: str) -> str:
    limits.parse_many(notation)
    return notation


def _normalize_base_url(url: str) -> str:
    return str(AnyHttpUrl(url)).rstrip("/")


def _normalize_private_key(key: SecretStr) -> SecretStr:
    """Accept PEM with escaped line breaks too, as it appears in a service account's JSON file."""
    pem = key.get_secret_value().replace("\\n", "\n")
    load_pem_private_key(pem.encode(), password=None)
    return SecretStr(pem)


PrivateKey = Annotated[SecretStr, AfterValidator(_normalize_private_key)]
SecretKey = Annotated[SecretStr, Field(min_length=32)]
RateLimit = Annotated[str, AfterValidator(_validate_rate_limit)]
BaseUrl = Annotated[str, AfterValidator(_normalize_base_url)]


class AppStoreSettings(BaseModel):
    issuer_id: str
    key_id: str
    private_key: PrivateKey
    bundle_id: str = APP_IDENTIFIER
    production_url: BaseUrl = "https://api.storekit.apple.com"
    sandbox_url: BaseUrl = "https://api.storekit-sandbox.apple.com"


class GooglePlaySettings(BaseModel):
    client_email: str
    private_key: PrivateKey
    package_name: str = APP_IDENTIFIER
    api_url: BaseUrl = "https://androidpublisher.googleapis.com"
    token_url: BaseUrl = "https://oauth2.googleapis.com/token"


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(env_nested_delimiter="__", hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    redis_url: str
    public_base_url: BaseUrl

    token_signing_key: SecretKey
    # Accounts are looked up by a hash made with this key, so it must never change.
    hash_key: SecretKey

    mail_sender: NameEmail
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None

    storage_backend: Literal["disk", "s3"] = "disk"
    storage_directory: Path = Path("/var/lib/visitail")
    s3_bucket: str = ""
    s3_endpoint_url: str | None = None
    s3_region: str | None = None

    app_store: AppStoreSettings | None = None
    google_play: GooglePlaySettings | None = None

    code_requests_per_address: RateLimit = "5/10 minutes;30/day"
    code_requests_per_ip: RateLimit = "30/hour"
    code_entries_per_ip: RateLimit = "100/hour"
    purchase_verifications_per_account: RateLimit = "60/hour"

    @model_validator(mode="after")
    def require_s3_bucket(self) -> Self:
        if self.storage_backend == "s3" and not self.s3_bucket:
            raise ValueError("S3_BUCKET is required when STORAGE_BACKEND is 's3'")
        return self
