"""Runs `visitail.main` under uvicorn and Celery, configured only by environment variables."""

import re

import pytest

from tests.support.sign_in import EMAIL
from tests.support.tcp_proxy import find_free_port
from tests.support.waiting import wait_until
from visitail.clock import SystemClock


@pytest.fixture
def clock():
    return SystemClock()


@pytest.fixture
def settings_overrides():
    return {"smtp_port": find_free_port()}


@pytest.fixture
def worker_process(start_process):
    start_process("celery -A visitail.main:celery worker --pool=solo --without-mingle", "ready.")


def test_access_log_holds_no_client_ip_or_journal_url(start_api_process, log_path):
    start_api_process().get(f"/j/{'ab' * 16}")

    [request_line] = re.findall(r".*GET.*", log_path.read_text())
    assert request_line.endswith('uvicorn.access: "GET /j/[token] HTTP/1.1" 404')


@pytest.mark.usefixtures("worker_process")
def test_worker_delivers_mail_after_an_smtp_outage_without_logging_it(
    sign_in_client, start_smtp_sink, log_path
):
    code = sign_in_client.obtain_code()
    wait_until(lambda: "Retry in" in log_path.read_text())

    mails = start_smtp_sink()
    wait_until(lambda: "succeeded" in log_path.read_text())

    assert [mail.code for mail in mails] == [code]
    assert not re.search(rf"{EMAIL}|\b{code}\b", log_path.read_text())


@pytest.mark.usefixtures("worker_process")
def test_worker_resumes_after_a_redis_outage(
    sign_in_client, start_smtp_sink, redis_proxy, log_path
):
    mails = start_smtp_sink()
    redis_proxy.start_outage()
    wait_until(lambda: "Connection to broker lost" in log_path.read_text())
    code = sign_in_client.obtain_code()

    redis_proxy.end_outage()
    wait_until(lambda: mails)

    assert mails[0].code == code
