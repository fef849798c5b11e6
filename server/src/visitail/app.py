import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from visitail.body_limit import BodyLimitMiddleware
from visitail.context import create_context
from visitail.database import CONNECTION_POOL_SIZE
from visitail.dependencies import Dependencies
from visitail.error_handlers import add_error_handlers
from visitail.errors import ErrorResponse
from visitail.journals.page.assets import add_asset_routes
from visitail.routes import BODY_LIMIT_BYTES_BY_PATH, ROUTERS
from visitail.settings import Settings


def create_app(settings: Settings, dependencies: Dependencies) -> FastAPI:
    context = create_context(settings, dependencies)

    @asynccontextmanager
    async def close_connections_on_shutdown(_: FastAPI) -> AsyncIterator[None]:
        yield
        context.close_connections()

    app = create_app_without_context(close_connections_on_shutdown)
    app.state.context = context
    return app


def create_app_without_context(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Build the routes and middleware, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Visitail API",
        version=version("visitail"),
        openapi_url=None,
        lifespan=lifespan,
        # An endpoint's name is its operation id, and thereby the generated client's function name.
        generate_unique_id_function=lambda route: to_camel(route.name),
        separate_input_output_schemas=False,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    )
    app.state.connection_semaphore = asyncio.Semaphore(CONNECTION_POOL_SIZE)
    app.add_middleware(BodyLimitMiddleware, limit_bytes_by_path=BODY_LIMIT_BYTES_BY_PATH)
    app.add_middleware(GZipMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    add_asset_routes(app)
    return app
