import json
from uuid import uuid4

import pytest

from tests.support.journals import build_photo, build_visit
from tests.support.requests import get_error

CUSTOM_TASK = {"code": "custom", "label": "Watered the plants"}
MEDICATION = {"outcome": "given", "label": "Miso · Insulin, 2 units"}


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


def test_snapshot_at_every_limit_is_accepted(stay):
    visits = [
        build_visit(
            note="🐈" * 500,
            tasks=[CUSTOM_TASK] * 4,
            medications=[MEDICATION] * 8,
            photos=[build_photo() for _ in range(6)],
        )
        for _ in range(1500)
    ]

    assert len(stay.upload_snapshot(visits=visits).json()["missingPhotoKeys"]) == 9000


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"ownerName": "Marie"}, id="owner name"),
        pytest.param({"visits": [build_visit(lat=45.5, lng=-73.6)]}, id="coordinates"),
        pytest.param({"lang": "de"}, id="unsupported language"),
        pytest.param({"title": "  "}, id="blank title"),
        pytest.param({"revision": 2**63}, id="revision overflow"),
        pytest.param({"scheduledEndAt": "2027-03-17T23:59:00"}, id="no UTC offset"),
        pytest.param({"scheduledEndAt": "9999-12-31T23:59:00Z"}, id="date overflow"),
        pytest.param({"visits": [build_visit(note="x" * 501)]}, id="long note"),
        pytest.param({"visits": [build_visit(tasks=[CUSTOM_TASK] * 5)]}, id="5 custom tasks"),
        pytest.param(
            {"visits": [build_visit(tasks=[CUSTOM_TASK | {"label": "x" * 31}])]},
            id="long custom task",
        ),
        pytest.param({"visits": [build_visit(medications=[MEDICATION] * 9)]}, id="9 medications"),
        pytest.param(
            {"visits": [build_visit(photos=[build_photo() for _ in range(7)])]}, id="7 photos"
        ),
        pytest.param({"visits": [build_visit(photos=[build_photo()] * 2)]}, id="duplicate photo"),
        pytest.param({"visits": [build_visit()] * 2}, id="duplicate visit"),
        pytest.param({"visits": [build_visit() for _ in range(1501)]}, id="1501 visits"),
    ],
)
def test_invalid_snapshot_is_refused_and_not_stored(stay, count_stored_items, overrides):
    response = stay.upload_snapshot(**overrides)

    assert get_error(response) == (422, "invalid_request")
    assert count_stored_items() == 0


def test_snapshot_over_8_mb_is_refused(stay):
    assert get_error(stay.upload_snapshot(title="x" * 8 * 1024 * 1024)) == (413, "body_too_large")


@pytest.mark.parametrize("character", ["\x00", "\ud83d"], ids=["NUL", "lone surrogate"])
def test_unstorable_character_does_not_block_the_journal(api_client, stay, character):
    url = stay.share_journal()
    snapshot = stay.build_snapshot(visits=[build_visit(note=f"Good{character} boy")])

    stay.send_request(
        "PUT",
        f"/stays/{stay.id}/snapshot",
        content=json.dumps(snapshot),
        headers={"Content-Type": "application/json"},
    )

    assert "Good boy" in api_client.get(url).text


def test_malformed_stay_id_is_refused(create_stay, sitter):
    response = create_stay(sitter, f"{uuid4()}x").upload_snapshot()

    assert get_error(response) == (422, "invalid_request")
