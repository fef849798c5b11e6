import json

import httpx
import pytest
from websockets.sync.client import connect

from tests.support.journals import StayClient
from tests.support.waiting import WAIT_TIMEOUT_SECONDS
from visitail.clock import SystemClock


@pytest.fixture
def clock():
    return SystemClock()


def test_view_on_one_process_reaches_a_socket_on_another(
    start_api_process, headers, authenticate_message, clock
):
    sitter_client, owner_client = start_api_process(), start_api_process()
    stay = StayClient(sitter_client, headers, clock.get_current_time())
    page_path = httpx.URL(stay.share_journal()).path
    events_url = str(sitter_client.base_url.copy_with(scheme="ws", path="/events"))

    with connect(events_url, open_timeout=WAIT_TIMEOUT_SECONDS) as websocket:
        websocket.send(json.dumps(authenticate_message))
        websocket.recv(WAIT_TIMEOUT_SECONDS)
        owner_client.post(f"{page_path}/views")
        event = json.loads(websocket.recv(WAIT_TIMEOUT_SECONDS))

    assert (event["type"], event["stayId"]) == ("journal.viewed", stay.id)
