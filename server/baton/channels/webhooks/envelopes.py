"""Splits a webhook body into its events, without interpreting them."""

import json
from collections.abc import Iterator
from dataclasses import dataclass
from typing import Literal

from pydantic import AliasChoices, AliasPath, BaseModel, ConfigDict, Field

from baton.channels.models import Channel
from baton.channels.wire_models import WireId, WireModel
from baton.core.text import replace_unstorable_characters

CHANNELS_BY_OBJECT = {
    "whatsapp_business_account": Channel.WHATSAPP,
    "instagram": Channel.INSTAGRAM,
    "page": Channel.MESSENGER,
}
WHATSAPP_FIELDS = {"messages", "smb_message_echoes", "user_id_update"}
WHATSAPP_EVENT_ARRAYS = ["user_id_update", "messages", "message_echoes", "statuses"]


@dataclass(frozen=True)
class RawEvent:
    payload: str
    channel: Channel | None = None
    account_id: str | None = None
    contact_id: str | None = None
    # Why a part of the body could not be split. `payload` then holds that part.
    error: str | None = None


class EnvelopeModel(BaseModel):
    model_config = ConfigDict(coerce_numbers_to_str=True, hide_input_in_errors=True)


class Envelope(EnvelopeModel):
    entry: list[object]
    object_name: Literal["whatsapp_business_account", "instagram", "page"] = Field(alias="object")


class Change(EnvelopeModel):
    field: str = "messages"
    value: object


class WhatsAppEntry(EnvelopeModel):
    changes: list[Change]


class WhatsAppValue(EnvelopeModel):
    account_id: WireId = Field(validation_alias=AliasPath("metadata", "phone_number_id"))
    contacts: list[object] | None = None
    messages: list[object] | None = None
    message_echoes: list[object] | None = None
    statuses: list[object] | None = None
    user_id_update: list[object] | None = None


class MessengerEntry(EnvelopeModel):
    """`standby` is not read: it carries the threads that another app owns."""

    id: WireId
    messaging: list[object] | None = None


class PartyIds(WireModel):
    """The ids in an event or a WhatsApp profile of any shape."""

    sender_id: WireId | None = Field(None, validation_alias=AliasPath("sender", "id"))
    recipient_id: WireId | None = Field(None, validation_alias=AliasPath("recipient", "id"))
    wa_id: WireId | None = Field(
        None, validation_alias=AliasChoices("to", "from", "recipient_id", "wa_id")
    )
    user_id: WireId | None = Field(
        None,
        validation_alias=AliasChoices("to_user_id", "from_user_id", "recipient_user_id", "user_id"),
    )


def split_webhook(body: bytes) -> list[RawEvent]:
    """Never raises: a malformed part becomes an event with an `error`."""
    text = body.decode(errors="replace")
    try:
        envelope = Envelope.model_validate(sanitize_json(json.loads(text, strict=False)))
    except (ValueError, RecursionError) as error:
        return [RawEvent(replace_unstorable_characters(text), error=str(error))]

    channel = CHANNELS_BY_OBJECT[envelope.object_name]
    raw_events: list[RawEvent] = []
    for entry in envelope.entry:
        try:
            if channel is Channel.WHATSAPP:
                raw_events.extend(split_whatsapp_entry(WhatsAppEntry.model_validate(entry)))
            else:
                messenger_entry = MessengerEntry.model_validate(entry)
                raw_events.extend(split_messenger_entry(channel, messenger_entry))
        except ValueError as error:
            raw_events.append(RawEvent(serialize_json(entry), error=str(error)))
    return raw_events


def split_messenger_entry(channel: Channel, entry: MessengerEntry) -> Iterator[RawEvent]:
    for item in entry.messaging or []:
        contact_ids = get_contact_ids(item, entry.id)
        yield RawEvent(serialize_json(item), channel, entry.id, next(iter(contact_ids), None))


def split_whatsapp_entry(entry: WhatsAppEntry) -> Iterator[RawEvent]:
    for change in entry.changes:
        if change.field not in WHATSAPP_FIELDS:
            continue
        try:
            yield from split_whatsapp_value(WhatsAppValue.model_validate(change.value))
        except ValueError as error:
            yield RawEvent(serialize_json(change.value), error=str(error))


def split_whatsapp_value(value: WhatsAppValue) -> Iterator[RawEvent]:
    profiles = value.contacts or []
    profiles_by_id = {
        contact_id: profile
        for profile in profiles
        for contact_id in get_contact_ids(profile, value.account_id)
    }
    # An event can lack a sender, or give another form of the phone than its only profile does.
    default_profile = profiles[0] if len(profiles) == 1 else None
    for array_name in WHATSAPP_EVENT_ARRAYS:
        for item in getattr(value, array_name) or []:
            contact_id = next(iter(get_contact_ids(item, value.account_id)), None)
            profile = profiles_by_id.get(contact_id or "", default_profile)
            payload = serialize_json({"contact": profile, array_name: item})
            yield RawEvent(payload, Channel.WHATSAPP, value.account_id, contact_id)


def get_contact_ids(item: object, account_id: str) -> list[str]:
    if not isinstance(item, dict):
        return []
    party_ids = PartyIds.model_validate(item).model_dump().values()
    return [party_id for party_id in party_ids if party_id not in (None, account_id)]


def sanitize_json(value: object) -> object:
    """Replace the characters that PostgreSQL cannot store, at every depth."""
    if isinstance(value, str):
        return replace_unstorable_characters(value)
    if isinstance(value, list):
        return [sanitize_json(item) for item in value]
    if isinstance(value, dict):
        return {sanitize_json(key): sanitize_json(item) for key, item in value.items()}
    return value


def serialize_json(value: object) -> str:
    return json.dumps(value, ensure_ascii=False, sort_keys=True)
