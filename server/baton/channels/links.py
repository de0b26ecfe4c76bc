"""The connection state of channel links."""

from baton.businesses.events import publish_business_updated
from baton.channels.models import ChannelLink


def set_link_connected(link: ChannelLink, is_connected: bool) -> None:
    """Record whether Meta accepts the link's access token."""
    if link.is_connected != is_connected:
        link.is_connected = is_connected
        publish_business_updated(link.business)
