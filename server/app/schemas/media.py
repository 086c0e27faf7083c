from uuid import UUID

from fastapi import UploadFile

from app.models.enums import MediaKind
from app.schemas.base import Schema


class MediaUploadRequest(Schema):
    id: UUID
    attempt_id: UUID
    kind: MediaKind
    file: UploadFile


class MediaUploadResult(Schema):
    id: UUID
    remote_key: str
