"""An SMTP server that delivers nothing and passes each mail to a callback."""

import email
import email.policy
import re
from collections.abc import Callable
from email.message import EmailMessage

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from redis import Redis

from visitail.schemas import ApiSchema

# The default of aiosmtpd, 5 s, is too short on a loaded machine.
STARTUP_TIMEOUT_SECONDS = 60
_MAIL_TTL_SECONDS = 3600


class ReceivedMail(ApiSchema):
    to: str
    subject: str
    text: str
    html: str
    code: str | None
    """The first six-digit number of the text."""


class _MailHandler:
    def __init__(self, on_mail: Callable[[ReceivedMail], object]) -> None:
        self._on_mail = on_mail

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        message = email.message_from_bytes(content, policy=email.policy.default)
        text = _get_body(message, "plain")
        code_match = re.search(r"\b\d{6}\b", text)
        self._on_mail(
            ReceivedMail(
                to=envelope.rcpt_tos[0],
                subject=message["Subject"],
                text=text,
                html=_get_body(message, "html"),
                code=code_match[0] if code_match else None,
            )
        )
        return "250 OK"


def create_smtp_sink(host: str, port: int, on_mail: Callable[[ReceivedMail], object]) -> Controller:
    return Controller(
        _MailHandler(on_mail),
        hostname=host,
        port=port,
        server_hostname="localhost",
        ready_timeout=STARTUP_TIMEOUT_SECONDS,
    )


def save_latest_mail(redis: Redis, mail: ReceivedMail) -> None:
    redis.set(_get_mail_key(mail.to), mail.model_dump_json(), ex=_MAIL_TTL_SECONDS)


def find_latest_mail(redis: Redis, recipient: str) -> ReceivedMail | None:
    mail_json = redis.get(_get_mail_key(recipient))
    return ReceivedMail.model_validate_json(mail_json) if mail_json else None


def _get_mail_key(recipient: str) -> str:
    return f"dev:mail:{recipient}"


def _get_body(message: EmailMessage, subtype: str) -> str:
    part = message.get_body((subtype,))
    return str(part.get_content()) if part else ""
