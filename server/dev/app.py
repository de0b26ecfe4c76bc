"""The development app: the production app with fake outside services and the /dev routes."""

from apiflask import APIFlask
from flask_cors import CORS
from socketio import RedisManager

from baton.app import create_app
from baton.gateways import Gateways
from dev.routes import blueprint as dev_blueprint
from dev.settings import build_development_settings

# The browser preview is served by Metro, on another loopback port.
PREVIEW_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1):\d+$"


def create_development_app() -> APIFlask:
    settings = build_development_settings()
    gateways = Gateways(
        socket_manager=RedisManager(settings.redis_url),
    )
    app = create_app(settings, gateways)
    app.register_blueprint(dev_blueprint)
    CORS(app, origins=[PREVIEW_ORIGIN_PATTERN], max_age=600)
    return app
