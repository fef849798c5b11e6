import asyncio
import logging
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from redis import RedisError
from redis.asyncio import Redis
from sqlalchemy.exc import SQLAlchemyError

from visitail.auth.tokens import authenticate_token
from visitail.context import AppContext
from visitail.database import begin_transaction
from visitail.errors import ApiError, ErrorCode
from visitail.events.publisher import get_event_channel
from visitail.events.schemas import AuthenticateMessage, ReadyEvent
from visitail.injection import Context
from visitail.task_queue import REDIS_TIMEOUT_SECONDS

logger = logging.getLogger(__name__)
router = APIRouter()

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: Context) -> None:
    """The token arrives as the first message, because proxies log URLs."""
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            token = await _receive_token(websocket)
            sitter_id = await run_in_threadpool(_get_sitter_id, context, token)
            await _forward_events_until_disconnect(websocket, context, sitter_id)
        except ApiError as error:
            raise WebSocketException(UNAUTHORIZED_CLOSE_CODE, error.code) from error
        except (RedisError, SQLAlchemyError) as error:
            logger.error("Closing an event stream: %s", error)
            raise WebSocketException(
                status.WS_1013_TRY_AGAIN_LATER, ErrorCode.SERVICE_UNAVAILABLE
            ) from error


async def _receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            return AuthenticateMessage.model_validate_json(await websocket.receive_text()).token
    # receive_text raises KeyError for a binary frame.
    except (KeyError, TimeoutError, ValidationError) as error:
        raise WebSocketException(
            status.WS_1008_POLICY_VIOLATION, ErrorCode.INVALID_REQUEST
        ) from error


def _get_sitter_id(context: AppContext, token: str) -> UUID:
    with begin_transaction(context.engine) as session:
        return authenticate_token(context, session, token).id


async def _forward_events_until_disconnect(
    websocket: WebSocket, context: AppContext, sitter_id: UUID
) -> None:
    tasks = [
        asyncio.create_task(_forward_events(websocket, context, sitter_id)),
        asyncio.create_task(_wait_for_disconnect(websocket)),
    ]
    try:
        finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        for task in finished_tasks:
            task.result()
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)


async def _forward_events(websocket: WebSocket, context: AppContext, sitter_id: UUID) -> None:
    redis = Redis.from_url(
        context.settings.redis_url,
        decode_responses=True,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_keepalive=True,
        socket_timeout=None,
    )
    async with redis, redis.pubsub() as subscription:
        await subscription.subscribe(get_event_channel(sitter_id))
        async for message in subscription.listen():
            # redis-py resubscribes after a reconnect; `ready` then makes the app catch up again.
            if message["type"] == "subscribe":
                await websocket.send_text(ReadyEvent().model_dump_json())
            else:
                await websocket.send_text(message["data"])


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
