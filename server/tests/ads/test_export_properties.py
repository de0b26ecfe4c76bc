"""Any file is either imported or rejected with a message."""

from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from baton.ads.actions import import_ad_spend
from baton.ads.errors import AdSpendFileError
from baton.core.transactions import commit_transaction

VALID_ROW = {
    "Campaign name": "Braces",
    "Ad ID": "11",
    "Day": "2027-01-20",
    "Amount spent": "10.10",
    "Currency": "BRL",
}
EDGE_CELLS = [
    *["", '"', "\x00", "\ud800", "\r", "Total", "a" * 200_000, "😀" * 400, "²", "٣"],
    *["NaN", "Infinity", "-1", "1e999", "9" * 5000, "9999999999.99", "0." + "1" * 40, "1.2,3.4"],
    *["0000-00-00", "0001-01-01", "9999-12-31", "31/02/2027", "1/1/" + "9" * 30, "1 Jan 99999"],
]

cells = st.sampled_from(EDGE_CELLS) | st.text("0123456789.,-/ R$", max_size=12) | st.text()
rows = st.dictionaries(st.sampled_from(list(VALID_ROW)), cells, max_size=2).map(
    lambda changes: VALID_ROW | changes
)


def build_export(rows, delimiter=";", encoding="utf-8"):
    lines = [delimiter.join(VALID_ROW), *(delimiter.join(row.values()) for row in rows)]
    return "\n".join(lines).encode(encoding, "surrogatepass")


def assert_imported_or_rejected(business, content):
    with suppress(AdSpendFileError):
        assert import_ad_spend(business, content, None).format_summary()
        commit_transaction()


@pytest.mark.parametrize("column", VALID_ROW)
def test_edge_cells_in_each_column(business, column):
    for cell in EDGE_CELLS:
        assert_imported_or_rejected(business, build_export([VALID_ROW | {column: cell}]))


@given(
    rows=st.lists(rows, min_size=1, max_size=3),
    delimiter=st.sampled_from(",;\t"),
    encoding=st.sampled_from(["utf-8", "utf-16"]),
)
def test_any_cells(business, rows, delimiter, encoding):
    assert_imported_or_rejected(business, build_export(rows, delimiter, encoding))


@given(header=st.sampled_from(["", ",".join(VALID_ROW) + "\n"]), content=st.binary())
def test_any_bytes(business, header, content):
    assert_imported_or_rejected(business, header.encode() + content)
