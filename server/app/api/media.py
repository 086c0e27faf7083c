from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, Path, Response
from fastapi.responses import FileResponse

from app.api.dependencies import Context, CurrentAgent, CurrentUser, UploadRoute
from app.api.error_handlers import describe_errors
from app.api.responses import build_receipt_response, describe_replay
from app.schemas.media import MediaUploadRequest, MediaUploadResult
from app.services import media

MULTIPART_OVERHEAD_BYTES = 16 * 1024

router = APIRouter(
    prefix="/media",
    tags=["Media"],
    route_class=UploadRoute,
    responses=describe_errors(401, 404, 422),
)


@router.post(
    "",
    status_code=201,
    response_model=MediaUploadResult,
    responses=describe_replay(MediaUploadResult) | describe_errors(400, 403),
    max_body_size=media.MAX_MEDIA_BYTES + MULTIPART_OVERHEAD_BYTES,
)
async def upload_media(
    body: Annotated[MediaUploadRequest, File()], agent: CurrentAgent, context: Context
) -> Response:
    return build_receipt_response(await media.store_media(context, agent, body))


@router.get(
    "/{id}",
    response_class=FileResponse,
    responses={200: {"description": "The file", "content": {"image/jpeg": {}, "image/png": {}}}},
)
async def download_media(
    media_id: Annotated[UUID, Path(alias="id")], user: CurrentUser, context: Context
) -> FileResponse:
    file = await media.get_media_file(context, user, media_id)
    headers = {"Cache-Control": "private, no-store", "X-Content-Type-Options": "nosniff"}
    return FileResponse(file.path, media_type=file.content_type, headers=headers)
