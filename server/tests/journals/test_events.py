from datetime import timedelta

import pytest
from starlette.websockets import WebSocketDisconnect

from tests.support.journals import GRACE_PERIOD, STAY_DURATION
from visitail.events import router
from visitail.events.schemas import EntitlementUpdatedEvent


def receive_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        websocket.receive_json()
    return disconnect.value.code


@pytest.fixture
def websocket(api_client):
    with api_client.websocket_connect("/events") as websocket:
        yield websocket


@pytest.fixture
def receive_events(websocket, authenticate_message, context, sitter):
    """Return the events so far. A sentinel event marks their end, so no test waits on a timeout."""
    websocket.send_json(authenticate_message)
    assert websocket.receive_json() == {"type": "ready"}

    def receive_events():
        context.event_publisher.publish_event(sitter.id, EntitlementUpdatedEvent())
        return list(iter(websocket.receive_json, {"type": "entitlement.updated"}))

    return receive_events


def test_view_is_sent_to_the_sitter(api_client, stay, receive_events):
    api_client.post(f"{stay.share_journal()}/views")

    assert receive_events() == [
        {"type": "journal.viewed", "stayId": stay.id, "viewedAt": "2027-03-10T09:00:00Z"}
    ]


def test_view_that_the_app_missed_is_in_the_link_list(api_client, stay):
    api_client.post(f"{stay.share_journal()}/views")

    assert stay.list_links()[0]["lastViewedAt"] == "2027-03-10T09:00:00Z"


def test_link_preview_is_not_a_view(api_client, stay):
    api_client.get(stay.share_journal())

    assert stay.list_links()[0]["lastViewedAt"] is None


@pytest.mark.parametrize(("seconds", "expected_count"), [(59, 1), (60, 2)])
def test_views_count_once_a_minute(
    api_client, stay, clock, receive_events, seconds, expected_count
):
    url = stay.share_journal()
    api_client.post(f"{url}/views")
    clock.advance_time(timedelta(seconds=seconds))

    api_client.post(f"{url}/views")

    assert len(receive_events()) == expected_count


def test_expiry_is_sent_once(stay, clock, run_periodic_tasks, receive_events):
    stay.share_journal()
    clock.advance_time(STAY_DURATION + GRACE_PERIOD)

    run_periodic_tasks()
    run_periodic_tasks()

    assert receive_events() == [{"type": "journal.expired", "stayId": stay.id}]


def test_events_of_another_sitter_are_not_sent(
    api_client, create_stay, other_sitter, receive_events
):
    api_client.post(f"{create_stay(other_sitter).share_journal()}/views").raise_for_status()

    assert receive_events() == []


def test_invalid_token_closes_with_4401(websocket):
    websocket.send_json({"type": "authenticate", "token": "invalid"})

    assert receive_close_code(websocket) == 4401


@pytest.mark.parametrize("frame", [{"text": "not JSON"}, {"text": "{}"}, {"bytes": b"\x00"}])
def test_malformed_first_message_closes_with_1008(websocket, frame):
    websocket.send({"type": "websocket.receive"} | frame)

    assert receive_close_code(websocket) == 1008


def test_authentication_timeout_closes_with_1008(api_client, monkeypatch):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    with api_client.websocket_connect("/events") as websocket:
        assert receive_close_code(websocket) == 1008
