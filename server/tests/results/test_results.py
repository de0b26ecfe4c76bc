from datetime import UTC, datetime, timedelta

import pytest

from baton.bookings.models import BookingStatus
from baton.channels.models import Channel
from tests.support.clock import NOW, TODAY
from tests.support.factories import BookingFactory
from tests.support.metric_data import (
    create_ad,
    create_ad_spend,
    create_conversation,
    create_escalated_conversation,
    create_lead,
    create_leads,
)
from tests.support.query_count import count_queries


def get_results(client, period="7d"):
    return client.get("/api/v1/results", query_string={"period": period}).json


def test_staff_cannot_read_results(staff_client):
    assert staff_client.get("/api/v1/results").status_code == 403


def test_unknown_period_is_rejected(owner_client):
    assert get_results(owner_client, "year")["code"] == "validation_error"


@pytest.mark.parametrize(
    ("period", "first_day", "previous_range"),
    [
        ("7d", "2027-02-04", {"from": "2027-01-28", "to": "2027-02-03"}),
        ("30d", "2027-01-12", {"from": "2026-12-13", "to": "2027-01-11"}),
        ("month", "2027-02-01", {"from": "2027-01-01", "to": "2027-01-10"}),
    ],
)
def test_period_sets_the_date_ranges(owner_client, period, first_day, previous_range):
    results = get_results(owner_client, period)

    assert results["dateRange"] == {"from": first_day, "to": "2027-02-10"}
    assert results["previousDateRange"] == previous_range


def test_new_business_has_zeroed_results(owner_client):
    results = get_results(owner_client)

    assert (results["bookingCount"], results["leadCount"]) == (0, 0)
    assert [day["leadCount"] for day in results["leadsByDay"]] == [0] * 7
    assert (results["sources"], results["campaigns"], results["noShowRate"]) == ([], [], None)


def test_cost_per_lead_is_spend_divided_by_ad_leads(business, owner_client):
    create_ad_spend(business, "100")
    create_leads(business, 4, ad_id="101")

    results = get_results(owner_client)

    assert (results["adSpend"], results["costPerLead"]) == (100, 25)


def test_results_name_the_last_imported_day(business, owner_client):
    create_ad_spend(business, "100", day=TODAY - timedelta(days=3))

    assert get_results(owner_client)["lastAdSpendDate"] == "2027-02-07"


def test_spend_is_null_when_the_ad_account_is_not_linked(business, owner_client):
    create_ad(business, "101", "Summer whitening")
    create_ad_spend(business, "100")
    create_lead(business, ad_id="101")
    business.ad_account_linked = False

    results = get_results(owner_client)

    assert (results["adSpend"], results["costPerLead"]) == (None, None)
    assert results["campaigns"][0]["spend"] is None


def test_previous_period_ends_at_the_current_time_of_day(business, owner_client):
    create_lead(business, created_at=NOW - timedelta(days=7, minutes=1))
    create_lead(business, created_at=NOW - timedelta(days=7, minutes=-1))

    assert get_results(owner_client)["previous"]["leadCount"] == 1


def test_chart_counts_a_lead_on_its_local_day(business, owner_client):
    create_lead(business, created_at=datetime(2027, 2, 10, 0, 30, tzinfo=UTC))

    assert get_results(owner_client)["leadsByDay"][-2:] == [
        {"date": "2027-02-09", "leadCount": 1},
        {"date": "2027-02-10", "leadCount": 0},
    ]


def test_sources_are_sorted_by_lead_count(business, owner_client):
    create_ad(business, "101", "Summer whitening")
    create_ad_spend(business, "50")
    create_leads(business, 2, ad_id="101")
    create_leads(business, 3, channel=Channel.INSTAGRAM)
    create_lead(business, ad_id="999")

    assert get_results(owner_client)["sources"] == [
        {"campaign": None, "channel": "instagram", "leadCount": 3, "costPerLead": None},
        {"campaign": "Summer whitening", "channel": None, "leadCount": 2, "costPerLead": 25},
        {"campaign": None, "channel": None, "leadCount": 1, "costPerLead": None},
    ]


def test_campaign_funnel_has_the_cost_of_each_stage(business, owner_client):
    create_ad(business, "101", "Summer whitening")
    create_ad_spend(business, "120")
    attended_lead, booked_lead, _, _ = create_leads(business, 4, ad_id="101")
    BookingFactory(professional__business=business, client=booked_lead)
    BookingFactory.create_batch(
        2, professional__business=business, client=attended_lead, status=BookingStatus.ATTENDED
    )

    assert get_results(owner_client)["campaigns"] == [
        {
            "campaign": "Summer whitening",
            "spend": 120,
            "leads": {"leadCount": 4, "costPerLead": 30},
            "booked": {"leadCount": 2, "costPerLead": 60},
            "attended": {"leadCount": 1, "costPerLead": 120},
        }
    ]


def test_campaign_with_spend_and_no_leads_is_listed(business, owner_client):
    create_ad_spend(business, "80")

    [funnel] = get_results(owner_client)["campaigns"]

    assert (funnel["spend"], funnel["leads"]) == (80, {"leadCount": 0, "costPerLead": None})


def test_results_include_the_service_metrics(business, owner_client):
    BookingFactory(professional__business=business, status=BookingStatus.NO_SHOW)
    create_conversation(business)
    create_escalated_conversation(business, reply_delay_minutes=3)

    results = get_results(owner_client)

    assert results["noShowRate"] == 1
    assert results["agentResolutionRate"] == 0.5
    assert results["medianResponseSeconds"] == 180


def test_query_count_does_not_grow_with_campaigns(business, owner_client):
    create_ad_spend(business, "10")
    expected_count = count_queries(owner_client, "/api/v1/results")
    for ad_id in ["1", "2", "3"]:
        create_ad(business, ad_id, f"Campaign {ad_id}")
        create_lead(business, ad_id=ad_id)

    assert count_queries(owner_client, "/api/v1/results") == expected_count
