"""The application factory, shared by the web, worker and scheduler processes."""

from importlib import import_module
from pathlib import Path

import jwt
from apiflask import APIFlask
from flask_jwt_extended import JWTManager
from flask_mail import Mail
from flask_migrate import Migrate

from baton import registry
from baton.accounts.sockets import register_socket_handlers
from baton.backoffice.site import configure_back_office
from baton.core.database import db
from baton.core.error_handlers import register_error_handlers
from baton.core.openapi import configure_openapi
from baton.core.realtime import socket_server
from baton.core.requests import SizeLimitedRequest
from baton.core.security_headers import add_security_headers
from baton.core.settings import Settings
from baton.core.tasks import TaskPublisher, create_celery_app
from baton.core.timeouts import POSTGRESQL_TIMEOUT_OPTIONS
from baton.core.transactions import finish_request_transaction
from baton.gateways import Gateways
from baton.pages.blueprints import configure_pages

API_PREFIX = "/api/v1"
MAX_JSON_BODY_BYTES = 256 * 1024
MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(settings: Settings, gateways: Gateways) -> APIFlask:
    app = APIFlask("baton", title="Baton API", version="1.0.0", spec_path=None, docs_path=None)
    app.request_class = SizeLimitedRequest
    app.extensions.update(settings=settings, gateways=gateways)
    app.config.update(
        SECRET_KEY=settings.secret_key.get_secret_value(),
        JWT_SECRET_KEY=jwt.Key.load(settings.secret_key.get_secret_value(), "HS256"),
        MAX_CONTENT_LENGTH=MAX_JSON_BODY_BYTES,
    )
    JWTManager(app)
    Mail(app)
    configure_database(app, settings)
    configure_tasks(app, settings)
    configure_sockets(app, gateways)
    configure_openapi(app)
    configure_pages(app, settings)
    configure_back_office(app)
    register_error_handlers(app)
    register_blueprints(app)
    app.after_request(add_security_headers)
    return app


def configure_database(app: APIFlask, settings: Settings) -> None:
    app.config.update(
        SQLALCHEMY_DATABASE_URI=settings.database_url,
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_size": settings.database_pool_size,
            "pool_pre_ping": True,
            # Keeps message text and phones out of logged exceptions.
            "hide_parameters": True,
            "connect_args": {**POSTGRESQL_TIMEOUT_OPTIONS, "options": "-c timezone=UTC"},
        },
    )
    for module_name in registry.MODEL_MODULES:
        import_module(module_name)
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    app.after_request(finish_request_transaction)


def configure_tasks(app: APIFlask, settings: Settings) -> None:
    celery_app = create_celery_app(app, settings.redis_url)
    celery_app.conf.update(
        imports=registry.TASK_MODULES,
        beat_schedule={
            task_name: {"task": task_name, "schedule": interval}
            for task_name, interval in registry.PERIODIC_TASK_INTERVALS.items()
        },
    )
    app.extensions.update(celery=celery_app, task_publisher=TaskPublisher(celery_app))


def configure_sockets(app: APIFlask, gateways: Gateways) -> None:
    # The type stub of init_app lacks `transports`.
    socket_server.init_app(  # type: ignore[call-arg]
        app,
        client_manager=gateways.socket_manager,
        async_mode="gevent",
        # Without long polling, several web processes need no sticky sessions.
        transports=["websocket"],
        # A socket authenticates with a token, never a cookie, so its origin grants nothing.
        cors_allowed_origins="*",
    )
    register_socket_handlers()


def register_blueprints(app: APIFlask) -> None:
    for blueprint in registry.API_BLUEPRINTS:
        app.register_blueprint(blueprint, url_prefix=API_PREFIX)
    for blueprint in registry.ROOT_BLUEPRINTS:
        app.register_blueprint(blueprint)
