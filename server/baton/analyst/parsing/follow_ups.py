"""Completes a follow-up ("and last month?") from the previous question."""

from dataclasses import replace

from baton.analyst.types import MetricQuery
from baton.metrics.definitions import METRIC_DEFINITIONS


def inherit_dimensions(query: MetricQuery, previous: MetricQuery) -> MetricQuery:
    """Keep the filters of `previous` that still apply, and its grouping for the same metrics."""
    inherited_filters = {
        dimension: keys
        for dimension, keys in previous.filters.items()
        if dimension is not query.group_by
        and dimension in METRIC_DEFINITIONS[query.metrics[0]].dimensions
    }
    query = replace(query, filters=inherited_filters | query.filters)
    is_group_selected = previous.group_by and len(query.filters.get(previous.group_by, ())) == 1
    if query.metrics != previous.metrics or query.group_by or is_group_selected:
        return query
    return replace(
        query,
        group_by=previous.group_by,
        ranking=query.ranking or previous.ranking,
        group_limit=query.group_limit or previous.group_limit,
    )
