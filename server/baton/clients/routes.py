from uuid import UUID

from apiflask import APIBlueprint

from baton.accounts.authentication import get_current_business, staff_auth
from baton.clients import actions, records
from baton.clients.merging import merge_clients
from baton.clients.models import Client
from baton.clients.phones import parse_typed_phone
from baton.clients.record_schemas import (
    ClientPage,
    ClientRecordSchema,
    MergedClientSchema,
    PhoneLookupSchema,
)
from baton.clients.schemas import (
    ClientInput,
    ClientListQuery,
    ClientMerge,
    ClientSchema,
    ClientUpdate,
    PhoneLookupQuery,
)
from baton.core.database import get_business_entity

blueprint = APIBlueprint("clients", __name__)


@blueprint.get("/clients")
@blueprint.auth_required(staff_auth)
@blueprint.input(ClientListQuery, location="query", arg_name="query")
@blueprint.output(ClientPage)
@blueprint.doc(operation_id="listClients")
def list_clients(query: ClientListQuery) -> ClientPage:
    return records.build_client_page(get_current_business(), query.search, query.cursor)


@blueprint.post("/clients")
@blueprint.auth_required(staff_auth)
@blueprint.input(ClientInput, arg_name="body")
@blueprint.output(ClientSchema)
@blueprint.doc(operation_id="upsertClient")
def upsert_client(body: ClientInput) -> ClientSchema:
    business = get_current_business()
    phone = parse_typed_phone(body.phone, business.country)
    return ClientSchema.model_validate(actions.upsert_client(business, body.name, phone))


@blueprint.get("/clients/lookup")
@blueprint.auth_required(staff_auth)
@blueprint.input(PhoneLookupQuery, location="query", arg_name="query")
@blueprint.output(PhoneLookupSchema)
@blueprint.doc(operation_id="lookUpClient")
def look_up_client(query: PhoneLookupQuery) -> PhoneLookupSchema:
    suggestion = records.build_client_suggestion(get_current_business(), query.phone)
    return PhoneLookupSchema(suggestion=suggestion)


@blueprint.get("/clients/<uuid:client_id>")
@blueprint.auth_required(staff_auth)
@blueprint.output(ClientRecordSchema)
@blueprint.doc(operation_id="getClient")
def get_client(client_id: UUID) -> ClientRecordSchema:
    client = get_business_entity(Client, get_current_business().id, client_id)
    return records.build_client_record(client)


@blueprint.patch("/clients/<uuid:client_id>")
@blueprint.auth_required(staff_auth)
@blueprint.input(ClientUpdate, arg_name="body")
@blueprint.output(ClientRecordSchema)
@blueprint.doc(operation_id="updateClient", responses=[409])
def update_client(client_id: UUID, body: ClientUpdate) -> ClientRecordSchema:
    client = actions.update_client(get_current_business(), client_id, body)
    return records.build_client_record(client)


@blueprint.post("/clients/<uuid:client_id>/merge")
@blueprint.auth_required(staff_auth)
@blueprint.input(ClientMerge, arg_name="body")
@blueprint.output(MergedClientSchema)
@blueprint.doc(operation_id="mergeClient")
def merge_client(client_id: UUID, body: ClientMerge) -> MergedClientSchema:
    return merge_clients(get_current_business(), client_id, body.target_client_id)
