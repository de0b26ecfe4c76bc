import pytest
from sqlalchemy import select, text

from baton.channels.models import ChannelLink
from baton.core.database import db
from baton.templates.models import MessageTemplate
from tests.support.factories import BusinessFactory, ConversationFactory
from tests.support.pages import get_field_errors

ACCESS_TOKEN = "EAAGaccessToken123"
PHONE_NUMBER_ID = "106540352242922"


@pytest.fixture
def business():
    return BusinessFactory(channel_links=[])


@pytest.fixture
def save_link(post_form, business):
    def post_link_form(link=None, **overrides):
        fields = {
            "business_id": business.id,
            "channel": "whatsapp",
            "account_id": PHONE_NUMBER_ID,
            "whatsapp_business_account_id": "102290129340398",
            "access_token": ACCESS_TOKEN,
        }
        path = f"/channels/edit/?id={link.id}" if link else "/channels/new/"
        return post_form(path, **fields | overrides)

    return post_link_form


@pytest.fixture
def link(save_link):
    save_link()
    return db.session.scalars(select(ChannelLink)).one()


def test_token_is_encrypted_at_rest(link):
    stored_value = db.session.scalar(text("SELECT access_token FROM channel_links"))

    assert link.access_token == ACCESS_TOKEN
    assert ACCESS_TOKEN not in stored_value


def test_token_is_never_rendered(provider_client, link, save_link):
    responses = [
        provider_client.get("/admin/channels/"),
        provider_client.get(f"/admin/channels/edit/?id={link.id}"),
        save_link(link, account_id="invalid"),
    ]

    assert ACCESS_TOKEN not in "".join(response.text for response in responses)


def test_empty_token_keeps_stored_one(link, save_link):
    response = save_link(link, access_token="")

    assert response.status_code == 302
    assert link.access_token == ACCESS_TOKEN


def test_rejected_form_asks_for_new_token_again(link, save_link):
    response = save_link(link, account_id="invalid", access_token="EAAGnewToken")

    assert "Paste it again" in get_field_errors(response)["access_token"]


def test_pasted_header_value_is_cleaned(link, save_link):
    save_link(link, access_token=" Bearer EAAGnewToken\n")

    assert link.access_token == "EAAGnewToken"


@pytest.mark.parametrize(("access_token", "expected"), [("EAAGnewToken", True), ("", False)])
def test_only_new_token_reconnects_link(link, save_link, access_token, expected):
    link.is_connected = False

    save_link(link, access_token=access_token)

    assert link.is_connected is expected


def test_saving_synchronizes_templates(link, task_queue):
    task_queue.run_due_tasks()

    assert set(db.session.scalars(select(MessageTemplate.channel_link_id))) == {link.id}


@pytest.mark.parametrize(
    ("field_name", "value", "expected_text"),
    [
        ("account_id", "+55 11 98812-4455", "looks like a phone number"),
        ("account_id", "5511988124455", "looks like a phone number"),
        ("account_id", "@auroraclinic", "numeric ID"),
        ("whatsapp_business_account_id", "", "numeric ID"),
        ("whatsapp_business_account_id", PHONE_NUMBER_ID, "This is the phone number ID"),
        ("access_token", "", "Paste the access token"),
        ("access_token", "EAAG…ZDZD", "was shortened"),
        ("is_human_agent_approved", "y", "WhatsApp has no Human Agent"),
    ],
)
def test_invalid_field_names_cause(save_link, field_name, value, expected_text):
    response = save_link(**{field_name: value})

    assert expected_text in get_field_errors(response)[field_name]


def test_account_cannot_be_linked_twice(link, save_link):
    response = save_link(business_id=BusinessFactory().id, account_id=link.account_id)

    assert "already linked" in get_field_errors(response)["account_id"]


def test_unused_link_can_be_deleted(link, post_form, business):
    post_form(f"/channels/{link.id}/delete")

    assert business.channel_links == []


def test_link_with_conversations_is_kept(link, post_form, business):
    ConversationFactory(business=business)

    post_form(f"/channels/{link.id}/delete")

    assert business.channel_links == [link]
