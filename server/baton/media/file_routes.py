"""Serves stored files at their signed URLs."""

import mimetypes
from urllib.parse import quote
from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, request
from werkzeug.datastructures import ContentRange
from werkzeug.exceptions import RequestedRangeNotSatisfiable

from baton.core.database import db
from baton.core.errors import NotFoundError
from baton.core.transactions import commit_transaction
from baton.gateways import get_gateways
from baton.media.errors import report_storage_errors
from baton.media.models import Media, MediaState
from baton.media.schemas import SignedUrlQuery
from baton.media.urls import validate_signature

CACHE_MAX_AGE_SEC = 24 * 60 * 60

blueprint = APIBlueprint("media_files", __name__, enable_openapi=False)


@blueprint.get("/media/<uuid:media_id>/content")
@blueprint.input(SignedUrlQuery, location="query", arg_name="query")
def get_content(media_id: UUID, query: SignedUrlQuery) -> Response:
    media = get_signed_media(media_id, query)
    if media.storage_key is None or media.size_bytes is None:
        raise NotFoundError("Media file", media_id)

    # Players seek with Range requests, and iOS plays nothing without them.
    byte_range = get_requested_range(media.size_bytes)
    response = build_file_response(media, media.storage_key, media.mime_type, byte_range)
    response.accept_ranges = "bytes"
    response.content_length = media.size_bytes
    if byte_range is not None:
        response.status_code = 206
        response.content_length = len(byte_range)
        response.content_range = ContentRange(
            "bytes", byte_range.start, byte_range.stop, media.size_bytes
        )
    if media.file_name:
        disposition = "inline" if media.mime_type == "application/pdf" else "attachment"
        encoded_name = quote(media.file_name, safe="")
        response.headers["Content-Disposition"] = f"{disposition}; filename*=UTF-8''{encoded_name}"
    return response


@blueprint.get("/media/<uuid:media_id>/thumbnail")
@blueprint.input(SignedUrlQuery, location="query", arg_name="query")
def get_thumbnail(media_id: UUID, query: SignedUrlQuery) -> Response:
    media = get_signed_media(media_id, query)
    if media.thumbnail_key is None:
        raise NotFoundError("Thumbnail", media_id)
    mime_type, _ = mimetypes.guess_type(media.thumbnail_key)
    return build_file_response(media, media.thumbnail_key, mime_type)


def get_signed_media(media_id: UUID, query: SignedUrlQuery) -> Media:
    validate_signature(media_id, query.expires, query.signature)
    media = db.session.get(Media, media_id)
    if media is None:
        raise NotFoundError("Media", media_id)
    # Releases the database connection before the storage is called.
    commit_transaction()
    return media


def get_requested_range(size_bytes: int) -> range | None:
    if request.range is None or len(request.range.ranges) > 1:
        return None
    bounds = request.range.range_for_length(size_bytes)
    if bounds is None:
        raise RequestedRangeNotSatisfiable(length=size_bytes)
    return range(*bounds)


def build_file_response(
    media: Media, key: str, mime_type: str | None, byte_range: range | None = None
) -> Response:
    with report_storage_errors():
        chunks = get_gateways().file_storage.read_file(key, byte_range)
    response = Response(chunks, mimetype=mime_type, headers={"X-Content-Type-Options": "nosniff"})
    # The file at an upload's URL is replaced when its conversion finishes.
    max_age = CACHE_MAX_AGE_SEC if media.state is MediaState.READY else 0
    response.headers["Cache-Control"] = f"private, max-age={max_age}"
    return response
