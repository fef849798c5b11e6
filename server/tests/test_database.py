from contextlib import suppress

from fastapi.testclient import TestClient
from sqlalchemy import func, select

from tests.support.requests import run_concurrently
from visitail.accounts.models import Sitter
from visitail.database import begin_transaction, run_after_commit
from visitail.injection import DatabaseSession


def count_sitters(context):
    with begin_transaction(context.engine) as session:
        return session.scalar(select(func.count(Sitter.id)))


def test_callback_sees_the_committed_data(context):
    observed_counts = []

    with begin_transaction(context.engine) as session:
        session.add(Sitter(auth_sub="subject"))
        run_after_commit(session, lambda: observed_counts.append(count_sitters(context)))

    assert observed_counts == [1]


def test_rollback_discards_the_callback(context):
    calls = []

    with suppress(RuntimeError), begin_transaction(context.engine) as session:
        run_after_commit(session, lambda: calls.append("callback"))
        raise RuntimeError

    assert calls == []


def test_failed_commit_is_not_acknowledged(app, create_sitter):
    existing_sitter = create_sitter()

    @app.post("/duplicate")
    def add_duplicate_sitter(session: DatabaseSession):
        session.add(Sitter(auth_sub=existing_sitter.auth_sub))

    response = TestClient(app, raise_server_exceptions=False).post("/duplicate")

    assert response.status_code == 500


def test_burst_larger_than_the_connection_and_thread_pools_succeeds(api_client, headers):
    responses = run_concurrently(lambda _: api_client.get("/account", headers=headers), range(120))

    assert {response.status_code for response in responses} == {200}
