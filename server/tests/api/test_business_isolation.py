"""No staff or agent operation reads or changes the data of another business."""

import pytest

from tests.support.api_operations import OPERATIONS
from tests.support.business_rows import create_business_rows
from tests.support.database_snapshot import take_snapshot

# It only removes a booking from those that block a time, so an unknown id has no effect.
FILTER_FIELD = "excludedBookingId"

READ_OPERATIONS = [operation for operation in OPERATIONS if operation.method == "GET"]
WRITE_OPERATIONS = [operation for operation in OPERATIONS if operation.method != "GET"]
OPERATIONS_WITH_IDS = [operation for operation in OPERATIONS if operation.id_fields]


def get_rows_by_id():
    return {row["id"]: row for rows in take_snapshot().values() for row in rows if "id" in row}


@pytest.mark.parametrize("operation", OPERATIONS_WITH_IDS, ids=str)
def test_id_of_another_business_is_not_found(operation, send_request):
    other_ids = operation.get_row_ids(create_business_rows())
    other_ids.pop(FILTER_FIELD, None)
    single_changes = [{field: other_id} for field, other_id in other_ids.items()]

    for changes in [*single_changes, other_ids]:
        response = send_request(changes)

        assert response.status_code == 404, changes
        assert response.json["message"].endswith("does not exist")


@pytest.mark.parametrize("operation", READ_OPERATIONS, ids=str)
def test_response_does_not_depend_on_another_business(operation, send_request):
    expected_body = send_request({}).json

    create_business_rows()

    assert send_request({}).json == expected_body


@pytest.mark.parametrize("operation", WRITE_OPERATIONS, ids=str)
def test_write_does_not_involve_another_business(operation, send_request):
    own_ids = get_rows_by_id().keys()
    create_business_rows()
    other_rows = {row_id: row for row_id, row in get_rows_by_id().items() if row_id not in own_ids}

    response = send_request({})

    rows = get_rows_by_id()
    assert {row_id: rows.pop(row_id, None) for row_id in other_rows} == other_rows
    own_text = f"{response.text} {rows}"
    assert [row_id for row_id in other_rows if row_id in own_text] == []
