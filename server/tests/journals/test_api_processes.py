import json

import httpx
import pytest
from websockets.sync.client import connect

from tests.support.journals import StayClient
from tests.support.tcp_proxy import LOOPBACK_ADDRESS, find_free_port
from visitail.auth.tokens import create_token
from visitail.clock import SystemClock

TIMEOUT_SECONDS = 60


@pytest.fixture
def clock():
    return SystemClock()


@pytest.fixture
def start_api_process(start_process, exit_stack):
    def start_api_process():
        port = find_free_port()
        start_process(f"uvicorn visitail.main:app --port={port}", "Uvicorn running")
        client = httpx.Client(base_url=f"http://{LOOPBACK_ADDRESS}:{port}", timeout=TIMEOUT_SECONDS)
        return exit_stack.enter_context(client)

    return start_api_process


def test_view_on_one_process_reaches_a_socket_on_another(
    start_api_process, context, clock, sitter, create_auth_headers
):
    sitter_client, owner_client = start_api_process(), start_api_process()
    stay = StayClient(sitter_client, create_auth_headers(sitter), clock.get_current_time())
    page_path = httpx.URL(stay.share_journal()).path

    with connect(f"ws://{LOOPBACK_ADDRESS}:{sitter_client.base_url.port}/events") as websocket:
        websocket.send(
            json.dumps({"type": "authenticate", "token": create_token(context, sitter.id)})
        )
        websocket.recv(TIMEOUT_SECONDS)
        owner_client.post(f"{page_path}/views")
        event = json.loads(websocket.recv(TIMEOUT_SECONDS))

    assert (event["type"], event["stayId"]) == ("journal.viewed", stay.id)
