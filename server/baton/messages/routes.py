from uuid import UUID

from apiflask import APIBlueprint

from baton.accounts.authentication import get_current_business, get_current_user, staff_auth
from baton.core.pagination import PageQuery
from baton.messages import failed_messages, outbound, queries
from baton.messages.schemas import MessagePage, MessageSchema, NewMessage

blueprint = APIBlueprint("messages", __name__)


@blueprint.get("/conversations/<uuid:conversation_id>/messages")
@blueprint.auth_required(staff_auth)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(MessagePage)
@blueprint.doc(operation_id="listMessages")
def list_messages(conversation_id: UUID, query: PageQuery) -> MessagePage:
    return queries.list_messages(get_current_business().id, conversation_id, query.cursor)


@blueprint.post("/conversations/<uuid:conversation_id>/messages")
@blueprint.auth_required(staff_auth)
@blueprint.input(NewMessage, arg_name="body")
@blueprint.output(MessageSchema, status_code=201)
@blueprint.doc(operation_id="sendMessage", responses=[409])
def send_message(conversation_id: UUID, body: NewMessage) -> MessageSchema:
    message = outbound.send_staff_message(get_current_user(), conversation_id, body)
    return MessageSchema.model_validate(message)


@blueprint.post("/conversations/<uuid:conversation_id>/messages/<uuid:message_id>/retry")
@blueprint.auth_required(staff_auth)
@blueprint.output(MessageSchema)
@blueprint.doc(operation_id="retryMessage", responses=[409])
def retry_message(conversation_id: UUID, message_id: UUID) -> MessageSchema:
    message = failed_messages.retry_message(get_current_user(), conversation_id, message_id)
    return MessageSchema.model_validate(message)


@blueprint.delete("/conversations/<uuid:conversation_id>/messages/<uuid:message_id>")
@blueprint.auth_required(staff_auth)
@blueprint.output({}, status_code=204)
@blueprint.doc(operation_id="deleteMessage", responses=[409])
def delete_message(conversation_id: UUID, message_id: UUID) -> str:
    failed_messages.delete_failed_message(get_current_user(), conversation_id, message_id)
    return ""
