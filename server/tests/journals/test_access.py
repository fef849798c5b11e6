from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.support.journals import StayClient
from tests.support.requests import get_error

OPERATIONS = {
    "upload_snapshot": lambda stay: stay.upload_snapshot(revision=99),
    "upload_photo": lambda stay: stay.upload_photo(uuid4()),
    "create_link": lambda stay: stay.create_link(),
    "shorten_link": lambda stay: stay.shorten_link(datetime(2020, 1, 1, tzinfo=UTC)),
    "revoke_link": lambda stay: stay.revoke_link(),
    "list_links": lambda stay: stay.send_request("GET", "/account/links"),
    "revoke_all_links": lambda stay: stay.send_request("DELETE", "/account/links"),
}


@pytest.mark.parametrize("name", OPERATIONS)
def test_anonymous_request_is_refused(api_client, clock, name):
    stay = StayClient(api_client, {}, clock.get_current_time())

    assert get_error(OPERATIONS[name](stay)) == (401, "invalid_token")


@pytest.mark.parametrize("name", ["upload_snapshot", "upload_photo", "create_link"])
def test_publishing_needs_pro(create_stay, create_sitter, name):
    assert get_error(OPERATIONS[name](create_stay(create_sitter()))) == (403, "pro_required")


@pytest.mark.parametrize("name", ["shorten_link", "revoke_link", "revoke_all_links"])
def test_link_can_be_closed_after_pro_has_ended(api_client, stay, end_pro_plan, name):
    url = stay.share_journal()
    end_pro_plan()

    OPERATIONS[name](stay)

    assert api_client.get(url).status_code == 410


@pytest.mark.parametrize("name", ["upload_snapshot", "create_link", "shorten_link", "revoke_link"])
def test_stay_of_another_sitter_is_not_found(stay, create_stay, other_sitter, name):
    stay.share_journal()

    response = OPERATIONS[name](create_stay(other_sitter, stay.id))

    assert get_error(response) == (404, "journal_not_found")


@pytest.mark.parametrize("name", OPERATIONS)
def test_another_sitter_cannot_change_the_page(api_client, stay, create_stay, other_sitter, name):
    url = stay.share_journal(title="Bruno")
    expected_html = api_client.get(url).text

    OPERATIONS[name](create_stay(other_sitter, stay.id))

    assert api_client.get(url).text == expected_html


def test_links_of_another_sitter_are_not_listed(stay, create_stay, other_sitter):
    stay.share_journal()

    assert create_stay(other_sitter).list_links() == []


def test_photo_key_of_another_sitter_cannot_be_uploaded(
    stay, visits, photo_key, create_stay, other_sitter
):
    stay.upload_snapshot(visits=visits)

    response = create_stay(other_sitter).upload_photo(photo_key)

    assert get_error(response) == (404, "photo_not_found")


def test_snapshot_that_lists_a_photo_of_another_sitter_is_not_stored(
    stay, visits, create_stay, other_sitter, count_stored_items
):
    stay.share_journal(visits=visits)
    expected_count = count_stored_items()

    response = create_stay(other_sitter).upload_snapshot(visits=visits)

    assert get_error(response) == (404, "photo_not_found")
    assert count_stored_items() == expected_count
