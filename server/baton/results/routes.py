from apiflask import APIBlueprint

from baton.accounts.authentication import get_current_business, staff_auth
from baton.accounts.models import UserRole
from baton.results import queries
from baton.results.schemas import ResultsQuery, ResultsSchema

blueprint = APIBlueprint("results", __name__)


@blueprint.get("/results")
@blueprint.auth_required(staff_auth, roles=[UserRole.OWNER])
@blueprint.input(ResultsQuery, location="query", arg_name="query")
@blueprint.output(ResultsSchema)
@blueprint.doc(operation_id="getResults", responses=[403])
def get_results(query: ResultsQuery) -> ResultsSchema:
    return queries.get_results(get_current_business(), query.period)
