from datetime import timedelta

from hypothesis import given, settings
from hypothesis import strategies as st

from baton.accounts.models import UserRole
from baton.channels.models import Channel
from tests.support.analyst import ask_analyst
from tests.support.api_client import create_user_client
from tests.support.clock import NOW
from tests.support.factories import BookingFactory, BusinessFactory, UserFactory
from tests.support.metric_data import create_ad, create_ad_spend, create_lead

PERIOD_PHRASES = {"7d": "in the last 7 days", "30d": "in the last 30 days", "month": "this month"}
TOTAL_PHRASES = {
    "leadCount": "leads",
    "bookingCount": "bookings",
    "adSpend": "ad spend",
    "costPerLead": "cost per lead",
}

periods = st.sampled_from(sorted(PERIOD_PHRASES))
timezones = st.sampled_from(["America/Sao_Paulo", "America/Tijuana", "Pacific/Kiritimati"])
lead_lists = st.lists(
    st.fixed_dictionaries(
        {
            "age_hours": st.integers(0, 35 * 24),
            "channel": st.sampled_from(Channel),
            "ad_id": st.sampled_from([None, "101", "999"]),
            "has_booking": st.booleans(),
        }
    ),
    max_size=10,
)


def create_owner_client(timezone, leads):
    business = BusinessFactory(timezone=timezone)
    create_ad(business, "101", "Summer whitening")
    create_ad_spend(business, "100")
    for lead in leads:
        created_at = NOW - timedelta(hours=lead["age_hours"])
        client = create_lead(business, created_at, lead["channel"], lead["ad_id"])
        if lead["has_booking"]:
            BookingFactory(professional__business=business, client=client, created_at=created_at)
    return create_user_client(UserFactory(business=business, role=UserRole.OWNER))


@settings(max_examples=20)
@given(timezone=timezones, leads=lead_lists, period=periods)
def test_chart_and_sources_sum_to_the_lead_count(timezone, leads, period):
    results = create_owner_client(timezone, leads).get(f"/api/v1/results?period={period}").json

    assert sum(day["leadCount"] for day in results["leadsByDay"]) == results["leadCount"]
    assert sum(source["leadCount"] for source in results["sources"]) == results["leadCount"]


@settings(max_examples=20)
@given(timezone=timezones, leads=lead_lists, period=periods)
def test_analyst_agrees_with_results(timezone, leads, period):
    client = create_owner_client(timezone, leads)
    results = client.get(f"/api/v1/results?period={period}").json

    for field, phrase in TOTAL_PHRASES.items():
        answer = ask_analyst(client, f"{phrase} {PERIOD_PHRASES[period]}").json
        assert answer["figures"][0]["value"] == results[field]
        assert answer["dateRange"] == results["dateRange"]
