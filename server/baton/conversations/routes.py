from uuid import UUID

from apiflask import APIBlueprint

from baton.accounts.authentication import get_current_business, get_current_user, staff_auth
from baton.conversations import actions, history, queries
from baton.conversations.schemas import (
    ConversationDetail,
    ConversationEventSchema,
    ConversationListQuery,
    ConversationPage,
    ConversationSchema,
    NewNote,
    ReturnToAgentRequest,
    TakeOverRequest,
)

blueprint = APIBlueprint("conversations", __name__)


@blueprint.get("/conversations")
@blueprint.auth_required(staff_auth)
@blueprint.input(ConversationListQuery, location="query", arg_name="query")
@blueprint.output(ConversationPage)
@blueprint.doc(operation_id="listConversations")
def list_conversations(query: ConversationListQuery) -> ConversationPage:
    return queries.list_conversations(get_current_business(), query)


@blueprint.get("/conversations/<uuid:conversation_id>")
@blueprint.auth_required(staff_auth)
@blueprint.output(ConversationDetail)
@blueprint.doc(operation_id="getConversation")
def get_conversation(conversation_id: UUID) -> ConversationDetail:
    return queries.get_conversation_detail(get_current_business().id, conversation_id)


@blueprint.post("/conversations/<uuid:conversation_id>/take-over")
@blueprint.auth_required(staff_auth)
@blueprint.input(TakeOverRequest, arg_name="body")
@blueprint.output(ConversationSchema)
@blueprint.doc(operation_id="takeOverConversation", responses=[409])
def take_over_conversation(conversation_id: UUID, body: TakeOverRequest) -> ConversationSchema:
    conversation = actions.take_over_conversation(
        get_current_user(), conversation_id, force=body.force
    )
    return ConversationSchema.model_validate(conversation)


@blueprint.post("/conversations/<uuid:conversation_id>/return-to-agent")
@blueprint.auth_required(staff_auth)
@blueprint.input(ReturnToAgentRequest, arg_name="body")
@blueprint.output(ConversationSchema)
@blueprint.doc(operation_id="returnConversationToAgent", responses=[409])
def return_conversation_to_agent(
    conversation_id: UUID, body: ReturnToAgentRequest
) -> ConversationSchema:
    conversation = actions.return_conversation_to_agent(
        get_current_user(), conversation_id, body.instruction or None, force=body.force
    )
    return ConversationSchema.model_validate(conversation)


@blueprint.post("/conversations/<uuid:conversation_id>/close")
@blueprint.auth_required(staff_auth)
@blueprint.output(ConversationSchema)
@blueprint.doc(operation_id="closeConversation", responses=[409])
def close_conversation(conversation_id: UUID) -> ConversationSchema:
    conversation = actions.close_conversation(get_current_user(), conversation_id)
    return ConversationSchema.model_validate(conversation)


@blueprint.post("/conversations/<uuid:conversation_id>/read")
@blueprint.auth_required(staff_auth)
@blueprint.output(ConversationSchema)
@blueprint.doc(operation_id="markConversationRead")
def mark_conversation_read(conversation_id: UUID) -> ConversationSchema:
    conversation = actions.mark_conversation_read(get_current_user(), conversation_id)
    return ConversationSchema.model_validate(conversation)


@blueprint.post("/conversations/<uuid:conversation_id>/notes")
@blueprint.auth_required(staff_auth)
@blueprint.input(NewNote, arg_name="body")
@blueprint.output(ConversationEventSchema, status_code=201)
@blueprint.doc(operation_id="addNote")
def add_note(conversation_id: UUID, body: NewNote) -> ConversationEventSchema:
    note = history.add_note(get_current_user(), conversation_id, body.text, body.idempotency_key)
    return ConversationEventSchema.model_validate(note)
