import enum
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import datetime

from sqlalchemy import (
    URL,
    DateTime,
    Engine,
    Enum,
    MetaData,
    Text,
    create_engine,
    func,
    make_url,
    select,
)
from sqlalchemy.orm import DeclarativeBase, Session, registry

CONNECT_TIMEOUT_SECONDS = 5
CONNECTION_POOL_SIZE = 15
# For transactions that reserve no pool capacity: those of the journal page and of `/events`.
OVERFLOW_CONNECTION_COUNT = 5
_AFTER_COMMIT_KEY = "after_commit_callbacks"


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            # Stored by value as VARCHAR, so that a new member needs no migration.
            enum.StrEnum: Enum(
                enum.StrEnum,
                native_enum=False,
                length=32,
                values_callable=lambda members: [member.value for member in members],
            ),
        },
    )


def parse_database_url(database_url: str) -> URL:
    """Select the psycopg driver, also for a `postgres://` or `postgresql://` URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        parse_database_url(database_url),
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": "-c timezone=UTC"},
        hide_parameters=True,
        pool_pre_ping=True,
        pool_size=CONNECTION_POOL_SIZE,
        max_overflow=OVERFLOW_CONNECTION_COUNT,
        pool_timeout=CONNECT_TIMEOUT_SECONDS,
    )


@contextmanager
def begin_transaction(engine: Engine) -> Iterator[Session]:
    """Commit when the block ends and roll back when it raises."""
    with Session(engine, expire_on_commit=False) as session:
        yield session
        commit_transaction(session)


def commit_transaction(session: Session) -> None:
    """Commit, then run the callbacks. Call it directly only to keep a write despite an error."""
    session.commit()
    for callback in session.info.pop(_AFTER_COMMIT_KEY, []):
        callback()


def run_after_commit(session: Session, callback: Callable[[], object]) -> None:
    """Defer a task or an event until its data is visible. A rollback discards the callback."""
    session.info.setdefault(_AFTER_COMMIT_KEY, []).append(callback)


def acquire_advisory_lock(session: Session, key: str) -> None:
    """Serialize the transactions that use `key`, for a resource that may have no row yet."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
