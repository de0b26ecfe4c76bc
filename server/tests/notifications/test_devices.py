from tests.support.devices import Device
from tests.support.factories import UserFactory


def get_push_tokens(api_client):
    return api_client.get("/api/v1/me").json["user"]["pushTokens"]


def test_repeated_registration_keeps_one_token(staff_device, staff_client):
    staff_device.register_token()

    assert get_push_tokens(staff_client) == [staff_device.push_token]


def test_token_moves_to_next_user_of_device(staff_device, staff_client):
    next_device = Device(UserFactory(name="Caio"), push_token=staff_device.push_token)

    assert get_push_tokens(staff_client) == []
    assert get_push_tokens(next_device.create_client()) == [staff_device.push_token]


def test_device_gets_no_push_for_previous_user(driver, staff_device, gateways):
    Device(UserFactory(name="Caio"), push_token=staff_device.push_token)

    driver.escalate_conversation()

    assert gateways.push.messages == []


def test_sign_out_ends_registration(driver, staff_device, gateways):
    staff_device.sign_out()

    driver.escalate_conversation()

    assert gateways.push.messages == []


def test_registration_rejects_unsupported_language(staff_client):
    response = staff_client.put("/api/v1/me/device", json={"token": "t" * 32, "language": "fr"})

    assert response.status_code == 422
    assert get_push_tokens(staff_client) == []
