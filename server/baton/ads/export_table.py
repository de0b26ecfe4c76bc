"""Finds the header of a Meta Ads Manager export and reads the rows below it."""

import csv
import io
import re
from dataclasses import dataclass
from enum import Enum, auto

import charset_normalizer

from baton.ads.errors import AdSpendFileError
from baton.core.text import fold_text

DELIMITERS = ",;\t|"
MAX_HEADER_LINE_NUMBER = 30


class Column(Enum):
    CAMPAIGN = auto()
    AD_ID = auto()
    DAY = auto()
    REPORT_START = auto()
    REPORT_END = auto()
    SPEND = auto()
    CURRENCY = auto()


COLUMN_TITLES = {
    Column.CAMPAIGN: (
        "campaign name",
        "campaign",
        "nome da campanha",
        "campanha",
        "nombre de la campana",
        "campana",
    ),
    Column.AD_ID: (
        "ad id",
        "id do anuncio",
        "identificacao do anuncio",
        "id del anuncio",
        "identificador del anuncio",
    ),
    Column.DAY: ("day", "date", "dia", "data", "fecha"),
    Column.REPORT_START: ("reporting starts", "inicio dos relatorios", "inicio del informe"),
    Column.REPORT_END: (
        "reporting ends",
        "termino dos relatorios",
        "encerramento dos relatorios",
        "fin del informe",
    ),
    Column.SPEND: (
        "amount spent",
        "spend",
        "valor usado",
        "valor gasto",
        "montante gasto",
        "importe gastado",
        "monto gastado",
    ),
    Column.CURRENCY: ("currency", "moeda", "moneda", "divisa"),
}
COLUMNS_BY_TITLE = {title: column for column, titles in COLUMN_TITLES.items() for title in titles}
CURRENCY_SUFFIX_PATTERN = re.compile(r"\(\s*([A-Za-z]{3})\s*\)")


@dataclass(frozen=True)
class ExportRow:
    number: int
    cells: dict[Column, str]
    raw_cells: tuple[str, ...]


@dataclass(frozen=True)
class ExportTable:
    columns: set[Column]
    header_currency: str | None
    rows: list[ExportRow]


def read_export_table(content: bytes) -> ExportTable:
    lines = list(io.StringIO(_decode_content(content), newline=None))
    header_index, delimiter, header = _find_header(lines)
    column_indexes = _get_column_indexes(header, header_index + 1)
    currency_match = CURRENCY_SUFFIX_PATTERN.search(header[column_indexes[Column.SPEND]])

    rows = []
    reader = csv.reader(lines[header_index:], delimiter=delimiter, skipinitialspace=True)
    try:
        for raw_cells in reader:
            if raw_cells != header and any(cell.strip() for cell in raw_cells):
                row_number = header_index + reader.line_num
                rows.append(_build_row(row_number, raw_cells, len(header), column_indexes))
    except csv.Error as error:
        raise AdSpendFileError(f"invalid CSV ({error}).", header_index + reader.line_num) from error

    return ExportTable(
        columns=set(column_indexes),
        header_currency=currency_match[1].upper() if currency_match else None,
        rows=rows,
    )


def _decode_content(content: bytes) -> str:
    match = charset_normalizer.from_bytes(
        content, cp_isolation=["utf_8", "utf_16", "cp1252"]
    ).best()
    if match is None or "\0" in str(match):
        raise AdSpendFileError("The file is not CSV text. Export it from Ads Manager as .csv.")
    return str(match)


def _get_column(title: str) -> Column | None:
    words = re.findall(r"[a-z]+", fold_text(CURRENCY_SUFFIX_PATTERN.sub("", title)))
    return COLUMNS_BY_TITLE.get(" ".join(words))


def _find_header(lines: list[str]) -> tuple[int, str, list[str]]:
    """Return the index, delimiter and cells of the first line with campaign and spend titles."""
    for index, line in enumerate(lines[:MAX_HEADER_LINE_NUMBER]):
        for delimiter in DELIMITERS:
            truncated_line = line[: csv.field_size_limit()]
            cells = next(csv.reader([truncated_line], delimiter=delimiter, skipinitialspace=True))
            if {Column.CAMPAIGN, Column.SPEND} <= set(map(_get_column, cells)):
                return index, delimiter, cells
    raise AdSpendFileError(
        'No header row has the columns "Campaign name" and "Amount spent". '
        "Export both from Ads Manager in English, Portuguese or Spanish."
    )


def _get_column_indexes(header: list[str], row_number: int) -> dict[Column, int]:
    indexes: dict[Column, int] = {}
    for index, title in enumerate(header):
        column = _get_column(title)
        if column is None:
            continue
        if column in indexes:
            raise AdSpendFileError(
                f'the columns "{header[indexes[column]]}" and "{title}" have the same meaning. '
                "Remove one.",
                row_number,
            )
        indexes[column] = index
    return indexes


def _build_row(
    number: int, raw_cells: list[str], column_count: int, column_indexes: dict[Column, int]
) -> ExportRow:
    has_extra_cells = any(cell.strip() for cell in raw_cells[column_count:])
    if has_extra_cells or len(raw_cells) <= max(column_indexes.values()):
        raise AdSpendFileError(
            f"{len(raw_cells)} cells, but the header has {column_count}. Use the original export.",
            number,
        )
    cells = {column: " ".join(raw_cells[index].split()) for column, index in column_indexes.items()}
    return ExportRow(number, cells, tuple(raw_cells))
