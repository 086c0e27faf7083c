from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import ConflictError, NotFoundError, UnauthenticatedError
from app.core.events import Event, EventType, publish_after_commit
from app.core.security import hash_password
from app.crud.supervisor.queries import fetch_page, get_hub_row
from app.crud.supervisor.users import count_open_sheets, lock_users, select_users
from app.models import User
from app.models.enums import Role
from app.schemas.base import Page
from app.schemas.supervisor.audit import AuditAction
from app.schemas.supervisor.users import HubUser, UserQuery, UserUpdateRequest
from app.schemas.users import UserCreateRequest
from app.services import accounts
from app.services.principals import Principal
from app.services.supervisor.audit import apply_changes, record_event
from app.services.supervisor.responses import build_response


class SelfLockoutError(ConflictError):
    code = "SELF_LOCKOUT"


async def describe_users(session: AsyncSession, users: Sequence[User]) -> list[HubUser]:
    sheet_counts = await count_open_sheets(session, [user.id for user in users])
    return [
        build_response(HubUser, user, open_sheet_count=sheet_counts.get(user.id, 0))
        for user in users
    ]


async def list_users(session: AsyncSession, hub_id: str, query: UserQuery) -> Page[HubUser]:
    users, total_count = await fetch_page(session, select_users(hub_id, query), query)
    return Page(items=await describe_users(session, users), total_count=total_count)


async def get_user(session: AsyncSession, hub_id: str, user_id: UUID) -> HubUser:
    [user] = await describe_users(session, [await get_hub_row(session, User, hub_id, user_id)])
    return user


async def get_agent(session: AsyncSession, hub_id: str, agent_id: UUID) -> User:
    user = await get_hub_row(session, User, hub_id, agent_id)
    if user.role is not Role.AGENT:
        raise NotFoundError(f"User id={agent_id} is not an agent")
    return user


async def create_user(
    session: AsyncSession, actor: Principal, request: UserCreateRequest
) -> HubUser:
    user = await accounts.create_user(session, actor.hub_id, request)
    record_event(session, actor, AuditAction.USER_CREATED, user.id, label=user.employee_id)
    publish_after_commit(session, Event(EventType.USER_CHANGED, user.hub_id, user_id=user.id))
    await session.commit()
    return await get_user(session, actor.hub_id, user.id)


async def update_user(
    session: AsyncSession, actor: Principal, user_id: UUID, request: UserUpdateRequest
) -> HubUser:
    if user_id == actor.id:
        check_own_update(request)
    password_hash = await hash_password(request.password) if request.password else None
    user = await lock_user(session, actor, user_id)

    columns = request.get_changed_columns()
    columns.pop("password", None)
    is_role_changed = request.role not in (None, user.role)
    if changes := apply_changes(user, columns):
        action = AuditAction.USER_UPDATED
        record_event(session, actor, action, user.id, label=user.employee_id, changes=changes)
    if password_hash:
        user.password_hash = password_hash
        record_event(session, actor, AuditAction.PASSWORD_RESET, user.id, label=user.employee_id)
    if password_hash or is_role_changed or not user.active:
        accounts.revoke_tokens(session, user)

    await accounts.save_user(session, user)
    publish_after_commit(session, Event(EventType.USER_CHANGED, user.hub_id, user_id=user.id))
    await session.commit()
    return await get_user(session, actor.hub_id, user.id)


def check_own_update(request: UserUpdateRequest) -> None:
    if request.active is False or request.role is Role.AGENT:
        raise SelfLockoutError("active and role of the caller's own account cannot be changed")
    if request.password:
        raise SelfLockoutError("the caller's own password changes through POST /auth/password")


async def lock_user(session: AsyncSession, actor: Principal, user_id: UUID) -> User:
    """Also locks `actor`, so that two supervisors cannot deactivate each other at once."""
    await get_hub_row(session, User, actor.hub_id, user_id)
    users = {user.id: user for user in await lock_users(session, [actor.id, user_id])}
    if users[actor.id].token_version != actor.token_version:
        raise UnauthenticatedError("token is revoked")
    return users[user_id]
