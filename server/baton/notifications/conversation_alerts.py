"""Notifications about a conversation. Callers hold its row lock."""

from datetime import timedelta

from baton.accounts.models import User
from baton.channels.names import CHANNEL_NAMES
from baton.conversations.models import Conversation, EscalationCause
from baton.core.clock import get_current_time
from baton.mail.actions import queue_email
from baton.mail.layout import EmailButton, EmailContent
from baton.messages.models import Message
from baton.notifications.delivery import send_notifications, withdraw_notifications
from baton.notifications.link_routes import build_app_url
from baton.notifications.models import Notification, NotificationKind
from baton.notifications.queries import get_active_users, is_wait_acknowledged
from baton.notifications.texts import TEXTS

NOTIFICATION_LIFETIME = timedelta(hours=24)
ACKNOWLEDGEMENT_TIMEOUT = timedelta(minutes=5)
MAX_PREVIEW_LENGTH = 160


def notify_client_waiting(conversation: Conversation) -> None:
    withdraw_conversation_notifications(conversation)
    users = get_active_users(conversation.business_id)
    send_notifications(build_waiting_notification(conversation, user) for user in users)


def notify_client_message(conversation: Conversation, message: Message) -> None:
    """Notify the assigned user, or everyone if the business has no such user."""
    withdraw_message_notifications(conversation)
    users = get_active_users(conversation.business_id)
    assigned_users = [user for user in users if user == conversation.assigned_user]
    send_notifications(
        build_message_notification(conversation, message, user) for user in assigned_users or users
    )


def withdraw_message_notifications(conversation: Conversation) -> None:
    withdraw_notifications(
        Notification.conversation_id == conversation.id,
        Notification.kind == NotificationKind.CLIENT_MESSAGE,
    )


def withdraw_conversation_notifications(conversation: Conversation) -> None:
    withdraw_notifications(Notification.conversation_id == conversation.id)


def email_unacknowledged_wait(notification: Notification) -> None:
    notification.email_due_at = None
    user = notification.user
    is_recipient = user.business_id == notification.business_id and user.notify_waiting
    if is_recipient and not is_wait_acknowledged(notification):
        content = build_waiting_email(notification)
        queue_email(user.email, content, conversation_id=notification.conversation_id)


def build_waiting_notification(conversation: Conversation, user: User) -> Notification:
    cause = conversation.escalation_cause or EscalationCause.AGENT_REQUEST
    body = TEXTS.format_text(
        user.language,
        f"waiting_{cause}",
        channel=CHANNEL_NAMES[conversation.channel],
        reason=conversation.escalation_reason,
    )
    return Notification(
        business_id=conversation.business_id,
        user=user,
        kind=NotificationKind.CLIENT_WAITING,
        title=TEXTS.format_text(user.language, "waiting_title", client=conversation.client.name),
        body=truncate_preview(body),
        conversation_id=conversation.id,
        expires_at=get_current_time() + NOTIFICATION_LIFETIME,
        email_due_at=get_current_time() + ACKNOWLEDGEMENT_TIMEOUT,
    )


def build_message_notification(
    conversation: Conversation, message: Message, user: User
) -> Notification:
    body = message.text or TEXTS.format_text(user.language, f"message_{message.kind}")
    return Notification(
        business_id=conversation.business_id,
        user=user,
        kind=NotificationKind.CLIENT_MESSAGE,
        title=conversation.client.name,
        body=truncate_preview(body),
        conversation_id=conversation.id,
        expires_at=get_current_time() + NOTIFICATION_LIFETIME,
    )


def build_waiting_email(notification: Notification) -> EmailContent:
    language = notification.user.language
    url = build_app_url(f"conversations/{notification.conversation_id}")
    return EmailContent(
        language=language,
        subject=notification.title,
        heading=notification.title,
        paragraphs=[notification.body, TEXTS.format_text(language, "waiting_email_explanation")],
        button=EmailButton(TEXTS.format_text(language, "waiting_email_button"), url),
        footer=TEXTS.format_text(language, "email_footer"),
    )


def truncate_preview(text: str) -> str:
    line = " ".join(text.split())
    return line if len(line) <= MAX_PREVIEW_LENGTH else f"{line[: MAX_PREVIEW_LENGTH - 1]}…"
