import pytest

from tests.support.factories import ClientFactory, ConversationFactory


def search_client_names(staff_client, search):
    response = staff_client.get("/api/v1/conversations", query_string={"search": search})
    return [item["client"]["name"] for item in response.json["items"]]


@pytest.mark.parametrize(
    ("search", "expected_names"),
    [("jú", ["Júlia Alves"]), ("AL", ["Júlia Alves"]), ("li", []), ("lia", ["Júlia Alves"])],
)
def test_two_letters_match_only_the_start_of_a_word(staff_client, business, search, expected_names):
    ConversationFactory(business=business, client__name="Júlia Alves")

    assert search_client_names(staff_client, search) == expected_names


@pytest.mark.parametrize("name", ["ju.alves", "ju_alves", "Ana-Alice", "D'Alessandro", "🌸Al🌸"])
def test_two_letters_match_a_word_after_a_symbol(staff_client, business, name):
    ConversationFactory(business=business, client__name=name)

    assert search_client_names(staff_client, "al") == [name]


def test_search_finds_conversation_started_by_a_webhook(staff_client, webhooks):
    webhooks.send_whatsapp_message(name="Marina Queiroz")

    assert search_client_names(staff_client, "queiroz") == ["Marina Queiroz"]


def test_search_uses_the_new_name_after_a_rename(staff_client, conversation):
    staff_client.patch(f"/api/v1/clients/{conversation.client_id}", json={"name": "Zoé Prado"})

    assert search_client_names(staff_client, "zoe") == ["Zoé Prado"]


def test_search_uses_the_target_name_after_a_merge(staff_client, business, conversation):
    target = ClientFactory(business=business, name="Zoé Prado")

    merge_url = f"/api/v1/clients/{conversation.client_id}/merge"
    staff_client.post(merge_url, json={"targetClientId": str(target.id)})

    assert search_client_names(staff_client, "prado") == ["Zoé Prado"]
