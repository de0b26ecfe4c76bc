"""What all HTML pages share: assets, the session cookie, CSRF protection and error pages."""

from datetime import timedelta
from pathlib import Path

from apiflask import APIBlueprint
from flask import Blueprint, Flask, Response, request
from flask_wtf.csrf import CSRFError, CSRFProtect
from werkzeug.exceptions import BadRequest, HTTPException, NotFound

from baton.core.i18n import TextCatalog
from baton.core.settings import Settings
from baton.core.text import contains_unstorable_text
from baton.pages.rendering import get_request_language, render_message_page

TEXTS = TextCatalog(Path(__file__).parent / "texts")
SESSION_LIFETIME = timedelta(hours=12)
# The pages run no script and load nothing from another origin.
CONTENT_SECURITY_POLICY = (
    "default-src 'self'; script-src 'none'; base-uri 'none'; frame-ancestors 'none'"
)
ERROR_NAMES_BY_STATUS = {404: "not_found", 413: "too_large"}

csrf_protection = CSRFProtect()
assets_blueprint = APIBlueprint(
    "pages",
    __name__,
    static_folder="static",
    static_url_path="/assets",
    template_folder="templates",
    enable_openapi=False,
)


def configure_pages(app: Flask, settings: Settings) -> None:
    app.config.update(
        SESSION_COOKIE_NAME="baton_session",
        SESSION_COOKIE_SAMESITE="Lax",
        SESSION_COOKIE_SECURE=settings.uses_https,
        PERMANENT_SESSION_LIFETIME=SESSION_LIFETIME,
        # The API and the webhook use no cookie, so only page blueprints are checked.
        WTF_CSRF_CHECK_DEFAULT=False,
        WTF_CSRF_TIME_LIMIT=None,
    )
    csrf_protection.init_app(app)
    app.register_blueprint(assets_blueprint)
    app.before_request(render_unknown_url_page)


def configure_page_blueprint(blueprint: Blueprint) -> None:
    blueprint.before_request(csrf_protection.protect)
    blueprint.before_request(reject_unstorable_input)
    blueprint.after_request(add_content_security_policy)
    blueprint.register_error_handler(HTTPException, render_error_page)


def reject_unstorable_input() -> None:
    if any(contains_unstorable_text(values) for values in request.values.listvalues()):
        raise BadRequest("text must not contain NUL or a lone surrogate")


def add_content_security_policy(response: Response) -> Response:
    response.headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    return response


def render_error_page(error: HTTPException) -> tuple[str, int]:
    status_code = error.code or 500
    name = ERROR_NAMES_BY_STATUS.get(status_code, "failed")
    if isinstance(error, CSRFError):
        name = "expired"
    return render_message_page(name, TEXTS, get_request_language()), status_code


def render_unknown_url_page() -> tuple[str, int] | None:
    """Give a browser the HTML error page. Other callers get the API's JSON error."""
    error = request.routing_exception
    if isinstance(error, NotFound) and request.accept_mimetypes.best == "text/html":
        return render_error_page(error)
    return None
