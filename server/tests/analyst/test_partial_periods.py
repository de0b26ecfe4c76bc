from datetime import timedelta

import pytest

from baton.bookings.models import BookingStatus
from tests.support.analyst import ask_analyst, get_figures
from tests.support.clock import TODAY, parse_local_time
from tests.support.factories import BookingFactory, ProfessionalFactory


@pytest.fixture(autouse=True)
def bookings(business):
    """At 08:00 on Wednesday, 2 of today's 5 appointments are left, and 3 of the week's 7."""
    paula = ProfessionalFactory(business=business, name="Dr. Paula")
    ivan = ProfessionalFactory(business=business, name="Dr. Ivan")
    for professional, day_offset, local_time, status in [
        (paula, -1, "15:00", BookingStatus.NO_SHOW),
        (paula, 0, "07:00", BookingStatus.ATTENDED),
        (paula, 0, "07:35", BookingStatus.SCHEDULED),
        (ivan, 0, "08:00", BookingStatus.SCHEDULED),
        (paula, 0, "08:05", BookingStatus.SCHEDULED),
        (paula, 0, "15:00", BookingStatus.CANCELLED),
        (ivan, 0, "23:30", BookingStatus.SCHEDULED),
        (paula, 1, "07:00", BookingStatus.SCHEDULED),
        (paula, 5, "07:00", BookingStatus.SCHEDULED),
    ]:
        start = parse_local_time(local_time, TODAY + timedelta(days=day_offset))
        BookingFactory(professional=professional, start=start, status=status)


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("appointments left today", ("Still to come", 2)),
        ("How many appointments are left this week?", ("Still to come", 3)),
        ("remaining bookings this month", ("Still to come", 4)),
        ("how many patients are still to come?", ("Still to come", 2)),
        ("how many more appointments today?", ("Still to come", 2)),
        ("appointments between now and Friday", ("Still to come", 3)),
        ("upcoming appointments", ("Still to come", 4)),
        ("quantas consultas ainda tem essa semana?", ("Ainda por vir", 3)),
        ("consultas hoje a partir de agora", ("Ainda por vir", 2)),
        ("próximas consultas da Paula", ("Ainda por vir", 3)),
        ("citas en lo que queda de la semana", ("Aún por venir", 3)),
        ("¿cuántos pacientes me quedan hoy?", ("Aún por venir", 2)),
        ("próximas citas", ("Aún por venir", 4)),
    ],
)
def test_remaining_count_has_only_bookings_that_start_after_now(owner_client, question, expected):
    assert get_figures(ask_analyst(owner_client, question)) == [expected]


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        (
            "appointments left today",
            "The calendar shows 2 appointments still to come today. "
            "I counted only those that start after now (08:00).",
        ),
        (
            "quantas consultas faltam hoje?",
            "A agenda mostra 2 consultas ainda por vir hoje. "
            "Contei só as que começam a partir de agora (08:00).",
        ),
        (
            "¿cuántas citas quedan esta semana?",
            "La agenda muestra 3 citas aún por venir esta semana. "
            "Conté solo las que empiezan a partir de ahora (08:00).",
        ),
    ],
)
def test_answer_says_that_started_bookings_are_excluded(owner_client, question, expected):
    assert ask_analyst(owner_client, question).json["answer"] == expected


def test_date_range_starts_today(owner_client):
    response = ask_analyst(owner_client, "appointments left this week")

    assert response.json["dateRange"] == {"from": "2027-02-10", "to": "2027-02-14"}


@pytest.mark.parametrize(
    ("follow_up", "expected"),
    [
        ("and today?", [("Still to come", 2)]),
        ("and this month?", [("Still to come", 4)]),
        ("only Ivan", [("Still to come", 1)]),
        ("by professional", [("Dr. Paula", 2), ("Dr. Ivan", 1)]),
    ],
)
def test_follow_up_also_excludes_started_bookings(owner_client, follow_up, expected):
    ask_analyst(owner_client, "appointments left this week")

    assert get_figures(ask_analyst(owner_client, follow_up)) == expected


@pytest.mark.parametrize(
    ("follow_up", "expected"),
    [
        ("and tomorrow?", ("Tomorrow", 1)),
        ("and yesterday?", ("Yesterday", 1)),
        ("and no-shows?", ("This week", 1)),
        ("and how many appointments in total today?", ("Today", 5)),
    ],
)
def test_follow_up_on_another_subject_counts_the_whole_period(owner_client, follow_up, expected):
    ask_analyst(owner_client, "appointments left this week")

    assert get_figures(ask_analyst(owner_client, follow_up)) == [expected]


def test_follow_up_counts_from_its_own_time(owner_client, clock):
    ask_analyst(owner_client, "appointments left today")
    clock.move_to(parse_local_time("08:10"))

    response = ask_analyst(owner_client, "by professional")

    assert get_figures(response) == [("Dr. Ivan", 1), ("Dr. Paula", 0)]


@pytest.mark.parametrize("follow_up", ["how many are left?", "how many are still to come?"])
def test_follow_up_asks_what_is_left_of_the_previous_period(owner_client, follow_up):
    ask_analyst(owner_client, "appointments this week")

    assert get_figures(ask_analyst(owner_client, follow_up)) == [("Still to come", 3)]


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("appointments so far today", ("Today", 2)),
        ("appointments so far this month", ("This month", 3)),
        ("appointments MTD", ("This month", 3)),
        ("quantas consultas essa semana até agora", ("Esta semana", 3)),
        ("citas en lo que va de la semana", ("Esta semana", 3)),
    ],
)
def test_elapsed_count_has_only_bookings_that_started_before_now(owner_client, question, expected):
    assert get_figures(ask_analyst(owner_client, question)) == [expected]


def test_elapsed_answer_names_the_cutoff_time(owner_client):
    response = ask_analyst(owner_client, "appointments so far this week")

    assert response.json["answer"].endswith("I counted up to 08:00 today.")


def test_booked_so_far_counts_the_whole_period(owner_client):
    response = ask_analyst(owner_client, "how many are booked for this week so far")

    assert get_figures(response) == [("This week", 7)]


def test_elapsed_count_is_compared_with_the_same_part_of_the_baseline(owner_client, business):
    professional = ProfessionalFactory(business=business)
    for day_offset in (-8, -6):
        start = parse_local_time("10:00", TODAY + timedelta(days=day_offset))
        BookingFactory(professional=professional, start=start)

    response = ask_analyst(owner_client, "appointments so far this week vs last week")

    assert get_figures(response) == [("This week", 3), ("Last week", 1)]


@pytest.mark.parametrize(
    ("follow_up", "expected"),
    [("and Paula?", ("Today", 2)), ("how many are left?", ("Still to come", 2))],
)
def test_follow_up_of_an_elapsed_count(owner_client, follow_up, expected):
    ask_analyst(owner_client, "appointments so far today")

    assert get_figures(ask_analyst(owner_client, follow_up)) == [expected]
