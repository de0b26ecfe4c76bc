from datetime import date
from decimal import Decimal

import pytest
from babel.numbers import format_decimal
from hypothesis import given
from hypothesis import strategies as st

from baton.ads.errors import AdSpendFileError
from baton.ads.export_reader import MAX_FILE_SIZE_BYTES, read_ad_spend_export

HEADER = "Campaign name;Day;Amount spent (BRL)"
AD_HEADER = "Campaign name;Ad ID;Day;Amount spent (BRL)"
REPORT_HEADER = "Reporting starts;Reporting ends;Campaign name;Amount spent (BRL)"
DAY = date(2027, 1, 20)


def read_lines(*lines, encoding="utf-8", date_order=None):
    return read_ad_spend_export("\r\n".join(lines).encode(encoding), "BRL", date_order)


def test_ads_of_one_campaign_and_day_are_summed():
    export = read_lines(AD_HEADER, "Braces;11;2027-01-20;10.10", "Braces;12;2027-01-20;20.20")

    assert export.spend_by_day_and_campaign == {(DAY, "Braces"): Decimal("30.30")}


def test_ads_are_mapped_to_their_campaigns():
    export = read_lines(AD_HEADER, "Braces;11;2027-01-20;1", "Implants;ag:12;2027-01-20;2")

    assert export.campaigns_by_ad_id == {"11": "Braces", "12": "Implants"}


@pytest.mark.parametrize(
    "header",
    [
        "Nome da campanha;Dia;Valor usado (BRL)",
        "Nome da campanha;Dia;Valor gasto",
        "Nombre de la campaña;Día;Importe gastado (BRL)",
        "Nombre de la campaña;Día;Monto gastado (BRL)",
        " CAMPAIGN_NAME ; day ;amount spent (brl)",
    ],
)
def test_header_variants_are_recognized(header):
    assert read_lines(header, "Braces;2027-01-20;5").total_spend == 5


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16", "cp1252"])
def test_spreadsheet_encodings_keep_accents(encoding):
    export = read_lines(HEADER, "Avaliação grátis;2027-01-20;5", encoding=encoding)

    assert export.spend_by_day_and_campaign == {(DAY, "Avaliação grátis"): 5}


@pytest.mark.parametrize("delimiter", [",", ";", "\t"])
def test_delimiter_is_taken_from_the_header_below_a_title(delimiter):
    lines = ["January report;;", "", HEADER, "Braces;2027-01-20;5"]

    assert read_lines(*(line.replace(";", delimiter) for line in lines)).total_spend == 5


@pytest.mark.parametrize(
    "total_row", ["2027-01-01;2027-01-31;;5", "2027-01-20;2027-01-20;;5", ";;Total;5", "Total;;;5"]
)
def test_total_row_is_skipped(total_row):
    assert read_lines(REPORT_HEADER, total_row, "2027-01-20;2027-01-20;Braces;5").total_spend == 5


@pytest.mark.parametrize(
    "text", ["20/01/2027", "1/20/2027", "20.01.27", "20 Jan 2027", "20 de enero de 2027"]
)
def test_date_formats_are_recognized(text):
    assert read_lines(HEADER, f"Braces;{text};5").spend_by_day_and_campaign == {(DAY, "Braces"): 5}


def test_one_unambiguous_date_sets_the_order_of_the_column():
    export = read_lines(HEADER, "Braces;01/02/2027;5", "Braces;01/20/2027;5")

    assert (date(2027, 1, 2), "Braces") in export.spend_by_day_and_campaign


def test_date_order_resolves_an_ambiguous_date():
    export = read_lines(HEADER, "Braces;01/02/2027;5", date_order="DMY")

    assert export.spend_by_day_and_campaign == {(date(2027, 2, 1), "Braces"): 5}


@given(
    amount=st.decimals(0, 9_999_999, places=2),
    locale=st.sampled_from(["en_US", "pt_BR"]),
    pattern=st.sampled_from(["#,##0.00", "0.00", "0.##", "R$ #,##0.00"]),
)
def test_amount_is_read_in_either_notation(amount, locale, pattern):
    text = format_decimal(amount, pattern, locale=locale)

    assert read_lines(HEADER, f"Braces;2027-01-20;{text}").total_spend == amount


@pytest.mark.parametrize(
    ("lines", "message"),
    [
        ([REPORT_HEADER, "2027-01-01;2027-01-31;Braces;5"], "Row 2: .* breakdown by day"),
        (["Campaign name;Amount spent", "Braces;5"], "breakdown by day"),
        ([AD_HEADER, "Braces;1,2E+17;2027-01-20;5"], "Row 2: a spreadsheet rounded the ad id"),
        (["Campaign name;Day;Amount spent (MXN)", "Braces;2027-01-20;5"], "in MXN, .* is BRL"),
        ([f"{HEADER};Currency", "Braces;2027-01-20;5;USD"], "Row 2: .* in USD, .* is BRL"),
        ([HEADER, "Braces;01/02/2027;5"], "Row 2: .* 2027-02-01 or 2027-01-02"),
        ([HEADER, "Braces;2027-01-20;1.250"], "Row 2: .* 1.250 or 1250"),
        ([HEADER, "Braces;2027-01-20;5", "Braces;2027-02-30;5"], "Row 3: .* not a date"),
        ([HEADER, "Braces;2027-01-20;-5"], "Row 2: .* not an amount"),
        ([HEADER, "Braces;2027-01-20;99999999999"], "Row 2: .* exceeds"),
        ([HEADER, "Braces;2027-01-20;5", ";2027-01-21;7"], "Row 3: the campaign name is empty"),
        ([HEADER, "Braces;2027-01-20;5;50"], "Row 2: 4 cells, but the header has 3"),
        ([AD_HEADER, "A;11;2027-01-20;5", "A;11;2027-01-20;5"], "Row 3: duplicate of row 2"),
        ([AD_HEADER, "A;11;2027-01-20;5", "B;11;2027-01-21;5"], "Row 3: .* two campaigns"),
        ([HEADER], "no campaign rows"),
        (["Name;Phone", "Marina;555"], "No header row"),
        (["PK\x03\x04\x00\x00"], "not CSV text"),
    ],
)
def test_invalid_file_is_rejected_with_its_cause(lines, message):
    with pytest.raises(AdSpendFileError, match=message):
        read_lines(*lines)


def test_oversized_file_is_rejected():
    with pytest.raises(AdSpendFileError, match="limit of 20 MB"):
        read_ad_spend_export(b"a" * (MAX_FILE_SIZE_BYTES + 1), "BRL")
