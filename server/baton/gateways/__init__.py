"""Adapters for outside services. An entry point builds them and passes them to `create_app`."""

from dataclasses import dataclass
from typing import cast

from flask import current_app
from socketio import Manager


@dataclass(frozen=True)
class Gateways:
    socket_manager: Manager


def get_gateways() -> Gateways:
    return cast(Gateways, current_app.extensions["gateways"])
