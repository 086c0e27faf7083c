"""Administration commands. Run `python -m app.cli --help`."""

import asyncio
import json
import sys
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from typing import Annotated

import typer
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from app.api.error_handlers import describe_problems
from app.application import create_api
from app.core.database import create_database_engine
from app.core.errors import AppError, ConflictError, NotFoundError
from app.core.settings import DatabaseSettings, load_settings
from app.models import Hub
from app.models.enums import Role
from app.schemas.hubs import HubCreateRequest
from app.schemas.users import UserCreateRequest
from app.services import accounts

RequiredOption = Annotated[str, typer.Option()]

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


@contextmanager
def exit_on_error() -> Iterator[None]:
    try:
        yield
    except ValidationError as error:
        sys.exit(describe_problems(error.errors()))
    except AppError as error:
        sys.exit(error.detail)
    except DBAPIError as error:
        sys.exit(f"Database error: {str(error.orig).splitlines()[0]}")


@asynccontextmanager
async def open_transaction() -> AsyncIterator[AsyncSession]:
    engine = create_database_engine(load_settings(DatabaseSettings))
    try:
        async with AsyncSession(engine) as session, session.begin():
            yield session
    finally:
        await engine.dispose()


async def insert_hub(request: HubCreateRequest) -> None:
    async with open_transaction() as session:
        if await session.get(Hub, request.id):
            raise ConflictError(f"hub id={request.id} already exists")
        session.add(Hub(**dict(request)))


async def insert_user(hub_id: str, request: UserCreateRequest) -> None:
    async with open_transaction() as session:
        if await session.get(Hub, hub_id) is None:
            raise NotFoundError(f"hub id={hub_id} does not exist")
        await accounts.create_user(session, hub_id, request)


@cli.command()
def create_hub(
    hub_id: Annotated[str, typer.Option("--id")],
    name: RequiredOption,
    time_zone: RequiredOption,
    locale: RequiredOption,
    currency: RequiredOption,
) -> None:
    """Create a hub."""
    with exit_on_error():
        request = HubCreateRequest(
            id=hub_id, name=name, time_zone=time_zone, locale=locale, currency=currency
        )
        asyncio.run(insert_hub(request))
    print(f"Created hub {request.id}")


@cli.command()
def create_user(
    hub: RequiredOption,
    employee_id: RequiredOption,
    name: RequiredOption,
    role: Annotated[Role, typer.Option()],
    email: str | None = None,
    password_stdin: Annotated[
        bool, typer.Option("--password-stdin", help="Read the password instead of prompting.")
    ] = False,
) -> None:
    """Create an agent or a supervisor."""
    if password_stdin:
        password = sys.stdin.readline().rstrip("\r\n")
    else:
        password = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    with exit_on_error():
        request = UserCreateRequest(
            employee_id=employee_id, name=name, role=role, email=email, password=password
        )
        asyncio.run(insert_user(hub, request))
    print(f"Created {role} {request.employee_id}")


@cli.command()
def export_openapi() -> None:
    """Print the OpenAPI document."""
    print(json.dumps(create_api().openapi(), indent=2))


if __name__ == "__main__":
    cli()
