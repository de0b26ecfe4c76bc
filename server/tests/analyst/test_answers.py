from datetime import UTC, datetime, timedelta

import pytest

from baton.bookings.models import BookingStatus
from baton.channels.models import Channel
from baton.core.i18n import Language
from tests.support.analyst import ask_analyst, get_figures
from tests.support.clock import NOW, TODAY
from tests.support.factories import BookingFactory, ProfessionalFactory
from tests.support.metric_data import create_ad, create_ad_spend, create_lead, create_leads


def create_no_shows(business, professional_name, count):
    professional = ProfessionalFactory(business=business, name=professional_name)
    for index in range(count):
        start = NOW - timedelta(days=index + 1)
        BookingFactory(professional=professional, status=BookingStatus.NO_SHOW, start=start)


def test_answer_has_the_figure_and_the_date_range(business, owner_client):
    create_leads(business, 3)

    response = ask_analyst(owner_client, "how many leads this week?")

    assert response.json["answer"] == "You got 3 new leads this week."
    assert get_figures(response) == [("This week", 3)]
    assert response.json["dateRange"] == {"from": "2027-02-08", "to": "2027-02-10"}
    assert (response.json["metric"], response.json["groupBy"]) == ("lead_count", None)


def test_yesterday_is_a_day_of_the_business_timezone(business, owner_client):
    create_lead(business, created_at=datetime(2027, 2, 10, 0, 30, tzinfo=UTC))

    assert get_figures(ask_analyst(owner_client, "leads yesterday")) == [("Yesterday", 1)]


def test_partial_week_is_compared_with_the_same_part_of_last_week(business, owner_client):
    create_leads(business, 3)
    create_lead(business, created_at=NOW - timedelta(days=7, minutes=1))
    create_lead(business, created_at=NOW - timedelta(days=6))

    response = ask_analyst(owner_client, "leads this week vs last week")

    assert response.json["answer"].endswith("That is 2 more than by this time last week.")
    assert get_figures(response) == [("This week", 3), ("Last week", 1)]


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("quantos leads hoje?", "Você recebeu 1 novo lead hoje."),
        ("cuantos leads hoy?", "Recibiste 1 nuevo lead hoy."),
    ],
)
def test_answer_is_in_the_language_of_the_question(business, owner_client, question, expected):
    create_lead(business)

    assert ask_analyst(owner_client, question).json["answer"] == expected


def test_language_neutral_question_is_answered_in_the_language_of_the_user(owner, owner_client):
    owner.language = Language.SPANISH

    assert ask_analyst(owner_client, "leads").json["answer"].startswith("Recibiste")


def test_ranking_names_the_first_group(business, owner_client):
    create_no_shows(business, "Dr. Paula", 1)
    create_no_shows(business, "Dr. Ivan", 2)

    response = ask_analyst(owner_client, "who had the most no-shows?")

    assert response.json["answer"].startswith("Dr. Ivan, with 2 no-shows.")
    assert get_figures(response) == [("Dr. Ivan", 2), ("Dr. Paula", 1)]


def test_lowest_ranking_includes_a_group_without_rows(business, owner_client):
    create_no_shows(business, "Dr. Paula", 0)
    create_no_shows(business, "Dr. Ivan", 2)

    assert (
        ask_analyst(owner_client, "who had the fewest no-shows?").json["highlight"] == "Dr. Paula"
    )


def test_ranking_reports_a_tie(business, owner_client):
    create_no_shows(business, "Dr. Paula", 1)
    create_no_shows(business, "Dr. Ivan", 1)

    response = ask_analyst(owner_client, "who had the most no-shows?")

    assert response.json["answer"].startswith("Dr. Ivan and Dr. Paula are tied")


def test_best_cost_per_lead_is_the_lowest(business, owner_client):
    for ad_id, campaign, spend in [("1", "Braces", "90"), ("2", "Implants", "20")]:
        create_ad(business, ad_id, campaign)
        create_ad_spend(business, spend, campaign)
        create_lead(business, ad_id=ad_id)

    response = ask_analyst(owner_client, "which campaign has the best cost per lead?")

    assert response.json["answer"].startswith("Implants, with R$20.00 per lead.")


