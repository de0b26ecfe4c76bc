"""Copies a WhatsApp account's approved templates from the Graph API."""

from collections.abc import Iterator
from uuid import UUID

import structlog
from pydantic import AliasPath, BaseModel, Field
from sqlalchemy import select

from baton.channels.links import disconnect_if_token_rejected
from baton.channels.models import ChannelLink
from baton.core.database import db, get_business_entity
from baton.core.tasks import enqueue_task
from baton.core.transactions import commit_transaction
from baton.gateways import get_gateways
from baton.gateways.graph_api import GraphApiError
from baton.templates.models import MessageTemplate

SYNC_TASK_NAME = "templates.sync_link_templates"
TEMPLATE_FIELDS = "name,language,status,category,components"
STATIC_BUTTON_TYPES = {"QUICK_REPLY", "PHONE_NUMBER", "URL"}

logger = structlog.get_logger(__name__)


class RemoteButton(BaseModel):
    type: str
    url: str = ""


class RemoteComponent(BaseModel):
    type: str
    format: str = "TEXT"
    text: str | None = None
    buttons: list[RemoteButton] = []

    def needs_only_text_values(self) -> bool:
        if self.type == "BUTTONS":
            return all(
                button.type in STATIC_BUTTON_TYPES and "{{" not in button.url
                for button in self.buttons
            )
        return self.type in ("HEADER", "BODY", "FOOTER") and self.format == "TEXT"


class RemoteTemplate(BaseModel):
    name: str
    language: str
    status: str
    category: str
    components: list[RemoteComponent] = []

    def get_text(self, component_type: str) -> str | None:
        return next((item.text for item in self.components if item.type == component_type), None)

    def is_sendable(self) -> bool:
        return (
            self.status == "APPROVED"
            and self.get_text("BODY") is not None
            and all(component.needs_only_text_values() for component in self.components)
        )


class TemplatePage(BaseModel):
    data: list[RemoteTemplate]
    # The last page also has a cursor. Only `next` shows that another page follows.
    next_url: str | None = Field(None, validation_alias=AliasPath("paging", "next"))
    cursor: str = Field("", validation_alias=AliasPath("paging", "cursors", "after"))


def request_template_sync(link: ChannelLink) -> None:
    """Synchronize after the commit. Does nothing for a link without a WhatsApp account."""
    if link.whatsapp_business_account_id:
        enqueue_task(SYNC_TASK_NAME, link.id)


def sync_link_templates(link_id: UUID) -> None:
    """Replace the link's templates. If any page fails, the stored ones are kept."""
    link = db.session.get(ChannelLink, link_id)
    if link is None or not link.whatsapp_business_account_id:
        return
    token = link.access_token
    commit_transaction()
    try:
        remote_templates = list(fetch_templates(link.whatsapp_business_account_id, token))
    except GraphApiError as error:
        logger.warning("template_sync_failed", link_id=str(link_id), cause=str(error))
        disconnect_if_token_rejected(link, error)
        return
    replace_templates(link, [template for template in remote_templates if template.is_sendable()])


def fetch_templates(account_id: str, token: str) -> Iterator[RemoteTemplate]:
    graph_api = get_gateways().graph_api
    params = {"fields": TEMPLATE_FIELDS, "limit": "100"}
    while True:
        response = graph_api.get_json(f"{account_id}/message_templates", token, params)
        page = TemplatePage.model_validate(response)
        yield from page.data
        if page.next_url is None:
            return
        params["after"] = page.cursor


def replace_templates(link: ChannelLink, remote_templates: list[RemoteTemplate]) -> None:
    """Update rows in place, so that a template keeps its id while staff are filling it in."""
    # The row lock serializes concurrent synchronizations of the link.
    get_business_entity(ChannelLink, link.business_id, link.id, for_update=True)
    stored_rows = db.session.scalars(select(MessageTemplate).filter_by(channel_link_id=link.id))
    stored_by_key = {(template.name, template.language): template for template in stored_rows}
    remote_by_key = {(template.name, template.language): template for template in remote_templates}

    for key in stored_by_key.keys() - remote_by_key.keys():
        db.session.delete(stored_by_key[key])
    for (name, language), remote in remote_by_key.items():
        template = stored_by_key.get((name, language)) or MessageTemplate(
            business_id=link.business_id, channel_link_id=link.id, name=name, language=language
        )
        template.category = remote.category.lower()
        template.header_text = remote.get_text("HEADER")
        template.body_text = remote.get_text("BODY") or ""
        template.footer_text = remote.get_text("FOOTER")
        db.session.add(template)
