import pytest

from tests.support.journals import build_photo, build_visit
from tests.support.requests import get_error


def test_missing_photos_are_listed_newest_visit_first(stay):
    older_photo, newer_photo = build_photo(), build_photo()
    visits = [
        build_visit(startedAt="2027-03-09T08:00:00Z", photos=[older_photo]),
        build_visit(startedAt="2027-03-09T18:00:00Z", photos=[newer_photo]),
    ]

    receipt = stay.upload_snapshot(visits=visits).json()

    assert receipt["missingPhotoKeys"] == [newer_photo["key"], older_photo["key"]]


def test_new_visit_does_not_request_earlier_photos_again(stay, visits):
    stay.share_journal(visits=visits)
    new_photo = build_photo()

    receipt = stay.upload_snapshot(visits=[*visits, build_visit(photos=[new_photo])]).json()

    assert receipt["missingPhotoKeys"] == [new_photo["key"]]


def test_receipt_has_no_link_before_the_first_share(stay):
    assert stay.upload_snapshot().json()["link"] is None


def test_retry_after_a_lost_response_gets_the_same_receipt(stay, visits):
    expected_receipt = stay.upload_snapshot(revision=5, visits=visits).raise_for_status().json()

    assert stay.upload_snapshot(revision=5, visits=visits).json() == expected_receipt


@pytest.mark.parametrize("revision", [4, 5])
def test_other_content_needs_a_newer_revision(stay, revision):
    stay.upload_snapshot(revision=5)

    response = stay.upload_snapshot(revision=revision, title="From a restored backup")

    assert (*get_error(response), response.json()["currentRevision"]) == (409, "stale_revision", 5)
