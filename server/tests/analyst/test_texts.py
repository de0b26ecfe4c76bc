import pytest

from baton.analyst.answers.answer_builder import build_answer, build_refusal
from baton.analyst.answers.formatter import TEXTS, AnswerFormatter
from baton.analyst.types import MetricQuery, Ranking, RefusalReason, UnanswerableQuestionError
from baton.bookings.models import BookingStatus
from baton.core.i18n import Language
from baton.metrics.definitions import METRIC_DEFINITIONS
from baton.metrics.periods import Period
from baton.metrics.types import Dimension, Metric
from tests.support.analyst import ask_analyst
from tests.support.clock import NOW, TIMEZONE, TODAY
from tests.support.factories import BookingFactory
from tests.support.metric_data import create_ad_spend, create_escalated_conversation, create_lead


def build_formatter(business, language):
    return AnswerFormatter(business, language, NOW.astimezone(TIMEZONE), entities=[])


@pytest.mark.parametrize("language", Language)
def test_language_has_the_same_keys_as_english(language):
    assert TEXTS.templates[language].keys() == TEXTS.templates[Language.ENGLISH].keys()


@pytest.mark.parametrize("metric", Metric)
def test_every_breakdown_has_figures(business, metric):
    create_lead(business, ad_id="101")
    create_ad_spend(business, "10")
    create_escalated_conversation(business, reply_delay_minutes=90)
    for status in BookingStatus:
        BookingFactory(professional__business=business, status=status)

    for dimension in [None, *METRIC_DEFINITIONS[metric].dimensions]:
        query = MetricQuery(
            (metric,), Period(TODAY, TODAY), group_by=dimension, ranking=Ranking.BEST
        )
        assert build_answer(query, {}, build_formatter(business, Language.PORTUGUESE)).figures


@pytest.mark.parametrize("reason", RefusalReason)
def test_every_refusal_has_a_text(business, reason):
    error = UnanswerableQuestionError(reason, Dimension.CHANNEL)

    assert build_refusal(error, build_formatter(business, Language.SPANISH)).answer


@pytest.mark.parametrize("language", Language)
def test_every_suggested_question_is_understood(owner_client, language):
    texts = TEXTS.templates[language]
    questions = [text for key, text in texts.items() if key.endswith(("_follow_up", "_example"))]
    ask_analyst(owner_client, "no-shows")

    answers = [ask_analyst(owner_client, question).json for question in questions]

    assert [answer["question"] for answer in answers if answer["metric"] is None] == []
