from baton.channels.models import Channel
from baton.core.i18n import Language
from dev.graph_api.templates import Template
from tests.support.api_client import create_user_client
from tests.support.factories import ConversationFactory, UserFactory
from tests.support.webhooks import get_messages

FOLLOW_UP_VALUES = {"client_name": "Marina", "subject": "whitening"}


def list_templates(client, conversation):
    return client.get(f"/api/v1/conversations/{conversation.id}/templates").json["items"]


def send_template(client, conversation, values, template=None):
    template = template or list_templates(client, conversation)[0]
    return client.post(
        f"/api/v1/conversations/{conversation.id}/template-messages",
        json={"idempotencyKey": "key-1", "templateId": template["id"], "values": values},
    )


def test_list_starts_with_the_business_language(staff_client, conversation, sync_templates):
    conversation.business.locale = Language.PORTUGUESE
    sync_templates()

    template = list_templates(staff_client, conversation)[0]

    assert (template["name"], template["language"]) == ("follow_up", "pt_BR")


def test_list_suggests_the_first_name(staff_client, conversation, sync_templates):
    sync_templates()

    assert list_templates(staff_client, conversation)[0]["variables"] == [
        {"name": "client_name", "suggestedValue": "Marina"},
        {"name": "subject", "suggestedValue": None},
    ]


def test_instagram_has_no_templates(staff_client, business, sync_templates):
    conversation = ConversationFactory(business=business, channel=Channel.INSTAGRAM)
    sync_templates()

    assert list_templates(staff_client, conversation) == []


def test_template_is_delivered_outside_the_reply_window(
    staff_client, conversation, sync_templates, fake_graph_api, task_queue
):
    sync_templates()

    response = send_template(staff_client, conversation, FOLLOW_UP_VALUES)
    task_queue.run_due_tasks()
    fake_graph_api.post_pending_webhooks()
    task_queue.run_due_tasks()

    [sent_message] = fake_graph_api.get_sent_messages()
    assert (sent_message.kind, sent_message.text) == ("template", response.json["text"])
    assert get_messages()[-1].delivery_state == "delivered"


def test_numbered_variables_fill_their_own_placeholders(
    staff_client, conversation, sync_templates, fake_graph_api, task_queue
):
    fake_graph_api.templates = [Template("offer", "en", "{{2}} off, {{1}}!", header="In {{1}}")]
    sync_templates()

    send_template(staff_client, conversation, {"header_1": "March", "1": "Marina", "2": "10%"})
    task_queue.run_due_tasks()

    assert fake_graph_api.get_sent_messages()[0].text == "In March\n\n10% off, Marina!"


def test_line_break_in_a_value_becomes_a_space(
    staff_client, conversation, sync_templates, fake_graph_api, task_queue
):
    sync_templates()

    send_template(staff_client, conversation, {**FOLLOW_UP_VALUES, "subject": "teeth\n\twhitening"})
    task_queue.run_due_tasks()

    assert "about teeth whitening." in fake_graph_api.get_sent_messages()[0].text


def test_placeholder_in_a_value_stays_text(staff_client, conversation, sync_templates):
    sync_templates()
    values = {**FOLLOW_UP_VALUES, "client_name": "{{subject}}"}

    response = send_template(staff_client, conversation, values)

    assert response.json["text"].startswith("Hi {{subject}},")


def test_blank_value_is_rejected_by_name(staff_client, conversation, sync_templates):
    sync_templates()

    response = send_template(staff_client, conversation, {**FOLLOW_UP_VALUES, "subject": " "})

    assert response.status_code == 422
    assert response.json["details"] == {"names": ["subject"]}


def test_value_past_the_body_limit_is_rejected(staff_client, conversation, sync_templates):
    sync_templates()

    response = send_template(
        staff_client, conversation, {**FOLLOW_UP_VALUES, "subject": "a" * 1000}
    )

    assert response.json["code"] == "text_too_long"


def test_repeated_request_sends_once(
    staff_client, conversation, sync_templates, fake_graph_api, task_queue
):
    sync_templates()

    send_template(staff_client, conversation, FOLLOW_UP_VALUES)
    send_template(staff_client, conversation, FOLLOW_UP_VALUES)
    task_queue.run_due_tasks()

    assert len(fake_graph_api.get_sent_messages()) == 1


def test_template_of_another_business_is_not_found(staff_client, conversation, sync_templates):
    other_conversation = ConversationFactory()
    other_client = create_user_client(UserFactory(business=other_conversation.business))
    sync_templates()
    other_template = list_templates(other_client, other_conversation)[0]

    response = send_template(staff_client, conversation, FOLLOW_UP_VALUES, other_template)

    assert response.status_code == 404


def test_template_cannot_be_sent_on_another_channel(staff_client, conversation, sync_templates):
    messenger = ConversationFactory(business=conversation.business, channel=Channel.MESSENGER)
    sync_templates()
    template = list_templates(staff_client, conversation)[0]

    assert send_template(staff_client, messenger, FOLLOW_UP_VALUES, template).status_code == 404
