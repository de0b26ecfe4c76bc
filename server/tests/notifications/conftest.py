import pytest

from tests.support.devices import Device


@pytest.fixture
def staff_device(staff):
    return Device(staff)


@pytest.fixture
def owner_device(owner):
    return Device(owner)
