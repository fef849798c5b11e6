import asyncio
import logging
from email.message import EmailMessage

import aiosmtplib

from visitail.settings import Settings
from visitail.task_queue import TemporaryTaskError

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 15
_MIN_PERMANENT_REPLY_CODE = 500


def send_message(settings: Settings, recipient: str, message: EmailMessage) -> None:
    """Raises `TemporaryTaskError` unless the server accepts or permanently rejects `message`."""
    password = settings.smtp_password
    try:
        asyncio.run(
            aiosmtplib.send(
                message,
                recipients=[recipient],
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        )
    except (aiosmtplib.SMTPException, OSError) as error:
        # The text of an SMTP reply can quote the recipient or the subject, so it is never logged.
        reply_code = _get_reply_code(error)
        summary = f"SMTP delivery failed with {type(error).__name__}, reply code {reply_code}"
        if reply_code is None or reply_code < _MIN_PERMANENT_REPLY_CODE:
            raise TemporaryTaskError(summary) from None
        logger.error(summary)


def _get_reply_code(error: Exception) -> int | None:
    if isinstance(error, aiosmtplib.SMTPRecipientsRefused):
        return error.recipients[0].code
    if isinstance(error, aiosmtplib.SMTPResponseException):
        return error.code
    return None
