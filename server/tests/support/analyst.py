"""Parses questions for a business with fixed names, without a database."""

from datetime import date

from baton.analyst.parsing.names import NamedEntity
from baton.analyst.parsing.question_parser import QuestionContext, parse_question
from baton.analyst.parsing.terms import Concept
from baton.analyst.parsing.translation import translate_question
from baton.core.i18n import Language
from tests.support.clock import NOW, TIMEZONE

CONTEXT = QuestionContext(
    NOW.astimezone(TIMEZONE), date_order="DMY", first_activity_day=date(2025, 3, 1)
)
SERVICES = ["Cleaning", "Whitening", "Limpeza", "Avaliação", "Ortodoncia", "Botox"]
CAMPAIGNS = ["Summer whitening", "First check-up", "Clareamento de verão", "Sonrisa perfecta"]
ENTITIES = [
    NamedEntity(Concept.PROFESSIONAL, "paula", "Dr. Paula Mendes"),
    NamedEntity(Concept.PROFESSIONAL, "ivan", "Dr. Ivan Rocha"),
    NamedEntity(Concept.PROFESSIONAL, "bia", "Bia Rocha"),
    *(NamedEntity(Concept.SERVICE, name, name) for name in SERVICES),
    *(NamedEntity(Concept.CAMPAIGN, name, name) for name in CAMPAIGNS),
]


def parse_text(question, context=CONTEXT):
    return parse_question(translate_question(question, ENTITIES, Language.ENGLISH), context)


def ask_analyst(client, question):
    return client.post("/api/v1/analyst/queries", json={"question": question})


def get_figures(response):
    return [(figure["label"], figure["value"]) for figure in response.json["figures"]]
