"""The connection state of channel links."""

from baton.businesses.events import publish_business_updated
from baton.channels.errors import classify_error_code
from baton.channels.models import ChannelLink
from baton.gateways.graph_api import GraphApiError, GraphApiRejectionError
from baton.messages.models import FailureReason


def set_link_connected(link: ChannelLink, is_connected: bool) -> None:
    """Record whether Meta accepts the link's access token."""
    if link.is_connected != is_connected:
        link.is_connected = is_connected
        publish_business_updated(link.business)


def disconnect_if_token_rejected(link: ChannelLink, error: GraphApiError) -> None:
    if (
        isinstance(error, GraphApiRejectionError)
        and classify_error_code(error.code, error.subcode) is FailureReason.CHANNEL_DISCONNECTED
    ):
        set_link_connected(link, False)
