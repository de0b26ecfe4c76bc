"""Fixtures: the app on a migrated PostgreSQL database, emptied after each test."""

import socket
from shutil import rmtree

import flask_migrate
import pytest
import time_machine
from hypothesis import HealthCheck, settings
from socketio import Manager

from baton.accounts.models import UserRole
from baton.app import create_app
from baton.channels.models import Channel
from baton.core.tasks import TaskPublisher, get_celery_app
from baton.core.transactions import roll_back_transaction
from baton.gateways import Gateways
from dev.databases import create_missing_database, drop_database
from dev.file_storage import LocalFileStorage
from dev.settings import DATA_DIRECTORY, build_development_settings
from tests.support import api_client
from tests.support.clock import NOW
from tests.support.conversation_driver import ConversationDriver
from tests.support.database_snapshot import delete_all_rows
from tests.support.factories import (
    BusinessFactory,
    ConversationFactory,
    ProfessionalFactory,
    UserFactory,
)
from tests.support.fake_agent import RecordingAgentGateway
from tests.support.fake_mail import InMemoryMailGateway
from tests.support.fake_push import RecordingPushGateway
from tests.support.graph_api import InProcessGraphApi
from tests.support.task_queue import InMemoryTaskQueue
from tests.support.webhooks import WebhookClient

MEDIA_DIRECTORY = DATA_DIRECTORY / "test-media"

settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    max_examples=50,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
settings.load_profile("seeded")


def build_test_gateways(socket_manager, fake_graph_api):
    return Gateways(
        socket_manager=socket_manager,
        agent=RecordingAgentGateway(),
        graph_api=fake_graph_api.client,
        file_storage=LocalFileStorage(MEDIA_DIRECTORY),
        mail=InMemoryMailGateway(),
        push=RecordingPushGateway(),
    )


@pytest.fixture(scope="session")
def app():
    test_settings = build_development_settings("test")
    drop_database(test_settings.database_url)
    create_missing_database(test_settings.database_url)
    app = create_app(test_settings, build_test_gateways(Manager(), InProcessGraphApi()))
    app.test_client_class = api_client.IsolatedClient
    get_celery_app(app).loader.import_default_modules()
    with app.app_context():
        flask_migrate.upgrade()
    return app


@pytest.fixture(autouse=True)
def app_context(app):
    with app.app_context():
        yield
        roll_back_transaction()
        delete_all_rows()


@pytest.fixture
def fake_graph_api():
    return InProcessGraphApi()


@pytest.fixture(autouse=True)
def gateways(app, fake_graph_api):
    """New fakes for each test."""
    rmtree(MEDIA_DIRECTORY, ignore_errors=True)
    socket_manager = app.extensions["gateways"].socket_manager
    app.extensions["gateways"] = build_test_gateways(socket_manager, fake_graph_api)
    return app.extensions["gateways"]


@pytest.fixture(autouse=True)
def clock():
    """The frozen clock. Advance it with `clock.shift(timedelta)` or `clock.move_to(instant)`."""
    with time_machine.travel(NOW, tick=False) as traveller:
        yield traveller


@pytest.fixture(autouse=True)
def task_queue(app, monkeypatch):
    celery_app = get_celery_app(app)
    queue = InMemoryTaskQueue(celery_app)
    monkeypatch.setattr(celery_app, "send_task", queue.send_task)
    app.extensions["task_publisher"] = TaskPublisher(celery_app)
    return queue


@pytest.fixture
def unresponsive_redis_url():
    """The URL of a port that accepts connections and never responds."""
    with socket.create_server(("127.0.0.1", 0)) as server:
        yield f"redis://127.0.0.1:{server.getsockname()[1]}/0"


@pytest.fixture
def business():
    return BusinessFactory()


@pytest.fixture
def professional(business):
    return ProfessionalFactory(business=business)


@pytest.fixture
def staff(business):
    return UserFactory(business=business)


@pytest.fixture
def owner(business):
    return UserFactory(business=business, name="Ana Lima", role=UserRole.OWNER)


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def staff_client(staff):
    return api_client.create_user_client(staff)


@pytest.fixture
def owner_client(owner):
    return api_client.create_user_client(owner)


@pytest.fixture
def agent_client(business):
    return api_client.create_agent_client(business)


@pytest.fixture
def webhooks(business, task_queue):
    return WebhookClient(business, task_queue)


@pytest.fixture
def staff_socket(staff):
    return api_client.create_subscribed_socket(staff)


@pytest.fixture
def channel():
    """The channel of `conversation`. Parametrize `channel` to change it."""
    return Channel.WHATSAPP


@pytest.fixture
def conversation(business, channel):
    return ConversationFactory(business=business, channel=channel)


@pytest.fixture
def driver(conversation, staff, agent_client, task_queue, clock):
    return ConversationDriver(conversation, staff, agent_client, task_queue, clock)
