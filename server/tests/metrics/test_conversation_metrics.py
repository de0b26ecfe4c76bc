from datetime import timedelta

import pytest

from baton.conversations.models import ConversationEventKind
from baton.messages.models import DeliveryState, MessageSender
from baton.metrics.periods import Period
from baton.metrics.queries import count_metric, measure_groups, measure_metric
from baton.metrics.types import Dimension, Metric
from tests.support.clock import NOW, TODAY, parse_local_time
from tests.support.factories import ConversationEventFactory, MessageFactory
from tests.support.metric_data import create_conversation, create_escalated_conversation

YESTERDAY = TODAY - timedelta(days=1)
TODAY_PERIOD = Period(TODAY, TODAY)
LATE_YESTERDAY = parse_local_time("23:30", YESTERDAY)


def test_conversation_count_counts_a_conversation_once(business):
    MessageFactory(conversation=create_conversation(business))

    assert count_metric(business, Metric.CONVERSATION_COUNT, TODAY_PERIOD) == 1


def test_conversation_count_requires_a_client_message_in_the_period(business):
    conversation = create_conversation(business, sent_at=LATE_YESTERDAY)
    MessageFactory(conversation=conversation, sender=MessageSender.AGENT)

    assert count_metric(business, Metric.CONVERSATION_COUNT, TODAY_PERIOD) == 0


def test_escalation_count_counts_each_escalation_of_the_period(business):
    conversation = create_escalated_conversation(business)
    ConversationEventFactory(conversation=conversation, kind=ConversationEventKind.TAKEN_OVER)
    ConversationEventFactory(conversation=conversation, kind=ConversationEventKind.ESCALATED)
    create_escalated_conversation(business, escalated_at=LATE_YESTERDAY)

    assert count_metric(business, Metric.ESCALATION_COUNT, TODAY_PERIOD) == 2


def test_agent_resolution_rate_excludes_escalations_and_take_overs(business):
    create_conversation(business)
    create_conversation(business)
    create_escalated_conversation(business)
    ConversationEventFactory(
        conversation=create_conversation(business), kind=ConversationEventKind.TAKEN_OVER
    )

    assert measure_metric(business, Metric.AGENT_RESOLUTION_RATE, TODAY_PERIOD).value == 0.5


def test_agent_resolution_rate_ignores_an_escalation_before_the_period(business):
    MessageFactory(conversation=create_escalated_conversation(business, LATE_YESTERDAY))

    assert measure_metric(business, Metric.AGENT_RESOLUTION_RATE, TODAY_PERIOD).value == 1


def test_agent_resolution_rate_of_a_day_ignores_escalations_of_other_days(business):
    MessageFactory(conversation=create_escalated_conversation(business, LATE_YESTERDAY))

    groups = measure_groups(
        business, Metric.AGENT_RESOLUTION_RATE, Period(YESTERDAY, TODAY), Dimension.DAY
    )

    assert {day: rate.value for day, rate in groups.items()} == {"2027-02-09": 0, "2027-02-10": 1}


def test_median_response_time_covers_answered_escalations(business):
    for reply_delay_minutes in [1, 4, 60, None]:
        create_escalated_conversation(business, reply_delay_minutes=reply_delay_minutes)

    measurement = measure_metric(business, Metric.MEDIAN_RESPONSE_TIME, TODAY_PERIOD)

    assert (measurement.value, measurement.denominator) == (240, 3)


@pytest.mark.parametrize(
    "values",
    [
        {"sender": MessageSender.AGENT},
        {"sender": MessageSender.STAFF, "delivery_state": DeliveryState.FAILED},
        {"sender": MessageSender.STAFF, "is_automated": True},
        {"sender": MessageSender.STAFF, "sent_at": NOW - timedelta(minutes=1)},
    ],
)
def test_median_response_time_ignores_messages_that_are_not_replies(business, values):
    conversation = create_escalated_conversation(business, reply_delay_minutes=5)
    MessageFactory(conversation=conversation, **values)

    assert measure_metric(business, Metric.MEDIAN_RESPONSE_TIME, TODAY_PERIOD).value == 300


def test_median_response_time_has_no_value_without_replies(business):
    create_escalated_conversation(business)

    assert measure_metric(business, Metric.MEDIAN_RESPONSE_TIME, TODAY_PERIOD).value is None
