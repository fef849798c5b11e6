"""Fixtures with which a test starts or interrupts PostgreSQL, Redis and SMTP for itself alone."""

from urllib.parse import urlsplit

import pytest

from dev.backends import connect_to_maintenance_database
from dev.smtp_sink import create_smtp_sink
from tests.support.tcp_proxy import TcpProxy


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
def start_smtp_sink(settings, exit_stack):
    def start_smtp_sink():
        mails = []
        sink = create_smtp_sink(settings.smtp_host, settings.smtp_port, mails.append)
        sink.start()
        exit_stack.callback(sink.stop)
        return mails

    return start_smtp_sink
