"""Fixtures that run the production processes and interrupt their backends."""

import os
import subprocess
import sys
from contextlib import ExitStack
from urllib.parse import urlsplit

import pytest

from dev.backends import connect_to_maintenance_database
from tests.support.tcp_proxy import TcpProxy
from tests.support.waiting import wait_until


@pytest.fixture
def exit_stack():
    with ExitStack() as stack:
        yield stack


@pytest.fixture
def postgresql_proxy(database_url, exit_stack):
    with connect_to_maintenance_database(database_url) as connection:
        host, port = connection.info.host, connection.info.port
    # For a Unix socket, libpq reports its directory as the host.
    address = f"{host}/.s.PGSQL.{port}" if host.startswith("/") else (host, port)
    return exit_stack.enter_context(TcpProxy(database_url, address))


@pytest.fixture
def redis_proxy(redis_url, exit_stack):
    parts = urlsplit(redis_url)
    return exit_stack.enter_context(TcpProxy(redis_url, (parts.hostname, parts.port or 6379)))


@pytest.fixture
def log_path(tmp_path):
    """The output of every process that the test starts."""
    path = tmp_path / "processes.log"
    path.touch()
    return path


@pytest.fixture
def start_process(context, redis_proxy, log_path, exit_stack):
    settings = context.settings
    environment = {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": redis_proxy.url,
        "PUBLIC_BASE_URL": settings.public_base_url,
        "TOKEN_SIGNING_KEY": settings.token_signing_key.get_secret_value(),
        "HASH_KEY": settings.hash_key.get_secret_value(),
        "MAIL_SENDER": str(settings.mail_sender),
        "SMTP_HOST": settings.smtp_host,
        "SMTP_PORT": str(settings.smtp_port),
        "SMTP_SECURITY": "none",
        "STORAGE_DIRECTORY": str(settings.storage_directory),
    }

    def start_process(command, ready_message):
        ready_count = log_path.read_text().count(ready_message)
        process = subprocess.Popen(
            [sys.executable, "-m", *command.split()],
            # Outside the server directory, the dev package cannot be imported.
            cwd=log_path.parent,
            env=os.environ | environment,
            stdout=exit_stack.enter_context(log_path.open("a")),
            stderr=subprocess.STDOUT,
        )
        exit_stack.enter_context(process)
        exit_stack.callback(process.kill)
        wait_until(
            lambda: (
                log_path.read_text().count(ready_message) > ready_count
                or process.poll() is not None
            )
        )
        assert process.poll() is None, log_path.read_text()

    return start_process
