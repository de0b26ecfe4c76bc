"""Tracks whether the client is unanswered, and since when the current handler owes a reply."""

from baton.conversations.models import Conversation
from baton.core.clock import get_current_time
from baton.messages.queries import has_answer_since


def start_reply_timeout(conversation: Conversation) -> None:
    """Start the timeout. Further client messages do not extend a running one."""
    if not conversation.is_unanswered:
        conversation.is_unanswered = True
        conversation.answer_expected_since = get_current_time()
        conversation.reply_timeout_started_at = conversation.answer_expected_since


def restart_reply_timeout(conversation: Conversation) -> None:
    """Give a new handler the full timeout."""
    # The agent's "someone will be with you" does not answer a client who waits for a person.
    if conversation.needs_attention or conversation.is_missed:
        start_reply_timeout(conversation)
    conversation.reply_timeout_started_at = get_current_time()


def mark_answered(conversation: Conversation) -> None:
    conversation.is_unanswered = False


def recompute_unanswered(conversation: Conversation) -> None:
    """Resume the timeout if every answer has failed, and stop it if one arrived after all."""
    if expected_since := conversation.answer_expected_since:
        conversation.is_unanswered = not has_answer_since(conversation, expected_since)


def cancel_reply_timeout(conversation: Conversation) -> None:
    conversation.is_unanswered = False
    conversation.answer_expected_since = None
