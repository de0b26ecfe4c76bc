from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import select

from baton.core.database import db
from baton.core.i18n import Language
from baton.core.transactions import commit_transaction, roll_back_transaction
from baton.mail.actions import queue_email
from baton.mail.layout import EmailButton, EmailContent
from baton.mail.models import Email, EmailState

CONTENT = EmailContent(
    language=Language.ENGLISH,
    subject="Welcome",
    heading="Hello <b>Ana</b>",
    paragraphs=["Choose a password."],
    button=EmailButton("Open", "https://baton.example/open?a=1&b=2"),
)


@pytest.fixture
def email():
    queue_email("ana@clinic.example", CONTENT)
    commit_transaction()
    return db.session.scalars(select(Email)).one()


def test_repeated_task_sends_email_once(email, task_queue, gateways):
    task_queue.run_due_tasks()
    task_queue.run_task("mail.send_email", str(email.id))

    assert [message.recipient for message in gateways.mail.messages] == ["ana@clinic.example"]


def test_rollback_discards_email(task_queue, gateways):
    queue_email("ana@clinic.example", CONTENT)

    roll_back_transaction()
    task_queue.run_due_tasks()

    assert gateways.mail.messages == []


def test_body_is_removed_once_sent(email, task_queue):
    task_queue.run_due_tasks()

    assert (email.state, email.text_body, email.html_body) == (EmailState.SENT, "", "")


def test_html_body_escapes_values(email):
    assert "Hello &lt;b&gt;Ana&lt;/b&gt;" in email.html_body


def test_text_body_keeps_values_verbatim(email):
    assert email.text_body == (
        "Hello <b>Ana</b>\n\nChoose a password.\n\nOpen: https://baton.example/open?a=1&b=2\n"
    )


def test_subject_has_no_line_break(task_queue, gateways):
    queue_email("ana@clinic.example", replace(CONTENT, subject="Marina\r\nQueiroz is waiting"))

    task_queue.run_due_tasks()

    assert gateways.mail.messages[0].subject == "Marina Queiroz is waiting"


def test_failed_attempt_is_retried(email, task_queue, gateways, clock):
    gateways.mail.is_available = False
    task_queue.run_due_tasks()
    gateways.mail.is_available = True

    clock.shift(timedelta(seconds=10))
    task_queue.run_due_tasks()

    assert (email.state, email.attempt_count) == (EmailState.SENT, 2)


def test_email_fails_after_five_attempts(email, task_queue, gateways, clock):
    gateways.mail.is_available = False

    for _ in range(7):
        task_queue.run_due_tasks()
        clock.shift(timedelta(hours=1))

    assert (email.state, email.attempt_count, email.text_body) == (EmailState.FAILED, 5, "")
    assert email.last_error == "the mail server is unavailable"


def test_email_whose_task_was_lost_is_requeued(email, task_queue, clock):
    task_queue.queued_tasks.clear()

    clock.shift(timedelta(seconds=30))
    task_queue.run_task("mail.requeue_stale_emails")
    task_queue.run_due_tasks()

    assert email.state == EmailState.SENT


def test_finished_email_is_deleted_after_seven_days(email, task_queue, clock):
    task_queue.run_due_tasks()

    clock.shift(timedelta(days=7))
    task_queue.run_task("mail.delete_expired_emails")

    assert db.session.scalars(select(Email)).all() == []
