from apiflask import APIBlueprint

from baton.accounts.authentication import get_current_business, get_current_session, staff_auth
from baton.today import queries, visits
from baton.today.schemas import TodaySchema, TodayView

blueprint = APIBlueprint("today", __name__)


@blueprint.get("/today")
@blueprint.auth_required(staff_auth)
@blueprint.output(TodaySchema)
@blueprint.doc(operation_id="getToday", responses=[403])
def get_today() -> TodaySchema:
    visit_baseline = visits.get_visit_baseline(get_current_session())
    return queries.get_today(get_current_business(), visit_baseline)


@blueprint.post("/today/views")
@blueprint.auth_required(staff_auth)
@blueprint.input(TodayView, arg_name="body")
@blueprint.output({}, status_code=204)
@blueprint.doc(operation_id="recordTodayView", responses=[403])
def record_today_view(body: TodayView) -> str:
    visits.record_today_view(get_current_session(), body.visit_id)
    return ""
