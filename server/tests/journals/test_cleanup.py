from datetime import timedelta

import pytest

from tests.support.journals import GRACE_PERIOD, STAY_DURATION, find_photo_paths


@pytest.fixture(params=["expiry", "revocation", "revocation of all", "account deletion"])
def close_link(request, stay, clock):
    return {
        "expiry": lambda: clock.advance_time(STAY_DURATION + GRACE_PERIOD),
        "revocation": stay.revoke_link,
        "revocation of all": lambda: stay.send_request("DELETE", "/account/links"),
        "account deletion": lambda: stay.send_request("DELETE", "/account"),
    }[request.param]


def test_closing_a_link_removes_its_rows_and_files(
    stay, visits, close_link, run_periodic_tasks, count_stored_items
):
    stay.share_journal(visits=visits)

    close_link()
    run_periodic_tasks()

    assert count_stored_items() == 0


@pytest.mark.parametrize("resource", ["page", "status", "logo", "photo"])
def test_cached_url_stops_working_with_its_link(api_client, stay, visits, close_link, resource):
    url = stay.share_journal(visits=visits)
    stay.upload_logo()
    [photo_path] = find_photo_paths(api_client.get(url).text)
    urls = {"page": url, "status": f"{url}/status", "logo": f"{url}/logo", "photo": photo_path}
    etag = api_client.get(urls[resource]).raise_for_status().headers.get("ETag", "")

    close_link()

    assert api_client.get(urls[resource], headers={"If-None-Match": etag}).status_code in (404, 410)


def test_cleanup_keeps_an_active_journal(
    stay, visits, clock, run_periodic_tasks, count_stored_items
):
    stay.share_journal(visits=visits)
    expected_count = count_stored_items()
    clock.advance_time(STAY_DURATION)

    run_periodic_tasks()

    assert count_stored_items() == expected_count


@pytest.mark.parametrize(("hours", "is_kept"), [(23, True), (24, False)])
def test_snapshot_without_a_link_is_kept_for_24_hours(
    stay, visits, photo_key, clock, run_periodic_tasks, count_stored_items, hours, is_kept
):
    stay.upload_snapshot(visits=visits).raise_for_status()
    stay.upload_photo(photo_key)
    clock.advance_time(timedelta(hours=hours))

    run_periodic_tasks()

    assert (count_stored_items() > 0) == is_kept


@pytest.mark.parametrize(("hours", "is_kept"), [(23, True), (24, False)])
def test_photo_without_a_snapshot_is_kept_for_24_hours(
    stay, photo_key, clock, run_periodic_tasks, count_stored_items, hours, is_kept
):
    stay.upload_photo(photo_key).raise_for_status()
    clock.advance_time(timedelta(hours=hours))

    run_periodic_tasks()

    assert (count_stored_items() > 0) == is_kept


def test_files_of_a_photo_that_is_no_longer_listed_are_removed(
    stay, visits, settings, run_periodic_tasks
):
    stay.share_journal(visits=visits)

    stay.upload_snapshot(visits=[])
    run_periodic_tasks()

    assert list(settings.storage_directory.rglob("*.*")) == []
