"""The staff routes with which an owner pauses and resumes the agent."""

from apiflask import APIBlueprint

from baton.accounts.authentication import get_current_business, staff_auth
from baton.accounts.models import UserRole
from baton.agent.actions import set_agent_paused
from baton.businesses.schemas import BusinessSchema

blueprint = APIBlueprint("agent_pause", __name__)


@blueprint.post("/business/pause-agent")
@blueprint.auth_required(staff_auth, roles=[UserRole.OWNER])
@blueprint.output(BusinessSchema)
@blueprint.doc(operation_id="pauseAgent", responses=[403])
def pause_agent() -> BusinessSchema:
    return BusinessSchema.model_validate(set_agent_paused(get_current_business(), is_paused=True))


@blueprint.post("/business/resume-agent")
@blueprint.auth_required(staff_auth, roles=[UserRole.OWNER])
@blueprint.output(BusinessSchema)
@blueprint.doc(operation_id="resumeAgent", responses=[403])
def resume_agent() -> BusinessSchema:
    return BusinessSchema.model_validate(set_agent_paused(get_current_business(), is_paused=False))
