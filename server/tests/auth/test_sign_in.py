import re
from datetime import timedelta

import pytest

from tests.support.database import read_all_rows
from tests.support.requests import get_error, run_concurrently
from tests.support.sign_in import EMAIL, WRONG_CODE
from visitail.auth.codes import generate_random_code
from visitail.auth.tasks import delete_old_sign_in_records


def test_first_sign_in_creates_a_free_account_without_a_profile(sign_in_client):
    account = sign_in_client.create_session()["account"]

    assert account == {
        "id": account["id"],
        "businessName": None,
        "defaultLang": "en",
        "accentColor": "pink",
        "logoVersion": None,
        "plan": "free",
        "planExpiresAt": None,
        "entitlement": None,
    }


@pytest.mark.parametrize(
    "typed_email", [EMAIL, "  Sitter@Example.COM\n", "\u202asitter@example.com\u202c\u00a0"]
)
def test_variants_of_an_address_reach_one_account(sign_in_client, typed_email):
    first_session = sign_in_client.create_session(EMAIL)

    second_session = sign_in_client.create_session(typed_email)

    assert second_session["account"]["id"] == first_session["account"]["id"]


@pytest.mark.parametrize(
    "email",
    ["", "sitter", "sitter@example", "a b@example.com", "a@example.com\r\nBcc: b@example.com"],
)
def test_malformed_address_is_rejected(sign_in_client, email):
    assert get_error(sign_in_client.request_code(email)) == (422, "invalid_request")


@pytest.mark.parametrize("separator", [" ", "-", "\u200b"])
def test_code_is_accepted_with_a_separator(sign_in_client, separator):
    code = sign_in_client.obtain_code()

    response = sign_in_client.enter_code(code[:3] + separator + code[3:])

    assert response.status_code == 200


def test_wrong_code_is_rejected(sign_in_client):
    sign_in_client.obtain_code()

    assert get_error(sign_in_client.enter_code(WRONG_CODE)) == (400, "invalid_code")


def test_code_of_another_address_is_rejected(sign_in_client):
    code = sign_in_client.obtain_code("other@example.com")

    assert get_error(sign_in_client.enter_code(code, EMAIL)) == (400, "invalid_code")


def test_code_works_once_among_concurrent_entries(sign_in_client):
    code = sign_in_client.obtain_code()

    responses = run_concurrently(sign_in_client.enter_code, [code] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_code_is_valid_until_just_before_ten_minutes(sign_in_client, clock):
    code = sign_in_client.obtain_code()
    clock.advance_time(timedelta(minutes=9, seconds=59))

    assert sign_in_client.enter_code(code).status_code == 200


def test_code_expires_after_ten_minutes(sign_in_client, clock):
    code = sign_in_client.obtain_code()
    clock.advance_time(timedelta(minutes=10))

    assert get_error(sign_in_client.enter_code(code)) == (400, "code_expired")


def test_resend_leaves_the_earlier_code_valid(sign_in_client):
    earlier_code = sign_in_client.obtain_code()
    sign_in_client.obtain_code()

    assert sign_in_client.enter_code(earlier_code).status_code == 200


def test_responses_do_not_reveal_whether_an_account_exists(sign_in_client):
    sign_in_client.create_session(EMAIL)

    def collect_responses(email):
        responses = sign_in_client.request_code(email), sign_in_client.enter_code(WRONG_CODE, email)
        return [(response.status_code, response.headers, response.text) for response in responses]

    assert collect_responses(EMAIL) == collect_responses("unknown@example.com")


def test_random_code_keeps_its_leading_zeros(monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _: 42)

    assert generate_random_code(EMAIL) == "000042"


def test_postgresql_holds_no_address_code_or_ip(sign_in_client, context):
    sign_in_client.create_session()
    code = sign_in_client.obtain_code()
    sign_in_client.enter_code(WRONG_CODE, ip="192.0.2.1")

    stored_text = str(read_all_rows(context))

    assert not re.search(rf"example\.com|\b{code}\b|192\.0\.2\.1", stored_text)


def test_redis_holds_no_address_code_or_ip(sign_in_client, context):
    code = sign_in_client.obtain_code()

    with context.celery.connection_for_read() as connection:
        message = connection.default_channel.basic_get("celery", no_ack=True)
    stored_text = str([context.redis.keys(), message.headers, message.decode()])

    assert not re.search(rf"example\.com|\b{code}\b|192\.0\.2\.1", stored_text)


def test_cleanup_deletes_old_codes_and_failures(sign_in_client, context, clock):
    sign_in_client.obtain_code()
    sign_in_client.enter_code(WRONG_CODE)
    clock.advance_time(timedelta(minutes=71))

    delete_old_sign_in_records(context)

    assert read_all_rows(context) == []


def test_cleanup_keeps_a_valid_code(sign_in_client, context):
    code = sign_in_client.obtain_code()

    delete_old_sign_in_records(context)

    assert sign_in_client.enter_code(code).status_code == 200
