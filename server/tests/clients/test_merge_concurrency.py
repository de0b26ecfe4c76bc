from functools import partial

import pytest

from baton.bookings.models import Booking
from baton.clients.models import Client
from baton.messages.models import Message
from tests.support.bookings import MARINA_PHONE, build_booking_body, count_rows
from tests.support.concurrency import run_concurrently
from tests.support.factories import BookingFactory, ClientFactory

# The interleaving of the requests differs between runs.
pytestmark = pytest.mark.parametrize("run_index", range(5))


@pytest.fixture
def target(business):
    return ClientFactory(business=business, phone=MARINA_PHONE)


@pytest.fixture
def duplicate(business):
    return ClientFactory(business=business, phone="+5511955500142")


def prepare_merge_request(api_client, duplicate, target):
    body = {"targetClientId": str(target.id)}
    return partial(api_client.post, f"/api/v1/clients/{duplicate.id}/merge", json=body)


def test_opposite_merges_leave_one_client(staff_client, duplicate, target, run_index):
    responses = run_concurrently(
        prepare_merge_request(staff_client, duplicate, target),
        prepare_merge_request(staff_client, target, duplicate),
    )

    assert sorted(response.status_code for response in responses) == [200, 404]
    assert count_rows(Client) == 1


def test_merge_loses_no_concurrent_booking(
    staff_client, professional, duplicate, target, run_index
):
    client_fields = {"clientId": str(duplicate.id), "clientPhone": duplicate.phone}
    body = build_booking_body(professional, "10:00", **client_fields)

    booking_response, _ = run_concurrently(
        partial(staff_client.post, "/api/v1/bookings", json=body),
        prepare_merge_request(staff_client, duplicate, target),
    )

    assert (booking_response.status_code, count_rows(Booking)) in [(201, 1), (404, 0)]
    assert count_rows(Client) == 1


def test_merge_and_notice_both_succeed(
    staff_client, professional, duplicate, target, task_queue, run_index
):
    task_queue.run_task("templates.sync_all_templates")
    task_queue.run_due_tasks()
    booking = BookingFactory(professional=professional, client=duplicate)

    responses = run_concurrently(
        partial(staff_client.post, f"/api/v1/bookings/{booking.id}/notice"),
        prepare_merge_request(staff_client, duplicate, target),
    )

    assert [response.status_code for response in responses] == [200, 200]
    assert count_rows(Message) == 1
