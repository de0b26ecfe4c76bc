from dataclasses import dataclass

from baton.accounts.models import User
from baton.bookings.models import ActorKind
from baton.businesses.models import Business
from baton.conversations.models import Conversation


@dataclass(frozen=True)
class Actor:
    """Who changes a booking, and from which conversation. Without `user`, it is the agent."""

    business: Business
    user: User | None = None
    conversation: Conversation | None = None

    @property
    def kind(self) -> ActorKind:
        return ActorKind.AGENT if self.user is None else ActorKind.STAFF
