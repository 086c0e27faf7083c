"""Typed errors. `app.api.error_handlers` maps each to its status and a `{code, detail}` body."""

from typing import ClassVar


class AppError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, detail: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(detail)
        self.detail = detail
        self.headers = headers


class UnauthenticatedError(AppError):
    status_code = 401
    code = "UNAUTHENTICATED"

    def __init__(self, detail: str) -> None:
        super().__init__(detail, {"WWW-Authenticate": "Bearer"})


class InvalidCredentialsError(UnauthenticatedError):
    code = "INVALID_CREDENTIALS"


class ForbiddenError(AppError):
    status_code = 403
    code = "FORBIDDEN"


class AccountInactiveError(ForbiddenError):
    code = "ACCOUNT_INACTIVE"


class NotFoundError(AppError):
    status_code = 404
    code = "NOT_FOUND"


class ConflictError(AppError):
    status_code = 409
    code = "CONFLICT"


class PayloadTooLargeError(AppError):
    status_code = 413
    code = "PAYLOAD_TOO_LARGE"


class InvalidRequestError(AppError):
    status_code = 422
    code = "INVALID_REQUEST"


class IdReusedError(InvalidRequestError):
    code = "ID_REUSED"


class InvalidImageError(InvalidRequestError):
    code = "INVALID_IMAGE"


class WrongCurrentPasswordError(InvalidRequestError):
    code = "WRONG_CURRENT_PASSWORD"


class TooManyAttemptsError(AppError):
    status_code = 429
    code = "TOO_MANY_ATTEMPTS"


class ServiceUnavailableError(AppError):
    status_code = 503
    code = "SERVICE_UNAVAILABLE"
