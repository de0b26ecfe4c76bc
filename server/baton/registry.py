"""The blueprints, models and tasks that the feature packages contribute to the app."""

from datetime import timedelta

from baton.accounts.routes import blueprint as accounts_blueprint
from baton.ads.commands import blueprint as ads_blueprint
from baton.bookings.routes import blueprint as bookings_blueprint
from baton.calendar.routes import blueprint as calendar_blueprint
from baton.clients.routes import blueprint as clients_blueprint
from baton.health.routes import blueprint as health_blueprint
from baton.professionals.routes import blueprint as professionals_blueprint

# Served under /api/v1.
API_BLUEPRINTS = [
    accounts_blueprint,
    bookings_blueprint,
    calendar_blueprint,
    clients_blueprint,
    professionals_blueprint,
]

ROOT_BLUEPRINTS = [
    ads_blueprint,
    health_blueprint,
]

MODEL_MODULES = [
    "baton.accounts.models",
    "baton.ads.models",
    "baton.bookings.models",
    "baton.businesses.models",
    "baton.calendar.models",
    "baton.channels.models",
    "baton.clients.models",
    "baton.conversations.models",
    "baton.media.models",
    "baton.messages.models",
    "baton.professionals.models",
]

TASK_MODULES = [
    "baton.accounts.tasks",
]

PERIODIC_TASK_INTERVALS = {
    "accounts.delete_expired_sessions": timedelta(hours=1),
}
