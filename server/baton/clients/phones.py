"""Normalization of phones to the one E.164 form under which a client is stored."""

import re

import phonenumbers

from baton.clients.errors import InvalidPhoneError

E164_PHONE = re.compile(r"\+[1-9][0-9]{6,14}")
PUNCTUATION = re.compile(r"[^\w+]|_")
DIALABLE_TEXT = re.compile(r"\+?\d+")

BRAZILIAN_MOBILE_WITHOUT_NINTH_DIGIT = re.compile(r"^(\+55[1-9]{2})([6-9][0-9]{7})$")
MEXICAN_MOBILE_WITH_PREFIX = re.compile(r"^\+521([0-9]{10})$")
ARGENTINE_PHONE = re.compile(r"\+54(?P<mobile_prefix>9?)(?P<number>[0-9]{10})")


def extract_dialable_text(text: str) -> str | None:
    """Return the digits and leading + of `text`, or None if it has letters or no digit."""
    dialable_text = PUNCTUATION.sub("", text)
    return dialable_text if DIALABLE_TEXT.fullmatch(dialable_text) else None


def canonicalize_phone(phone: str) -> str:
    """Convert the retired Brazilian and Mexican forms, which WhatsApp ids still use."""
    phone = BRAZILIAN_MOBILE_WITHOUT_NINTH_DIGIT.sub(r"\g<1>9\g<2>", phone)
    return MEXICAN_MOBILE_WITH_PREFIX.sub(r"+52\g<1>", phone)


def normalize_typed_phone(text: str, country: str) -> str | None:
    """Return the E.164 form of `text` as dialed in `country`, or None if it is not valid."""
    dialable_text = extract_dialable_text(text)
    if dialable_text is None:
        return None
    try:
        number = phonenumbers.parse(dialable_text, country)
    except phonenumbers.NumberParseException:
        return None
    phone = phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
    canonical_phone = canonicalize_phone(phone)
    if canonical_phone != phone:
        number = phonenumbers.parse(canonical_phone)
    return canonical_phone if phonenumbers.is_valid_number(number) else None


def parse_typed_phone(text: str, country: str) -> str:
    """Like `normalize_typed_phone`, but raise `InvalidPhoneError` for an invalid phone."""
    phone = normalize_typed_phone(text, country)
    if phone is None:
        raise InvalidPhoneError(country)
    return phone


def normalize_channel_phone(sender_phone: str) -> str | None:
    """Return the E.164 form of a WhatsApp `wa_id`, or None if it is not shaped like a phone.

    The number is not validated: it has sent a message, and numbering metadata can be outdated.
    """
    phone = f"+{sender_phone.removeprefix('+')}"
    return canonicalize_phone(phone) if E164_PHONE.fullmatch(phone) else None


def get_ambiguous_variant(phone: str) -> str | None:
    """Return an Argentine phone with its mobile 9 added or removed. It can be another person's."""
    match = ARGENTINE_PHONE.fullmatch(phone)
    if match is None:
        return None
    return f"+54{match['number']}" if match["mobile_prefix"] else f"+549{match['number']}"
