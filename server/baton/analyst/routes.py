from apiflask import APIBlueprint

from baton.accounts.authentication import get_current_user, staff_auth
from baton.accounts.models import UserRole
from baton.analyst import actions, queries
from baton.analyst.models import AnalystQuery
from baton.analyst.schemas import (
    AnalystHistory,
    AnalystQueryResult,
    AnalystQuerySchema,
    AnalystQuestion,
)

blueprint = APIBlueprint("analyst", __name__)


def serialize_query(row: AnalystQuery) -> AnalystQuerySchema:
    return AnalystQuerySchema.model_validate(
        {**row.answer, "id": row.id, "question": row.question, "asked_at": row.created_at}
    )


@blueprint.post("/analyst/queries")
@blueprint.auth_required(staff_auth, roles=[UserRole.OWNER])
@blueprint.input(AnalystQuestion, arg_name="body")
@blueprint.output(AnalystQueryResult, status_code=201)
@blueprint.doc(operation_id="askAnalyst", responses=[403, 429])
def ask_analyst(body: AnalystQuestion) -> AnalystQueryResult:
    user = get_current_user()
    analyst_query = serialize_query(actions.ask_question(user, body.question))
    return AnalystQueryResult(
        **dict(analyst_query), remaining_question_count=queries.count_remaining_questions(user)
    )


@blueprint.get("/analyst/queries")
@blueprint.auth_required(staff_auth, roles=[UserRole.OWNER])
@blueprint.output(AnalystHistory)
@blueprint.doc(operation_id="listAnalystQueries", responses=[403])
def list_analyst_queries() -> AnalystHistory:
    user = get_current_user()
    return AnalystHistory(
        items=[serialize_query(row) for row in queries.get_history(user)],
        remaining_question_count=queries.count_remaining_questions(user),
    )
