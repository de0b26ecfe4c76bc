from collections import Counter
from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import func, select

from baton.accounts.models import UserRole
from baton.analyst.models import AnalystQuery
from baton.core.database import db
from tests.support.analyst import ask_analyst
from tests.support.api_client import create_user_client
from tests.support.clock import TODAY, parse_local_time
from tests.support.concurrency import run_concurrently
from tests.support.factories import BusinessFactory, UserFactory

QUERIES_URL = "/api/v1/analyst/queries"
NEXT_MIDNIGHT = parse_local_time("00:00", TODAY + timedelta(days=1))


def ask_questions(client, count):
    for index in range(count):
        assert ask_analyst(client, f"question {index}").status_code == 201


def test_staff_cannot_ask(staff_client):
    assert ask_analyst(staff_client, "leads today").status_code == 403


def test_staff_cannot_list_queries(staff_client):
    assert staff_client.get(QUERIES_URL).status_code == 403


@pytest.mark.parametrize("question", ["  ", "a" * 501, "leads\x00"])
def test_invalid_question_is_rejected_and_not_counted(owner_client, question):
    assert ask_analyst(owner_client, question).status_code == 422
    assert owner_client.get(QUERIES_URL).json["remainingQuestionCount"] == 30


def test_answer_has_the_remaining_question_count(owner_client):
    assert ask_analyst(owner_client, "leads today").json["remainingQuestionCount"] == 29


def test_limit_is_exact_under_concurrency(owner_client):
    ask_questions(owner_client, 27)

    responses = run_concurrently(*[partial(ask_analyst, owner_client, "leads today")] * 8)

    assert Counter(response.status_code for response in responses) == {201: 3, 429: 5}


@pytest.mark.parametrize(
    ("instant", "expected_status"),
    [(NEXT_MIDNIGHT - timedelta(seconds=1), 429), (NEXT_MIDNIGHT, 201)],
)
def test_limit_resets_at_local_midnight(owner, owner_client, clock, instant, expected_status):
    ask_questions(owner_client, 30)

    clock.move_to(instant)

    assert ask_analyst(create_user_client(owner), "leads today").status_code == expected_status


def test_history_and_limit_are_per_user(business, owner_client):
    ask_questions(owner_client, 1)
    other_client = create_user_client(UserFactory(business=business, role=UserRole.OWNER))

    history = other_client.get(QUERIES_URL).json

    assert (history["items"], history["remainingQuestionCount"]) == ([], 30)


def test_history_does_not_follow_the_user_to_another_business(owner, owner_client):
    ask_questions(owner_client, 1)

    owner.business = BusinessFactory()

    assert owner_client.get(QUERIES_URL).json["items"] == []


def test_history_lists_the_last_20_questions_newest_first(owner_client):
    ask_questions(owner_client, 22)

    questions = [item["question"] for item in owner_client.get(QUERIES_URL).json["items"]]

    assert questions == [f"question {index}" for index in range(21, 1, -1)]


def test_history_returns_the_answer_as_it_was_given(owner_client):
    result = ask_analyst(owner_client, "leads by channel this week").json

    [item] = owner_client.get(QUERIES_URL).json["items"]

    assert item | {"remainingQuestionCount": 29} == result


def test_questions_beyond_the_history_are_deleted_on_a_later_day(owner, owner_client, clock):
    ask_questions(owner_client, 22)
    clock.move_to(NEXT_MIDNIGHT)

    ask_questions(create_user_client(owner), 1)

    assert db.session.scalar(select(func.count(AnalystQuery.id))) == 20
