import kombu.exceptions
import pytest

from tests.support.requests import get_error

OUTAGE_ERROR = (503, "service_unavailable")
PROFILE = {"businessName": "Renamed", "defaultLang": "en", "accentColor": "blue"}


@pytest.fixture(params=["postgresql_proxy", "redis_proxy"])
def backend_proxy(request):
    return request.getfixturevalue(request.param)


@pytest.fixture
def settings_overrides(postgresql_proxy, redis_proxy):
    return {"database_url": postgresql_proxy.url, "redis_url": redis_proxy.url}


def test_health_reports_an_outage(api_client, backend_proxy):
    backend_proxy.start_outage()

    assert get_error(api_client.get("/health")) == OUTAGE_ERROR


def test_first_requests_after_an_outage_succeed(sign_in_client, backend_proxy):
    account = sign_in_client.create_session()["account"]
    backend_proxy.start_outage()
    backend_proxy.end_outage()

    assert sign_in_client.create_session()["account"] == account


def test_code_request_is_not_acknowledged_during_an_outage(sign_in_client, backend_proxy):
    backend_proxy.start_outage()

    assert get_error(sign_in_client.request_code()) == OUTAGE_ERROR


def test_code_request_is_not_acknowledged_unless_its_mail_is_queued(
    sign_in_client, context, monkeypatch
):
    def raise_broker_error(*_arguments, **_options):
        raise kombu.exceptions.OperationalError

    monkeypatch.setattr(context.celery, "send_task", raise_broker_error)

    assert get_error(sign_in_client.request_code()) == OUTAGE_ERROR


def test_code_entered_during_an_outage_works_afterwards(sign_in_client, backend_proxy):
    code = sign_in_client.obtain_code()
    backend_proxy.start_outage()
    failed_response = sign_in_client.enter_code(code)
    backend_proxy.end_outage()

    assert get_error(failed_response) == OUTAGE_ERROR
    assert sign_in_client.enter_code(code).status_code == 200


def test_postgresql_outage_does_not_sign_the_sitter_out(api_client, headers, postgresql_proxy):
    postgresql_proxy.start_outage()

    assert get_error(api_client.post("/auth/refresh", headers=headers)) == OUTAGE_ERROR


def test_profile_is_saved_during_a_redis_outage(api_client, headers, redis_proxy):
    redis_proxy.start_outage()

    assert api_client.put("/account", headers=headers, json=PROFILE).status_code == 200


def test_account_is_deleted_during_a_redis_outage(api_client, headers, redis_proxy):
    redis_proxy.start_outage()

    assert api_client.delete("/account", headers=headers).status_code == 204


def test_lockout_survives_the_loss_of_redis_data(sign_in_client, context):
    code = sign_in_client.obtain_code()
    sign_in_client.enter_wrong_codes(5)

    context.redis.flushdb()

    assert get_error(sign_in_client.enter_code(code)) == (429, "too_many_attempts")
