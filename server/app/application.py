from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from app.api import supervisor
from app.api.error_handlers import add_error_handlers
from app.core.context import open_context
from app.core.settings import Settings


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    async with open_context(app.state.settings) as context:
        app.state.context = context
        yield


def create_api() -> FastAPI:
    """Returns the routes alone, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Doorstamp API",
        version="1.0.0",
        lifespan=run_lifespan,
        generate_unique_id_function=get_operation_id,
    )
    add_error_handlers(app)
    app.include_router(supervisor.router)
    return app


def create_app(settings: Settings) -> FastAPI:
    app = create_api()
    app.state.settings = settings
    return app
