import re
from datetime import timedelta

import pytest

from baton.accounts.actions import remove_user_from_business
from tests.support.factories import UserFactory

FIVE_MINUTES = timedelta(minutes=5)


@pytest.fixture
def get_emails_after(clock, task_queue, gateways):
    def advance_time(duration):
        clock.shift(duration)
        task_queue.run_task("notifications.email_unacknowledged_waits")
        task_queue.run_due_tasks()
        return gateways.mail.messages

    return advance_time


def test_unacknowledged_wait_is_emailed_after_five_minutes(driver, staff, get_emails_after):
    driver.escalate_conversation()

    [email] = get_emails_after(FIVE_MINUTES)

    assert (email.recipient, email.subject) == (staff.email, "Marina Queiroz is waiting")


def test_no_email_before_five_minutes(driver, get_emails_after):
    driver.escalate_conversation()

    assert get_emails_after(FIVE_MINUTES - timedelta(seconds=1)) == []


def test_wait_is_emailed_once(driver, get_emails_after):
    driver.escalate_conversation()
    get_emails_after(FIVE_MINUTES)

    assert len(get_emails_after(FIVE_MINUTES)) == 1


def test_acknowledgement_by_any_device_prevents_email(driver, owner_device, get_emails_after):
    driver.escalate_conversation()

    owner_device.acknowledge_notification(owner_device.get_notifications()[0])

    assert get_emails_after(FIVE_MINUTES) == []


def test_acknowledgement_of_earlier_wait_does_not_count(driver, staff_device, get_emails_after):
    driver.escalate_conversation()
    staff_device.acknowledge_notification(staff_device.get_notifications()[0])
    driver.post_as_staff("return-to-agent")

    driver.escalate_conversation()

    assert len(get_emails_after(FIVE_MINUTES)) == 1


def test_take_over_prevents_email(driver, get_emails_after):
    driver.escalate_conversation()

    driver.post_as_staff("take-over")

    assert get_emails_after(FIVE_MINUTES) == []


def test_disabling_preference_prevents_email(driver, staff_device, get_emails_after):
    driver.escalate_conversation()

    staff_device.update_preferences(waiting=False)

    assert get_emails_after(FIVE_MINUTES) == []


def test_removed_user_gets_no_email(driver, staff, get_emails_after):
    driver.escalate_conversation()

    remove_user_from_business(staff)

    assert get_emails_after(FIVE_MINUTES) == []


def test_user_with_pending_invitation_gets_no_email(driver, business, staff, get_emails_after):
    UserFactory(business=business, password_hash=None)

    driver.escalate_conversation()

    assert [email.recipient for email in get_emails_after(FIVE_MINUTES)] == [staff.email]


def test_email_link_opens_conversation(driver, anonymous_client, get_emails_after):
    driver.escalate_conversation()
    [email] = get_emails_after(FIVE_MINUTES)

    response = anonymous_client.get(re.search(r"http\S+", email.text_body)[0])

    assert response.headers["Refresh"] == f"0; url=baton://conversations/{driver.conversation.id}"


def test_link_page_has_button_in_browser_language(anonymous_client):
    response = anonymous_client.get("/open/today", headers={"Accept-Language": "pt-BR"})

    assert 'href="baton://today">Abrir o Baton</a>' in response.text
