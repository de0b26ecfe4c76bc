from uuid import UUID

from apiflask import APIBlueprint

from baton.accounts.authentication import get_current_business, staff_auth
from baton.saved_replies import actions, queries
from baton.saved_replies.schemas import SavedReplyInput, SavedReplyList, SavedReplySchema

blueprint = APIBlueprint("saved_replies", __name__)


@blueprint.get("/saved-replies")
@blueprint.auth_required(staff_auth)
@blueprint.output(SavedReplyList)
@blueprint.doc(operation_id="listSavedReplies")
def list_saved_replies() -> SavedReplyList:
    saved_replies = queries.list_saved_replies(get_current_business().id)
    return SavedReplyList(items=[SavedReplySchema.model_validate(row) for row in saved_replies])


@blueprint.post("/saved-replies")
@blueprint.auth_required(staff_auth)
@blueprint.input(SavedReplyInput, arg_name="body")
@blueprint.output(SavedReplySchema, status_code=201)
@blueprint.doc(operation_id="createSavedReply", responses=[409])
def create_saved_reply(body: SavedReplyInput) -> SavedReplySchema:
    saved_reply = actions.create_saved_reply(get_current_business().id, body)
    return SavedReplySchema.model_validate(saved_reply)


@blueprint.put("/saved-replies/<uuid:saved_reply_id>")
@blueprint.auth_required(staff_auth)
@blueprint.input(SavedReplyInput, arg_name="body")
@blueprint.output(SavedReplySchema)
@blueprint.doc(operation_id="updateSavedReply")
def update_saved_reply(saved_reply_id: UUID, body: SavedReplyInput) -> SavedReplySchema:
    saved_reply = actions.update_saved_reply(get_current_business().id, saved_reply_id, body)
    return SavedReplySchema.model_validate(saved_reply)


@blueprint.delete("/saved-replies/<uuid:saved_reply_id>")
@blueprint.auth_required(staff_auth)
@blueprint.output({}, status_code=204)
@blueprint.doc(operation_id="deleteSavedReply")
def delete_saved_reply(saved_reply_id: UUID) -> str:
    actions.delete_saved_reply(get_current_business().id, saved_reply_id)
    return ""
