import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from sqlalchemy import delete

from baton.analyst.models import AnalystQuery
from baton.analyst.parsing.vocabulary import load_vocabulary
from baton.core.database import db
from baton.core.i18n import Language
from tests.support.api_client import create_user_client
from tests.support.business_rows import create_business_rows

# One phrase of each meaning in each language.
PHRASES = {
    (language, terms): " ".join(phrase)
    for language in Language
    for phrase, terms in load_vocabulary(language).terms_by_phrase.items()
}
SUBJECTS = ["", "leads", "appointments", "no-show rate", "cost per lead", "response time"]
EDGE_WORDS = ["Paula", "Braces", "0", "²", "٣", "9" * 40, "29/2", "1/1/0001", "31/12/9999", "%_{0}"]

words = st.sampled_from(list(PHRASES.values())) | st.sampled_from(EDGE_WORDS)
printable_text = st.text(st.characters(codec="utf-8", exclude_characters="\x00"), max_size=100)
questions = printable_text | st.builds(
    lambda subject, words: " ".join([subject, *words]),
    st.sampled_from(SUBJECTS),
    st.lists(words, max_size=4),
)


@pytest.fixture
def owner_client():
    return create_user_client(create_business_rows()["owner"])


@settings(max_examples=60)
@given(question=questions, follow_up=questions)
def test_any_question_and_follow_up_get_an_answer(owner_client, question, follow_up):
    db.session.execute(delete(AnalystQuery))

    for text in (question, follow_up):
        response = owner_client.post("/api/v1/analyst/queries", json={"question": f"{text}?"})

        assert response.status_code == 201
