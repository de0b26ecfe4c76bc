import pytest

from baton.backoffice.models import ProviderAccount
from baton.core.database import db
from tests.support.factories import PASSWORD, PASSWORD_HASH
from tests.support.pages import get_hidden_fields, submit_form


@pytest.fixture
def provider_account():
    account = ProviderAccount(email="team@provider.example", password_hash=PASSWORD_HASH)
    db.session.add(account)
    db.session.commit()
    return account


@pytest.fixture
def provider_client(app, provider_account):
    client = app.test_client()
    submit_form(client, "/admin/sign-in", email=provider_account.email, password=PASSWORD)
    return client


@pytest.fixture
def post_form(provider_client):
    """Post fields to a path under /admin, as the provider and with a CSRF token."""
    hidden_fields = get_hidden_fields(provider_client, "/admin/sign-in")

    def post_fields(path, **fields):
        return provider_client.post(f"/admin{path}", data=hidden_fields | fields)

    return post_fields
