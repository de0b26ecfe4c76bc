from uuid import UUID

from wtforms import Form

from baton.backoffice.formatting import render_link_status
from baton.backoffice.forms.channels import ChannelLinkForm
from baton.backoffice.queries import count_rows
from baton.backoffice.views.base import build_column_formatter
from baton.backoffice.views.deletion import DeletableModelView
from baton.businesses.events import publish_business_updated
from baton.businesses.models import Business
from baton.channels.models import ChannelLink
from baton.channels.names import CHANNEL_NAMES
from baton.conversations.models import Conversation
from baton.core.database import db
from baton.templates.synchronization import request_template_sync


class ChannelLinkView(DeletableModelView):
    description = "The WhatsApp, Instagram and Messenger accounts on which clients write."
    empty_title = "No channels linked yet"
    create_label = "Link channel"
    edit_label = "Edit channel link"
    delete_label = "Delete channel link"
    delete_message = "Baton stops receiving this account’s messages and deletes its access token."

    form = ChannelLinkForm
    column_list = ("channel", "business.name", "account_id", "is_connected")
    column_labels = {
        "business.name": "Business",
        "account_id": "Account ID",
        "is_connected": "Status",
    }
    column_formatters = {"is_connected": build_column_formatter(render_link_status)}
    column_choices = {"channel": list(CHANNEL_NAMES.items())}
    eager_relationships = (ChannelLink.business,)
    column_searchable_list = ("account_id", "business.name")
    column_default_sort = [("is_connected", False), ("created_at", True)]

    def validate_form(self, form: Form) -> bool:
        is_valid = super().validate_form(form)
        token_field = form["access_token"]
        # The form is rendered again without the token, and an empty field keeps the stored one.
        if not is_valid and token_field.data and not token_field.errors:
            token_field.errors = ["The token was not saved. Paste it again."]
        return is_valid

    def on_model_change(self, form: Form, model: ChannelLink, is_created: bool) -> None:
        # A new token counts as valid until Meta rejects it.
        if form.data["access_token"]:
            model.is_connected = True

    def after_model_change(self, form: Form, model: ChannelLink, is_created: bool) -> None:
        request_template_sync(model)
        publish_business_updated(model.business)

    def get_deletion_error(self, row_id: UUID) -> str | None:
        if count_rows(Conversation.channel_link_id == row_id):
            return "This link has conversations, so it can’t be deleted."
        return None

    def after_model_delete(self, model: ChannelLink) -> None:
        publish_business_updated(db.session.get_one(Business, model.business_id))
