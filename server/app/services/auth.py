"""No database connection is held during a password hash, which takes about 250 ms."""

from app.core.context import AppContext
from app.core.errors import (
    AccountInactiveError,
    InvalidCredentialsError,
    UnauthenticatedError,
    WrongCurrentPasswordError,
)
from app.core.security import create_token, hash_password
from app.crud.users import find_user_by_identifier
from app.models import User
from app.schemas.auth import PasswordChangeRequest, SessionResponse, SignInRequest
from app.schemas.users import UserResponse
from app.services.accounts import revoke_tokens, save_user
from app.services.password_checks import check_password
from app.services.principals import Principal


async def sign_in(context: AppContext, request: SignInRequest, address: str) -> SessionResponse:
    async with context.create_session() as session:
        user = await find_user_by_identifier(session, request.identifier)
        await session.commit()
        is_correct = await check_password(
            context, user, request.identifier, request.password, address
        )
        if user is None or not is_correct:
            raise InvalidCredentialsError("identifier or password is wrong")
        if not user.active:
            raise AccountInactiveError("account is inactive")
        user.last_sign_in_address = address
        await session.commit()
    return build_session_response(context, user)


async def refresh_session(context: AppContext, principal: Principal) -> SessionResponse:
    return build_session_response(context, await load_user(context, principal))


async def change_password(
    context: AppContext, principal: Principal, request: PasswordChangeRequest, address: str
) -> SessionResponse:
    user = await load_user(context, principal)
    if not await check_password(context, user, user.employee_id, request.current_password, address):
        raise WrongCurrentPasswordError("currentPassword is wrong")
    password_hash = await hash_password(request.new_password)
    async with context.create_session() as session:
        user = await session.get_one(User, user.id, with_for_update={"key_share": True, "of": User})
        check_token_version(user, principal)
        user.password_hash = password_hash
        revoke_tokens(session, user)
        await save_user(session, user)
        await session.commit()
    return build_session_response(context, user)


async def load_user(context: AppContext, principal: Principal) -> User:
    async with context.create_session() as session:
        user = await session.get_one(User, principal.id)
    check_token_version(user, principal)
    return user


def check_token_version(user: User, principal: Principal) -> None:
    """A revocation during the request must not hand its new version to the old token's holder."""
    if user.token_version != principal.token_version:
        raise UnauthenticatedError("token is revoked")


def build_session_response(context: AppContext, user: User) -> SessionResponse:
    token = create_token(user.id, user.token_version, context.settings.jwt_secret)
    return SessionResponse(token=token, user=UserResponse.model_validate(user))
