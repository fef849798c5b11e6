from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.journals import build_photo, build_visit
from tests.support.requests import build_ascii_json_options, get_error
from visitail.journals.snapshot_schemas import TaskCode

CUSTOM_TASK = {"code": "custom", "label": "Watered the plants"}
MEDICATION = {"outcome": "given", "label": "Miso · Insulin, 2 units"}


def build_largest_visit(character):
    """Every count and length at the app's limit. `character` fills the names."""
    standard_tasks = [{"code": code, "label": code} for code in TaskCode if code != "custom"]
    medication_label = f"{character * 40} · {character * 24}, {character * 20} · no administrado"
    return build_visit(
        placeLabel=character * 200,
        note="🐈" * 500,
        tasks=standard_tasks + [{"code": "custom", "label": character * 30}] * 4,
        medications=[{"outcome": "not_given", "label": medication_label}] * 8,
        photos=[build_photo() for _ in range(6)],
    )


def test_snapshot_at_every_limit_is_accepted(stay):
    visits = [build_largest_visit("x") for _ in range(1500)]

    receipt = stay.upload_snapshot(title=", ".join(["x" * 40] * 12), visits=visits).json()

    assert len(receipt["missingPhotoKeys"]) == 9000


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"visits": [build_largest_visit("🐈")]}, id="emoji at every limit"),
        pytest.param({"title": ", ".join(["🐈" * 40] * 24)}, id="12 current and 12 archived pets"),
        pytest.param({"visits": [build_visit(placeLabel="x" * 1000)]}, id="long place label"),
        pytest.param(
            {"visits": [build_visit(note="".join(map(chr, range(0xA0))))]}, id="control characters"
        ),
    ],
)
def test_unusual_content_that_the_app_allows_is_published(api_client, stay, overrides):
    assert api_client.get(stay.share_journal(**overrides)).status_code == 200


def test_visit_from_a_phone_with_a_fast_clock_is_published(api_client, stay, clock):
    phone_time = (clock.get_current_time() + timedelta(minutes=10)).isoformat()
    visit = build_visit(startedAt=phone_time)

    url = stay.share_journal(endedAt=phone_time, visits=[visit])

    assert visit["note"] in api_client.get(url).text


@pytest.mark.parametrize("character", ["\x00", "\ud83d"], ids=["NUL", "lone surrogate"])
def test_unstorable_character_does_not_block_the_journal(api_client, stay, character):
    url = stay.share_journal()
    snapshot = stay.build_snapshot(visits=[build_visit(note=f"Good{character} boy")])

    stay.send_request("PUT", f"/stays/{stay.id}/snapshot", **build_ascii_json_options(snapshot))

    assert "Good boy" in api_client.get(url).text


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


def test_malformed_stay_id_is_refused(create_stay, sitter):
    response = create_stay(sitter, f"{uuid4()}x").upload_snapshot()

    assert get_error(response) == (422, "invalid_request")
