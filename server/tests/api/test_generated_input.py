"""Whatever the input, an operation answers with a status and a body that openapi.json lists."""

import json
from base64 import urlsafe_b64encode
from uuid import UUID

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support import media_files
from tests.support.api_operations import OPERATIONS, OPERATIONS_BY_ID

INPUT_LOCATIONS = ["query", "application/json"]
OPERATIONS_WITH_INPUT = [item for item in OPERATIONS if item.get_fields(*INPUT_LOCATIONS)]
PAGED_OPERATIONS = [item for item in OPERATIONS if "cursor" in item.locations_by_field]

UNKNOWN_ID = str(UUID(int=0))
COMMON_EDGE_VALUES = [None, "a\x00b", "a\ud800b", json.loads("[" * 500 + "]" * 500)]
EDGE_VALUES_BY_TYPE = {
    "string": [
        "",
        " \n",
        "%_\\",
        "{0} {{a}} %s \\1",
        "\u0301\u0301",
        "²٣" * 6,
        "😀" * 40,
        "9" * 40,
    ],
    "date": ["0001-01-01", "2000-01-01", "2100-01-01", "9999-12-31", 2**63],
    "integer": [True, -1, 0, 1440, 2**63, float("nan")],
    "object": [{"a\ud800b": 1}, {"client_name": "\\1 {{subject}}", "subject": "a\nb"}],
    "uuid": [UNKNOWN_ID],
}
MALFORMED_BODIES = [
    *[b"[1]", b"1", b'"text"', b"{", b"\xff\xfe\x00", b"9" * 5000],
    b"[" * 100_000,
    b'{"a":' * 40_000 + b"1" + b"}" * 40_000,
]
FIRST_SORT_VALUES = ["0001-01-01T00:00+23:59", "9999-12-31T23:59-23:59", "2027-02-10T08:00", "\x00"]
SECOND_SORT_VALUES = [UNKNOWN_ID, -1, 2**63, 10**400]
MEDIA_FILES = [
    media_files.create_camera_photo(),
    media_files.create_image(image_format="PNG"),
    media_files.create_audio(1, "mp4", "aac"),
    media_files.create_video(),
]


@pytest.mark.parametrize("operation", OPERATIONS_WITH_INPUT, ids=str)
@settings(max_examples=15)
@given(data=st.data())
def test_values_generated_from_the_schema(api_schema, operation, assert_documented_response, data):
    case = data.draw(api_schema[operation.path][operation.method].as_strategy())
    values = case.body if isinstance(case.body, dict) else case.query
    # With real ids and some valid values, the request passes the action's first checks.
    changes = {
        name: value
        for name, value in values.items()
        if name in operation.locations_by_field.keys() - operation.id_fields
        and not data.draw(st.booleans(), label=f"keep the valid {name}")
    }

    assert_documented_response(changes)


@pytest.mark.parametrize("operation", OPERATIONS_WITH_INPUT, ids=str)
def test_edge_values_in_each_field(operation, assert_documented_response):
    for field in operation.get_fields(*INPUT_LOCATIONS):
        type_values = EDGE_VALUES_BY_TYPE.get(operation.types_by_field[field], [])
        for value in COMMON_EDGE_VALUES + type_values:
            assert_documented_response({field: value})


@pytest.mark.parametrize("operation", PAGED_OPERATIONS, ids=str)
def test_edge_values_in_a_cursor(operation, assert_documented_response):
    for first_value in FIRST_SORT_VALUES:
        for second_value in SECOND_SORT_VALUES:
            cursor = urlsafe_b64encode(json.dumps([first_value, second_value]).encode()).decode()

            assert_documented_response({"cursor": cursor})


@pytest.mark.parametrize("operation", [OPERATIONS_BY_ID["uploadMedia"]], ids=str)
@given(file_index=st.integers(0, len(MEDIA_FILES) - 1), random=st.randoms(use_true_random=True))
def test_corrupted_media_files(operation, assert_documented_response, file_index, random):
    content = bytearray(MEDIA_FILES[file_index])
    for _ in range(random.randint(1, 20)):
        content[random.randrange(len(content))] = random.randrange(256)

    assert_documented_response({"file": bytes(content)})


@pytest.mark.parametrize("operation", [OPERATIONS_BY_ID["updateClient"]], ids=str)
def test_malformed_body_is_rejected(operation, send_request):
    status_codes = {send_request({}, data=body).status_code for body in MALFORMED_BODIES}

    assert status_codes <= {400, 422}
