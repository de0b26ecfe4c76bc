"""Redirects from an e-mail's button to the app, because mail clients remove `baton://` links."""

from uuid import UUID

from apiflask import APIBlueprint
from flask import redirect
from werkzeug import Response

from baton.core.settings import get_settings

blueprint = APIBlueprint("app_links", __name__, url_prefix="/open", enable_openapi=False)


def build_app_url(screen_path: str) -> str:
    return f"{get_settings().public_url}{blueprint.url_prefix}/{screen_path}"


@blueprint.get("/today")
def open_today() -> Response:
    return redirect("baton://today")


@blueprint.get("/conversations/<uuid:conversation_id>")
def open_conversation(conversation_id: UUID) -> Response:
    return redirect(f"baton://conversations/{conversation_id}")
