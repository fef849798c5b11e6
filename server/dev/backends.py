"""Locates, checks and prepares the PostgreSQL and Redis servers for development and tests."""

import re
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from urllib.parse import urlsplit

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from pydantic_settings import BaseSettings
from redis import Redis, RedisError
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from visitail.database import CONNECT_TIMEOUT_SECONDS

SERVER_DIRECTORY = Path(__file__).parents[1]


class BackendUrls(BaseSettings):
    database_url: str = "postgresql://localhost/visitail"
    redis_url: str = "redis://localhost:6379/0"


class BackendUnreachableError(Exception):
    def __init__(self, backend_name: str, variable_name: str, url: str, cause: Exception) -> None:
        masked_url = re.sub(r"(://[^:/@]*):.*@", r"\1:***@", url)
        reason = str(cause).partition("\n")[0]
        super().__init__(f"Cannot reach {backend_name} at {variable_name}={masked_url} ({reason})")


def check_backends(urls: BackendUrls) -> None:
    try:
        with connect_to_maintenance_database(urls.database_url) as connection:
            connection.execute("SELECT 1")
    except (psycopg.Error, ArgumentError, ValueError) as error:
        raise BackendUnreachableError(
            "PostgreSQL", "DATABASE_URL", urls.database_url, error
        ) from error
    try:
        with Redis.from_url(urls.redis_url, socket_timeout=CONNECT_TIMEOUT_SECONDS) as redis:
            redis.ping()
    except (RedisError, ValueError) as error:
        raise BackendUnreachableError("Redis", "REDIS_URL", urls.redis_url, error) from error


def add_database_suffix(database_url: str, suffix: str) -> str:
    url = make_url(database_url)
    return url.set(database=f"{url.database}_{suffix}").render_as_string(hide_password=False)


def select_redis_database(redis_url: str, database_index: int) -> str:
    return urlsplit(redis_url)._replace(path=f"/{database_index}").geturl()


@contextmanager
def connect_to_maintenance_database(database_url: str) -> Iterator[psycopg.Connection]:
    url = make_url(database_url).set(drivername="postgresql", database="postgres")
    with psycopg.connect(
        url.render_as_string(hide_password=False),
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    ) as connection:
        yield connection


def create_database(database_url: str) -> None:
    """Create the database unless it exists, and migrate it to the latest revision."""
    name = _get_database_name(database_url)
    with connect_to_maintenance_database(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    command.upgrade(create_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    identifier = sql.Identifier(_get_database_name(database_url))
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier))


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def _get_database_name(database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        raise SystemExit("DATABASE_URL must end with a database name, such as /visitail")
    return name
