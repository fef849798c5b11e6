from datetime import timedelta

import pytest
from aiosmtpd.controller import Controller

from dev.smtp_sink import STARTUP_TIMEOUT_SECONDS
from tests.support.sign_in import EMAIL
from tests.support.tcp_proxy import LOOPBACK_ADDRESS, find_free_port
from visitail.task_queue import TemporaryTaskError


class RejectingHandler:
    reply_code = 550

    async def handle_RCPT(self, _server, _session, _envelope, address, _options):  # noqa: N802
        return f"{self.reply_code} <{address}> rejected"


@pytest.fixture
def settings_overrides():
    return {"smtp_port": find_free_port()}


@pytest.fixture
def received_mails(start_smtp_sink):
    return start_smtp_sink()


@pytest.fixture
def rejecting_handler(settings):
    server = Controller(
        RejectingHandler(),
        LOOPBACK_ADDRESS,
        settings.smtp_port,
        ready_timeout=STARTUP_TIMEOUT_SECONDS,
    )
    server.start()
    yield server.handler
    server.stop()


def test_mailed_code_signs_in(sign_in_client, run_queued_tasks, received_mails):
    sign_in_client.request_code(" Sitter@Example.com ")
    run_queued_tasks()
    [mail] = received_mails

    assert sign_in_client.enter_code(mail.code, mail.to).status_code == 200


@pytest.mark.parametrize(
    ("language", "subject_ending", "sentence"),
    [
        ("en", "is your Visitail code", "expires in 10 minutes"),
        ("fr", "est votre code Visitail", "à usage unique et expire dans 10 minutes"),
        ("es", "es tu código de Visitail", "caduca en 10 minutos"),
    ],
)
def test_mail_is_in_the_requested_language(
    sign_in_client, run_queued_tasks, received_mails, language, subject_ending, sentence
):
    sign_in_client.request_code(lang=language)
    run_queued_tasks()

    [mail] = received_mails
    assert mail.subject == f"{mail.code} {subject_ending}"
    assert sentence in mail.text
    assert sentence in mail.html


def test_internationalized_domain_is_sent_as_ascii(
    sign_in_client, run_queued_tasks, received_mails
):
    sign_in_client.request_code("ana@niñera.example.com")
    run_queued_tasks()

    assert received_mails[0].to == "ana@xn--niera-pta.example.com"


def test_expired_code_is_not_mailed(sign_in_client, run_queued_tasks, received_mails, clock):
    sign_in_client.request_code()
    clock.advance_time(timedelta(minutes=10))

    run_queued_tasks()

    assert received_mails == []


def test_starttls_setting_never_falls_back_to_plain_text(
    sign_in_client, run_queued_tasks, received_mails, settings
):
    settings.smtp_security = "starttls"
    sign_in_client.request_code()

    with pytest.raises(TemporaryTaskError):
        run_queued_tasks()

    assert received_mails == []


def test_temporary_rejection_is_retried(sign_in_client, run_queued_tasks, rejecting_handler):
    rejecting_handler.reply_code = 450
    sign_in_client.request_code()

    with pytest.raises(TemporaryTaskError, match=r"reply code 450$"):
        run_queued_tasks()


@pytest.mark.usefixtures("rejecting_handler")
def test_permanent_rejection_is_logged_without_the_address(
    sign_in_client, run_queued_tasks, caplog
):
    sign_in_client.request_code(EMAIL)

    run_queued_tasks()

    assert caplog.messages == ["SMTP delivery failed with SMTPRecipientsRefused, reply code 550"]
