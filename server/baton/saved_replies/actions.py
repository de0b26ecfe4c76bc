from uuid import UUID

from baton.core.database import db, get_business_entity
from baton.core.errors import ConflictError
from baton.saved_replies.models import SavedReply
from baton.saved_replies.queries import count_saved_replies
from baton.saved_replies.schemas import SavedReplyInput

# The app loads the whole list, to search it offline.
MAX_SAVED_REPLY_COUNT = 200


class TooManySavedRepliesError(ConflictError):
    code = "too_many_saved_replies"


def create_saved_reply(business_id: UUID, fields: SavedReplyInput) -> SavedReply:
    if count_saved_replies(business_id) >= MAX_SAVED_REPLY_COUNT:
        raise TooManySavedRepliesError(
            f"a business can have at most {MAX_SAVED_REPLY_COUNT} saved replies",
            {"limit": MAX_SAVED_REPLY_COUNT},
        )
    saved_reply = SavedReply(business_id=business_id, title=fields.title, text=fields.text)
    db.session.add(saved_reply)
    db.session.flush()
    return saved_reply


def update_saved_reply(
    business_id: UUID, saved_reply_id: UUID, fields: SavedReplyInput
) -> SavedReply:
    saved_reply = get_business_entity(SavedReply, business_id, saved_reply_id, for_update=True)
    saved_reply.title = fields.title
    saved_reply.text = fields.text
    return saved_reply


def delete_saved_reply(business_id: UUID, saved_reply_id: UUID) -> None:
    db.session.delete(get_business_entity(SavedReply, business_id, saved_reply_id, for_update=True))
