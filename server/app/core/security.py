from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache, lru_cache
from uuid import UUID

import jwt
from anyio import to_thread
from passlib.context import CryptContext
from pydantic import SecretStr

from app.core.clock import get_now
from app.core.errors import UnauthenticatedError

TOKEN_LIFETIME = timedelta(hours=72)
TOKEN_ALGORITHM = "HS256"

# Plain bcrypt ignores everything after the 72nd byte of a password.
password_context = CryptContext(schemes=["bcrypt_sha256"])


@dataclass(frozen=True, slots=True)
class TokenClaims:
    user_id: UUID
    token_version: int
    expires_at: datetime


async def hash_password(password: str) -> str:
    return await to_thread.run_sync(password_context.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """With `password_hash=None` (unknown account), verifies a dummy hash to take equal time."""
    return await to_thread.run_sync(password_context.verify, password, password_hash)


@cache
def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret.get_secret_value(), TOKEN_ALGORITHM)


def create_token(user_id: UUID, token_version: int, secret: SecretStr) -> str:
    now = get_now()
    payload = {"sub": str(user_id), "ver": token_version, "iat": now, "exp": now + TOKEN_LIFETIME}
    return jwt.encode(payload, load_signing_key(secret), TOKEN_ALGORITHM)


def decode_token(token: str, secret: SecretStr) -> TokenClaims:
    claims = verify_token(token, secret)
    if claims.expires_at <= get_now():
        raise UnauthenticatedError("token is invalid or expired")
    return claims


@lru_cache(maxsize=4096)
def verify_token(token: str, secret: SecretStr) -> TokenClaims:
    """Cached because a phone repeats one token in every request. Failures are not cached."""
    try:
        payload = jwt.decode(
            token,
            load_signing_key(secret),
            [TOKEN_ALGORITHM],
            # Another API host may have issued the token with a clock that is slightly ahead.
            options={"require": ["sub", "ver", "exp"], "verify_iat": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("token is invalid or expired") from error
    expires_at = datetime.fromtimestamp(payload["exp"], UTC)
    return TokenClaims(UUID(payload["sub"]), payload["ver"], expires_at)
