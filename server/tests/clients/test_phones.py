import pytest
from hypothesis import given
from hypothesis import strategies as st

from baton.clients.errors import InvalidPhoneError
from baton.clients.phones import (
    get_ambiguous_variant,
    normalize_channel_phone,
    normalize_typed_phone,
    parse_typed_phone,
)


@pytest.mark.parametrize(
    "text",
    [
        "(31) 98812-4455",
        "031 98812 4455",
        "0 21 31 98812-4455",
        "\u202a+55 31 98812\u20114455\u202c",
        "5531988124455",
        "31.98812_4455",
        "(31) 8812-4455",
    ],
)
def test_typed_brazilian_mobile_is_normalized(text):
    assert parse_typed_phone(text, "BR") == "+5531988124455"


def test_typed_international_phone_keeps_its_country():
    assert parse_typed_phone("+351 912 345 678", "BR") == "+351912345678"


def test_typed_mexican_mobile_loses_the_retired_prefix():
    assert parse_typed_phone("+52 1 55 4123 7788", "MX") == "+525541237788"


@pytest.mark.parametrize("text", ["98812-4455", "", "+", "(31) 9ABCD-EFGH", "+55 31 98812-44551"])
def test_invalid_typed_phone_is_rejected(text):
    with pytest.raises(InvalidPhoneError):
        parse_typed_phone(text, "BR")


@pytest.mark.parametrize(
    ("sender_phone", "expected"),
    [
        ("553188124455", "+5531988124455"),
        ("5531988124455", "+5531988124455"),
        ("553132124455", "+553132124455"),
        ("5215541237788", "+525541237788"),
        ("5491141237788", "+5491141237788"),
        ("15550001234", "+15550001234"),
        ("BR.7001", None),
        ("", None),
    ],
)
def test_channel_phone_is_normalized(sender_phone, expected):
    assert normalize_channel_phone(sender_phone) == expected


@pytest.mark.parametrize(
    ("phone", "expected"),
    [
        ("+541141237788", "+5491141237788"),
        ("+5491141237788", "+541141237788"),
        ("+5531988124455", None),
    ],
)
def test_only_argentine_phones_have_an_ambiguous_variant(phone, expected):
    assert get_ambiguous_variant(phone) == expected


@given(st.text() | st.from_regex(r"\+?(55|52|521|54|549)?[0-9]{8,11}", fullmatch=True))
def test_normalized_phone_is_stable(text):
    phone = normalize_typed_phone(text, "BR")

    assert phone is None or normalize_typed_phone(phone, "MX") == phone


@given(st.from_regex(r"55(11|21|31|85)9?[6-9][0-9]{7}", fullmatch=True))
def test_typed_and_channel_forms_of_a_brazilian_mobile_are_equal(digits):
    assert parse_typed_phone(f"+{digits}", "BR") == normalize_channel_phone(digits)
