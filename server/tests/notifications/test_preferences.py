import pytest

URL = "/api/v1/me/notif-prefs"
DEFAULTS = {"waiting": True, "agentBooking": True, "summary": True, "summaryTime": "08:00"}


def get_preferences(api_client):
    return api_client.get("/api/v1/me").json["user"]["notifPrefs"]


def test_new_user_has_default_preferences(staff_client):
    assert get_preferences(staff_client) == DEFAULTS


@pytest.mark.parametrize(
    "changes",
    [{"waiting": False}, {"agentBooking": False}, {"summary": False}, {"summaryTime": "00:00"}],
)
def test_update_changes_only_given_field(staff_client, changes):
    response = staff_client.patch(URL, json=changes)

    assert response.json == get_preferences(staff_client) == DEFAULTS | changes


@pytest.mark.parametrize("summary_time", ["24:00", "8am", "08:00:30", ""])
def test_invalid_time_stores_nothing(staff_client, summary_time):
    response = staff_client.patch(URL, json={"waiting": False, "summaryTime": summary_time})

    assert response.status_code == 422
    assert get_preferences(staff_client) == DEFAULTS
