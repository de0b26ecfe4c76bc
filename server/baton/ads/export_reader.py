"""Reads a Meta Ads Manager CSV export into daily spend per campaign."""

import re
import unicodedata
from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from baton.ads.errors import AdSpendFileError
from baton.ads.export_table import Column, ExportRow, ExportTable, read_export_table
from baton.ads.export_values import DateOrder, parse_amounts, parse_dates

MAX_FILE_SIZE_MB = 20
MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1024 * 1024
MAX_CAMPAIGN_NAME_LENGTH = 400
MAX_DAILY_SPEND = Decimal("9999999999.99")
AD_ID_PATTERN = re.compile(r"(?:ag:|'|=\")?([0-9]{1,32})\"?")
# Spreadsheets keep 15 significant digits; ad ids have 17 or 18.
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+)?E\+?\d+", re.IGNORECASE)
TOTAL_LABEL_PATTERN = re.compile(r"((grand |sub)?totals?( geral| general)?:?)?", re.IGNORECASE)
DAILY_BREAKDOWN_FIX = "Export again with the breakdown by day."


@dataclass(frozen=True)
class AdSpendExport:
    spend_by_day_and_campaign: dict[tuple[date, str], Decimal]
    campaigns_by_ad_id: dict[str, str]

    @property
    def total_spend(self) -> Decimal:
        return sum(self.spend_by_day_and_campaign.values(), Decimal(0))


def read_ad_spend_export(
    content: bytes, currency: str, date_order: DateOrder | None = None
) -> AdSpendExport:
    """Parse `content`, whose amounts must be in `currency`. Raises `AdSpendFileError`."""
    if len(content) > MAX_FILE_SIZE_BYTES:
        raise AdSpendFileError(f"The file exceeds the limit of {MAX_FILE_SIZE_MB} MB.")

    table = read_export_table(content)
    _validate_currency(table, currency)
    date_columns = _get_date_columns(table)
    rows = [row for row in table.rows if not _is_period_total(row, date_columns)]
    dates = parse_dates(_get_row_numbers_by_text(rows, date_columns), date_order)
    amounts = parse_amounts(_get_row_numbers_by_text(rows, [Column.SPEND]), currency)
    rows = _remove_single_day_total(rows, amounts)
    if not rows:
        raise AdSpendFileError("The file has no campaign rows.")

    spend: dict[tuple[date, str], Decimal] = defaultdict(Decimal)
    for row in rows:
        key = (_get_day(row, date_columns, dates), _get_campaign(row))
        spend[key] += amounts[row.cells[Column.SPEND]]
        if spend[key] > MAX_DAILY_SPEND:
            raise AdSpendFileError(f"the day's spend exceeds {MAX_DAILY_SPEND}.", row.number)
    return AdSpendExport(dict(spend), _get_campaigns_by_ad_id(rows))


def _validate_currency(table: ExportTable, currency: str) -> None:
    declarations = [(row.cells.get(Column.CURRENCY), row.number) for row in table.rows]
    for file_currency, row_number in [(table.header_currency, None), *declarations]:
        if file_currency and file_currency.upper() != currency:
            raise AdSpendFileError(
                f"The spend is in {file_currency}, but the business's currency is {currency}.",
                row_number,
            )


def _get_date_columns(table: ExportTable) -> list[Column]:
    if Column.DAY in table.columns:
        return [Column.DAY]
    if {Column.REPORT_START, Column.REPORT_END} <= table.columns:
        return [Column.REPORT_START, Column.REPORT_END]
    raise AdSpendFileError(f'The file has no "Day" column. {DAILY_BREAKDOWN_FIX}')


def _is_period_total(row: ExportRow, date_columns: list[Column]) -> bool:
    first_text, *other_texts = {row.cells[column] for column in date_columns}
    has_single_day = not other_texts and not TOTAL_LABEL_PATTERN.fullmatch(first_text)
    return not has_single_day and bool(TOTAL_LABEL_PATTERN.fullmatch(row.cells[Column.CAMPAIGN]))


def _remove_single_day_total(rows: list[ExportRow], amounts: dict[str, Decimal]) -> list[ExportRow]:
    """The total of a one-day export has a date, so only its amount identifies it."""
    campaign_rows = [row for row in rows if row.cells[Column.CAMPAIGN]]
    total = sum(amounts[row.cells[Column.SPEND]] for row in campaign_rows)
    for row in rows:
        if not row.cells[Column.CAMPAIGN] and amounts[row.cells[Column.SPEND]] != total:
            raise AdSpendFileError("the campaign name is empty.", row.number)
    return campaign_rows


def _get_row_numbers_by_text(rows: list[ExportRow], columns: list[Column]) -> dict[str, int]:
    row_numbers: dict[str, int] = {}
    for row in rows:
        for column in columns:
            row_numbers.setdefault(row.cells[column], row.number)
    return row_numbers


def _get_day(row: ExportRow, date_columns: list[Column], dates: dict[str, date]) -> date:
    first_day = dates[row.cells[date_columns[0]]]
    last_day = dates[row.cells[date_columns[-1]]]
    if first_day != last_day:
        raise AdSpendFileError(
            f"the spend covers {first_day} to {last_day}. {DAILY_BREAKDOWN_FIX}", row.number
        )
    return first_day


def _get_campaign(row: ExportRow) -> str:
    campaign = unicodedata.normalize("NFC", row.cells[Column.CAMPAIGN])
    if len(campaign) > MAX_CAMPAIGN_NAME_LENGTH:
        raise AdSpendFileError(
            f"the campaign name exceeds {MAX_CAMPAIGN_NAME_LENGTH} characters.", row.number
        )
    return campaign


def _get_campaigns_by_ad_id(rows: list[ExportRow]) -> dict[str, str]:
    campaigns: dict[str, str] = {}
    first_row_numbers: dict[tuple[str, ...], int] = {}
    for row in rows:
        if not row.cells.get(Column.AD_ID):
            continue
        ad_id, campaign = _get_ad_id(row), _get_campaign(row)
        first_row_number = first_row_numbers.setdefault(row.raw_cells, row.number)
        if first_row_number != row.number:
            raise AdSpendFileError(f"duplicate of row {first_row_number}. Remove one.", row.number)
        if campaigns.setdefault(ad_id, campaign) != campaign:
            raise AdSpendFileError(
                f'ad {ad_id} is in two campaigns, "{campaigns[ad_id]}" and "{campaign}".',
                row.number,
            )
    return campaigns


def _get_ad_id(row: ExportRow) -> str:
    text = row.cells[Column.AD_ID]
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
        raise AdSpendFileError(
            f'a spreadsheet rounded the ad id to "{text}". Use the original export.', row.number
        )
    match = AD_ID_PATTERN.fullmatch(text)
    if match is None:
        raise AdSpendFileError(f'the ad id "{text}" is not a sequence of digits.', row.number)
    return match[1]
