"""Gives every failure the body `{code, detail}`."""

from collections.abc import Iterable, Mapping
from http import HTTPStatus
from typing import Any

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException

from app.core.errors import (
    AppError,
    InvalidRequestError,
    PayloadTooLargeError,
    ServiceUnavailableError,
)
from app.schemas.base import ErrorResponse

MAX_REPORTED_PROBLEMS = 10
DATABASE_OUTAGE_ERRORS = (
    database_errors.OperationalError,
    database_errors.InterfaceError,
    database_errors.TimeoutError,
)

ERROR_DESCRIPTIONS = {
    400: "The body cannot be parsed",
    401: "The token or the credentials are missing, invalid, expired or revoked",
    403: "The role or the account may not use this route",
    404: "The record does not exist, or belongs to another agent or hub",
    409: "The request conflicts with the record's current state",
    413: "The body exceeds the route's size limit",
    422: "A field is invalid; `detail` names it",
    429: "Too many failed password checks; see `Retry-After`",
    503: "The database or the media storage is unavailable; retry later",
}

logger = structlog.get_logger()


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Returns the `responses` argument that documents `status_codes` in OpenAPI."""
    return {
        status_code: {"model": ErrorResponse, "description": ERROR_DESCRIPTIONS[status_code]}
        for status_code in status_codes
    }


def build_error_response(
    status_code: int, code: str, detail: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse({"code": code, "detail": detail}, status_code, headers)


def describe_problems(problems: Iterable[Mapping[str, Any]]) -> str:
    """Names each invalid field of a Pydantic error. Values are left out: one may be a password."""
    descriptions = [
        f"{'.'.join(map(str, problem['loc']))}: {problem['msg'].removeprefix('Value error, ')}"
        for problem in problems
    ]
    return "; ".join(descriptions[:MAX_REPORTED_PROBLEMS]).encode(errors="replace").decode()


async def handle_app_error(request: Request, error: AppError) -> JSONResponse:
    return build_error_response(error.status_code, error.code, error.detail, error.headers)


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    return await handle_app_error(request, InvalidRequestError(describe_problems(error.errors())))


async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
    is_too_large = error.status_code == PayloadTooLargeError.status_code
    code = PayloadTooLargeError.code if is_too_large else HTTPStatus(error.status_code).name
    return build_error_response(error.status_code, code, error.detail, error.headers)


async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
    logger.error("database_unavailable", error_type=type(getattr(error, "orig", error)).__name__)
    return await handle_app_error(request, ServiceUnavailableError("database is unavailable"))


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(AppError)(handle_app_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_error)
    for error_class in DATABASE_OUTAGE_ERRORS:
        app.exception_handler(error_class)(handle_database_outage)
