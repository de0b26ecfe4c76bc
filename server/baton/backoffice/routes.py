"""Sign-in and sign-out of provider accounts. Flask-Admin serves the other pages."""

from apiflask import APIBlueprint
from flask import redirect, session, url_for
from flask_admin.helpers import get_redirect_target
from flask_login import current_user, login_user, logout_user
from werkzeug import Response

from baton.accounts.errors import InvalidCredentialsError, TooManySignInAttemptsError
from baton.accounts.forms import SignInForm
from baton.accounts.texts import TEXTS
from baton.backoffice.provider_accounts import authenticate_account, revoke_account_sessions
from baton.core.i18n import Language
from baton.core.requests import get_remote_address
from baton.pages.blueprints import configure_page_blueprint
from baton.pages.rendering import render_page

blueprint = APIBlueprint(
    "backoffice",
    __name__,
    url_prefix="/admin",
    static_folder="static",
    template_folder="templates",
    enable_openapi=False,
)
configure_page_blueprint(blueprint)


@blueprint.route("/sign-in", methods=["GET", "POST"])
def sign_in() -> Response | str:
    form = SignInForm(Language.ENGLISH)
    if form.validate_on_submit():
        try:
            account = authenticate_account(
                form.data["email"], form.data["password"], get_remote_address()
            )
        except (InvalidCredentialsError, TooManySignInAttemptsError) as error:
            form.add_form_error(error.code)
        else:
            # Discards the CSRF token that was issued before the sign-in.
            session.clear()
            login_user(account)
            return redirect(get_redirect_target() or url_for("admin.index_view"))
    return render_page("backoffice/sign_in.html", TEXTS, Language.ENGLISH, form=form)


@blueprint.post("/sign-out")
def sign_out() -> Response:
    if current_user.is_authenticated:
        revoke_account_sessions(current_user)
        logout_user()
    return redirect(url_for(".sign_in"))
