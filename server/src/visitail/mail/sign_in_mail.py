from dataclasses import dataclass
from datetime import datetime, timedelta
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape
from pydantic import BaseModel, NameEmail

from visitail.auth.codes import CODE_LIFETIME
from visitail.languages import Language


class SignInMail(BaseModel):
    recipient: str
    language: Language
    code: str
    expires_at: datetime


@dataclass(frozen=True)
class _Strings:
    subject: str
    title: str
    instruction: str
    validity: str
    disclaimer: str


_STRINGS_BY_LANGUAGE = {
    Language.EN: _Strings(
        subject="{code} is your Visitail code",
        title="Your sign-in code",
        instruction="Enter this code in the Visitail app to sign in.",
        validity="It works once and expires in {minutes} minutes.",
        disclaimer="Didn’t ask for it? You can ignore this email. Never share the code.",
    ),
    Language.FR: _Strings(
        subject="{code} est votre code Visitail",
        title="Votre code de connexion",
        instruction="Saisissez ce code dans l’application Visitail pour vous connecter.",
        validity="Il est à usage unique et expire dans {minutes} minutes.",
        disclaimer="Vous n’avez rien demandé\u00a0? Ignorez cet e-mail. Gardez ce code secret.",
    ),
    Language.ES: _Strings(
        subject="{code} es tu código de Visitail",
        title="Tu código de acceso",
        instruction="Escribe este código en la app de Visitail para iniciar sesión.",
        validity="Solo sirve una vez y caduca en {minutes} minutos.",
        disclaimer="¿No lo has pedido? Puedes ignorar este correo. Nunca compartas el código.",
    ),
}

_templates = Environment(
    loader=PackageLoader("visitail.mail"), autoescape=select_autoescape(), undefined=StrictUndefined
)


def build_sign_in_message(mail: SignInMail, sender: NameEmail) -> EmailMessage:
    strings = _STRINGS_BY_LANGUAGE[mail.language]
    variables = {"mail": mail, "strings": strings, "minutes": CODE_LIFETIME // timedelta(minutes=1)}
    sender_address = Address(sender.name, addr_spec=sender.email)

    message = EmailMessage()
    message.set_content(_templates.get_template("sign_in.txt").render(variables))
    message.add_alternative(_templates.get_template("sign_in.html").render(variables), "html")
    message["From"] = sender_address
    message["To"] = Address(addr_spec=mail.recipient)
    message["Subject"] = strings.subject.format(code=mail.code)
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender_address.domain)
    message["Content-Language"] = mail.language.value
    message["Auto-Submitted"] = "auto-generated"
    return message
