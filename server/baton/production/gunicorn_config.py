"""Usage: `gunicorn --config python:baton.production.gunicorn_config`."""

import gevent
from gevent import monkey

# The master imports the settings, and thereby `ssl`, which gevent must patch first.
monkey.patch_all()

from baton.production.logs import VERBOSE_LOGGERS, create_json_formatter  # noqa: E402
from baton.production.settings import load_production_settings  # noqa: E402
from baton.production.unread_bodies import discard_unread_body  # noqa: E402

# Exits with a readable message before any worker starts.
settings = load_production_settings()

# By default each greenlet keeps the stack that spawned it, and a socket has four greenlets.
gevent.config.track_greenlet_tree = False

wsgi_app = "baton.wsgi:app"
bind = settings.web_bind
workers = settings.web_concurrency
worker_class = "gevent"
# Sockets are distributed unevenly, so one worker must be able to hold most of them.
worker_connections = 5000
# Preloaded workers would share one Socket.IO host id and ignore each other's events.
preload_app = False
# Longer than the 60 s idle timeout of common load balancers.
keepalive = 75
# Sockets never finish by themselves, so every stop takes this long.
graceful_timeout = 10
control_socket_disable = True
post_request = discard_unread_body

logconfig_dict = {
    "formatters": {"json": {"()": create_json_formatter}},
    "handlers": {
        "stdout": {
            "class": "logging.StreamHandler",
            "formatter": "json",
            "stream": "ext://sys.stdout",
        }
    },
    "root": {"level": settings.log_level, "handlers": ["stdout"]},
    "loggers": {
        **{logger_name: {"level": "WARNING"} for logger_name in VERBOSE_LOGGERS},
        "gunicorn.error": {"propagate": True},
        # The access log has full URLs. The app logs each request without them.
        "gunicorn.access": {"level": "WARNING", "propagate": False},
    },
}
