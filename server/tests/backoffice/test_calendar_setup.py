from datetime import time

import pytest
from hypothesis import given
from hypothesis import strategies as st

from baton.backoffice.formatting import format_day_hours
from baton.backoffice.time_input import parse_duration_minutes, parse_time_ranges
from baton.professionals.models import WorkInterval
from tests.support.pages import get_field_errors


@pytest.mark.parametrize(
    ("text", "expected_ranges"),
    [
        ("09:00-18:00", [(time(9), time(18))]),
        (" 9 – 18 ", [(time(9), time(18))]),
        ("8h30-12h", [(time(8, 30), time(12))]),
        ("0830-1730", [(time(8, 30), time(17, 30))]),
        ("9 AM to 5:30pm", [(time(9), time(17, 30))]),
        ("12pm-1pm", [(time(12), time(13))]),
        ("14-18; 8.30-12,", [(time(8, 30), time(12)), (time(14), time(18))]),
        ("Closed", []),
        ("", []),
    ],
)
def test_parse_time_ranges(text, expected_ranges):
    assert parse_time_ranges(text) == expected_ranges


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("9-5", "05:00 is not after 09:00"),
        ("9-12, 1-5", "“1” could be 01:00 or 13:00"),
        ("1-5pm", "“1” could be 01:00 or 13:00"),
        ("9-13, 12-18", "overlap at 12:00"),
        ("9-24", "“24” is not a time"),
        ("09:00", "a start and an end"),
        ("9-12 13-18", "a start and an end"),
    ],
)
def test_parse_time_ranges_names_cause(text, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        parse_time_ranges(text)


@given(st.sets(st.builds(time, st.integers(0, 23), st.integers(0, 59)), max_size=8))
def test_formatted_hours_parse_to_same_ranges(times):
    boundaries = sorted(times)
    ranges = list(zip(boundaries[::2], boundaries[1::2], strict=False))
    work_hours = [WorkInterval(weekday=1, start=start, end=end) for start, end in ranges]

    assert parse_time_ranges(format_day_hours(work_hours, 1)) == ranges


@pytest.mark.parametrize("text", ["90", "90 min", "1h30", "1:30", "1,5 h", "1 hour 30 minutes"])
def test_parse_duration(text):
    assert parse_duration_minutes(text) == 90


def test_new_professional_appears_in_api(post_form, business, staff_client):
    post_form("/professionals/new/", business_id=business.id, name="Dr. Ivan", sunday="9-12, 13-17")

    [professional] = staff_client.get("/api/v1/professionals").json["items"]
    assert professional["workHours"] == [
        {"weekday": 7, "start": "09:00", "end": "12:00"},
        {"weekday": 7, "start": "13:00", "end": "17:00"},
    ]


def test_edit_form_shows_stored_hours(provider_client, professional):
    page = provider_client.get(f"/admin/professionals/edit/?id={professional.id}").text

    assert page.count('value="09:00–18:00"') == 7


def test_edit_replaces_hours(post_form, business, professional):
    path = f"/professionals/edit/?id={professional.id}"

    post_form(path, business_id=business.id, name=professional.name, tuesday="10-16")

    assert [(hours.weekday, hours.start) for hours in professional.work_hours] == [(2, time(10))]


def test_invalid_hours_stay_in_form(post_form, business):
    response = post_form("/professionals/new/", business_id=business.id, name="Ivan", monday="9-5")

    assert list(get_field_errors(response)) == ["monday"]
    assert 'value="9-5"' in response.text


def test_new_service_appears_in_api(post_form, business, staff_client):
    post_form("/services/new/", business_id=business.id, name="Cleaning", duration_minutes="1h15")

    [service] = staff_client.get("/api/v1/services").json["items"]
    assert (service["name"], service["durationMinutes"]) == ("Cleaning", 75)


@pytest.mark.parametrize(
    ("duration", "expected_text"),
    [("", "like 45 or 1h30"), ("long", "like 45 or 1h30"), ("2", "For hours add an h")],
)
def test_invalid_duration_names_cause(post_form, business, duration, expected_text):
    response = post_form(
        "/services/new/", business_id=business.id, name="Cleaning", duration_minutes=duration
    )

    assert expected_text in get_field_errors(response)["duration_minutes"]


def test_service_name_is_unique_ignoring_case(post_form, business):
    fields = {"business_id": business.id, "duration_minutes": "30"}
    post_form("/services/new/", name="Cleaning", **fields)

    response = post_form("/services/new/", name="cleaning", **fields)

    assert list(get_field_errors(response)) == ["name"]
