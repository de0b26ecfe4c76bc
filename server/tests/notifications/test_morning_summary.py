from datetime import UTC, datetime, time, timedelta
from functools import partial

import pytest

from baton.core.i18n import Language
from tests.support.clock import NOW, parse_local_time
from tests.support.concurrency import run_concurrently
from tests.support.factories import BookingFactory, ClientFactory, UserFactory

ONE_DAY = timedelta(days=1)


@pytest.fixture(autouse=True)
def staff(business):
    return UserFactory(business=business, created_at=NOW - ONE_DAY)


@pytest.fixture
def run_scheduler(clock, task_queue, gateways):
    def run_at(instant):
        """Return the e-mails that this run sends."""
        gateways.mail.messages = []
        clock.move_to(instant)
        task_queue.run_task("notifications.enqueue_due_summaries")
        task_queue.run_due_tasks()
        return gateways.mail.messages

    return run_at


def test_notification_reports_figures(driver, business, professional, staff_device, run_scheduler):
    BookingFactory(professional=professional, start=parse_local_time("10:00"))
    BookingFactory(professional=professional, start=parse_local_time("23:00"))
    ClientFactory.create_batch(3, business=business, is_lead=True, created_at=NOW - ONE_DAY)
    driver.escalate_conversation()

    run_scheduler(NOW)

    summary = staff_device.get_notifications()[-1]
    assert (summary["kind"], summary["title"]) == ("morning_summary", "Today at Aurora Clinic")
    assert summary["body"] == "2 appointments · 1 client waiting · 3 new leads yesterday"


def test_email_lists_figures_in_user_language(staff, professional, run_scheduler):
    staff.language = Language.PORTUGUESE
    BookingFactory(professional=professional)

    [email] = run_scheduler(NOW)

    assert email.subject == "Resumo de hoje: Aurora Clinic · quarta-feira, 10 de fevereiro"
    assert "Agendamentos para hoje: 1\n" in email.text_body


def test_summary_is_sent_at_user_time_in_business_timezone(staff_device, run_scheduler):
    staff_device.update_preferences(summaryTime="09:30")

    counts = [len(run_scheduler(parse_local_time(text))) for text in ("09:29", "09:30", "09:31")]

    assert counts == [0, 1, 0]


def test_summary_is_sent_again_next_day(run_scheduler):
    run_scheduler(NOW)

    assert len(run_scheduler(NOW + ONE_DAY)) == 1


def test_scheduler_restart_sends_only_current_summary(run_scheduler):
    [email] = run_scheduler(NOW + timedelta(days=2, hours=3))

    assert email.subject.endswith("Friday, 12 February")


def test_later_time_does_not_repeat_summary(staff_device, run_scheduler):
    run_scheduler(NOW)

    staff_device.update_preferences(summaryTime="09:00")

    assert run_scheduler(parse_local_time("09:00")) == []


def test_concurrent_tasks_send_one_summary(staff, task_queue, gateways):
    send_summary = partial(task_queue.celery_app.tasks["notifications.send_summary"], str(staff.id))

    run_concurrently(send_summary, send_summary)
    task_queue.run_due_tasks()

    assert len(gateways.mail.messages) == 1


@pytest.mark.parametrize(
    ("summary_time", "expected_instant"),
    [
        pytest.param(time(2, 30), datetime(2027, 3, 14, 7, tzinfo=UTC), id="skipped time"),
        pytest.param(time(8), datetime(2027, 3, 14, 12, tzinfo=UTC), id="after DST starts"),
        pytest.param(time(1, 30), datetime(2027, 11, 7, 5, 30, tzinfo=UTC), id="repeated time"),
        pytest.param(time(8), datetime(2027, 11, 7, 13, tzinfo=UTC), id="after DST ends"),
    ],
)
def test_dst_change_sends_one_summary(staff, run_scheduler, summary_time, expected_instant):
    staff.business.timezone = "America/New_York"
    staff.summary_time = summary_time
    instants = [expected_instant + timedelta(minutes=offset) for offset in (-60, -1, 0, 30, 60)]

    assert [len(run_scheduler(instant)) for instant in instants] == [0, 0, 1, 0, 0]


@pytest.mark.parametrize(
    ("attribute", "value"),
    [("notify_summary", False), ("business", None), ("password_hash", None), ("created_at", NOW)],
    ids=["disabled", "removed", "invitation pending", "created today"],
)
def test_ineligible_user_gets_no_summary(staff, run_scheduler, attribute, value):
    setattr(staff, attribute, value)

    assert run_scheduler(NOW) == []


def test_summary_expires_at_local_midnight(staff_device, run_scheduler, clock):
    run_scheduler(NOW)

    clock.move_to(parse_local_time("00:00") + ONE_DAY)

    assert staff_device.register_token().json["notifications"] == []
