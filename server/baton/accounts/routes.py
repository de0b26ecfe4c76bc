from apiflask import APIBlueprint

from baton.accounts import actions, password_links
from baton.accounts.authentication import (
    get_current_business,
    get_current_session,
    get_current_user,
    refresh_auth,
    staff_auth,
)
from baton.accounts.schemas import (
    AccountSchema,
    Credentials,
    PasswordResetRequest,
    TokenPair,
    UserSchema,
)
from baton.businesses.schemas import BusinessSchema
from baton.core.requests import get_remote_address

blueprint = APIBlueprint("accounts", __name__)


@blueprint.post("/auth/login")
@blueprint.input(Credentials, arg_name="body")
@blueprint.output(TokenPair)
@blueprint.doc(operation_id="signIn", responses=[401, 429])
def sign_in(body: Credentials) -> TokenPair:
    user = actions.authenticate_user(body.email, body.password, get_remote_address())
    return actions.create_session(user)


@blueprint.post("/auth/refresh")
@blueprint.auth_required(refresh_auth)
@blueprint.output(TokenPair)
@blueprint.doc(operation_id="refreshSession")
def refresh_session() -> TokenPair:
    return actions.refresh_session(get_current_session())


@blueprint.post("/auth/logout")
@blueprint.auth_required(refresh_auth)
@blueprint.output({}, status_code=204)
@blueprint.doc(operation_id="signOut")
def sign_out() -> str:
    actions.revoke_session(get_current_session())
    return ""


@blueprint.post("/auth/password-reset")
@blueprint.input(PasswordResetRequest, arg_name="body")
@blueprint.output({}, status_code=204)
@blueprint.doc(operation_id="requestPasswordReset", responses=[429])
def request_password_reset(body: PasswordResetRequest) -> str:
    password_links.request_password_reset(body.email, get_remote_address())
    return ""


@blueprint.get("/me")
@blueprint.auth_required(staff_auth)
@blueprint.output(AccountSchema)
@blueprint.doc(operation_id="getAccount", responses=[403])
def get_account() -> AccountSchema:
    return AccountSchema(
        user=UserSchema.model_validate(get_current_user()),
        business=BusinessSchema.model_validate(get_current_business()),
    )
