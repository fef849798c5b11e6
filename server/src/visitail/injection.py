"""Parameter types through which FastAPI injects the context and the request's transaction."""

from collections.abc import AsyncIterator, Iterator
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


async def _reserve_connection(connection: HTTPConnection) -> AsyncIterator[None]:
    """Wait for pool capacity on the event loop instead of in a worker thread.

    Otherwise a burst deadlocks: the waiting requests occupy every thread, and the requests that
    hold a connection need a thread to finish.
    """
    async with connection.app.state.connection_semaphore:
        yield


def _begin_request_transaction(
    context: Context, _: Annotated[None, Depends(_reserve_connection, scope="function")]
) -> Iterator[Session]:
    with begin_transaction(context.engine) as session:
        yield session


# The "function" scope commits before the response is sent, so a failed commit is an error response.
DatabaseSession = Annotated[Session, Depends(_begin_request_transaction, scope="function")]
