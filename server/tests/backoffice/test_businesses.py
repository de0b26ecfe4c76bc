import re
from io import BytesIO

import pytest
from sqlalchemy import select

from baton.ads.export_reader import MAX_FILE_SIZE_BYTES
from baton.ads.models import AdSpendDay
from baton.businesses.models import Business
from baton.core.database import db
from baton.core.encryption import hash_token
from tests.support.api_client import create_bearer_client, get_event_payloads
from tests.support.pages import get_field_errors, get_hidden_fields, submit_form

BUSINESS_FIELDS = {
    "name": "Studio Nova",
    "country": "MX",
    "timezone": "America/Mexico_City",
    "currency": "MXN",
    "locale": "es",
}
CSV_HEADER = b"Day,Campaign name,Amount spent (BRL)\n"
CSV_ROW = b"2027-01-05,Whitening,100.00\n"


def generate_credential(client, business, kind="api-key"):
    response = submit_form(client, f"/admin/businesses/{business.id}/{kind}")
    return re.search(r"<output[^>]*>(.+)</output>", response.text)[1]


@pytest.fixture
def upload_ad_spend(post_form, business):
    def post_file(content):
        return post_form(f"/businesses/{business.id}/ad-spend", file=(BytesIO(content), "ads.csv"))

    return post_file


def test_create_business_opens_its_page(post_form):
    response = post_form("/businesses/new/", **BUSINESS_FIELDS | {"name": "  Studio   Nova "})

    business = db.session.scalars(select(Business).filter_by(name="Studio Nova")).one()
    assert response.location == f"/admin/businesses/{business.id}"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", "  "),
        ("country", ""),
        ("timezone", "GMT-3"),
        ("currency", "R$"),
        ("locale", "fr"),
        ("agent_url", "agent.example.com/events"),
    ],
)
def test_invalid_field_is_rejected(post_form, field_name, value):
    response = post_form("/businesses/new/", **BUSINESS_FIELDS | {field_name: value})

    assert list(get_field_errors(response)) == [field_name]


def test_edit_publishes_business(post_form, business, staff_socket):
    post_form(f"/businesses/edit/?id={business.id}", **BUSINESS_FIELDS)

    assert get_event_payloads(staff_socket, "business.updated")[0]["name"] == "Studio Nova"


def test_currency_is_fixed_once_ad_spend_exists(post_form, upload_ad_spend, business):
    upload_ad_spend(CSV_HEADER + CSV_ROW)

    response = post_form(f"/businesses/edit/?id={business.id}", **BUSINESS_FIELDS)

    assert "ad spend is recorded in BRL" in get_field_errors(response)["currency"]


def test_generated_api_key_opens_agent_api(provider_client, business):
    api_key = generate_credential(provider_client, business)

    assert create_bearer_client(api_key).get("/api/v1/agent/professionals").status_code == 200


def test_rotation_invalidates_previous_api_key(provider_client, business, agent_client):
    generate_credential(provider_client, business)

    assert agent_client.get("/api/v1/agent/professionals").status_code == 401


def test_api_key_is_stored_hashed(provider_client, business):
    api_key = generate_credential(provider_client, business)

    assert business.agent_api_key_hash == hash_token(api_key)


def test_shown_signing_secret_is_stored(provider_client, business):
    signing_secret = generate_credential(provider_client, business, "signing-secret")

    assert business.agent_signing_secret == signing_secret


@pytest.mark.parametrize("kind", ["api-key", "signing-secret"])
def test_credential_is_shown_once(provider_client, business, kind):
    credential = generate_credential(provider_client, business, kind)

    paths = [f"{business.id}", f"{business.id}/{kind}", f"edit/?id={business.id}"]
    pages = [provider_client.get(f"/admin/businesses/{path}").text for path in paths]

    assert credential not in "".join(pages)


def test_repeated_post_keeps_new_api_key(provider_client, business):
    url = f"/admin/businesses/{business.id}/api-key"
    fields = get_hidden_fields(provider_client, url)
    provider_client.post(url, data=fields)
    expected_hash = business.agent_api_key_hash

    provider_client.post(url, data=fields)

    assert business.agent_api_key_hash == expected_hash


def test_upload_accepts_file_above_json_body_limit(upload_ad_spend):
    rows = [f"2027-01-05,{'Campaign ' * 10}{index},1.00\n".encode() for index in range(3000)]

    upload_ad_spend(CSV_HEADER + b"".join(rows))

    assert len(db.session.scalars(select(AdSpendDay.id)).all()) == 3000


def test_invalid_ad_spend_file_names_row(upload_ad_spend):
    response = upload_ad_spend(CSV_HEADER + CSV_ROW + b"2027-01-06,Whitening,many\n")

    assert get_field_errors(response)["file"].startswith("Row 3:")


def test_oversized_upload_names_limit(upload_ad_spend):
    response = upload_ad_spend(b"x" * (MAX_FILE_SIZE_BYTES + 1024 * 1024))

    assert response.status_code == 413
    assert "20 MB" in response.text
