import ifaddr
import pytest

from dev.backends import BackendUnreachableError, BackendUrls, check_backends
from dev.profiles import Environment, ProfileName, load_profile
from tests.support.tcp_proxy import LOOPBACK_ADDRESS, find_free_port

ENVIRONMENT = Environment(
    database_url="postgres://localhost/visitail",
    redis_url="redis://localhost:6379/0",
    api_port=None,
    public_base_url=None,
)


def test_e2e_profile_has_its_own_databases_and_port():
    profile = load_profile(ProfileName.E2E, ENVIRONMENT)

    assert profile.settings.database_url == "postgres://localhost/visitail_e2e"
    assert profile.settings.redis_url == "redis://localhost:6379/1"
    assert (profile.api_host, profile.api_port) == ("127.0.0.1", 8001)


@pytest.mark.parametrize(
    ("addresses", "expected_url"),
    [
        (["127.0.0.1", "172.17.0.1", "192.168.1.20"], "http://192.168.1.20:8000"),
        (["127.0.0.1"], "http://localhost:8000"),
    ],
)
def test_development_links_use_the_lan_address(monkeypatch, addresses, expected_url):
    ips = [ifaddr.IP(address, 24, "eth0") for address in addresses]
    monkeypatch.setattr(ifaddr, "get_adapters", lambda: [ifaddr.Adapter("eth0", "eth0", ips)])

    profile = load_profile(ProfileName.DEVELOPMENT, ENVIRONMENT)

    assert profile.settings.public_base_url == expected_url


@pytest.mark.parametrize(
    ("field", "scheme"), [("database_url", "postgres"), ("redis_url", "redis")]
)
def test_unreachable_backend_is_reported_in_one_line_without_its_password(field, scheme):
    address = f"{LOOPBACK_ADDRESS}:{find_free_port()}"

    with pytest.raises(BackendUnreachableError) as error:
        check_backends(BackendUrls(**{field: f"{scheme}://user:secret@{address}/0"}))

    [line] = str(error.value).splitlines()
    assert f"{field.upper()}={scheme}://user:***@{address}/0" in line
