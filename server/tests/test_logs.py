import logging

import pytest

from visitail.logs import RedactingFormatter


@pytest.mark.parametrize(
    ("message", "expected_text"),
    [
        (
            '192.0.2.1:50000 - "GET /j/AB12/logo?v=1 HTTP/1.1"',
            '"GET /j/[token]/logo?[query] HTTP/1.1"',
        ),
        ('2001:db8::1:50000 - "WebSocket /events" [accepted]', '"WebSocket /events" [accepted]'),
        (f"Key (token)=({'0f' * 16}) already exists", "Key (token)=([token]) already exists"),
        ("550 <o'neil+pets@mail.example.com> unknown", "550 <[email]> unknown"),
        ("Bearer eyJhbGciOi.eyJzdWIi.c2ln-_", "Bearer [token]"),
        ("GET /purchases/productsv2/tokens/abc.DEF", "GET /purchases/productsv2/tokens/[token]"),
    ],
)
def test_private_value_is_redacted(message, expected_text):
    assert RedactingFormatter().format(logging.makeLogRecord({"msg": message})) == expected_text


def test_traceback_is_redacted():
    error = ValueError("sitter@example.com")
    record = logging.makeLogRecord({"msg": "Failed", "exc_info": (ValueError, error, None)})

    assert RedactingFormatter().format(record) == "Failed\nValueError: [email]"
