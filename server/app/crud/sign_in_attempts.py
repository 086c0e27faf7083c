from datetime import timedelta
from typing import NamedTuple

from sqlalchemy import and_, delete, func, insert, or_, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from app.models import SignInAttempt


class AttemptCounts(NamedTuple):
    account_failures_at_address: int
    account_attempts: int
    failed_accounts_at_address: int


async def delete_expired_attempts(connection: AsyncConnection, window: timedelta) -> None:
    expired_ids = (
        select(SignInAttempt.id)
        .where(SignInAttempt.created_at < func.now() - window)
        .with_for_update(skip_locked=True)
    )
    await connection.execute(delete(SignInAttempt).where(SignInAttempt.id.in_(expired_ids)))


async def start_attempt(connection: AsyncConnection, account_key: str, address: str) -> int:
    statement = insert(SignInAttempt).values(account_key=account_key, address=address)
    return (await connection.execute(statement.returning(SignInAttempt.id))).scalar_one()


async def count_attempts(
    connection: AsyncConnection, account_key: str, address: str
) -> AttemptCounts:
    is_account = SignInAttempt.account_key == account_key
    is_failure_at_address = and_(SignInAttempt.address == address, SignInAttempt.has_failed)
    result = await connection.execute(
        select(
            func.count().filter(is_account, is_failure_at_address),
            func.count().filter(is_account),
            func.count(SignInAttempt.account_key.distinct()).filter(is_failure_at_address),
        ).where(or_(is_account, is_failure_at_address))
    )
    return AttemptCounts(*result.one())


async def mark_failed(connection: AsyncConnection, attempt_id: int) -> None:
    await connection.execute(
        update(SignInAttempt).where(SignInAttempt.id == attempt_id).values(has_failed=True)
    )


async def delete_attempt(connection: AsyncConnection, attempt_id: int) -> None:
    await connection.execute(delete(SignInAttempt).where(SignInAttempt.id == attempt_id))


async def delete_attempts(connection: AsyncConnection, account_key: str, address: str) -> None:
    await connection.execute(
        delete(SignInAttempt).where(
            SignInAttempt.account_key == account_key, SignInAttempt.address == address
        )
    )
