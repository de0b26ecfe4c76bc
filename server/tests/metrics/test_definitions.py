import pytest

from baton.metrics.definitions import METRIC_DEFINITIONS
from baton.metrics.periods import Period
from baton.metrics.queries import measure_groups
from baton.metrics.types import Metric
from tests.support.clock import TODAY


@pytest.mark.parametrize("metric", Metric)
def test_metric_supports_each_dimension_that_it_declares(business, metric):
    for dimension in METRIC_DEFINITIONS[metric].dimensions:
        filters = {dimension: ("1",)}

        assert measure_groups(business, metric, Period(TODAY, TODAY), dimension, filters) == {}
