from baton.clients.models import Client
from baton.clients.schemas import ClientSchema
from baton.core.realtime import publish_event


def publish_client_updated(client: Client) -> None:
    publish_event(client.business_id, "client.updated", ClientSchema.model_validate(client))
