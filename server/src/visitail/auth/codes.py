import secrets
from datetime import timedelta

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)


def generate_random_code(_email: str) -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
