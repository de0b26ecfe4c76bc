from datetime import UTC, date, datetime, time, timedelta
from decimal import Decimal

import pytest

from baton.bookings.models import BookingStatus
from baton.channels.models import Channel
from baton.metrics.periods import Interval, Period
from baton.metrics.queries import count_metric, measure_groups, measure_metric
from baton.metrics.types import Dimension, Metric
from tests.support.clock import NOW, TODAY, parse_local_time
from tests.support.factories import BookingFactory, BusinessFactory, ClientFactory
from tests.support.metric_data import create_ad, create_ad_spend, create_lead, create_leads

TODAY_PERIOD = Period(TODAY, TODAY)


def get_group_values(business, metric, group_by):
    groups = measure_groups(business, metric, TODAY_PERIOD, group_by)
    return {key: measurement.value for key, measurement in groups.items()}


def test_lead_count_excludes_clients_created_by_staff(business):
    create_leads(business, 2)
    ClientFactory(business=business)

    assert count_metric(business, Metric.LEAD_COUNT, TODAY_PERIOD) == 2


def test_lead_count_excludes_other_businesses(business):
    create_lead(BusinessFactory())

    assert count_metric(business, Metric.LEAD_COUNT, TODAY_PERIOD) == 0


@pytest.mark.parametrize(("day", "expected"), [(date(2027, 2, 16), 1), (date(2027, 2, 17), 0)])
def test_lead_count_uses_the_day_of_the_business_timezone(business, day, expected):
    create_lead(business, created_at=datetime(2027, 2, 17, 0, 30, tzinfo=UTC))

    assert count_metric(business, Metric.LEAD_COUNT, Period(day, day)) == expected


def test_lead_count_includes_only_the_first_midnight(business):
    create_lead(business, created_at=parse_local_time("00:00"))
    create_lead(business, created_at=parse_local_time("00:00", TODAY + timedelta(days=1)))

    assert count_metric(business, Metric.LEAD_COUNT, TODAY_PERIOD) == 1


def test_lead_count_accepts_an_interval(business):
    create_lead(business, created_at=parse_local_time("06:00"))
    create_lead(business, created_at=parse_local_time("07:30"))

    assert count_metric(business, Metric.LEAD_COUNT, Interval(parse_local_time("07:00"), NOW)) == 1


def test_source_is_the_campaign_or_else_the_channel(business):
    create_ad(business, "101", "Summer whitening")
    create_leads(business, 2, ad_id="101")
    create_lead(business, ad_id="999")
    create_lead(business, channel=Channel.INSTAGRAM)

    assert get_group_values(business, Metric.LEAD_COUNT, Dimension.SOURCE) == {
        "ad:Summer whitening": 2,
        "ad:": 1,
        "channel:instagram": 1,
    }


@pytest.mark.parametrize(
    ("dimension", "expected_key"),
    [
        (Dimension.HOUR, "23"),
        (Dimension.WEEKDAY, "3"),
        (Dimension.DAY, "2027-02-10"),
        (Dimension.WEEK, "2027-02-08"),
        (Dimension.MONTH, "2027-02-01"),
    ],
)
def test_time_groups_use_local_time(business, dimension, expected_key):
    create_lead(business, created_at=parse_local_time("23:30"))

    assert get_group_values(business, Metric.LEAD_COUNT, dimension) == {expected_key: 1}


def test_lead_conversion_rate_counts_each_lead_with_an_active_booking_once(business):
    booked_lead, cancelled_lead, _, _ = create_leads(business, 4)
    BookingFactory.create_batch(2, professional__business=business, client=booked_lead)
    BookingFactory(
        professional__business=business, client=cancelled_lead, status=BookingStatus.CANCELLED
    )

    assert measure_metric(business, Metric.LEAD_CONVERSION_RATE, TODAY_PERIOD).value == 0.25


def test_ad_spend_sums_the_days_of_the_period(business):
    create_ad_spend(business, "10.10")
    create_ad_spend(business, "20.20", campaign="First check-up")
    create_ad_spend(business, "99", day=TODAY - timedelta(days=1))
    create_ad_spend(business, "99", day=TODAY + timedelta(days=1))

    assert measure_metric(business, Metric.AD_SPEND, TODAY_PERIOD).value == Decimal("30.30")


def test_cost_per_lead_divides_by_ad_leads_only(business):
    create_ad_spend(business, "100")
    create_leads(business, 4, ad_id="101")
    create_lead(business)

    assert measure_metric(business, Metric.COST_PER_LEAD, TODAY_PERIOD).value == 25


def test_cost_per_lead_has_no_value_without_ad_leads(business):
    create_ad_spend(business, "100")

    assert measure_metric(business, Metric.COST_PER_LEAD, TODAY_PERIOD).value is None


def test_cost_per_lead_covers_whole_days(business):
    create_ad_spend(business, "100")
    create_lead(business, created_at=parse_local_time("07:00"), ad_id="101")
    create_lead(business, created_at=parse_local_time("20:00"), ad_id="101")
    period = Period(TODAY, TODAY, cutoff_time=time(8))

    assert measure_metric(business, Metric.COST_PER_LEAD, period).value == 50


def test_cost_per_lead_omits_campaigns_without_spend(business):
    create_ad(business, "101", "Summer whitening")
    create_ad_spend(business, "60")
    create_leads(business, 2, ad_id="101")
    create_lead(business, ad_id="999")

    assert get_group_values(business, Metric.COST_PER_LEAD, Dimension.CAMPAIGN) == {
        "Summer whitening": 30
    }
