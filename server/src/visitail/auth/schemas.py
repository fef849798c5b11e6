import unicodedata
from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, BeforeValidator, Field

from visitail.accounts.schemas import Account
from visitail.auth.codes import CODE_LENGTH
from visitail.languages import Language
from visitail.schemas import ApiSchema


def _remove_format_characters(text: str) -> str:
    """Pasted text often carries zero-width spaces and direction marks."""
    return "".join(character for character in text if unicodedata.category(character) != "Cf")


def _normalize_email(email: str) -> str:
    address = validate_email(
        _remove_format_characters(email).strip().lower(),
        allow_smtputf8=False,
        check_deliverability=False,
    )
    return f"{address.local_part}@{address.ascii_domain}"


def _remove_separators(code: object) -> object:
    if not isinstance(code, str):
        return code
    return "".join(_remove_format_characters(code).replace("-", "").split())


EmailAddress = Annotated[
    str,
    Field(max_length=320, json_schema_extra={"format": "email"}),
    AfterValidator(_normalize_email),
]
Code = Annotated[
    str, Field(pattern=f"^[0-9]{{{CODE_LENGTH}}}$"), BeforeValidator(_remove_separators)
]


class SignInCodeRequest(ApiSchema):
    email: EmailAddress
    lang: Language = Language.EN


class SignInCodeEntry(ApiSchema):
    email: EmailAddress
    code: Code


class AuthSession(ApiSchema):
    token: str
    account: Account
