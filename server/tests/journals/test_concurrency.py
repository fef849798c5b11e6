from operator import call

import pytest

from tests.support.requests import run_concurrently

# A race needs several attempts to take each of its orders.
pytestmark = pytest.mark.parametrize("attempt", range(5))


def test_concurrent_shares_return_one_link(stay, attempt):
    stay.upload_snapshot()

    responses = run_concurrently(call, [stay.create_link] * 4)

    assert len({response.json()["url"] for response in responses}) == 1


def test_share_concurrent_with_a_revocation_leaves_no_active_link(stay, visits, attempt):
    stay.upload_snapshot(visits=visits)

    responses = run_concurrently(call, [stay.create_link, stay.revoke_link, stay.create_link])

    assert {response.status_code for response in responses} <= {200, 204, 404}
    assert "active" not in [link["state"] for link in stay.list_links()]


def test_newest_of_concurrent_snapshots_is_served(api_client, stay, attempt):
    url = stay.share_journal(revision=1)

    run_concurrently(
        lambda revision: stay.upload_snapshot(revision=revision, title=f"Revision {revision}"),
        [3, 5, 2, 4],
    )

    assert "Revision 5" in api_client.get(url).text


def test_only_one_of_two_sitters_can_publish_the_same_stay_id(
    stay, create_stay, other_sitter, attempt
):
    other_stay = create_stay(other_sitter, stay.id)

    responses = run_concurrently(call, [stay.upload_snapshot, other_stay.upload_snapshot])

    assert sorted(response.status_code for response in responses) == [200, 404]


def test_upload_concurrent_with_account_deletion_leaves_no_file(
    stay, visits, photo_key, run_periodic_tasks, count_stored_items, attempt
):
    stay.upload_snapshot(visits=visits)

    run_concurrently(
        call,
        [lambda: stay.upload_photo(photo_key), lambda: stay.send_request("DELETE", "/account")],
    )
    run_periodic_tasks()

    assert count_stored_items() == 0
