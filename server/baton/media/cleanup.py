"""Deletes the stored files that no message refers to."""

from functools import partial
from uuid import UUID

from sqlalchemy import delete, exists, select, update

from baton.clients.models import Client
from baton.conversations.models import Conversation
from baton.core.clock import get_current_time
from baton.core.database import db
from baton.core.tasks import enqueue_task
from baton.core.transactions import commit_transaction, run_after_commit
from baton.gateways import get_gateways
from baton.media.models import Media, MediaState
from baton.messages.models import Message

CLEANUP_TASK_NAME = "media.delete_unused_media"


def schedule_cleanup(media: Media) -> None:
    """Delete `media` after the commit, unless a message still refers to it."""
    media.cleanup_at = get_current_time()
    enqueue_task(CLEANUP_TASK_NAME, media.id)


def schedule_client_media_deletion(client: Client) -> None:
    """Call this before deleting the client's messages, in the same transaction."""
    statement = (
        select(Media)
        .join(Message, Message.media_id == Media.id)
        .join(Message.conversation)
        .where(Conversation.client_id == client.id)
    )
    for media in db.session.scalars(statement).unique():
        schedule_cleanup(media)


def delete_original_after_commit(media: Media) -> None:
    """Delete an upload's unconverted file, which still has its location metadata."""
    run_after_commit(partial(get_gateways().file_storage.delete_files, media.original_key_prefix))


def delete_unused_media(media_id: UUID) -> None:
    """If this fails or the media is being converted, `cleanup_at` stays set and it runs again."""
    media = db.session.get(Media, media_id)
    if media is None or media.cleanup_at is None or media.state is MediaState.PROCESSING:
        return
    is_used = db.session.scalar(select(exists().where(Message.media_id == media_id)))
    commit_transaction()

    storage = get_gateways().file_storage
    if is_used:
        # Repeats `delete_original_after_commit`, which has no retry of its own.
        storage.delete_files(media.original_key_prefix)
        # A cleanup that was scheduled in the meantime is kept.
        is_unchanged = Media.cleanup_at == media.cleanup_at
        statement = update(Media).where(Media.id == media_id, is_unchanged)
        db.session.execute(statement.values(cleanup_at=None))
    else:
        storage.delete_files(media.key_prefix)
        db.session.execute(delete(Media).filter_by(id=media_id))
