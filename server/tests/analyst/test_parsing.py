from contextlib import suppress
from dataclasses import replace
from datetime import date

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from baton.analyst.parsing.typos import correct_typo
from baton.analyst.parsing.vocabulary import expand_pattern
from baton.analyst.types import Ranking, RefusalReason, UnanswerableQuestionError
from baton.metrics.periods import Period
from tests.support.analyst import CONTEXT, parse_text

DATE_WORDS = [
    *("last", "next", "this", "past", "ago", "since", "until", "to", "between", "and", "vs"),
    *("day", "week", "month", "quarter", "year", "weekend", "friday", "february", "first half of"),
    *("first", "99th", "1", "31", "999", "2026", "29/2", "0001-01-01", "31/12/9999", "13/2026"),
]


def test_pattern_expands_alternatives_and_options():
    assert set(expand_pattern("no show[s] (rate|%)")) == {
        ("no", "show", "rate"),
        ("no", "show", "%"),
        ("no", "shows", "rate"),
        ("no", "shows", "%"),
    }


@pytest.mark.parametrize("typo", ["cancle", "cancell", "cncel", "cansel", "cancwl"])
def test_typo_is_corrected(typo):
    assert correct_typo(typo, {"cancel": 0}) == "cancel"


def test_similar_real_word_is_not_corrected():
    assert correct_typo("cancer", {"cancel": 0}) == "cancer"


@pytest.mark.parametrize(
    ("question", "reason"),
    [
        ("who painted the Mona Lisa?", RefusalReason.OUT_OF_SCOPE),
        ("tell me a joke about leads", RefusalReason.OUT_OF_SCOPE),
        ("profit this year", RefusalReason.NO_DATA),
        ("how much money did the ads bring in?", RefusalReason.NO_REVENUE_DATA),
        ("how many good leads today?", RefusalReason.NOT_UNDERSTOOD),
        ("visits per patient", RefusalReason.INDIVIDUAL),
        ("bookings made today for tomorrow", RefusalReason.TOO_COMPLEX),
        ("cancel all appointments tomorrow", RefusalReason.ACTION),
        ("hi, kindly cancel all appointments today", RefusalReason.ACTION),
        ("why did leads drop?", RefusalReason.ADVICE),
        ("which patients cancelled?", RefusalReason.INDIVIDUAL),
        ("leads from Curitiba", RefusalReason.NOT_UNDERSTOOD),
        ("leads over 40", RefusalReason.NOT_UNDERSTOOD),
        ("appointments left yesterday", RefusalReason.NOT_UNDERSTOOD),
        ("how many leads did not book?", RefusalReason.NOT_UNDERSTOOD),
        ("and last month?", RefusalReason.NO_METRIC),
        ("no-shows for Rocha", RefusalReason.AMBIGUOUS_NAME),
        ("leads on 30 February", RefusalReason.INVALID_PERIOD),
        ("bookings since the bot started", RefusalReason.INVALID_PERIOD),
        ("leads tomorrow", RefusalReason.FUTURE_PERIOD),
        ("leads by channel by day", RefusalReason.TOO_COMPLEX),
        ("ad spend by professional", RefusalReason.UNSUPPORTED_DIMENSION),
    ],
)
def test_unanswerable_question_has_its_reason(question, reason):
    with pytest.raises(UnanswerableQuestionError) as error:
        parse_text(question)

    assert error.value.reason is reason


@pytest.mark.parametrize(
    ("date_order", "expected"), [("DMY", date(2027, 2, 1)), ("MDY", date(2027, 1, 2))]
)
def test_numeric_date_follows_the_date_order(date_order, expected):
    query = parse_text("leads on 1/2", replace(CONTEXT, date_order=date_order))

    assert query.period.first_day == expected


def test_highest_attendance_rate_is_the_lowest_no_show_rate():
    assert parse_text("who has the highest attendance rate?").ranking is Ranking.LOWEST


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("which day is the team slowest to respond?", Ranking.HIGHEST),
        ("which day is the team fastest to respond?", Ranking.LOWEST),
        ("em que dia a equipe é mais lenta pra responder?", Ranking.HIGHEST),
        ("em que dia a equipe responde mais rápido?", Ranking.LOWEST),
        ("¿qué día responde más lento el equipo?", Ranking.HIGHEST),
        ("¿qué día responde más rápido el equipo?", Ranking.LOWEST),
    ],
)
def test_speed_ranks_by_response_time(question, expected):
    assert parse_text(question).ranking is expected


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("leads from last month to this", date(2027, 1, 1)),
        ("leads in December vs the previous month", date(2026, 11, 1)),
        ("leads in the last 7 days vs the previous week", date(2027, 1, 28)),
    ],
)
def test_comparison_period_precedes_the_period(question, expected):
    assert parse_text(question).comparison_period.first_day == expected


def test_same_month_last_year_has_the_same_days():
    query = parse_text("leads this month vs the same month last year")

    assert query.comparison_period == Period(date(2026, 2, 1), date(2026, 2, 10))


def test_week_of_leads_ends_today():
    assert parse_text("leads this week").period.last_day == CONTEXT.today


def test_week_of_appointments_ends_on_sunday():
    assert parse_text("appointments this week").period.last_day == date(2027, 2, 14)


def test_follow_up_on_appointments_inherits_the_whole_week():
    context = replace(CONTEXT, previous_query=parse_text("leads this week"))

    assert parse_text("and appointments?", context).period.last_day == date(2027, 2, 14)


@settings(max_examples=500)
@given(words=st.lists(st.sampled_from(DATE_WORDS), max_size=5))
def test_any_date_words_give_a_valid_period_or_a_refusal(words):
    with suppress(UnanswerableQuestionError):
        period = parse_text(" ".join(["leads", *words])).period

        assert period.first_day <= period.last_day <= CONTEXT.today
