"""Account rules that the command line, sign-in and the supervisor routes share. Callers commit."""

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import ConflictError
from app.core.events import Event, EventType, publish_after_commit
from app.core.security import hash_password
from app.models import User
from app.schemas.users import UserCreateRequest


class EmployeeIdTakenError(ConflictError):
    code = "EMPLOYEE_ID_TAKEN"


class EmailTakenError(ConflictError):
    code = "EMAIL_TAKEN"


async def create_user(session: AsyncSession, hub_id: str, request: UserCreateRequest) -> User:
    user = User(
        **request.model_dump(by_alias=False, exclude={"password"}),
        hub_id=hub_id,
        password_hash=await hash_password(request.password),
    )
    session.add(user)
    await save_user(session, user)
    return user


async def save_user(session: AsyncSession, user: User) -> None:
    """Flushes and reloads `user`. Raises a `ConflictError` when an identifier is in use."""
    try:
        await session.flush()
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        if error.orig.diag.constraint_name == "uq_users_email":
            raise EmailTakenError("email belongs to another user") from error
        raise EmployeeIdTakenError("employeeId belongs to another user") from error
    await session.refresh(user)


def revoke_tokens(session: AsyncSession, user: User) -> None:
    """Invalidates every token of `user` and closes their sockets. Follow with `save_user`."""
    user.token_version = User.token_version + 1
    publish_after_commit(session, Event(EventType.USER_CHANGED, user.hub_id, user_id=user.id))
