from uuid import UUID

from flask_login import current_user
from wtforms import Form

from baton.backoffice.forms.people import ProviderAccountForm
from baton.backoffice.models import ProviderAccount
from baton.backoffice.provider_accounts import set_account_password
from baton.backoffice.views.deletion import DeletableModelView


class ProviderAccountView(DeletableModelView):
    description = "Your own team. Each account can manage every business."
    empty_title = "No provider accounts"
    create_label = "Add account"
    edit_label = "Change e-mail or password"
    delete_label = "Delete account"
    delete_message = "It loses access to the back office at once."

    form = ProviderAccountForm
    column_list = ("email", "created_at")
    column_labels = {"email": "E-mail", "created_at": "Created"}
    column_default_sort = "email"

    def on_model_change(self, form: Form, model: ProviderAccount, is_created: bool) -> None:
        set_account_password(model, form.data["password"])

    def get_deletion_error(self, row_id: UUID) -> str | None:
        return "You can’t delete your own account." if row_id == current_user.id else None
