from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Barrier, Event

import pytest
from starlette.websockets import WebSocketDisconnect

from tests.support.journals import find_photo_paths
from tests.support.requests import get_error
from tests.support.waiting import WAIT_TIMEOUT_SECONDS
from visitail.database import CONNECTION_POOL_SIZE
from visitail.errors import ApiError


@pytest.fixture
def settings_overrides(postgresql_proxy, redis_proxy):
    return {"database_url": postgresql_proxy.url, "redis_url": redis_proxy.url}


@pytest.fixture
def simulate_storage_outage(settings):
    @contextmanager
    def simulate_storage_outage():
        directory = settings.storage_directory
        directory.mkdir(exist_ok=True)
        detached_directory = directory.rename(directory.with_name("detached"))
        directory.touch()
        yield
        directory.unlink()
        detached_directory.rename(directory)

    return simulate_storage_outage


@pytest.fixture
def executor(api_client):
    """Depends on `api_client`, so that its requests finish before the client closes."""
    with ThreadPoolExecutor(CONNECTION_POOL_SIZE + 1) as executor:
        yield executor


@pytest.fixture
def stall_photo_reads(api_client, executor, context, monkeypatch):
    """Start one request for each pooled connection, and block all in storage until teardown."""
    reads_started = Barrier(CONNECTION_POOL_SIZE + 1, timeout=WAIT_TIMEOUT_SECONDS)
    storage_recovered = Event()

    def wait_for_recovery(_key):
        reads_started.wait()
        storage_recovered.wait()

    def stall_photo_reads(path):
        monkeypatch.setattr(context.storage, "get_object", wait_for_recovery)
        for _ in range(CONNECTION_POOL_SIZE):
            executor.submit(api_client.get, path)
        reads_started.wait()

    yield stall_photo_reads
    storage_recovered.set()


def test_upload_is_not_acknowledged_during_a_storage_outage(
    stay, photo_key, simulate_storage_outage
):
    with simulate_storage_outage():
        assert get_error(stay.upload_photo(photo_key)) == (503, "storage_unavailable")


def test_photo_is_requested_again_after_a_storage_outage(
    stay, visits, photo_key, simulate_storage_outage
):
    stay.upload_snapshot(visits=visits)
    with simulate_storage_outage():
        stay.upload_photo(photo_key)

    assert stay.upload_snapshot(visits=visits).json()["missingPhotoKeys"] == [photo_key]


def test_photo_is_served_again_after_a_storage_outage(
    api_client, stay, visits, simulate_storage_outage
):
    url = stay.share_journal(visits=visits)

    with simulate_storage_outage():
        [path] = find_photo_paths(api_client.get(url).text)
        outage_status = api_client.get(path).status_code

    assert (outage_status, api_client.get(path).status_code) == (503, 200)


def test_revocation_takes_effect_during_a_storage_outage(
    api_client, stay, visits, simulate_storage_outage
):
    url = stay.share_journal(visits=visits)

    with simulate_storage_outage():
        stay.revoke_link()

        assert api_client.get(url).status_code == 410


def test_stalled_photo_reads_do_not_block_a_revocation(
    api_client, stay, visits, executor, stall_photo_reads
):
    [path] = find_photo_paths(api_client.get(stay.share_journal(visits=visits)).text)
    stall_photo_reads(path)

    # TestClient has no timeout of its own.
    response = executor.submit(stay.revoke_link).result(WAIT_TIMEOUT_SECONDS)

    assert response.status_code == 204


def test_cleanup_that_failed_during_a_storage_outage_completes_afterwards(
    stay, visits, simulate_storage_outage, run_periodic_tasks, count_stored_items
):
    stay.share_journal(visits=visits)
    stay.revoke_link()
    with simulate_storage_outage(), pytest.raises(ApiError):
        run_periodic_tasks()

    run_periodic_tasks()

    assert count_stored_items() == 0


def test_owner_is_asked_to_retry_during_a_postgresql_outage(api_client, stay, postgresql_proxy):
    url = stay.share_journal()
    postgresql_proxy.start_outage()

    response = api_client.get(url)

    assert response.status_code == 503
    assert "Please try again in a few minutes." in response.text


def test_view_is_recorded_during_a_redis_outage(api_client, stay, redis_proxy):
    redis_proxy.start_outage()

    api_client.post(f"{stay.share_journal()}/views").raise_for_status()

    assert stay.list_links()[0]["lastViewedAt"] is not None


def test_event_stream_closes_with_1013_when_redis_goes_down(
    api_client, authenticate_message, redis_proxy
):
    with api_client.websocket_connect("/events") as websocket:
        websocket.send_json(authenticate_message)
        websocket.receive_json()

        redis_proxy.start_outage()

        with pytest.raises(WebSocketDisconnect, check=lambda error: error.code == 1013):
            websocket.receive_json()


def test_postgresql_outage_is_not_reported_as_a_refused_token(
    api_client, authenticate_message, postgresql_proxy
):
    postgresql_proxy.start_outage()

    with api_client.websocket_connect("/events") as websocket:
        websocket.send_json(authenticate_message)

        with pytest.raises(WebSocketDisconnect, check=lambda error: error.code == 1013):
            websocket.receive_json()
