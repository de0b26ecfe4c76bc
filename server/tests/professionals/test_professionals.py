from datetime import time

from baton.professionals.models import WorkInterval
from tests.support.bookings import ServiceFactory
from tests.support.factories import ProfessionalFactory


def test_professional_has_local_work_hours(staff_client, business):
    monday = WorkInterval(weekday=1, start=time(9), end=time(12, 30))
    ProfessionalFactory(business=business, work_hours=[monday])

    [professional] = staff_client.get("/api/v1/professionals").json["items"]

    assert professional["workHours"] == [{"weekday": 1, "start": "09:00", "end": "12:30"}]


def test_inactive_professional_is_listed(staff_client, business):
    ProfessionalFactory(business=business, active=False)

    [professional] = staff_client.get("/api/v1/professionals").json["items"]

    assert professional["active"] is False


def test_services_are_listed_by_name_with_their_durations(staff_client, business):
    ServiceFactory(business=business, name="Whitening", duration_minutes=60)
    ServiceFactory(business=business, name="Cleaning", duration_minutes=45)

    services = staff_client.get("/api/v1/services").json["items"]

    assert [(row["name"], row["durationMinutes"]) for row in services] == [
        ("Cleaning", 45),
        ("Whitening", 60),
    ]
