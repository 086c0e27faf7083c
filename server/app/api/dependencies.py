from collections.abc import AsyncIterator, Callable, Coroutine
from typing import Annotated, Any

from fastapi import Depends, Request, Response
from fastapi.routing import APIRoute
from fastapi.security import HTTPBearer
from fastapi.security.utils import get_authorization_scheme_param
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from app.core.context import AppContext
from app.core.errors import ForbiddenError, UnauthenticatedError
from app.models.enums import Role
from app.services.principals import Principal, authenticate_token


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def open_session(context: Context) -> AsyncIterator[AsyncSession]:
    """The service commits. Anything uncommitted is rolled back before the response is sent."""
    async with context.create_session() as session:
        yield session


DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]


async def authenticate_request(request: Request) -> Principal:
    principal: Principal | None = getattr(request.state, "principal", None)
    if principal is None:
        scheme, token = get_authorization_scheme_param(request.headers.get("Authorization"))
        if scheme.lower() != "bearer":
            raise UnauthenticatedError("Authorization header with a bearer token is required")
        principal = await authenticate_token(await get_context(request), token)
        request.state.principal = principal
    return principal


class RoleGuard(HTTPBearer):
    """A dependency that returns the caller, and declares the bearer scheme in OpenAPI."""

    def __init__(self, *roles: Role) -> None:
        super().__init__(scheme_name="BearerToken", bearerFormat="JWT")
        self.roles = roles

    async def __call__(self, request: Request) -> Principal:  # type: ignore[override]
        principal = await authenticate_request(request)
        if principal.role not in self.roles:
            raise ForbiddenError(f"role={principal.role} may not use this route")
        return principal


require_supervisor = RoleGuard(Role.SUPERVISOR)

CurrentUser = Annotated[Principal, Depends(RoleGuard(*Role))]
CurrentAgent = Annotated[Principal, Depends(RoleGuard(Role.AGENT))]
CurrentSupervisor = Annotated[Principal, Depends(require_supervisor)]


class UploadRoute(APIRoute):
    """Verifies the token first. FastAPI reads the whole body before it runs any dependency."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_authenticated_request(request: Request) -> Response:
            await authenticate_request(request)
            return await handle_request(request)

        return handle_authenticated_request
