import re
from datetime import datetime, timedelta

import pytest

from tests.support.journals import GRACE_PERIOD, STAY_DURATION, find_photo_paths
from tests.support.requests import get_error


def get_expiry(stay):
    [link] = stay.list_links()
    return datetime.fromisoformat(link["expiresAt"])


def test_link_is_the_public_url_with_a_32_hex_token(stay):
    assert re.fullmatch(r"http://testserver/j/[0-9a-f]{32}", stay.share_journal())


def test_link_needs_a_snapshot(stay):
    assert get_error(stay.create_link()) == (404, "journal_not_found")


def test_sharing_again_returns_the_active_link(stay):
    assert stay.share_journal() == stay.share_journal()


def test_stay_that_ended_over_72_hours_ago_cannot_be_shared(stay, clock):
    stay.upload_snapshot(endedAt=(clock.get_current_time() - timedelta(hours=73)).isoformat())

    assert get_error(stay.create_link()) == (410, "journal_expired")


def test_link_expires_72_hours_after_the_scheduled_end(stay, clock):
    stay.share_journal()

    assert get_expiry(stay) == clock.get_current_time() + STAY_DURATION + GRACE_PERIOD


@pytest.mark.parametrize(("hours", "expected_status"), [(71, 200), (72, 410), (73, 410)])
def test_page_expires_without_the_worker(api_client, stay, clock, hours, expected_status):
    url = stay.share_journal(endedAt=clock.get_current_time().isoformat())

    clock.advance_time(timedelta(hours=hours))

    assert api_client.get(url).status_code == expected_status


def test_future_end_is_capped_at_the_server_time(stay, clock):
    stay.share_journal(endedAt="2030-01-01T00:00:00Z")

    assert get_expiry(stay) == clock.get_current_time() + GRACE_PERIOD


def test_extending_the_stay_moves_the_expiry_of_an_active_link(stay):
    stay.share_journal()

    receipt = stay.upload_snapshot(scheduledEndAt="2027-04-01T23:59:00-04:00").json()

    assert receipt["link"]["expiresAt"] == "2027-04-05T03:59:00Z"


def test_extending_the_stay_does_not_reopen_an_expired_link(api_client, stay, clock):
    url = stay.share_journal()
    clock.advance_time(STAY_DURATION + GRACE_PERIOD)

    receipt = stay.upload_snapshot(scheduledEndAt="2027-04-01T00:00:00Z").json()

    assert (receipt["link"]["state"], api_client.get(url).status_code) == ("expired", 410)


def test_patch_shortens_the_link(stay, clock):
    stay.share_journal()
    ended_at = clock.get_current_time() - timedelta(hours=1)

    stay.shorten_link(ended_at)

    assert get_expiry(stay) == ended_at + GRACE_PERIOD


def test_patch_cannot_extend_the_link(stay, clock):
    stay.share_journal(endedAt=clock.get_current_time().isoformat())
    expected_expiry = get_expiry(stay)
    clock.advance_time(timedelta(hours=10))

    stay.shorten_link(clock.get_current_time()).raise_for_status()

    assert get_expiry(stay) == expected_expiry


def test_delayed_retry_of_a_snapshot_does_not_undo_a_patch(stay, clock):
    stay.share_journal(revision=1)
    stay.shorten_link(clock.get_current_time())

    stay.upload_snapshot(revision=1).raise_for_status()

    assert get_expiry(stay) == clock.get_current_time() + GRACE_PERIOD


def test_revocation_is_idempotent(stay):
    stay.share_journal()
    stay.revoke_link()

    assert stay.revoke_link().status_code == 204


def test_snapshot_delayed_past_a_revocation_is_not_served(api_client, stay):
    url = stay.share_journal()
    stay.revoke_link()

    receipt = stay.upload_snapshot().json()

    assert (receipt["link"]["state"], api_client.get(url).status_code) == ("revoked", 410)


def test_revoked_token_stays_revoked_after_a_new_share(api_client, stay):
    revoked_url = stay.share_journal()
    stay.revoke_link()

    new_url = stay.share_journal()

    assert [api_client.get(url).status_code for url in (revoked_url, new_url)] == [410, 200]


def test_link_shared_after_a_revocation_gets_all_its_photos(
    api_client, stay, visits, run_periodic_tasks
):
    stay.share_journal(visits=visits)
    stay.revoke_link()

    url = stay.share_journal(visits=visits)
    run_periodic_tasks()

    photo_paths = find_photo_paths(api_client.get(url).text)
    assert [api_client.get(path).status_code for path in photo_paths] == [200]


def test_cleanup_of_an_expired_link_keeps_the_snapshot_of_the_next_share(
    stay, clock, run_periodic_tasks
):
    stay.share_journal()
    clock.advance_time(STAY_DURATION + GRACE_PERIOD)
    stay.upload_snapshot(scheduledEndAt="2027-04-01T00:00:00Z")

    run_periodic_tasks()

    assert stay.create_link().json()["state"] == "active"


def test_list_holds_the_latest_link_of_each_stay(stay, create_stay, sitter):
    revoked_stay = create_stay(sitter)
    revoked_stay.share_journal()
    stay.share_journal()
    stay.send_request("DELETE", "/account/links")
    stay.share_journal()

    states = sorted((link["state"], link["stayId"]) for link in stay.list_links())

    assert states == [("active", stay.id), ("revoked", revoked_stay.id)]
