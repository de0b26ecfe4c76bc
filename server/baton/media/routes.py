from collections.abc import Callable
from functools import wraps
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import TypeVar

from apiflask import APIBlueprint
from flask import request

from baton.accounts.authentication import get_current_business, staff_auth
from baton.core.transactions import commit_transaction
from baton.media.actions import create_uploaded_media
from baton.media.errors import report_storage_errors
from baton.media.limits import MAX_UPLOAD_BYTES
from baton.media.schemas import MediaUpload, UploadedMedia
from baton.media.urls import build_signed_url

MULTIPART_OVERHEAD_BYTES = 16 * 1024

ResponseT = TypeVar("ResponseT")

blueprint = APIBlueprint("media", __name__)


def release_database_connection(view: Callable[..., ResponseT]) -> Callable[[], ResponseT]:
    """End the authentication's transaction before `view` reads a body that may take minutes."""

    @wraps(view)
    def call_view() -> ResponseT:
        commit_transaction()
        return view()

    return call_view


@blueprint.before_request
def raise_body_limit() -> None:
    request.max_content_length = max(MAX_UPLOAD_BYTES.values()) + MULTIPART_OVERHEAD_BYTES


@blueprint.post("/media")
@blueprint.auth_required(staff_auth)
@release_database_connection
@blueprint.input(MediaUpload, location="files", arg_name="body")
@blueprint.output(UploadedMedia, status_code=201)
@blueprint.doc(operation_id="uploadMedia", responses=[403, 413, 503])
def upload_media(body: MediaUpload) -> UploadedMedia:
    business_id = get_current_business().id
    with TemporaryDirectory() as directory_name, report_storage_errors():
        path = Path(directory_name) / "upload"
        body.file.save(path)
        media = create_uploaded_media(business_id, path)
    media_url = build_signed_url(media.id, "content")
    return UploadedMedia(media_id=media.id, media_url=media_url, kind=media.kind)
