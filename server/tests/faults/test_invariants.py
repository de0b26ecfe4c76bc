"""The checks of `npm run faults` detect each kind of violation."""

import pytest

from baton.messages.models import DeliveryState, FailureReason, Message
from faults.invariants import check_deliveries, check_thread

ACCEPTED_TEXTS = ["first", "second"]
with_each_violation = pytest.mark.parametrize(
    "texts",
    [["first"], ["first", "second", "second"], ["second", "first"]],
    ids=["lost", "duplicated", "reordered"],
)


def build_messages(texts, delivery_state=DeliveryState.SENT, **fields):
    return [Message(text=text, delivery_state=delivery_state, **fields) for text in texts]


@with_each_violation
def test_wrong_thread_is_a_violation(texts):
    assert list(check_thread(ACCEPTED_TEXTS, build_messages(texts)))


@with_each_violation
def test_wrong_delivery_is_a_violation(texts):
    assert list(check_deliveries(build_messages(ACCEPTED_TEXTS), texts))


def test_pending_message_is_a_violation():
    assert list(check_deliveries(build_messages(["first"], DeliveryState.PENDING), []))


@pytest.mark.parametrize(
    ("failure_reason", "expected_violation_count"),
    [(FailureReason.OUTCOME_UNKNOWN, 0), (FailureReason.CHANNEL_UNAVAILABLE, 1)],
)
def test_only_an_unknown_outcome_may_have_arrived(failure_reason, expected_violation_count):
    messages = build_messages(["first"], DeliveryState.FAILED, failure_reason=failure_reason)

    assert len(list(check_deliveries(messages, ["first"]))) == expected_violation_count
