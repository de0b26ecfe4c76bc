"""The conversation routes of the agent API."""

from uuid import UUID

from apiflask import APIBlueprint

from baton.agent import actions
from baton.agent.authentication import agent_auth, get_agent_business
from baton.agent.schemas import (
    AgentConversation,
    AgentMessage,
    AgentMessagePage,
    AgentReply,
    Escalation,
)
from baton.conversations.models import Conversation
from baton.core.database import get_business_entity
from baton.core.pagination import PageQuery
from baton.messages.queries import get_message_rows

blueprint = APIBlueprint("agent", __name__)


@blueprint.get("/agent/conversations/<uuid:conversation_id>")
@blueprint.auth_required(agent_auth)
@blueprint.output(AgentConversation)
@blueprint.doc(operation_id="agentGetConversation")
def get_conversation(conversation_id: UUID) -> AgentConversation:
    conversation = get_business_entity(Conversation, get_agent_business().id, conversation_id)
    return AgentConversation.model_validate(conversation)


@blueprint.get("/agent/conversations/<uuid:conversation_id>/messages")
@blueprint.auth_required(agent_auth)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(AgentMessagePage)
@blueprint.doc(operation_id="agentListMessages")
def list_messages(conversation_id: UUID, query: PageQuery) -> AgentMessagePage:
    conversation = get_business_entity(Conversation, get_agent_business().id, conversation_id)
    messages, next_cursor = get_message_rows(conversation, query.cursor)
    items = [AgentMessage.model_validate(message) for message in messages]
    return AgentMessagePage(items=items, next_cursor=next_cursor)


@blueprint.post("/agent/conversations/<uuid:conversation_id>/messages")
@blueprint.auth_required(agent_auth)
@blueprint.input(AgentReply, arg_name="body")
@blueprint.output(AgentMessage, status_code=201)
@blueprint.doc(operation_id="agentSendMessage", responses=[409])
def send_message(conversation_id: UUID, body: AgentReply) -> AgentMessage:
    message = actions.send_agent_reply(get_agent_business(), conversation_id, body)
    return AgentMessage.model_validate(message)


@blueprint.post("/agent/conversations/<uuid:conversation_id>/escalate")
@blueprint.auth_required(agent_auth)
@blueprint.input(Escalation, arg_name="body")
@blueprint.output(AgentConversation)
@blueprint.doc(operation_id="agentEscalateConversation", responses=[409])
def escalate_conversation(conversation_id: UUID, body: Escalation) -> AgentConversation:
    conversation = actions.escalate_conversation(get_agent_business(), conversation_id, body)
    return AgentConversation.model_validate(conversation)


@blueprint.post("/agent/conversations/<uuid:conversation_id>/close")
@blueprint.auth_required(agent_auth)
@blueprint.output(AgentConversation)
@blueprint.doc(operation_id="agentCloseConversation", responses=[409])
def close_conversation(conversation_id: UUID) -> AgentConversation:
    conversation = actions.close_conversation(get_agent_business(), conversation_id)
    return AgentConversation.model_validate(conversation)


@blueprint.post("/agent/conversations/<uuid:conversation_id>/no-reply-needed")
@blueprint.auth_required(agent_auth)
@blueprint.output(AgentConversation)
@blueprint.doc(operation_id="agentMarkNoReplyNeeded", responses=[409])
def mark_no_reply_needed(conversation_id: UUID) -> AgentConversation:
    conversation = actions.mark_no_reply_needed(get_agent_business(), conversation_id)
    return AgentConversation.model_validate(conversation)
