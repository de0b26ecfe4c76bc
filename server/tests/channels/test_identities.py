import pytest

from baton.ads.models import Ad
from baton.channels.models import Channel
from baton.core.database import db
from baton.core.i18n import Language
from tests.support.factories import ClientFactory
from tests.support.webhooks import SENDER_ID, WA_ID, get_clients, get_messages

NEW_WA_ID = "5531977001122"


def count_conversations():
    return len({message.conversation_id for message in get_messages()})


def test_unknown_sender_becomes_a_lead_from_the_channel(webhooks):
    webhooks.send_whatsapp_message()

    [client] = get_clients()
    assert (client.name, client.phone) == ("Marina Queiroz", "+5531988124455")
    assert (client.is_lead, client.source) == (True, "whatsapp")


@pytest.mark.parametrize(
    ("phone", "wa_id"),
    [
        ("+5531988124455", "553188124455"),
        ("+553132124455", "553132124455"),
        ("+525541237788", "5215541237788"),
    ],
)
def test_sender_matches_the_stored_client_unchanged(webhooks, business, phone, wa_id):
    ClientFactory(business=business, name="Stored Name", phone=phone)

    webhooks.send_whatsapp_message(sender=wa_id)

    [client] = get_clients()
    assert (client.name, client.phone, client.is_lead) == ("Stored Name", phone, False)


def test_argentine_variants_are_different_clients(webhooks):
    webhooks.send_whatsapp_message(sender="5491123456789")
    webhooks.send_whatsapp_message(sender="541123456789")

    assert len(get_clients()) == 2


def test_reply_goes_to_the_last_received_form_of_the_phone(
    webhooks, queue_staff_reply, fake_graph_api, task_queue
):
    webhooks.send_whatsapp_message(sender="5531988124455")
    webhooks.send_whatsapp_message(sender="553188124455")

    queue_staff_reply(get_messages()[0].conversation)
    task_queue.run_due_tasks()

    assert fake_graph_api.get_sent_messages()[0].recipient_id == "553188124455"


def test_message_from_an_invalid_phone_is_stored(webhooks):
    webhooks.send_whatsapp_message(sender="12")

    assert get_messages()[0].conversation.client.phone is None


def test_senders_without_a_phone_are_separate_and_answerable(
    webhooks, queue_staff_reply, fake_graph_api, task_queue
):
    for user_id in ["BR.7001", "BR.7002"]:
        webhooks.send_whatsapp_message(sender=None, from_user_id=user_id)

    for message in get_messages():
        queue_staff_reply(message.conversation)
    task_queue.run_due_tasks()

    recipient_ids = [message.recipient_id for message in fake_graph_api.get_sent_messages()]
    assert [client.phone for client in get_clients()] == [None, None]
    assert recipient_ids == ["BR.7001", "BR.7002"]


@pytest.mark.parametrize("senders", [[WA_ID, None], [None, WA_ID]])
def test_user_id_joins_messages_with_and_without_a_phone(webhooks, senders):
    for sender in senders:
        webhooks.send_whatsapp_message(sender=sender, from_user_id="BR.7001")

    assert [client.phone for client in get_clients()] == [f"+{WA_ID}"]
    assert count_conversations() == 1


def test_conversation_follows_a_new_number(webhooks):
    webhooks.send_whatsapp_message()

    webhooks.send_whatsapp_message("system", {"type": "user_changed_number", "wa_id": NEW_WA_ID})
    webhooks.send_whatsapp_message(sender=NEW_WA_ID)

    assert [client.phone for client in get_clients()] == [f"+{NEW_WA_ID}"]
    assert (len(get_messages()), count_conversations()) == (2, 1)


def test_new_number_does_not_take_another_clients_phone(webhooks):
    webhooks.send_whatsapp_message(name="Ana")
    webhooks.send_whatsapp_message(name="Bia", sender=NEW_WA_ID)

    webhooks.send_whatsapp_message("system", {"type": "user_changed_number", "wa_id": NEW_WA_ID})

    assert [client.phone for client in get_clients()] == [f"+{WA_ID}", f"+{NEW_WA_ID}"]


@pytest.mark.parametrize(
    "previous_id_field",
    [{"previous_user_id": "BR.7001"}, {"body": "User Marina changed from BR.7001 to BR.7002"}],
)
def test_conversation_follows_a_new_user_id(webhooks, previous_id_field):
    webhooks.send_whatsapp_message(sender=None, from_user_id="BR.7001")

    webhooks.send_whatsapp_message(
        "system", {"user_id": "BR.7002", **previous_id_field}, sender=None
    )

    assert get_messages()[0].conversation.client_identity.external_id == "BR.7002"


def test_user_id_update_changes_the_identity(webhooks):
    webhooks.send_whatsapp_message(sender=None, from_user_id="BR.7001")
    update = {"user_id": {"previous": "BR.7001", "current": "BR.7002"}}

    webhooks.send_whatsapp("user_id_update", user_id_update=[update])

    assert get_messages()[0].conversation.client_identity.external_id == "BR.7002"


def test_lead_from_a_known_ad_has_its_campaign_as_source(webhooks, business):
    db.session.add(Ad(business_id=business.id, ad_id="1202", campaign="Whitening"))

    webhooks.send_whatsapp_message(referral={"source_type": "ad", "source_id": "1202"})

    assert [(client.ad_id, client.source) for client in get_clients()] == [("1202", "Whitening")]


def test_referral_from_a_post_is_not_an_ad(webhooks):
    webhooks.send_whatsapp_message(referral={"source_type": "post", "source_id": "1202"})

    assert get_clients()[0].ad_id is None


def test_later_ad_does_not_replace_the_first_source(webhooks):
    webhooks.send_whatsapp_message()

    webhooks.send_whatsapp_message(referral={"source_type": "ad", "source_id": "1202"})

    assert [(client.ad_id, client.source) for client in get_clients()] == [(None, "whatsapp")]


@pytest.mark.parametrize(
    "event",
    [
        {"message": {"mid": "m-1", "text": "Oi", "referral": {"ad_id": "1202"}}},
        {"postback": {"title": "Start", "referral": {"ad_id": 1202}}},
        {"referral": {"source": "ADS", "ad_id": "1202"}},
    ],
)
def test_messenger_ad_id_is_stored_from_each_location(webhooks, event):
    webhooks.send_messenger(**event)

    assert get_clients()[0].ad_id == "1202"


@pytest.mark.parametrize("channel", [Channel.MESSENGER, Channel.INSTAGRAM])
def test_profile_name_is_looked_up(webhooks, fake_graph_api, channel):
    fake_graph_api.profile_names[SENDER_ID] = "Caio Nunes"

    webhooks.send_messenger(channel, message={"mid": "m-1", "text": "Oi"})

    assert get_clients()[0].name == "Caio Nunes"


def test_unavailable_profile_gives_a_readable_name(webhooks, business):
    business.locale = Language.PORTUGUESE

    webhooks.send_messenger(Channel.INSTAGRAM, message={"mid": "m-1", "text": "Oi"})

    assert get_clients()[0].name == "Contato do Instagram 4821"


def test_later_profile_name_replaces_the_fallback(webhooks):
    webhooks.send_whatsapp_message(name=".")

    webhooks.send_whatsapp_message(name="  Marina \n Queiroz ")

    assert get_clients()[0].name == "Marina Queiroz"
