"""Fixtures that run the production processes."""

import os
import subprocess
import sys

import httpx
import pytest

from tests.support.tcp_proxy import LOOPBACK_ADDRESS, find_free_port
from tests.support.waiting import WAIT_TIMEOUT_SECONDS, wait_until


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


@pytest.fixture
def start_api_process(start_process, exit_stack):
    def start_api_process():
        """Return an HTTP client of the new process."""
        port = find_free_port()
        start_process(f"uvicorn visitail.main:app --port={port}", "Uvicorn running")
        base_url = f"http://{LOOPBACK_ADDRESS}:{port}"
        return exit_stack.enter_context(
            httpx.Client(base_url=base_url, timeout=WAIT_TIMEOUT_SECONDS)
        )

    return start_api_process
