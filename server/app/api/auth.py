from typing import Annotated

from fastapi import APIRouter, Depends, Request

from app.api.dependencies import Context, CurrentUser
from app.api.error_handlers import describe_errors
from app.schemas.auth import PasswordChangeRequest, SessionResponse, SignInRequest
from app.services import auth

router = APIRouter(prefix="/auth", tags=["Authentication"], responses=describe_errors(401))


async def get_client_address(request: Request) -> str:
    """Behind a proxy listed in FORWARDED_ALLOW_IPS, Uvicorn reports the forwarded address."""
    return request.client.host if request.client else ""


ClientAddress = Annotated[str, Depends(get_client_address)]


@router.post("/login", responses=describe_errors(400, 403, 422, 429))
async def sign_in(body: SignInRequest, context: Context, address: ClientAddress) -> SessionResponse:
    return await auth.sign_in(context, body, address)


@router.post("/refresh")
async def refresh_session(user: CurrentUser, context: Context) -> SessionResponse:
    return await auth.refresh_session(context, user)


@router.post("/password", responses=describe_errors(400, 422, 429))
async def change_password(
    body: PasswordChangeRequest, user: CurrentUser, context: Context, address: ClientAddress
) -> SessionResponse:
    """Revokes every earlier token of the user."""
    return await auth.change_password(context, user, body, address)
