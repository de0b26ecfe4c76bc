from uuid import UUID

from flask import request
from flask_admin.base import expose
from sqlalchemy import inspect, select
from werkzeug import Response
from wtforms import Form

from baton.accounts.models import User
from baton.accounts.password_links import delete_password_links
from baton.accounts.queries import find_user_by_email, get_user_business
from baton.backoffice import memberships
from baton.backoffice.formatting import render_user_status
from baton.backoffice.forms.people import ROLE_NAMES, UserForm
from baton.backoffice.views.base import (
    ProviderModelView,
    build_column_formatter,
    log_provider_action,
)
from baton.businesses.models import Business
from baton.core.database import db


def get_member(user_id: UUID) -> User:
    statement = select(User).where(User.id == user_id, User.business_id.is_not(None))
    member: User = db.one_or_404(statement)
    return member


class UserView(ProviderModelView):
    description = "The people who sign in to the app. Each belongs to one business."
    empty_title = "No users yet"
    create_label = "Invite user"
    edit_label = "Edit user"

    form = UserForm
    create_template = "backoffice/user_form.html"
    edit_template = "backoffice/user_form.html"
    column_list = ("name", "email", "business.name", "role", "status")
    column_labels = {"email": "E-mail", "business.name": "Business"}
    column_formatters = {"status": build_column_formatter(render_user_status)}
    column_choices = {"role": list(ROLE_NAMES.items())}
    eager_relationships = (User.business,)
    column_searchable_list = ("name", "email", "business.name")
    column_default_sort = "name"

    def create_form(self, obj: object = None) -> Form:
        form = super().create_form(obj)
        business_id = form.data["business_id"]
        if request.method == "GET" and business_id:
            form["language"].data = db.get_or_404(Business, business_id).locale
        return form

    def create_model(self, form: Form) -> object:
        removed_user = find_user_by_email(form.data["email"])
        if removed_user is not None:
            return self.update_model(form, removed_user)
        return super().create_model(form)

    def on_model_change(self, form: Form, model: User, is_created: bool) -> None:
        if inspect(model).attrs.business_id.history.has_changes():
            model.business = db.session.get_one(Business, model.business_id)
            memberships.invite_user(model)
        elif inspect(model).attrs.email.history.has_changes():
            # The earlier links went to the previous address.
            delete_password_links(model)
            if model.password_hash is None:
                memberships.resend_password_link(model)

    @expose("/<uuid:user_id>/password-link", methods=["POST"])
    def send_password_link(self, user_id: UUID) -> Response:
        user = get_member(user_id)
        memberships.resend_password_link(user)
        return self.finish_action(f"A new link is on its way to {user.email}.")

    @expose("/<uuid:user_id>/remove", methods=["GET", "POST"])
    def remove_user(self, user_id: UUID) -> Response | str:
        user = get_member(user_id)
        business_name = get_user_business(user).name
        if request.method == "POST":
            memberships.remove_user(user)
            log_provider_action("user_removed", user)
            return self.finish_action(f"{user.name} was removed from {business_name}.")
        return self.render_confirmation(
            f"Remove {user.name}?",
            f"They lose access to {business_name} at once, and the app deletes its data from "
            "their phone. Their messages and bookings stay. You can invite them again later.",
            "Remove user",
        )
