from datetime import datetime, timedelta

from tests.support.api_client import create_user_client
from tests.support.clock import NOW

YESTERDAY_EVENING = NOW - timedelta(hours=14)


def view_today(client, visit_id):
    response = client.post("/api/v1/today/views", json={"visitId": visit_id})
    assert response.status_code == 204


def get_baseline(client):
    return datetime.fromisoformat(client.get("/api/v1/today").json["sinceLastVisit"]["since"])


def test_first_visit_covers_the_last_24_hours(staff_client):
    view_today(staff_client, "visit-1")

    assert get_baseline(staff_client) == NOW - timedelta(hours=24)


def test_viewing_today_sets_last_seen_at(staff_client, staff):
    view_today(staff_client, "visit-1")

    assert staff.last_seen_at == NOW


def test_fetching_today_does_not_set_last_seen_at(staff_client, staff):
    staff_client.get("/api/v1/today")

    assert staff.last_seen_at is None


def test_baseline_is_constant_during_a_visit(staff_client, staff, clock):
    staff.last_seen_at = YESTERDAY_EVENING
    view_today(staff_client, "visit-1")
    clock.shift(timedelta(minutes=2))

    view_today(staff_client, "visit-1")

    assert get_baseline(staff_client) == YESTERDAY_EVENING


def test_new_visit_counts_from_the_last_view(staff_client, clock):
    view_today(staff_client, "visit-1")
    clock.shift(timedelta(minutes=2))
    view_today(staff_client, "visit-1")
    clock.shift(timedelta(minutes=2))

    view_today(staff_client, "visit-2")

    assert get_baseline(staff_client) == NOW + timedelta(minutes=2)


def test_visit_on_another_device_does_not_move_the_baseline(staff_client, staff):
    staff.last_seen_at = YESTERDAY_EVENING
    view_today(staff_client, "phone-visit")

    view_today(create_user_client(staff), "tablet-visit")

    assert get_baseline(staff_client) == YESTERDAY_EVENING
