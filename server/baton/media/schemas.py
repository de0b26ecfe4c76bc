from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import BaseModel, Field, model_validator

from baton.core.schemas import RequestSchema, ResponseSchema
from baton.media.models import Media, MediaFailureReason, MediaKind, MediaState
from baton.media.urls import build_media_url, build_thumbnail_url


class StoredMediaFields(ResponseSchema):
    id: UUID
    kind: MediaKind
    state: MediaState
    failure_reason: MediaFailureReason | None
    mime_type: str | None
    file_name: str | None
    size_bytes: int | None
    width: int | None
    height: int | None
    duration_sec: int | None
    waveform: list[int] | None = Field(description="Evenly spaced peaks from 0 to 100.")


class MediaSchema(StoredMediaFields):
    url: str | None
    thumbnail_url: str | None = Field(description="A small copy of a photo, or a video's poster.")
    is_external: bool = Field(description="The URL is Instagram's, and fails once it has expired.")

    @model_validator(mode="before")
    @classmethod
    def add_urls(cls, value: object) -> object:
        if not isinstance(value, Media):
            return value
        return {
            **dict(StoredMediaFields.model_validate(value)),
            "url": build_media_url(value),
            "thumbnail_url": build_thumbnail_url(value),
            "is_external": value.external_url is not None,
        }


class MediaUpload(BaseModel):
    file: UploadFile


class UploadedMedia(ResponseSchema):
    media_id: UUID
    media_url: str
    kind: MediaKind


class SignedUrlQuery(RequestSchema):
    expires: int
    signature: str
