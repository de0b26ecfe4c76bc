from pydantic import TypeAdapter
from sqlalchemy import delete

from baton.accounts.models import User
from baton.accounts.queries import get_user_business
from baton.analyst import queries
from baton.analyst.answers.answer_builder import build_answer, build_refusal
from baton.analyst.answers.formatter import AnswerFormatter
from baton.analyst.errors import QuestionLimitReachedError
from baton.analyst.models import AnalystQuery
from baton.analyst.parsing.question_parser import QuestionContext, parse_question
from baton.analyst.parsing.translation import translate_question
from baton.analyst.schemas import AnalystAnswer
from baton.analyst.types import MetricQuery, UnanswerableQuestionError
from baton.core.clock import get_current_date, get_current_time, get_day_start
from baton.core.database import db

METRIC_QUERY_ADAPTER: TypeAdapter[MetricQuery | None] = TypeAdapter(MetricQuery | None)
MONTH_FIRST_COUNTRIES = {"US", "PR", "PH"}


def ask_question(user: User, question: str) -> AnalystQuery:
    # The row lock serializes the user's concurrent questions, which keeps the limit exact.
    db.session.refresh(user, ["id"], with_for_update={"key_share": True})
    if queries.count_remaining_questions(user) == 0:
        raise QuestionLimitReachedError(queries.DAILY_QUESTION_LIMIT)

    answer, metric_query = _answer_question(user, question)
    analyst_query = AnalystQuery(
        business_id=user.business_id,
        user_id=user.id,
        question=question,
        answer=answer.model_dump(mode="json", by_alias=False),
        metric_query=METRIC_QUERY_ADAPTER.dump_python(metric_query, mode="json"),
    )
    db.session.add(analyst_query)
    _delete_expired_queries(user)
    return analyst_query


def _answer_question(user: User, question: str) -> tuple[AnalystAnswer, MetricQuery | None]:
    business = get_user_business(user)
    local_now = get_current_time().astimezone(business.zone_info)
    entities = queries.get_named_entities(business)
    translation = translate_question(question, entities, user.language)
    formatter = AnswerFormatter(business, translation.language, local_now, entities)
    context = QuestionContext(
        local_now=local_now,
        date_order="MDY" if business.country in MONTH_FIRST_COUNTRIES else "DMY",
        first_activity_day=queries.get_first_activity_day(business),
        previous_query=_get_previous_query(user),
    )
    try:
        metric_query = parse_question(translation, context)
        return build_answer(metric_query, translation.corrections, formatter), metric_query
    except UnanswerableQuestionError as error:
        return build_refusal(error, formatter), None


def _get_previous_query(user: User) -> MetricQuery | None:
    """Return `None` after a refusal, whose follow-up is about the refused subject."""
    previous = db.session.scalar(queries.select_history(user).limit(1))
    return METRIC_QUERY_ADAPTER.validate_python(previous.metric_query) if previous else None


def _delete_expired_queries(user: User) -> None:
    """Keep the history, and today's other questions because the limit counts them."""
    timezone = get_user_business(user).zone_info
    db.session.execute(
        delete(AnalystQuery).where(
            AnalystQuery.user_id == user.id,
            AnalystQuery.created_at < get_day_start(get_current_date(timezone), timezone),
            AnalystQuery.id.not_in(queries.select_history(user).with_only_columns(AnalystQuery.id)),
        )
    )
