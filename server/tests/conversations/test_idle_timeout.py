from datetime import timedelta

from tests.support.clock import NOW
from tests.support.factories import ConversationFactory

IDLE_TIMEOUT = timedelta(hours=24)


def test_conversation_stays_open_before_idle_timeout(driver):
    driver.advance_time(IDLE_TIMEOUT - timedelta(seconds=1))

    assert driver.get_conversation()["status"] == "open"


def test_idle_conversation_closes_and_returns_to_agent(driver):
    driver.post_as_staff("take-over")

    driver.advance_time(IDLE_TIMEOUT)

    conversation = driver.get_conversation()
    assert (conversation["status"], conversation["handler"]) == ("closed", "agent")
    assert conversation["isMissed"] is False


def test_one_run_closes_more_than_one_batch(driver, business):
    ConversationFactory.create_batch(25, business=business)

    driver.advance_time(IDLE_TIMEOUT)

    assert driver.staff_client.get("/api/v1/conversations?filter=agent").json["items"] == []


def test_waiting_conversation_closes_as_missed(driver):
    driver.escalate_conversation()

    driver.advance_time(IDLE_TIMEOUT)

    conversation = driver.get_conversation()
    assert (conversation["status"], conversation["isMissed"]) == ("closed", True)
    assert conversation["escalationReason"] == "Asks about a refund"


def test_opening_conversation_clears_missed(driver):
    driver.escalate_conversation()
    driver.advance_time(IDLE_TIMEOUT)

    assert driver.post_as_staff("read").json["isMissed"] is False


def test_take_over_of_missed_conversation_starts_staff_timeout(driver):
    driver.escalate_conversation()
    driver.advance_time(IDLE_TIMEOUT)

    driver.post_as_staff("take-over")
    driver.advance_time(timedelta(minutes=5))

    assert driver.get_conversation()["status"] == "waiting"


def test_take_over_of_closed_conversation_restarts_idle_timeout(driver):
    driver.advance_time(IDLE_TIMEOUT)

    driver.post_as_staff("take-over")
    driver.advance_time(timedelta(hours=23))

    assert driver.get_conversation()["handler"] == "human"


def test_message_delivered_two_days_late_becomes_missed(driver):
    driver.receive_client_text(sent_at=NOW - timedelta(days=2))

    driver.advance_time(timedelta(minutes=1))
    driver.advance_time(timedelta(minutes=1))

    assert driver.get_conversation()["isMissed"] is True
