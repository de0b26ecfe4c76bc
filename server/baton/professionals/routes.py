from apiflask import APIBlueprint

from baton.accounts.authentication import get_current_business, staff_auth
from baton.professionals.queries import get_professionals, get_services
from baton.professionals.schemas import (
    ProfessionalList,
    ProfessionalSchema,
    ServiceList,
    ServiceSchema,
)

blueprint = APIBlueprint("professionals", __name__)


@blueprint.get("/professionals")
@blueprint.auth_required(staff_auth)
@blueprint.output(ProfessionalList)
@blueprint.doc(operation_id="listProfessionals")
def list_professionals() -> ProfessionalList:
    professionals = get_professionals(get_current_business().id)
    return ProfessionalList(items=[ProfessionalSchema.model_validate(row) for row in professionals])


@blueprint.get("/services")
@blueprint.auth_required(staff_auth)
@blueprint.output(ServiceList)
@blueprint.doc(operation_id="listServices")
def list_services() -> ServiceList:
    services = get_services(get_current_business().id)
    return ServiceList(items=[ServiceSchema.model_validate(service) for service in services])
