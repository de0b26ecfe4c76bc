from datetime import timedelta
from uuid import UUID, uuid4

from baton.core.database import db
from baton.core.tasks import enqueue_task
from baton.mail.layout import EmailContent, render_html_body, render_text_body
from baton.mail.models import Email


def queue_email(
    recipient: str, content: EmailContent, *, conversation_id: UUID | None = None
) -> None:
    """Store the e-mail in the current transaction. A worker sends it after the commit."""
    email = Email(
        id=uuid4(),
        recipient=recipient,
        # A subject can contain a client's name, and a header must not contain a line break.
        subject=" ".join(content.subject.split()),
        text_body=render_text_body(content),
        html_body=render_html_body(content),
        conversation_id=conversation_id,
    )
    db.session.add(email)
    enqueue_delivery(email.id)


def enqueue_delivery(email_id: UUID, *, delay: timedelta | None = None) -> None:
    enqueue_task("mail.send_email", email_id, delay=delay)
