"""The groups that belong in a breakdown even when they have no rows."""

from datetime import date

from sqlalchemy import select

from baton.analyst.types import MetricQuery
from baton.businesses.models import Business
from baton.core.database import db
from baton.metrics.definitions import METRIC_DEFINITIONS
from baton.metrics.periods import CalendarUnit, get_calendar_period
from baton.metrics.queries import measure_groups
from baton.metrics.types import Dimension, Metric
from baton.professionals.models import Professional, Service, WorkInterval


def list_expected_keys(business: Business, query: MetricQuery, dimension: Dimension) -> list[str]:
    if dimension in query.filters and dimension is not Dimension.HOUR:
        return list(query.filters[dimension])
    match dimension:
        case Dimension.CHANNEL:
            return [channel.value for channel in business.channels]
        case Dimension.CAMPAIGN:
            return [
                key
                for key in measure_groups(business, Metric.AD_SPEND, query.period, dimension)
                if key
            ]
        case Dimension.PROFESSIONAL:
            statement = select(Professional.id).filter_by(business_id=business.id, active=True)
            return [str(professional_id) for professional_id in db.session.scalars(statement)]
        case Dimension.SERVICE:
            return list(db.session.scalars(select(Service.name).filter_by(business_id=business.id)))
        case Dimension.WEEKDAY:
            return [str(day.isoweekday()) for day in _list_eligible_days(business, query)]
        case Dimension.DAY | Dimension.WEEK | Dimension.MONTH:
            return [
                get_calendar_period(day, CalendarUnit(dimension)).first_day.isoformat()
                for day in _list_eligible_days(business, query)
            ]
    return []


def _list_eligible_days(business: Business, query: MetricQuery) -> list[date]:
    """For bookings, omit the days on which nobody works: they are not "the quietest day"."""
    weekdays = set(map(int, query.filters.get(Dimension.WEEKDAY, ()))) or set(range(1, 8))
    if Dimension.PROFESSIONAL in METRIC_DEFINITIONS[query.metrics[0]].dimensions:
        weekdays &= set(
            db.session.scalars(
                select(WorkInterval.weekday)
                .join(Professional)
                .filter_by(business_id=business.id, active=True)
            )
        )
    return [day for day in query.period.list_days() if day.isoweekday() in weekdays]
