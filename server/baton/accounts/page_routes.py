"""The browser pages that request and use a password link."""

from apiflask import APIBlueprint
from flask import request, url_for

from baton.accounts import password_links
from baton.accounts.errors import TooManyResetRequestsError
from baton.accounts.forms import EmailForm, NewPasswordForm
from baton.accounts.schemas import MIN_PASSWORD_LENGTH
from baton.accounts.texts import TEXTS
from baton.core.requests import get_remote_address
from baton.pages.blueprints import configure_page_blueprint
from baton.pages.rendering import get_request_language, render_message_page, render_page

APP_URL = "baton://today"

blueprint = APIBlueprint(
    "account_pages", __name__, template_folder="templates", enable_openapi=False
)
configure_page_blueprint(blueprint)


@blueprint.route("/account/forgot-password", methods=["GET", "POST"])
def request_password_reset() -> str:
    language = get_request_language()
    form = EmailForm(language)
    if form.validate_on_submit():
        try:
            password_links.request_password_reset(form.data["email"], get_remote_address())
            return render_message_page("reset_sent", TEXTS, language)
        except TooManyResetRequestsError as error:
            form.add_form_error(error.code)
    return render_page("accounts/forgot_password.html", TEXTS, language, form=form)


@blueprint.route(password_links.SET_PASSWORD_PATH, methods=["GET", "POST"])
def set_password() -> str:
    """Only a POST uses the link, because mail scanners open the links of an e-mail."""
    token = request.args.get("token", "")
    user = password_links.get_password_link(token).user
    form = NewPasswordForm(user.language)
    if form.validate_on_submit():
        password_links.set_password(token, form.data["password"])
        return render_message_page("password_saved", TEXTS, user.language, button_url=APP_URL)
    return render_page(
        "accounts/set_password.html",
        TEXTS,
        user.language,
        form=form,
        user=user,
        min_password_length=MIN_PASSWORD_LENGTH,
    )


@blueprint.errorhandler(password_links.InvalidPasswordLinkError)
def render_invalid_link_page(_error: Exception) -> tuple[str, int]:
    url = url_for(".request_password_reset")
    return render_message_page("link_invalid", TEXTS, get_request_language(), button_url=url), 410
