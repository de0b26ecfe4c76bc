SETTINGS_URL = "/api/v1/reminders/settings"


def test_reminders_are_off_by_default(staff_client):
    assert staff_client.get("/api/v1/me").json["business"]["remindersEnabled"] is False


def test_owner_turns_reminders_on(owner_client, business):
    owner_client.put(SETTINGS_URL, json={"enabled": True})

    assert business.reminders_enabled


def test_staff_cannot_turn_reminders_on(staff_client):
    assert staff_client.put(SETTINGS_URL, json={"enabled": True}).status_code == 403
