from apiflask import APIBlueprint
from authlib.oauth2 import OAuth2Error
from flask import request
from flask.typing import ResponseReturnValue

from baton.accounts.actions import authenticate_user
from baton.accounts.errors import InvalidCredentialsError, TooManySignInAttemptsError
from baton.accounts.forms import SignInForm
from baton.accounts.texts import TEXTS
from baton.core.requests import get_remote_address
from baton.hosted_login.authorization_server import authorization_server
from baton.pages.blueprints import configure_page_blueprint
from baton.pages.rendering import get_request_language, render_message_page, render_page

blueprint = APIBlueprint("hosted_login", __name__, url_prefix="/oauth", enable_openapi=False)
# The app calls the token endpoint without a cookie, so only the page has CSRF protection.
page_blueprint = APIBlueprint("page", __name__, template_folder="templates", enable_openapi=False)
configure_page_blueprint(page_blueprint)
blueprint.register_blueprint(page_blueprint)


@page_blueprint.route("/authorize", methods=["GET", "POST"])
def authorize_app() -> ResponseReturnValue:
    """Ask for the password each time. A browser session would outlive the app's Sign out."""
    grant = authorization_server.get_consent_grant()
    language = get_request_language()
    form = SignInForm(language)
    if form.validate_on_submit():
        try:
            user = authenticate_user(
                form.data["email"], form.data["password"], get_remote_address()
            )
            return authorization_server.create_authorization_response(grant=grant, grant_user=user)
        except (InvalidCredentialsError, TooManySignInAttemptsError) as error:
            form.add_form_error(error.code)
    return render_page("hosted_login/sign_in.html", TEXTS, language, form=form)


@page_blueprint.errorhandler(OAuth2Error)
def handle_authorization_error(error: OAuth2Error) -> ResponseReturnValue:
    # Authlib sets `redirect_uri` only after checking it against the allow-list.
    if error.redirect_uri:
        return authorization_server.handle_error_response(request, error)
    return render_message_page("sign_in_invalid", TEXTS, get_request_language()), 400


@blueprint.post("/token")
def exchange_code() -> ResponseReturnValue:
    return authorization_server.create_token_response()
