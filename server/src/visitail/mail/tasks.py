from base64 import urlsafe_b64encode

from cryptography.fernet import Fernet

from visitail.auth.hashing import compute_keyed_hash
from visitail.context import AppContext
from visitail.mail.sign_in_mail import SignInMail, build_sign_in_message
from visitail.mail.smtp import send_message
from visitail.settings import Settings
from visitail.task_queue import enqueue_task


def enqueue_sign_in_mail(context: AppContext, mail: SignInMail) -> None:
    """The argument is encrypted, so that neither Redis nor a log holds the address or the code."""
    ciphertext = _create_cipher(context.settings).encrypt(mail.model_dump_json().encode())
    enqueue_task(context.celery, send_sign_in_mail, encrypted_mail=ciphertext.decode())


def send_sign_in_mail(context: AppContext, *, encrypted_mail: str) -> None:
    settings = context.settings
    mail = SignInMail.model_validate_json(_create_cipher(settings).decrypt(encrypted_mail))
    if context.clock.get_current_time() < mail.expires_at:
        send_message(settings, mail.recipient, build_sign_in_message(mail, settings.mail_sender))


def _create_cipher(settings: Settings) -> Fernet:
    key = bytes.fromhex(compute_keyed_hash(settings, "mail-encryption", "sign-in"))
    return Fernet(urlsafe_b64encode(key))
