"""Pages that open the app from an e-mail, because mail clients remove `baton://` links."""

from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from baton.core.settings import get_settings
from baton.notifications.texts import TEXTS
from baton.pages.blueprints import configure_page_blueprint
from baton.pages.rendering import get_request_language, render_message_page

blueprint = APIBlueprint("app_links", __name__, url_prefix="/open", enable_openapi=False)
configure_page_blueprint(blueprint)


def build_app_url(screen_path: str) -> str:
    return f"{get_settings().public_url}{blueprint.url_prefix}/{screen_path}"


@blueprint.get("/today")
def open_today() -> Response:
    return render_link_page("baton://today")


@blueprint.get("/conversations/<uuid:conversation_id>")
def open_conversation(conversation_id: UUID) -> Response:
    return render_link_page(f"baton://conversations/{conversation_id}")


def render_link_page(deep_link: str) -> Response:
    page = render_message_page("open_app", TEXTS, get_request_language(), button_url=deep_link)
    # Unlike a redirect, `Refresh` leaves an explanation on a computer, which has no app to open.
    return Response(page, headers={"Refresh": f"0; url={deep_link}"})
