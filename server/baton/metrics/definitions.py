from collections.abc import Set
from dataclasses import dataclass

from baton.metrics import dimensions
from baton.metrics.types import Dimension, Metric, MetricUnit

LEAD_DIMENSIONS = {*dimensions.CLIENT_KEYS, *dimensions.TIME_DIMENSIONS}
BOOKING_DIMENSIONS = {*dimensions.BOOKING_KEYS, *dimensions.TIME_DIMENSIONS}
CONVERSATION_DIMENSIONS = {*dimensions.CONVERSATION_KEYS, *dimensions.TIME_DIMENSIONS}
SPEND_DIMENSIONS = {*dimensions.SPEND_KEYS, *dimensions.DATE_DIMENSIONS}

# These have no value for a business whose ad account is not linked.
SPEND_METRICS = {Metric.AD_SPEND, Metric.COST_PER_LEAD}


@dataclass(frozen=True)
class MetricDefinition:
    dimensions: Set[Dimension]
    unit: MetricUnit = MetricUnit.COUNT
    is_lower_better: bool = False


METRIC_DEFINITIONS = {
    Metric.LEAD_COUNT: MetricDefinition(LEAD_DIMENSIONS),
    Metric.LEAD_CONVERSION_RATE: MetricDefinition(LEAD_DIMENSIONS, MetricUnit.RATE),
    Metric.CREATED_BOOKING_COUNT: MetricDefinition(BOOKING_DIMENSIONS),
    Metric.SCHEDULED_BOOKING_COUNT: MetricDefinition(BOOKING_DIMENSIONS),
    Metric.ATTENDED_BOOKING_COUNT: MetricDefinition(BOOKING_DIMENSIONS),
    Metric.NO_SHOW_COUNT: MetricDefinition(BOOKING_DIMENSIONS, is_lower_better=True),
    Metric.NO_SHOW_RATE: MetricDefinition(
        BOOKING_DIMENSIONS, MetricUnit.RATE, is_lower_better=True
    ),
    Metric.CANCELLATION_COUNT: MetricDefinition(BOOKING_DIMENSIONS, is_lower_better=True),
    Metric.CONVERSATION_COUNT: MetricDefinition(CONVERSATION_DIMENSIONS),
    Metric.ESCALATION_COUNT: MetricDefinition(CONVERSATION_DIMENSIONS, is_lower_better=True),
    Metric.AGENT_RESOLUTION_RATE: MetricDefinition(CONVERSATION_DIMENSIONS, MetricUnit.RATE),
    Metric.MEDIAN_RESPONSE_TIME: MetricDefinition(
        CONVERSATION_DIMENSIONS, MetricUnit.SECONDS, is_lower_better=True
    ),
    Metric.AD_SPEND: MetricDefinition(SPEND_DIMENSIONS, MetricUnit.MONEY),
    Metric.COST_PER_LEAD: MetricDefinition(
        SPEND_DIMENSIONS, MetricUnit.MONEY, is_lower_better=True
    ),
}
