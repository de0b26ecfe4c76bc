"""The production app: the real outside services, at the addresses that the settings give."""

import gc
from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from apiflask import APIFlask
from flask import Flask
from pydantic import SecretStr
from socketio import RedisManager
from werkzeug.middleware.proxy_fix import ProxyFix

from baton.app import create_app
from baton.core.timeouts import REDIS_TIMEOUT_OPTIONS
from baton.gateways import Gateways
from baton.gateways.agent import HttpAgentGateway
from baton.gateways.graph_api import HttpGraphApi
from baton.gateways.mail import SmtpConfig, SmtpMailGateway
from baton.gateways.push import SocketPushGateway
from baton.gateways.storage import S3FileStorage
from baton.production.logs import configure_logging
from baton.production.request_logs import register_request_logs
from baton.production.settings import ProductionSettings, load_production_settings

# At Python's default of 700 allocations, one page of 50 rows starts several collections. The lower
# multipliers keep full collections, which free closed sockets, about as frequent as by default.
GARBAGE_COLLECTION_THRESHOLDS = (10_000, 2, 2)


def get_secret_value(secret: SecretStr | None) -> str | None:
    return None if secret is None else secret.get_secret_value()


def build_gateways(settings: ProductionSettings) -> Gateways:
    return Gateways(
        socket_manager=RedisManager(settings.redis_url, redis_options=REDIS_TIMEOUT_OPTIONS),
        agent=HttpAgentGateway(),
        graph_api=HttpGraphApi(settings.graph_api_url, settings.graph_media_origins),
        file_storage=S3FileStorage(
            settings.s3_bucket,
            endpoint_url=settings.s3_endpoint_url,
            region=settings.s3_region,
            access_key_id=settings.s3_access_key_id,
            secret_access_key=get_secret_value(settings.s3_secret_access_key),
        ),
        mail=SmtpMailGateway(
            SmtpConfig(
                host=settings.smtp_host,
                port=settings.smtp_port,
                sender=settings.mail_sender_header,
                security=settings.smtp_security,
                username=settings.smtp_username,
                password=get_secret_value(settings.smtp_password),
            )
        ),
        push=SocketPushGateway(),
    )


def disable_socket_compression(wsgi_app: WSGIApplication) -> WSGIApplication:
    """Ignore offers of permessage-deflate, which costs a zlib context per socket."""

    def call_app(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return wsgi_app(environ, start_response)

    return call_app


def trust_proxy_headers(app: Flask, proxy_count: int) -> None:
    # Flask documents this assignment as the way to add middleware.
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=proxy_count, x_proto=proxy_count
    )


def create_production_app() -> APIFlask:
    settings = load_production_settings()
    configure_logging(settings.log_level)
    app = create_app(settings, build_gateways(settings))
    register_request_logs(app)
    app.wsgi_app = disable_socket_compression(app.wsgi_app)  # type: ignore[method-assign, assignment]
    trust_proxy_headers(app, settings.trusted_proxy_count)
    # The modules and the app are never freed, so a collection need not traverse them.
    gc.freeze()
    gc.set_threshold(*GARBAGE_COLLECTION_THRESHOLDS)
    return app