def test_answer_names_its_filter(business, owner_client):
    create_no_shows(business, "Dr. Paula", 1)
    create_no_shows(business, "Dr. Ivan", 2)

    response = ask_analyst(owner_client, "Paula's no-shows")

    assert response.json["answer"] == "You had 1 no-show in the last 30 days (Dr. Paula)."


def test_name_that_is_also_a_month_gets_no_figure(business, owner_client):
    ProfessionalFactory(business=business, name="Dr. Julio Vega")

    answer = ask_analyst(owner_client, "inasistencias de Julio").json["answer"]

    assert answer.startswith("“Julio” puede ser un profesional o un mes.")


def test_title_makes_a_month_name_a_professional(business, owner_client):
    create_no_shows(business, "Dr. Julio Vega", 1)

    answer = ask_analyst(owner_client, "inasistencias del dr julio").json["answer"]

    assert answer.endswith("(Dr. Julio Vega).")


def test_professional_of_another_business_is_not_understood(owner_client):
    ProfessionalFactory(name="Dr. Quintana")

    assert ask_analyst(owner_client, "no-shows for Quintana").json["metric"] is None


def test_share_is_relative_to_the_unfiltered_total(business, owner_client):
    create_lead(business, channel=Channel.INSTAGRAM)
    create_leads(business, 3)

    response = ask_analyst(owner_client, "what share of leads came from Instagram?")

    assert response.json["answer"].endswith("Out of 4 new leads, the share is 25%.")


def test_ratio_shows_its_numerator_and_denominator(business, owner_client):
    create_ad_spend(business, "100")
    create_leads(business, 4, ad_id="101")

    response = ask_analyst(owner_client, "cost per lead today")

    assert get_figures(response) == [("Today", 25), ("Ad spend", 100), ("Leads from ads", 4)]


def test_follow_up_keeps_the_metric_and_the_filter(business, owner_client):
    create_lead(business, created_at=NOW - timedelta(days=20), channel=Channel.INSTAGRAM)
    ask_analyst(owner_client, "Instagram leads this week")

    response = ask_analyst(owner_client, "and last month?")

    assert response.json["answer"] == "You got 1 new lead last month (Instagram)."


def test_follow_up_of_a_refused_question_gets_no_figure(owner_client):
    ask_analyst(owner_client, "leads this month")
    ask_analyst(owner_client, "revenue this month")

    assert ask_analyst(owner_client, "and last month?").json["metric"] is None


def test_spend_answer_names_the_last_imported_day(business, owner_client):
    create_ad_spend(business, "100", day=TODAY - timedelta(days=5))

    response = ask_analyst(owner_client, "ad spend this month")

    assert response.json["answer"].endswith("Ad spend is imported only through Feb 5, 2027.")


def test_money_has_the_separators_of_the_business_country(business, owner_client):
    business.country, business.currency = "MX", "MXN"
    create_ad_spend(business, "1250.50")

    response = ask_analyst(owner_client, "¿cuánto gasté hoy?")

    assert response.json["figures"][0]["formattedValue"] == "$1,250.50"


def test_answer_discloses_a_corrected_typo(owner_client):
    response = ask_analyst(owner_client, "laeds today")

    assert response.json["answer"].endswith("I read “laeds” as “leads”.")


def test_out_of_scope_question_gets_the_fixed_sentence(owner_client):
    answer = ask_analyst(owner_client, "who painted the Mona Lisa?").json

    assert answer["answer"] == "I can only answer about your business data."
    assert (answer["metric"], answer["figures"], answer["dateRange"]) == (None, [], None)


def test_partly_understood_question_quotes_the_other_part(owner_client):
    answer = ask_analyst(owner_client, "how many leads from Curitiba?").json

    assert answer["answer"].startswith("I didn’t understand “Curitiba”")
    assert answer["figures"] == []


def test_question_without_data_offers_other_topics(owner_client):
    answer = ask_analyst(owner_client, "revenue this month").json["answer"]

    assert answer.startswith("I have no data on “revenue”. I can answer about leads")


def test_spend_question_says_that_the_ad_account_is_not_connected(owner_client):
    assert "not connected" in ask_analyst(owner_client, "ad spend").json["answer"]


def test_summary_omits_spend_when_the_ad_account_is_not_connected(owner_client):
    response = ask_analyst(owner_client, "how are we doing?")

    assert response.json["metric"] == "business_summary"
    assert "Ad spend" not in dict(get_figures(response))
