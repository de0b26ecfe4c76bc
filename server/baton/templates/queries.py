from uuid import UUID

from sqlalchemy import select

from baton.channels.models import ChannelLink
from baton.channels.names import has_fallback_name
from baton.clients.names import get_greeting_name
from baton.conversations.models import Conversation
from baton.core.database import db, get_business_entity
from baton.core.errors import NotFoundError
from baton.core.i18n import Language
from baton.templates.models import MessageTemplate, TemplatePurpose
from baton.templates.rendering import get_variable_names, render_text
from baton.templates.schemas import MessageTemplateList, MessageTemplateSchema, TemplateVariable


def has_language(template: MessageTemplate, language: Language) -> bool:
    """Ignore the region, so that `es_MX` serves a business that uses Spanish."""
    return template.language.partition("_")[0] == language.locale.language


def get_link_templates(link: ChannelLink) -> list[MessageTemplate]:
    """Order by relevance to staff: their language first, and Baton's own notices last in it."""
    statement = select(MessageTemplate).filter_by(channel_link_id=link.id)
    language = link.business.locale
    return sorted(
        db.session.scalars(statement),
        key=lambda template: (
            not has_language(template, language),
            template.name in list(TemplatePurpose),
            template.name,
            template.language,
        ),
    )


def get_conversation_template(
    business_id: UUID, conversation_id: UUID, template_id: UUID
) -> MessageTemplate:
    conversation = get_business_entity(Conversation, business_id, conversation_id)
    template = get_business_entity(MessageTemplate, business_id, template_id)
    if template.channel_link_id != conversation.channel_link_id:
        raise NotFoundError(MessageTemplate.__name__, template_id)
    return template


def get_suggested_values(conversation: Conversation) -> dict[str, str]:
    values = {"business_name": conversation.business.name}
    if not has_fallback_name(conversation.client_identity):
        first_name = get_greeting_name(conversation.client.name)
        values |= dict.fromkeys(["client_name", "customer_name", "first_name", "name"], first_name)
    return values


def list_conversation_templates(business_id: UUID, conversation_id: UUID) -> MessageTemplateList:
    conversation = get_business_entity(Conversation, business_id, conversation_id)
    suggested_values = get_suggested_values(conversation)
    language = conversation.business.locale
    return MessageTemplateList(
        items=[
            serialize_template(template, language, suggested_values)
            for template in get_link_templates(conversation.channel_link)
        ]
    )


def serialize_template(
    template: MessageTemplate, language: Language, suggested_values: dict[str, str]
) -> MessageTemplateSchema:
    names = get_variable_names(template)
    return MessageTemplateSchema(
        id=template.id,
        name=template.name,
        language=template.language,
        is_business_language=has_language(template, language),
        category=template.category,
        text=render_text(template, {name: "{{" + name + "}}" for name in names}),
        variables=[
            TemplateVariable(name=name, suggested_value=suggested_values.get(name))
            for name in names
        ],
    )
