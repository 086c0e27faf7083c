from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from app.core.context import AppContext
from app.core.errors import UnauthenticatedError
from app.core.security import decode_token
from app.crud.users import find_active_users
from app.models.enums import Role


@dataclass(frozen=True, slots=True)
class Principal:
    """The signed-in user of a request, with the time zone of their hub."""

    id: UUID
    hub_id: str
    role: Role
    token_version: int
    last_sync_at: datetime | None
    time_zone: str


async def authenticate_token(context: AppContext, token: str) -> Principal:
    claims = decode_token(token, context.settings.jwt_secret)
    user = await context.batch_reader.read_row(find_active_users, claims.user_id)
    if user is None or user.token_version != claims.token_version:
        raise UnauthenticatedError("token is revoked")
    return Principal(*user)
