from collections.abc import Collection, Iterable, Sequence
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.crud.expressions import match_any
from app.crud.supervisor.queries import match_filters
from app.models import RunSheet, User
from app.models.run_sheet import IS_OPEN_SHEET
from app.schemas.supervisor.users import UserQuery, UserReference


def select_users(hub_id: str, query: UserQuery) -> Select[User]:
    criteria = match_filters((User.role, query.role), (User.active, query.active))
    if query.search:
        search_text = func.concat_ws(" ", User.employee_id, User.name, User.email)
        criteria.append(search_text.icontains(query.search, autoescape=True))
    return select(User).where(User.hub_id == hub_id, *criteria).order_by(User.name, User.id)


async def lock_users(session: AsyncSession, user_ids: Collection[UUID]) -> Sequence[User]:
    users = await session.scalars(
        select(User)
        .where(match_any(User.id, user_ids))
        .order_by(User.id)
        .with_for_update(key_share=True, of=User)
        .execution_options(populate_existing=True)
    )
    return users.all()


async def load_user_references(
    session: AsyncSession, user_ids: Iterable[UUID | None]
) -> dict[UUID | None, UserReference]:
    rows = await session.execute(
        select(User.id, User.employee_id, User.name).where(match_any(User.id, set(user_ids)))
    )
    return {row.id: UserReference.model_validate(row) for row in rows}


async def count_open_sheets(session: AsyncSession, agent_ids: Collection[UUID]) -> dict[UUID, int]:
    rows = await session.execute(
        select(RunSheet.agent_id, func.count())
        .where(match_any(RunSheet.agent_id, agent_ids), IS_OPEN_SHEET)
        .group_by(RunSheet.agent_id)
    )
    return dict(rows.all())
