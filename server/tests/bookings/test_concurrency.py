from collections import Counter
from functools import partial

import pytest
from sqlalchemy.exc import IntegrityError

from baton.bookings.models import Booking
from baton.calendar.models import TimeBlock
from baton.clients.models import Client
from tests.support.bookings import (
    build_booking_body,
    build_time_block_body,
    count_rows,
    post_reschedule,
)
from tests.support.clock import parse_local_time
from tests.support.concurrency import run_concurrently
from tests.support.factories import BookingFactory, ProfessionalFactory


def prepare_booking_request(api_client, professional, start_time, **overrides):
    body = build_booking_body(professional, start_time, **overrides)
    return partial(api_client.post, "/api/v1/bookings", json=body)


def get_status_codes(responses):
    return sorted(response.status_code for response in responses)


def test_100_requests_for_one_slot_create_one_booking(staff_client, professional):
    phones = [f"+5531988120{index:03}" for index in range(100)]
    requests = [
        prepare_booking_request(staff_client, professional, "10:00", clientPhone=phone)
        for phone in phones
    ]

    responses = run_concurrently(*requests)

    outcomes = Counter((response.status_code, response.json.get("code")) for response in responses)
    assert outcomes == {(201, None): 1, (409, "slot_taken"): 99}
    assert (count_rows(Booking), count_rows(Client)) == (1, 1)


def test_concurrent_retries_return_one_booking(staff_client, professional):
    request = prepare_booking_request(staff_client, professional, "10:00")

    responses = run_concurrently(*[request] * 10)

    assert get_status_codes(responses) == [201] * 10
    assert count_rows(Booking) == 1


def test_one_key_for_two_professionals_creates_one_booking(staff_client, business):
    requests = [
        prepare_booking_request(staff_client, professional, "10:00", idempotencyKey="key-1")
        for professional in ProfessionalFactory.create_batch(2, business=business)
    ]

    assert get_status_codes(run_concurrently(*requests)) == [201, 409]


def test_concurrent_bookings_with_one_new_phone_create_one_client(staff_client, business):
    requests = [
        prepare_booking_request(staff_client, professional, "10:00")
        for professional in ProfessionalFactory.create_batch(5, business=business)
    ]

    responses = run_concurrently(*requests)

    assert get_status_codes(responses) == [201] * 5
    assert count_rows(Client) == 1


@pytest.mark.parametrize("hour", range(9, 18))
def test_booking_raced_against_a_time_block_has_one_winner(staff_client, professional, hour):
    block_body = build_time_block_body(professional, f"{hour:02}:00", f"{hour:02}:45")

    responses = run_concurrently(
        prepare_booking_request(staff_client, professional, f"{hour:02}:30"),
        partial(staff_client.post, "/api/v1/time-blocks", json=block_body),
    )

    assert get_status_codes(responses) == [201, 409]
    assert count_rows(Booking) + count_rows(TimeBlock) == 1


def test_two_reschedules_into_one_slot_have_one_winner(staff_client, professional):
    first = BookingFactory(professional=professional, start=parse_local_time("10:00"))
    second = BookingFactory(professional=professional, start=parse_local_time("11:00"))

    responses = run_concurrently(
        partial(post_reschedule, staff_client, first.id, "15:00"),
        partial(post_reschedule, staff_client, second.id, "15:15"),
    )

    assert get_status_codes(responses) == [200, 409]


def test_database_rejects_an_overlap_written_without_the_lock(professional):
    BookingFactory(professional=professional, start=parse_local_time("10:00"))

    with pytest.raises(IntegrityError, match="ex_bookings_overlap"):
        BookingFactory(professional=professional, start=parse_local_time("10:15"))
