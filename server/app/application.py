import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from app.api import (
    attempts,
    auth,
    events,
    health,
    media,
    pings,
    reason_codes,
    run_sheets,
    supervisor,
)
from app.api.backoffice import create_backoffice_app
from app.api.error_handlers import add_error_handlers, describe_errors
from app.api.middleware import BodyLimitMiddleware, RequestLogMiddleware
from app.core.context import open_context
from app.core.settings import Settings

MAX_BODY_BYTES = 1024 * 1024
# Routes are matched in order, so the busiest come first.
ROUTE_MODULES = (pings, attempts, run_sheets, media, auth, reason_codes, events, health, supervisor)


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    async with open_context(app.state.settings) as context:
        app.state.context = context
        subscriber = asyncio.create_task(context.events.run_subscriber(context.dispatcher))
        yield
        subscriber.cancel()
        await asyncio.wait([subscriber])


def create_api() -> FastAPI:
    """Returns the routes alone, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Doorstamp API",
        version="1.0.0",
        lifespan=run_lifespan,
        generate_unique_id_function=get_operation_id,
        responses=describe_errors(413, 503),
        # Swagger UI would load its scripts from a third party's host.
        docs=None,
    )
    add_error_handlers(app)
    for module in ROUTE_MODULES:
        app.include_router(module.router)
    return app


def create_app(settings: Settings) -> FastAPI:
    app = create_api()
    app.state.settings = settings
    if settings.backoffice_directory:
        backoffice = create_backoffice_app(settings.backoffice_directory, settings.map_tile_url)
        app.mount("/backoffice", backoffice)

    # The middleware that is added last runs first.
    app.add_middleware(BodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.add_middleware(GZipMiddleware, compresslevel=1)
    app.add_middleware(RequestLogMiddleware)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["ETag", "Retry-After", "X-Request-ID", "Content-Disposition"],
        )
    return app
