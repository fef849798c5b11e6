from collections import Counter
from datetime import timedelta

from tests.support.requests import get_error, run_concurrently
from tests.support.sign_in import WRONG_CODE
from visitail.auth.tasks import delete_old_sign_in_records

LOCKOUT_ERROR = (429, "too_many_attempts")


def test_four_wrong_entries_do_not_block(sign_in_client):
    code = sign_in_client.obtain_code()
    sign_in_client.enter_wrong_codes(4)

    assert sign_in_client.enter_code(code).status_code == 200


def test_five_wrong_entries_block_even_the_right_code(sign_in_client):
    code = sign_in_client.obtain_code()
    sign_in_client.enter_wrong_codes(5)

    assert get_error(sign_in_client.enter_code(code)) == LOCKOUT_ERROR


def test_five_wrong_entries_do_not_block_another_ip(sign_in_client):
    code = sign_in_client.obtain_code()
    sign_in_client.enter_wrong_codes(5, ip="192.0.2.1")

    assert sign_in_client.enter_code(code, ip="192.0.2.2").status_code == 200


def test_five_wrong_entries_do_not_block_another_address(sign_in_client):
    code = sign_in_client.obtain_code("other@example.com")
    sign_in_client.enter_wrong_codes(5)

    assert sign_in_client.enter_code(code, "other@example.com").status_code == 200


def test_ipv6_addresses_of_one_network_share_a_count(sign_in_client):
    code = sign_in_client.obtain_code()
    sign_in_client.enter_wrong_codes(5, ip="2001:db8::1")

    assert get_error(sign_in_client.enter_code(code, ip="2001:db8::2")) == LOCKOUT_ERROR


def test_resend_does_not_reset_the_count(sign_in_client):
    sign_in_client.enter_wrong_codes(4)
    code = sign_in_client.obtain_code()
    sign_in_client.enter_wrong_codes(1)

    assert get_error(sign_in_client.enter_code(code)) == LOCKOUT_ERROR


def test_cleanup_does_not_reset_the_count(sign_in_client, context, clock):
    sign_in_client.enter_wrong_codes(5)
    clock.advance_time(timedelta(minutes=14))

    delete_old_sign_in_records(context)

    assert get_error(sign_in_client.enter_code(WRONG_CODE)) == LOCKOUT_ERROR


def test_retry_delay_counts_from_the_fifth_wrong_entry(sign_in_client, clock):
    sign_in_client.enter_wrong_codes(4)
    clock.advance_time(timedelta(minutes=14))
    sign_in_client.enter_wrong_codes(1)
    clock.advance_time(timedelta(minutes=5))

    response = sign_in_client.enter_code(WRONG_CODE)

    assert (response.json()["retryAfterSeconds"], response.headers["Retry-After"]) == (600, "600")


def test_count_starts_again_after_the_lockout(sign_in_client, clock):
    sign_in_client.enter_wrong_codes(5)
    clock.advance_time(timedelta(minutes=15))
    code = sign_in_client.obtain_code()
    sign_in_client.enter_wrong_codes(4)

    assert sign_in_client.enter_code(code).status_code == 200


def test_only_five_concurrent_guesses_from_one_ip_are_checked(sign_in_client):
    sign_in_client.obtain_code()

    responses = run_concurrently(sign_in_client.enter_code, [f"{guess:06}" for guess in range(16)])

    assert Counter(map(get_error, responses)) == {(400, "invalid_code"): 5, LOCKOUT_ERROR: 11}


def test_only_twenty_concurrent_guesses_from_many_ips_are_checked(sign_in_client):
    sign_in_client.obtain_code()
    ips = [f"192.0.2.{index}" for index in range(30)]

    responses = run_concurrently(lambda ip: sign_in_client.enter_code(WRONG_CODE, ip=ip), ips)

    assert Counter(map(get_error, responses)) == {(400, "invalid_code"): 20, LOCKOUT_ERROR: 10}
