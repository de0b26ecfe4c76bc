"""Looks up the names of Messenger and Instagram clients, which webhooks do not include."""

from uuid import UUID

import structlog

from baton.channels.models import Channel
from baton.channels.names import clean_profile_name, has_fallback_name
from baton.channels.wire_models import WireModel
from baton.clients.identities import complete_client
from baton.conversations.events import publish_conversation_updated
from baton.conversations.lookup import get_conversation_for_update
from baton.conversations.models import Conversation
from baton.core.database import db
from baton.core.tasks import enqueue_task
from baton.core.transactions import commit_transaction
from baton.gateways import get_gateways
from baton.gateways.graph_api import GraphApiError, build_node_path

FETCH_TASK_NAME = "channels.fetch_profile_name"
PROFILE_FIELDS = {Channel.INSTAGRAM: "name,username", Channel.MESSENGER: "first_name,last_name"}

logger = structlog.get_logger(__name__)


class Profile(WireModel):
    name: str = ""
    username: str = ""
    first_name: str = ""
    last_name: str = ""

    def get_display_name(self) -> str | None:
        full_name = self.name or f"{self.first_name} {self.last_name}"
        return clean_profile_name(full_name) or clean_profile_name(f"@{self.username}")


def request_missing_name(conversation: Conversation) -> None:
    """Runs for each client message, so a failed lookup is repeated with the next one."""
    if conversation.channel in PROFILE_FIELDS and has_fallback_name(conversation.client_identity):
        enqueue_task(FETCH_TASK_NAME, conversation.id)


def fetch_profile_name(conversation_id: UUID) -> None:
    conversation = db.session.get(Conversation, conversation_id)
    if conversation is None or not has_fallback_name(conversation.client_identity):
        return
    identity = conversation.client_identity
    token = conversation.channel_link.access_token
    commit_transaction()

    path = build_node_path(identity.external_id)
    params = {"fields": PROFILE_FIELDS[conversation.channel]}
    try:
        response = get_gateways().graph_api.get_json(path, token, params)
    except GraphApiError as error:
        logger.info("profile_unavailable", conversation_id=str(conversation_id), cause=str(error))
        return
    complete_client(identity, name=Profile.model_validate(response).get_display_name())
    publish_conversation_updated(get_conversation_for_update(identity.business_id, conversation_id))
