from flask_admin.base import expose
from sqlalchemy import select

from baton.agent.models import AgentEvent, AgentEventState
from baton.backoffice.queries import count_rows, get_business_setup
from baton.backoffice.views.base import ProviderView
from baton.businesses.models import Business
from baton.channels.models import ChannelLink
from baton.channels.webhooks.models import WebhookEvent, WebhookEventState
from baton.core.database import db
from baton.mail.models import Email, EmailState

NEWEST_BUSINESS_COUNT = 5


class OverviewView(ProviderView):
    @expose("/")
    def index_view(self) -> str:
        statement = select(Business).order_by(Business.created_at.desc())
        businesses = db.session.scalars(statement.limit(NEWEST_BUSINESS_COUNT)).all()
        return self.render(
            "backoffice/overview.html",
            setups=[get_business_setup(business) for business in businesses],
            rejected_token_count=count_rows(~ChannelLink.is_connected),
            failed_webhook_count=count_rows(WebhookEvent.state == WebhookEventState.FAILED),
            failed_delivery_count=count_rows(AgentEvent.state == AgentEventState.FAILED),
            failed_email_count=count_rows(Email.state == EmailState.FAILED),
        )
