"""Adapters for outside services. An entry point builds them and passes them to `create_app`."""

from dataclasses import dataclass
from typing import cast

from flask import current_app
from socketio import Manager

from baton.gateways.agent import AgentGateway
from baton.gateways.graph_api import GraphApi
from baton.gateways.mail import MailGateway
from baton.gateways.push import PushGateway
from baton.gateways.storage import FileStorage


@dataclass(frozen=True)
class Gateways:
    socket_manager: Manager
    agent: AgentGateway
    graph_api: GraphApi
    file_storage: FileStorage
    mail: MailGateway
    push: PushGateway


def get_gateways() -> Gateways:
    return cast(Gateways, current_app.extensions["gateways"])
