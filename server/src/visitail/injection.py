"""Parameter types through which FastAPI injects the context and the request's transaction."""

from collections.abc import Iterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from visitail.context import AppContext
from visitail.database import begin_transaction


async def _get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(_get_context)]


def _begin_request_transaction(context: Context) -> Iterator[Session]:
    with begin_transaction(context.engine) as session:
        yield session


# The "function" scope commits before the response is sent, so a failed commit is an error response.
DatabaseSession = Annotated[Session, Depends(_begin_request_transaction, scope="function")]
