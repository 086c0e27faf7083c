from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.api.dependencies import CurrentSupervisor, DatabaseSession
from app.api.error_handlers import describe_errors
from app.schemas.base import Page
from app.schemas.supervisor.users import HubUser, UserQuery, UserUpdateRequest
from app.schemas.users import UserCreateRequest
from app.services.supervisor import users

router = APIRouter(prefix="/users", tags=["Accounts"])


@router.get("")
async def list_users(
    session: DatabaseSession, supervisor: CurrentSupervisor, query: Annotated[UserQuery, Query()]
) -> Page[HubUser]:
    return await users.list_users(session, supervisor.hub_id, query)


@router.post("", status_code=201, responses=describe_errors(409))
async def create_user(
    session: DatabaseSession, supervisor: CurrentSupervisor, request: UserCreateRequest
) -> HubUser:
    return await users.create_user(session, supervisor, request)


@router.get("/{user_id}", responses=describe_errors(404))
async def get_user(
    session: DatabaseSession, supervisor: CurrentSupervisor, user_id: UUID
) -> HubUser:
    return await users.get_user(session, supervisor.hub_id, user_id)


@router.patch("/{user_id}", responses=describe_errors(404, 409))
async def update_user(
    session: DatabaseSession,
    supervisor: CurrentSupervisor,
    user_id: UUID,
    request: UserUpdateRequest,
) -> HubUser:
    """Deactivation, a new role and a new password each revoke the user's tokens."""
    return await users.update_user(session, supervisor, user_id, request)
