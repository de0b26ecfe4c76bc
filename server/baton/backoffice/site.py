"""Assembles the back office at /admin."""

from flask import Flask, request
from flask_admin.base import Admin
from flask_login import LoginManager, current_user

from baton.accounts.models import User
from baton.ads.export_reader import MAX_FILE_SIZE_BYTES
from baton.agent.models import AgentEvent
from baton.backoffice import commands, formatting
from baton.backoffice.models import ProviderAccount
from baton.backoffice.provider_accounts import find_account_by_session_key
from baton.backoffice.routes import blueprint
from baton.backoffice.views.base import ProviderModelView
from baton.backoffice.views.businesses import BusinessView
from baton.backoffice.views.calendar import ProfessionalView, ServiceView
from baton.backoffice.views.channels import ChannelLinkView
from baton.backoffice.views.clients import ClientErasureView
from baton.backoffice.views.failures import AgentEventView, EmailView, WebhookEventView
from baton.backoffice.views.overview import OverviewView
from baton.backoffice.views.provider_accounts import ProviderAccountView
from baton.backoffice.views.users import UserView
from baton.businesses.models import Business
from baton.channels.models import ChannelLink
from baton.channels.names import CHANNEL_NAMES
from baton.channels.webhooks.models import WebhookEvent
from baton.core.database import Entity, db
from baton.mail.models import Email
from baton.professionals.models import Professional, Service

MULTIPART_OVERHEAD_BYTES = 16 * 1024

# By menu category: the view, its model, its menu name, its URL segment and its icon in icons.svg.
MODEL_VIEWS: dict[str, list[tuple[type[ProviderModelView], type[Entity], str, str, str]]] = {
    "Set-up": [
        (BusinessView, Business, "Businesses", "businesses", "store-outline"),
        (UserView, User, "Users", "users", "account-multiple-outline"),
        (
            ProfessionalView,
            Professional,
            "Professionals",
            "professionals",
            "calendar-account-outline",
        ),
        (ServiceView, Service, "Services", "services", "tag-outline"),
        (ChannelLinkView, ChannelLink, "Channels", "channels", "forum-outline"),
    ],
    "Failures": [
        (WebhookEventView, WebhookEvent, "Webhook events", "webhooks", "webhook"),
        (AgentEventView, AgentEvent, "Agent deliveries", "deliveries", "creation"),
        (EmailView, Email, "E-mails", "emails", "email-alert-outline"),
    ],
    "Administration": [
        (
            ProviderAccountView,
            ProviderAccount,
            "Provider accounts",
            "accounts",
            "shield-account-outline",
        ),
    ],
}


def raise_upload_size_limit() -> None:
    """Runs before the CSRF check, which is the first to read the request body."""
    if request.endpoint == "admin_businesses.upload_ad_spend":
        request.max_content_length = MAX_FILE_SIZE_BYTES + MULTIPART_OVERHEAD_BYTES


def register_views(app: Flask) -> None:
    overview = OverviewView(
        "Overview", endpoint="admin", url="/admin", menu_icon_value="view-dashboard-outline"
    )
    admin = Admin(app, name="Baton", index_view=overview)
    for category, views in MODEL_VIEWS.items():
        for view_class, model, name, url, icon in views:
            admin.add_view(
                view_class(model, db, name, category, f"admin_{url}", url, menu_icon_value=icon)
            )
    admin.add_view(
        ClientErasureView(
            "Client erasure",
            "Administration",
            "admin_clients",
            "clients",
            menu_icon_value="account-remove-outline",
        )
    )


def configure_back_office(app: Flask) -> None:
    # The context processor queries the database for every template, including an error page.
    LoginManager(app, add_context_processor=False).user_loader(find_account_by_session_key)
    app.before_request(raise_upload_size_limit)
    app.jinja_env.globals.update(
        current_user=current_user, formatting=formatting, CHANNEL_NAMES=CHANNEL_NAMES
    )
    app.cli.add_command(commands.create_provider_account)
    app.cli.add_command(commands.reset_provider_password)
    app.register_blueprint(blueprint)
    register_views(app)
