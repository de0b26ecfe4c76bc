"""State changes shared by the staff API, the agent API, webhooks and timeouts.

Each expects the conversation's row lock, and leaves `conversation.updated` to its caller.
"""

from baton.accounts.models import User
from baton.agent.events import create_agent_event
from baton.agent.models import AgentEventKind
from baton.conversations.history import record_event
from baton.conversations.models import (
    Conversation,
    ConversationEvent,
    ConversationEventKind,
    ConversationHandler,
    ConversationStatus,
    EscalationCause,
)
from baton.conversations.reply_timeout import cancel_reply_timeout, restart_reply_timeout
from baton.conversations.waiting import start_waiting, stop_waiting
from baton.core.clock import get_current_time
from baton.messages.delivery import fail_queued_agent_replies


def assign_to_human(conversation: Conversation, user: User | None) -> None:
    """Make the handler human. `user` is None for a reply sent from one of Meta's own apps."""
    if conversation.handler == ConversationHandler.AGENT:
        create_agent_event(conversation, AgentEventKind.CONVERSATION_TAKEN_OVER)
    conversation.handler = ConversationHandler.HUMAN
    conversation.assigned_user = user
    reopen_conversation(conversation)
    restart_reply_timeout(conversation)
    conversation.is_missed = False
    stop_waiting(conversation)
    fail_queued_agent_replies(conversation)
    record_event(conversation, ConversationEvent(kind=ConversationEventKind.TAKEN_OVER, user=user))


def assign_to_agent(conversation: Conversation, user: User, instruction: str | None) -> None:
    conversation.handler = ConversationHandler.AGENT
    conversation.assigned_user = None
    stop_waiting(conversation)
    restart_reply_timeout(conversation)
    event = ConversationEvent(kind=ConversationEventKind.RETURNED, user=user, text=instruction)
    record_event(conversation, event)
    create_agent_event(conversation, AgentEventKind.CONVERSATION_RETURNED, instruction=instruction)
    if conversation.business.agent_paused and conversation.is_unanswered:
        start_waiting(conversation, EscalationCause.AGENT_PAUSED)


def reopen_conversation(conversation: Conversation) -> None:
    if conversation.status == ConversationStatus.CLOSED:
        conversation.status = ConversationStatus.OPEN
        conversation.reopened_at = get_current_time()


def mark_closed(conversation: Conversation, user: User | None) -> None:
    """Close the conversation. `user` is None for the agent and for the idle timeout."""
    if conversation.status == ConversationStatus.CLOSED:
        return
    stop_waiting(conversation)
    cancel_reply_timeout(conversation)
    conversation.status = ConversationStatus.CLOSED
    conversation.handler = ConversationHandler.AGENT
    conversation.assigned_user = None
    record_event(conversation, ConversationEvent(kind=ConversationEventKind.CLOSED, user=user))
