from collections.abc import Sequence
from uuid import UUID

from flask import request
from flask_admin.base import expose
from sqlalchemy import select
from sqlalchemy.orm import selectinload
from werkzeug import Response
from wtforms import SearchField
from wtforms.validators import Length

from baton.backoffice.forms.base import BusinessPartForm, collapse_whitespace
from baton.backoffice.queries import count_rows
from baton.backoffice.views.base import ProviderView, log_provider_action
from baton.bookings.models import Booking
from baton.businesses.models import Business
from baton.clients import erasure
from baton.clients.models import Client
from baton.clients.search import build_client_search_condition
from baton.conversations.models import Conversation
from baton.core.database import db

MAX_RESULT_COUNT = 25


class ClientSearchForm(BusinessPartForm[Client]):
    search = SearchField(
        "Name or phone",
        [Length(2, 80, "Enter %(min)d to %(max)d characters.")],
        filters=[collapse_whitespace],
    )


def search_clients(business: Business, search: str) -> Sequence[Client]:
    return db.session.scalars(
        select(Client)
        .filter_by(business=business)
        .where(build_client_search_condition(search, business.country))
        .options(selectinload(Client.identities))
        .order_by(Client.name)
        .limit(MAX_RESULT_COUNT)
    ).all()


class ClientErasureView(ProviderView):
    """Clients are found only by search, because the provider has no need to browse them."""

    @expose("/")
    def index_view(self) -> str:
        form = ClientSearchForm(request.args)
        clients = None
        if "search" in request.args and form.validate():
            business = db.session.get_one(Business, form.business_id.data)
            clients = search_clients(business, form.data["search"])
        return self.render(
            "backoffice/client_search.html", form=form, clients=clients, max_count=MAX_RESULT_COUNT
        )

    @expose("/<uuid:client_id>/erase", methods=["GET", "POST"])
    def erase_client(self, client_id: UUID) -> Response | str:
        client = db.get_or_404(Client, client_id)
        if request.method == "POST":
            erasure.erase_client(client.business_id, client.id)
            log_provider_action("client_erased", client)
            return self.finish_action("The client’s data was erased.")
        return self.render(
            "backoffice/client_erasure.html",
            client=client,
            conversation_count=count_rows(Conversation.client_id == client.id),
            booking_count=count_rows(Booking.client_id == client.id),
            return_url=self.get_return_url(),
        )
