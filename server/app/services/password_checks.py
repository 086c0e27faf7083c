"""Rate-limited password verification. The counters are in PostgreSQL, so Redis may be down."""

import hmac
from datetime import timedelta

from app.core.context import AppContext
from app.core.errors import TooManyAttemptsError
from app.core.security import verify_password
from app.crud import sign_in_attempts
from app.crud.sign_in_attempts import AttemptCounts
from app.models import User

RATE_LIMIT_WINDOW = timedelta(minutes=15)
MAX_ACCOUNT_FAILURES_AT_ADDRESS = 5
# Counts checks in progress too, which bounds a burst of parallel guesses.
MAX_ACCOUNT_ATTEMPTS = 20
# Counts accounts, not failures: one agent's typing errors cannot lock out the hub's address.
MAX_FAILED_ACCOUNTS_AT_ADDRESS = 50


async def check_password(
    context: AppContext, user: User | None, identifier: str, password: str, address: str
) -> bool:
    """With `user=None` (unknown identifier), does the same work and returns False."""
    account_key = derive_account_key(context, user, identifier)
    is_known_address = user is not None and user.last_sign_in_address == address
    async with context.autocommit_engine.connect() as connection:
        await sign_in_attempts.delete_expired_attempts(connection, RATE_LIMIT_WINDOW)
        attempt_id = await sign_in_attempts.start_attempt(connection, account_key, address)
        counts = await sign_in_attempts.count_attempts(connection, account_key, address)
        if is_rate_limited(counts, is_known_address):
            await sign_in_attempts.delete_attempt(connection, attempt_id)
            retry_after_seconds = int(RATE_LIMIT_WINDOW.total_seconds())
            raise TooManyAttemptsError(
                f"too many failed password checks; retry after {retry_after_seconds} seconds",
                {"Retry-After": str(retry_after_seconds)},
            )

    is_correct = await verify_password(password, user.password_hash if user else None)
    async with context.autocommit_engine.connect() as connection:
        if is_correct:
            await sign_in_attempts.delete_attempts(connection, account_key, address)
        else:
            await sign_in_attempts.mark_failed(connection, attempt_id)
    return is_correct


def derive_account_key(context: AppContext, user: User | None, identifier: str) -> str:
    # A password reset increments `token_version`, which lifts the account's lockout.
    account = f"user:{user.id}:{user.token_version}" if user else f"unknown:{identifier.lower()}"
    secret = context.settings.jwt_secret.get_secret_value()
    return hmac.digest(secret.encode(), account.encode(), "sha256").hex()


def is_rate_limited(counts: AttemptCounts, is_known_address: bool) -> bool:
    is_address_blocked = counts.failed_accounts_at_address >= MAX_FAILED_ACCOUNTS_AT_ADDRESS
    return (
        counts.account_failures_at_address >= MAX_ACCOUNT_FAILURES_AT_ADDRESS
        or counts.account_attempts > MAX_ACCOUNT_ATTEMPTS
        or (is_address_blocked and not is_known_address)
    )
