from uuid import UUID

from apiflask import APIBlueprint

from baton.accounts.authentication import get_current_business, get_current_user, staff_auth
from baton.messages import outbound
from baton.messages.schemas import MessageSchema
from baton.templates import queries
from baton.templates.rendering import build_template_content
from baton.templates.schemas import MessageTemplateList, NewTemplateMessage

blueprint = APIBlueprint("templates", __name__)


@blueprint.get("/conversations/<uuid:conversation_id>/templates")
@blueprint.auth_required(staff_auth)
@blueprint.output(MessageTemplateList)
@blueprint.doc(operation_id="listTemplates")
def list_templates(conversation_id: UUID) -> MessageTemplateList:
    return queries.list_conversation_templates(get_current_business().id, conversation_id)


@blueprint.post("/conversations/<uuid:conversation_id>/template-messages")
@blueprint.auth_required(staff_auth)
@blueprint.input(NewTemplateMessage, arg_name="body")
@blueprint.output(MessageSchema, status_code=201)
@blueprint.doc(operation_id="sendTemplateMessage", responses=[409])
def send_template_message(conversation_id: UUID, body: NewTemplateMessage) -> MessageSchema:
    business_id = get_current_business().id
    template = queries.get_conversation_template(business_id, conversation_id, body.template_id)
    content = build_template_content(template, body.values)
    message = outbound.send_template_message(
        get_current_user(), conversation_id, content, body.idempotency_key
    )
    return MessageSchema.model_validate(message)
