import json
from contextlib import suppress

from hypothesis import given, settings
from hypothesis import strategies as st

from baton.channels.inbound_events import ClientMessage, InboundEvent
from baton.channels.messenger import parser as messenger_parser
from baton.channels.messenger.message_ids import encode_message_id, normalize_message_id
from baton.channels.webhooks.envelopes import CHANNELS_BY_OBJECT, split_webhook
from baton.channels.whatsapp import parser as whatsapp_parser
from baton.core.text import contains_unstorable_text

CONTENT_TYPES = ["text", "image", "audio", "document", "location", "contacts", "interactive"]
FIELD_NAMES = [
    *CONTENT_TYPES,
    *["id", "mid", "type", "from", "body", "caption", "name", "phones", "latitude", "longitude"],
    *["changes", "value", "metadata", "phone_number_id", "messaging", "messages", "statuses"],
    *["sender", "message", "attachments", "payload", "url", "reaction", "read", "timestamp"],
]

any_text = st.text(st.characters() | st.sampled_from("\x00\ud83d"), max_size=8)
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | any_text,
    lambda children: (
        st.lists(children, max_size=3)
        | st.dictionaries(st.sampled_from(FIELD_NAMES), children, max_size=4)
    ),
    max_leaves=12,
)


def split_and_load(object_name, entry):
    body = json.dumps({"object": object_name, "entry": [entry]}).encode()
    [raw_event] = split_webhook(body)
    return json.loads(raw_event.payload)


@given(st.binary())
def test_arbitrary_bytes_become_a_storable_failure(body):
    [raw_event] = split_webhook(body)

    assert not contains_unstorable_text([raw_event.payload, raw_event.error])
    assert raw_event.error


@settings(max_examples=200)
@given(st.sampled_from(list(CHANNELS_BY_OBJECT)), json_values)
def test_any_entry_splits_into_storable_events(object_name, entry):
    raw_events = split_webhook(json.dumps({"object": object_name, "entry": [entry]}).encode())

    assert not any(contains_unstorable_text(vars(raw_event)) for raw_event in raw_events)


@settings(max_examples=200)
@given(st.sampled_from([whatsapp_parser, messenger_parser]), json_values)
def test_parser_raises_only_value_error(parser, payload):
    with suppress(ValueError):
        assert isinstance(parser.parse_event(payload, "1"), InboundEvent | None)


@settings(max_examples=200)
@given(st.sampled_from(CONTENT_TYPES), json_values, json_values, json_values)
def test_whatsapp_message_with_any_content_is_kept(message_type, content, timestamp, profile):
    message = {"id": "m-1", "from": "55", "type": message_type, "timestamp": timestamp}
    value = {
        "metadata": {"phone_number_id": "1"},
        "contacts": [profile],
        "messages": [{**message, message_type: content}],
    }
    payload = split_and_load("whatsapp_business_account", {"changes": [{"value": value}]})

    assert isinstance(whatsapp_parser.parse_event(payload, "1"), ClientMessage)


@settings(max_examples=200)
@given(json_values, json_values)
def test_messenger_message_with_any_content_is_kept(text, attachments):
    event = {
        "sender": {"id": 2},
        "message": {"mid": "m-1", "text": text, "attachments": attachments},
    }
    payload = split_and_load("page", {"id": 1, "messaging": [event]})

    assert messenger_parser.parse_event(payload, "1").parts


@given(st.binary(max_size=60))
def test_both_forms_of_an_instagram_id_normalize_alike(suffix):
    response_id = encode_message_id(b"new_ig_dm_item" + suffix)
    webhook_id = encode_message_id(b"ig_dm_item" + suffix)

    assert normalize_message_id(response_id) == normalize_message_id(webhook_id)
