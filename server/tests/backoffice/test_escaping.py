import pytest

from baton.channels.webhooks.models import WebhookEvent
from baton.core.database import db
from baton.professionals.models import Service
from tests.support.factories import BusinessFactory, ClientFactory, ProfessionalFactory, UserFactory
from tests.support.pages import ESCAPED_SCRIPT_TEXT, SCRIPT_TEXT


@pytest.fixture
def row_ids():
    """Create rows whose every text is markup."""
    business = BusinessFactory(name=SCRIPT_TEXT)
    db.session.add(Service(business=business, name=SCRIPT_TEXT, duration_minutes=30))
    db.session.add(WebhookEvent(fingerprint="event", state="failed", last_error=SCRIPT_TEXT))
    return {
        "business_id": business.id,
        "user_id": UserFactory(business=business, name=SCRIPT_TEXT).id,
        "client_id": ClientFactory(business=business, name=SCRIPT_TEXT).id,
        "professional_id": ProfessionalFactory(business=business, name=SCRIPT_TEXT).id,
    }


@pytest.mark.parametrize(
    "path",
    [
        "/",
        "/businesses/",
        "/businesses/{business_id}",
        "/businesses/{business_id}/ad-spend",
        "/businesses/{business_id}/api-key",
        "/businesses/edit/?id={business_id}",
        "/channels/?search=alert&sort=1",
        "/clients/?business_id={business_id}&search=alert",
        "/clients/{client_id}/erase",
        "/professionals/?search=alert",
        "/professionals/edit/?id={professional_id}",
        "/services/?search=alert",
        "/users/?search=alert",
        f"/users/?search=missing{SCRIPT_TEXT}",
        "/users/new/",
        "/users/{user_id}/remove",
        "/webhooks/",
    ],
)
def test_page_escapes_text(provider_client, row_ids, path):
    page = provider_client.get(f"/admin{path}".format(**row_ids)).text

    assert SCRIPT_TEXT not in page
    assert ESCAPED_SCRIPT_TEXT in page
