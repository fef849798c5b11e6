from contextlib import ExitStack
from uuid import uuid4

import hypothesis
import pytest
from fastapi.testclient import TestClient
from redis import Redis
from sqlalchemy import make_url
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from dev import backends
from dev.fake_store import FakeStoreVerifier
from tests.support.clock import ManualClock
from tests.support.sign_in import SignInClient
from visitail.accounts.models import Sitter
from visitail.app import create_app
from visitail.auth.tokens import create_token
from visitail.database import begin_transaction, create_database_engine
from visitail.dependencies import Dependencies
from visitail.entitlements.stores.protocol import Store
from visitail.models import Base
from visitail.settings import Settings
from visitail.worker import create_worker

pytest_plugins = ["tests.support.backend_fixtures", "tests.support.process_fixtures"]

# Redis databases 0 and 1 belong to the development and end-to-end servers.
TEST_RUN_INDEXES = range(2, 16)

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")


def pytest_sessionstart():
    try:
        backends.check_backends(backends.BackendUrls())
    except backends.BackendUnreachableError as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture(scope="session")
def run_index():
    """An index that no concurrent run holds. PostgreSQL releases it if this run is killed."""
    with backends.connect_to_maintenance_database(
        backends.BackendUrls().database_url
    ) as connection:
        yield next(
            index
            for index in TEST_RUN_INDEXES
            if connection.execute("SELECT pg_try_advisory_lock(%s)", [index]).fetchone()[0]
        )


@pytest.fixture(scope="session")
def database_url(run_index):
    url = backends.add_database_suffix(backends.BackendUrls().database_url, f"test_{run_index}")
    backends.drop_database(url)
    backends.create_database(url)
    # The database is discarded after the run, so a commit need not wait for the disk.
    with backends.connect_to_maintenance_database(url) as connection:
        connection.execute(
            f'ALTER DATABASE "{make_url(url).database}" SET synchronous_commit = off'
        )
    yield url
    backends.drop_database(url)


@pytest.fixture(scope="session")
def redis_url(run_index):
    return backends.select_redis_database(backends.BackendUrls().redis_url, run_index)


@pytest.fixture(scope="session")
def clear_backends(database_url, redis_url):
    engine = create_database_engine(database_url)

    def clear_backends():
        with engine.begin() as connection:
            for table in reversed(Base.metadata.sorted_tables):
                connection.execute(table.delete())
        with Redis.from_url(redis_url) as redis:
            redis.flushdb()

    yield clear_backends
    engine.dispose()


@pytest.fixture
def exit_stack():
    with ExitStack() as stack:
        yield stack


@pytest.fixture
def settings_overrides():
    """Override or parametrize this fixture to change settings for some tests."""
    return {}


@pytest.fixture
def settings(database_url, redis_url, tmp_path, settings_overrides):
    defaults = {
        "database_url": database_url,
        "redis_url": redis_url,
        "public_base_url": "http://testserver",
        "token_signing_key": "token-signing-key-for-tests-0123456789",
        "hash_key": "hash-key-for-tests-0123456789-0123456789",
        "mail_sender": "Visitail <hello@example.com>",
        "smtp_host": "127.0.0.1",
        "smtp_security": "none",
        "storage_backend": "disk",
        "storage_directory": tmp_path / "storage",
    }
    return Settings(**defaults | settings_overrides)


@pytest.fixture
def clock():
    return ManualClock()


@pytest.fixture
def store_verifiers(clock):
    return dict.fromkeys(Store, FakeStoreVerifier(clock))


@pytest.fixture
def issued_codes():
    return []


@pytest.fixture
def dependencies(clock, store_verifiers, issued_codes):
    def generate_sequential_code(_email):
        issued_codes.append(str(739104 + len(issued_codes)))
        return issued_codes[-1]

    return Dependencies(clock, store_verifiers, generate_sequential_code)


@pytest.fixture
def app(settings, dependencies, clear_backends):
    clear_backends()
    app = create_app(settings, dependencies)
    yield app
    app.state.context.close_connections()


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
def api_client(app):
    with TestClient(app, client=("192.0.2.1", 50000)) as client:
        yield client


@pytest.fixture
def sign_in_client(app, issued_codes):
    with TestClient(ProxyHeadersMiddleware(app, trusted_hosts="*")) as client:
        yield SignInClient(client, issued_codes)


@pytest.fixture
def create_sitter(context):
    def create_sitter(**columns):
        defaults = {"auth_sub": uuid4().hex, "business_name": "Happy Tails Pet Care"}
        sitter = Sitter(**defaults | columns)
        with begin_transaction(context.engine) as session:
            session.add(sitter)
        return sitter

    return create_sitter


@pytest.fixture
def create_auth_headers(context):
    return lambda sitter: {"Authorization": f"Bearer {create_token(context, sitter.id)}"}


@pytest.fixture
def sitter(create_sitter):
    return create_sitter()


@pytest.fixture
def headers(sitter, create_auth_headers):
    return create_auth_headers(sitter)


@pytest.fixture
def run_queued_tasks(context):
    """Consume the messages in the Redis queue and run their tasks in this thread."""
    worker = create_worker(context)

    def run_queued_tasks():
        with worker.connection_for_read() as connection:
            while message := connection.default_channel.basic_get("celery", no_ack=True):
                _, arguments, _ = message.decode()
                worker.tasks[message.headers["task"]](**arguments)

    return run_queued_tasks
