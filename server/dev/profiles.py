"""The settings and dependencies of the development server and of the end-to-end server."""

from dataclasses import dataclass
from enum import StrEnum
from ipaddress import IPv4Address, IPv4Network
from pathlib import Path

import ifaddr
from pydantic import NameEmail, SecretStr
from redis import Redis

from dev import backends
from dev.fake_store import FakeStoreVerifier
from dev.logins import generate_development_code
from dev.offset_clock import OffsetClock
from visitail.clock import Clock, SystemClock
from visitail.dependencies import Dependencies
from visitail.entitlements.stores.protocol import Store
from visitail.settings import Settings

LOOPBACK_ADDRESS = "127.0.0.1"
_E2E_REDIS_DATABASE_INDEX = 1
_E2E_RATE_LIMIT = "10000/minute"
# Home and office Wi-Fi first: VPNs and container bridges tend to use the later ranges.
_PRIVATE_NETWORKS = [
    IPv4Network(network) for network in ("192.168.0.0/16", "10.0.0.0/8", "172.16.0.0/12")
]


class ProfileName(StrEnum):
    DEVELOPMENT = "development"
    E2E = "e2e"


class Environment(backends.BackendUrls):
    api_port: int | None = None
    smtp_port: int | None = None
    public_base_url: str | None = None


@dataclass(frozen=True)
class Profile:
    name: ProfileName
    api_host: str
    api_port: int
    settings: Settings
    dependencies: Dependencies


def load_profile(name: ProfileName, environment: Environment) -> Profile:
    storage_directory = backends.SERVER_DIRECTORY / ".data" / name
    if name is ProfileName.E2E:
        return _load_e2e_profile(environment, storage_directory)
    return _load_development_profile(environment, storage_directory)


def _load_development_profile(environment: Environment, storage_directory: Path) -> Profile:
    api_port = environment.api_port or 8000
    settings = _create_settings(
        environment,
        storage_directory,
        public_base_url=environment.public_base_url or f"http://{_find_lan_address()}:{api_port}",
        smtp_port=environment.smtp_port or 8025,
    )
    dependencies = _create_dependencies(SystemClock())
    return Profile(ProfileName.DEVELOPMENT, "0.0.0.0", api_port, settings, dependencies)


def _load_e2e_profile(environment: Environment, storage_directory: Path) -> Profile:
    api_port = environment.api_port or 8001
    urls = backends.BackendUrls(
        database_url=backends.add_database_suffix(environment.database_url, "e2e"),
        redis_url=backends.select_redis_database(environment.redis_url, _E2E_REDIS_DATABASE_INDEX),
    )
    settings = _create_settings(
        urls,
        storage_directory,
        public_base_url=f"http://{LOOPBACK_ADDRESS}:{api_port}",
        smtp_port=environment.smtp_port or 8026,
    )
    settings.code_requests_per_ip = _E2E_RATE_LIMIT
    settings.code_entries_per_ip = _E2E_RATE_LIMIT
    dependencies = _create_dependencies(OffsetClock(Redis.from_url(urls.redis_url)))
    return Profile(ProfileName.E2E, LOOPBACK_ADDRESS, api_port, settings, dependencies)


def _create_settings(
    urls: backends.BackendUrls, storage_directory: Path, *, public_base_url: str, smtp_port: int
) -> Settings:
    return Settings(
        database_url=urls.database_url,
        redis_url=urls.redis_url,
        public_base_url=public_base_url,
        token_signing_key=SecretStr("token-signing-key-for-development-only"),
        hash_key=SecretStr("keyed-hash-key-for-development-only"),
        mail_sender=NameEmail("Visitail", "hello@example.com"),
        smtp_host=LOOPBACK_ADDRESS,
        smtp_port=smtp_port,
        smtp_security="none",
        storage_backend="disk",
        storage_directory=storage_directory,
    )


def _create_dependencies(clock: Clock) -> Dependencies:
    return Dependencies(
        clock=clock,
        store_verifiers=dict.fromkeys(Store, FakeStoreVerifier(clock)),
        generate_sign_in_code=generate_development_code,
    )


def _find_lan_address() -> str:
    """Return the address at which a phone on the same network reaches this computer."""
    addresses = [
        IPv4Address(ip.ip) for adapter in ifaddr.get_adapters() for ip in adapter.ips if ip.is_IPv4
    ]
    lan_addresses = (
        str(address) for network in _PRIVATE_NETWORKS for address in addresses if address in network
    )
    return next(lan_addresses, "localhost")
