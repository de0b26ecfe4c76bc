"""The period in which a channel accepts free-form messages to a client."""

from baton.conversations.models import Conversation
from baton.core.clock import get_current_time


def is_reply_window_open(conversation: Conversation, *, for_staff: bool = False) -> bool:
    window_end = conversation.staff_reply_window_end if for_staff else conversation.reply_window_end
    return window_end is not None and get_current_time() < window_end
