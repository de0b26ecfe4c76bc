"""The only two functions that change whether a conversation is waiting for the team.

Both expect the conversation's row lock, and leave `conversation.updated` to their caller.
"""

from pathlib import Path

from baton.conversations.history import record_event
from baton.conversations.models import (
    Conversation,
    ConversationEvent,
    ConversationEventKind,
    ConversationStatus,
    EscalationCause,
)
from baton.core.clock import get_current_time
from baton.core.i18n import TextCatalog

ESCALATION_REASONS = TextCatalog(Path(__file__).parent / "texts")


def start_waiting(
    conversation: Conversation,
    cause: EscalationCause,
    *,
    reason: str | None = None,
    summary: str | None = None,
) -> None:
    """Escalate the conversation, unless it is waiting. `reason` defaults to the text of `cause`."""
    if conversation.needs_attention:
        return
    reason = reason or ESCALATION_REASONS.format_text(conversation.business.locale, cause)
    conversation.status = ConversationStatus.WAITING
    conversation.needs_attention = True
    conversation.is_missed = False
    conversation.waiting_since = get_current_time()
    conversation.escalation_cause = cause
    conversation.escalation_reason = reason
    conversation.escalation_summary = summary
    event = ConversationEvent(
        kind=ConversationEventKind.ESCALATED, text=reason, escalation_cause=cause
    )
    record_event(conversation, event)


def stop_waiting(conversation: Conversation) -> None:
    """End the wait, if any. The last escalation's reason and summary stay readable."""
    if not conversation.needs_attention:
        return
    conversation.status = ConversationStatus.OPEN
    conversation.needs_attention = False
    conversation.waiting_since = None
