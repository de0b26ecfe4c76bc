"""Lists of the background work that has used up its attempts."""

from collections.abc import Callable
from typing import ClassVar
from uuid import UUID

from flask_admin.base import expose
from sqlalchemy import select
from sqlalchemy.orm import Query
from werkzeug import Response

from baton.agent.events import replay_agent_event
from baton.agent.models import AgentEvent
from baton.backoffice.views.base import ProviderModelView
from baton.backoffice.views.deletion import DeletableModelView
from baton.channels.names import CHANNEL_NAMES
from baton.channels.webhooks.actions import replay_webhook_event
from baton.core.database import db

FAILED_STATE = "failed"
MAX_REPLAY_COUNT = 500


class FailureListView(ProviderModelView):
    can_create = False
    can_edit = False
    column_default_sort = ("created_at", True)
    column_labels = {
        "created_at": "Time",
        "business.name": "Business",
        "account_id": "Account ID",
        "kind": "Event",
        "attempt_count": "Attempts",
        "last_error": "Cause",
    }

    def get_query(self) -> Query[object]:
        return super().get_query().filter_by(state=FAILED_STATE)

    def get_count_query(self) -> Query[object]:
        return super().get_count_query().filter_by(state=FAILED_STATE)


class ReplayableFailureListView(FailureListView):
    list_template = "backoffice/replayable_list.html"
    replay_event: ClassVar[Callable[..., None]]

    @expose("/replay", methods=["POST"])
    @expose("/<uuid:event_id>/replay", methods=["POST"])
    def replay_events(self, event_id: UUID | None = None) -> Response:
        """Replay one failed event, or without `event_id` the oldest ones."""
        statement = select(self.model).filter_by(state=FAILED_STATE).order_by("created_at")
        if event_id is not None:
            statement = statement.filter_by(id=event_id)
        events = db.session.scalars(statement.limit(MAX_REPLAY_COUNT).with_for_update()).all()
        for event in events:
            type(self).replay_event(event)
        return self.finish_action(
            f"Queued for replay: {len(events)}. An event that fails again returns to this list."
        )


class WebhookEventView(ReplayableFailureListView, DeletableModelView):
    description = "Events from Meta that Baton could not process. Fix the cause, then replay them."
    empty_title = "No failed webhook events"
    delete_label = "Delete webhook event"
    delete_message = "It can’t be replayed afterwards. If it is a client’s message, that is lost."

    replay_event = replay_webhook_event
    column_list = ("created_at", "channel", "account_id", "last_error", "attempt_count")
    column_choices = {"channel": list(CHANNEL_NAMES.items())}


class AgentEventView(ReplayableFailureListView):
    description = "Events that an agent did not acknowledge. Fix the cause, then replay them."
    empty_title = "No failed agent deliveries"

    replay_event = replay_agent_event
    column_list = ("created_at", "business.name", "kind", "last_error", "attempt_count")
    eager_relationships = (AgentEvent.business,)


class EmailView(FailureListView):
    description = "E-mails that the mail server did not accept. Resend a link from the user’s page."
    empty_title = "No failed e-mails"

    column_list = ("created_at", "recipient", "last_error", "attempt_count")
