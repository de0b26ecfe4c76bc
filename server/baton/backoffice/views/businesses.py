from secrets import token_urlsafe
from uuid import UUID

from flask import flash, redirect, request
from flask_admin.base import expose
from flask_admin.helpers import get_form_data
from werkzeug import Response
from wtforms import Form

from baton.ads.actions import import_ad_spend
from baton.ads.errors import AdSpendFileError
from baton.backoffice.forms.businesses import COUNTRY_NAMES, AdSpendForm, BusinessForm
from baton.backoffice.queries import get_business_setup
from baton.backoffice.views.base import (
    ProviderModelView,
    build_column_formatter,
    log_provider_action,
)
from baton.businesses.events import publish_business_updated
from baton.businesses.models import Business
from baton.channels.names import CHANNEL_NAMES
from baton.core.database import db
from baton.core.encryption import hash_token

CREDENTIAL_LABELS = {"api-key": "API key", "signing-secret": "signing secret"}


def format_channels(business: Business) -> str:
    return ", ".join(CHANNEL_NAMES[channel] for channel in business.channels)


def get_credential_version(business: Business, kind: str) -> str:
    """Return a value that changes with the credential, or "" if the business has none."""
    stored = business.agent_api_key_hash if kind == "api-key" else business.agent_signing_secret
    return hash_token(stored)[:8] if stored else ""


def replace_credential(business: Business, kind: str) -> str:
    credential = token_urlsafe()
    if kind == "api-key":
        business.agent_api_key_hash = hash_token(credential)
    else:
        business.agent_signing_secret = credential
    return credential


class BusinessView(ProviderModelView):
    description = "Open a business to set up its team, calendar, channels and agent."
    empty_title = "No businesses yet"
    create_label = "New business"
    edit_label = "Edit business"

    form = BusinessForm
    list_template = "backoffice/business_list.html"
    column_list = ("name", "country", "timezone", "channel_links", "created_at")
    column_labels = {"channel_links": "Channels", "created_at": "Created"}
    column_formatters = {"channel_links": build_column_formatter(format_channels)}
    column_choices = {"country": list(COUNTRY_NAMES.items())}
    eager_relationships = (Business.channel_links,)
    column_searchable_list = ("name",)
    column_default_sort = "name"

    def get_save_return_url(self, model: Business, is_created: bool = False) -> str:
        return self.get_url(".show_business", business_id=model.id)

    def after_model_change(self, form: Form, model: Business, is_created: bool) -> None:
        publish_business_updated(model)

    @expose("/<uuid:business_id>")
    def show_business(self, business_id: UUID) -> str:
        business = db.get_or_404(Business, business_id)
        return self.render(
            "backoffice/business.html", business=business, setup=get_business_setup(business)
        )

    @expose('/<uuid:business_id>/<any("api-key", "signing-secret"):kind>', methods=["GET", "POST"])
    def generate_credential(self, business_id: UUID, kind: str) -> Response | str:
        business = db.get_or_404(Business, business_id)
        version = get_credential_version(business, kind)
        credential = None
        if request.method == "POST":
            # Reloading the result repeats the POST, which must not replace the new credential.
            if request.form.get("version") != version:
                flash("It was already generated, and can’t be shown again.", "danger")
                return redirect(self.get_return_url())
            credential = replace_credential(business, kind)
            log_provider_action("agent_credential_replaced", business)
        return self.render(
            "backoffice/credential.html",
            business=business,
            label=CREDENTIAL_LABELS[kind],
            version=version,
            credential=credential,
            return_url=self.get_return_url(),
        )

    @expose("/<uuid:business_id>/ad-spend", methods=["GET", "POST"])
    def upload_ad_spend(self, business_id: UUID) -> Response | str:
        business = db.get_or_404(Business, business_id)
        form = AdSpendForm(get_form_data())
        if self.validate_form(form):
            try:
                result = import_ad_spend(
                    business, form.file.data.read(), form.date_order.data or None
                )
                return self.finish_action(result.format_summary())
            except AdSpendFileError as error:
                form.file.errors.append(f"{error} Nothing was imported.")
        return self.render(
            "backoffice/ad_spend.html",
            business=business,
            form=form,
            return_url=self.get_return_url(),
        )
