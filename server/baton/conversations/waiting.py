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
from baton.notifications.conversation_alerts import (
    notify_client_waiting,
    withdraw_conversation_notifications,
)

ESCALATION_REASONS = TextCatalog(Path(__file__).parent / "texts")


def start_waiting(
    conversation: Conversation,
    cause: EscalationCause,
    *,
    reason: str | None = None,
    summary: str | None = None,
) -> None:
    """Escalate the conversation. `reason` defaults to the text of `cause`.

    If it is already waiting, only an explicit `reason` and its `summary` are applied.
    """
    if reason or not conversation.needs_attention:
        locale = conversation.business.locale
        conversation.escalation_cause = cause
        conversation.escalation_reason = reason or ESCALATION_REASONS.format_text(locale, cause)
        conversation.escalation_summary = summary
    if conversation.needs_attention:
        return

    conversation.status = ConversationStatus.WAITING
    conversation.needs_attention = True
    conversation.is_missed = False
    conversation.waiting_since = get_current_time()
    event = ConversationEvent(
        kind=ConversationEventKind.ESCALATED,
        text=conversation.escalation_reason,
        escalation_cause=cause,
    )
    record_event(conversation, event)
    notify_client_waiting(conversation)


def stop_waiting(conversation: Conversation) -> None:
    """End the wait, if any. The last escalation's reason and summary stay readable."""
    # A client message has a notification also when the conversation is not waiting.
    withdraw_conversation_notifications(conversation)
    if not conversation.needs_attention:
        return
    conversation.status = ConversationStatus.OPEN
    conversation.needs_attention = False
    conversation.waiting_since = None
