import pytest

from baton.core.database import db
from baton.saved_replies.models import SavedReply
from tests.support.api_client import create_user_client
from tests.support.factories import UserFactory

URL = "/api/v1/saved-replies"
BODY = {"title": "Greeting", "text": "Hi {firstName}, how can I help?"}


@pytest.fixture
def saved_reply_url(staff_client):
    return f"{URL}/{staff_client.post(URL, json=BODY).json['id']}"


def test_saved_reply_is_shared_within_business(staff_client, owner_client):
    response = staff_client.post(URL, json=BODY)

    assert response.status_code == 201
    assert owner_client.get(URL).json["items"] == [{"id": response.json["id"], **BODY}]


def test_list_is_sorted_by_title_ignoring_case_and_accents(staff_client):
    for title in ["Preços", "Água", "horários"]:
        staff_client.post(URL, json={**BODY, "title": title})

    items = staff_client.get(URL).json["items"]

    assert [item["title"] for item in items] == ["Água", "horários", "Preços"]


def test_update_replaces_title_and_text(staff_client, saved_reply_url):
    staff_client.put(saved_reply_url, json={"title": "Address", "text": "Second floor"})

    [item] = staff_client.get(URL).json["items"]
    assert (item["title"], item["text"]) == ("Address", "Second floor")


def test_delete_removes_saved_reply(staff_client, saved_reply_url):
    assert staff_client.delete(saved_reply_url).status_code == 204
    assert staff_client.get(URL).json["items"] == []


@pytest.mark.parametrize(
    "fields", [{"title": " "}, {"title": "a" * 61}, {"text": ""}, {"text": "a" * 4097}]
)
def test_invalid_fields_are_rejected(staff_client, fields):
    assert staff_client.post(URL, json={**BODY, **fields}).status_code == 422


def test_business_has_at_most_200_saved_replies(staff_client, business):
    db.session.add_all(SavedReply(business_id=business.id, **BODY) for _ in range(200))

    response = staff_client.post(URL, json=BODY)

    assert (response.status_code, response.json["code"]) == (409, "too_many_saved_replies")


@pytest.mark.usefixtures("saved_reply_url")
def test_list_excludes_other_businesses():
    assert create_user_client(UserFactory()).get(URL).json["items"] == []


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_saved_reply_of_other_business_is_not_found(saved_reply_url, method):
    other_client = create_user_client(UserFactory())

    assert other_client.open(saved_reply_url, method=method, json=BODY).status_code == 404
