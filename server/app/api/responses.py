from typing import Any

from fastapi import Response

from app.schemas.base import Schema
from app.services.idempotency import Receipt


def describe_replay(model: type[Schema]) -> dict[int | str, dict[str, Any]]:
    return {200: {"model": model, "description": "A replay: the result of the first request"}}


def build_receipt_response(receipt: Receipt[Any], status_code: int | None = None) -> Response:
    return Response(
        receipt.result.model_dump_json(),
        status_code or (200 if receipt.is_replay else 201),
        media_type="application/json",
    )
