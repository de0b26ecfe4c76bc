"""The development app: the production app with fake outside services and the /dev routes."""

from apiflask import APIFlask
from flask_cors import CORS
from socketio import RedisManager
from werkzeug.middleware.dispatcher import DispatcherMiddleware

from baton.app import create_app
from baton.core.settings import Settings
from baton.gateways import Gateways
from baton.gateways.agent import HttpAgentGateway
from baton.gateways.graph_api import HttpGraphApi
from baton.gateways.push import SocketPushGateway
from dev.agent.routes import blueprint as agent_blueprint
from dev.client_simulator.routes import blueprint as client_simulator_blueprint
from dev.file_storage import LocalFileStorage
from dev.graph_api.app import API_VERSION, create_graph_api_app
from dev.graph_api.state import FakeGraphApi
from dev.graph_api.webhooks import HttpWebhookSender
from dev.mailbox.gateway import FakeMailGateway
from dev.mailbox.routes import blueprint as mailbox_blueprint
from dev.routes import blueprint as dev_blueprint
from dev.settings import ACTIVE_PROFILE, DATA_DIRECTORY, build_development_settings

# The browser preview is served by Metro, on another loopback port.
PREVIEW_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1):\d+$"
GRAPH_API_PATH = "/dev/graph"


def mount_fake_graph_api(app: APIFlask, settings: Settings) -> None:
    webhook_sender = HttpWebhookSender(
        f"{settings.public_url}/webhooks/meta", settings.meta_app_secret.get_secret_value()
    )
    fake = FakeGraphApi(settings.public_url + GRAPH_API_PATH, webhook_sender.send_webhook)
    app.extensions["fake_graph_api"] = fake
    # Flask documents this assignment as the way to add middleware.
    app.wsgi_app = DispatcherMiddleware(  # type: ignore[method-assign]
        app.wsgi_app, {GRAPH_API_PATH: create_graph_api_app(fake)}
    )


def create_development_app() -> APIFlask:
    settings = build_development_settings()
    gateways = Gateways(
        socket_manager=RedisManager(settings.redis_url),
        agent=HttpAgentGateway(),
        graph_api=HttpGraphApi(
            f"{settings.public_url}{GRAPH_API_PATH}/{API_VERSION}", [settings.public_url]
        ),
        file_storage=LocalFileStorage(DATA_DIRECTORY / f"{ACTIVE_PROFILE}-media"),
        mail=FakeMailGateway(settings.redis_url),
        push=SocketPushGateway(),
    )
    app = create_app(settings, gateways)
    app.register_blueprint(dev_blueprint)
    app.register_blueprint(agent_blueprint)
    app.register_blueprint(client_simulator_blueprint)
    app.register_blueprint(mailbox_blueprint)
    mount_fake_graph_api(app, settings)
    CORS(app, origins=[PREVIEW_ORIGIN_PATTERN], max_age=600)
    return app
