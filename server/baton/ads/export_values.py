"""Parses dates and amounts. A spreadsheet writes a whole column in one format, so the format is
chosen per column: the one that fits every cell. Two fitting formats that disagree are an error."""

import re
from collections.abc import Callable, Sequence
from datetime import date
from decimal import Decimal, InvalidOperation
from functools import partial
from typing import Literal, TypeVar

from babel.numbers import NumberFormatError, get_currency_symbol, parse_decimal
from dateparser import parse as parse_date_text

from baton.ads.errors import AdSpendFileError

DateOrder = Literal["DMY", "MDY"]
Value = TypeVar("Value")

# Babel locales for the notations 1,234.50 and 1.234,50.
NUMBER_LOCALES = ("en_US", "pt_BR")
YEAR_FIRST_PATTERN = re.compile(r"\d{4}")
LEADING_FIELD_PATTERN = re.compile(r"(\d{1,2})[-./]\d{1,2}[-./]")


def parse_dates(row_numbers: dict[str, int], date_order: DateOrder | None) -> dict[str, date]:
    """Parse each key of `row_numbers`, which maps a cell's text to the first row that has it."""
    orders: list[DateOrder] = [date_order] if date_order else ["DMY", "MDY"]
    return _parse_column(
        row_numbers,
        [partial(_parse_date, order=order) for order in orders],
        invalid_message='"{text}" is not a date in the format of this column.',
        ambiguous_message=(
            'the date "{text}" can mean {first} or {second}. '
            "Write dates as YYYY-MM-DD, or specify the date order."
        ),
    )


def parse_amounts(row_numbers: dict[str, int], currency: str) -> dict[str, Decimal]:
    """Parse each key of `row_numbers`, which maps a cell's text to the first row that has it."""
    return _parse_column(
        row_numbers,
        [partial(_parse_amount, currency=currency, locale=locale) for locale in NUMBER_LOCALES],
        invalid_message=f'"{{text}}" is not an amount of {currency} in the format of this column.',
        ambiguous_message=(
            'the amount "{text}" can mean {first} or {second}. Write it with two decimals.'
        ),
    )


def _parse_column(
    row_numbers: dict[str, int],
    parsers: Sequence[Callable[[str], Value | None]],
    *,
    invalid_message: str,
    ambiguous_message: str,
) -> dict[str, Value]:
    values_by_parser: dict[Callable[[str], Value | None], dict[str, Value]] = {
        parser: {} for parser in parsers
    }
    for text, row_number in row_numbers.items():
        for parser in list(values_by_parser):
            value = parser(text)
            if value is None:
                del values_by_parser[parser]
            else:
                values_by_parser[parser][text] = value
        if not values_by_parser:
            raise AdSpendFileError(invalid_message.format(text=text), row_number)

    values, *alternatives = values_by_parser.values()
    for alternative in alternatives:
        for text, value in values.items():
            if value != alternative[text]:
                cause = ambiguous_message.format(text=text, first=value, second=alternative[text])
                raise AdSpendFileError(cause, row_numbers[text])
    return values


def _parse_date(text: str, order: DateOrder) -> date | None:
    parsed = parse_date_text(
        text,
        date_formats=["%Y-%m-%d", "%Y%m%d"],
        languages=["en", "pt", "es"],
        settings={
            "DATE_ORDER": "YMD" if YEAR_FIRST_PATTERN.match(text) else order,
            "PARSERS": ["custom-formats", "absolute-time"],
            "STRICT_PARSING": True,
        },
    )
    if parsed is None:
        return None
    # dateparser swaps the day and the month when they do not fit the requested order.
    leading_field = LEADING_FIELD_PATTERN.match(text)
    if leading_field and int(leading_field[1]) != (parsed.day if order == "DMY" else parsed.month):
        return None
    return parsed.date()


def _parse_amount(text: str, currency: str, locale: str) -> Decimal | None:
    symbol = get_currency_symbol(currency, locale="en_US")
    # The last character of "MX$" is the symbol that is used inside the country.
    number_text = text.replace(currency, "").replace(symbol, "").removeprefix(symbol[-1])
    number_text = re.sub(r"[\s'’]", "", number_text)
    if not re.fullmatch(r"[\d.,]+", number_text):
        return None
    try:
        return parse_decimal(number_text, locale=locale, strict=True)
    # InvalidOperation: the number has more digits than the precision of Decimal.
    except (NumberFormatError, InvalidOperation):
        return None
