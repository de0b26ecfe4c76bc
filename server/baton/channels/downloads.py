"""Downloads the files that clients send."""

from pathlib import Path

from baton.channels.links import disconnect_if_token_rejected
from baton.channels.models import Channel, ChannelLink
from baton.core.transactions import commit_transaction
from baton.gateways import get_gateways
from baton.gateways.graph_api import GraphApiError, build_node_path


def download_inbound_file(
    link: ChannelLink, reference: str, destination: Path, max_bytes: int
) -> None:
    """Commits the current transaction first. Raises `GraphApiError` on failure."""
    graph_api = get_gateways().graph_api
    token = link.access_token
    commit_transaction()
    if link.channel is not Channel.WHATSAPP:
        graph_api.download_file(reference, None, destination, max_bytes)
        return
    try:
        # The URL lasts 5 minutes, so each attempt requests a new one.
        url = str(graph_api.get_json(build_node_path(reference), token, {}).get("url"))
    except GraphApiError as error:
        disconnect_if_token_rejected(link, error)
        raise
    graph_api.download_file(url, token, destination, max_bytes)
