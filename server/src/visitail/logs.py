import logging
import logging.config
import re

from celery.signals import setup_logging

_REDACTIONS = [
    (re.compile(pattern, re.IGNORECASE), replacement)
    for pattern, replacement in [
        (r'(?<!\S)\S+:\d+ - (?=")', ""),  # the client IP in uvicorn's request lines
        (r"\?[^\s\"']+", "?[query]"),
        (r"/j/[^\s/\"']+", "/j/[token]"),
        (r"/tokens/[^\s/\"']+", "/tokens/[token]"),  # a Google Play purchase token
        (r"\beyJ[\w-]+\.[\w-]+\.[\w-]+", "[token]"),  # a JWT or an App Store receipt
        (r"[0-9a-f]{32,}", "[token]"),
        (r"[\w.+'%-]{1,64}(@|%40)[\w-]+(\.[\w-]+)+", "[email]"),
    ]
]


class RedactingFormatter(logging.Formatter):
    """Redacts the formatted text, which includes tracebacks and the messages of libraries."""

    def format(self, record: logging.LogRecord) -> str:
        text = super().format(record)
        for pattern, replacement in _REDACTIONS:
            text = pattern.sub(replacement, text)
        return text


# Celery leaves logging alone when this signal has a receiver.
@setup_logging.connect
def configure_logging(**_signal_arguments: object) -> None:
    """Send every logger, uvicorn's and Celery's included, through `RedactingFormatter`."""
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {
                "redacting": {
                    "()": RedactingFormatter,
                    "fmt": "%(asctime)s %(levelname)s %(name)s: %(message)s",
                }
            },
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
            "root": {"level": "INFO", "handlers": ["stderr"]},
            "loggers": {
                "uvicorn": {"handlers": [], "propagate": True},
                "uvicorn.access": {"handlers": [], "propagate": True},
                "httpx": {"level": "WARNING"},
            },
        }
    )
