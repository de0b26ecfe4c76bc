"""The blueprints, models and tasks that the feature packages contribute to the app."""

from datetime import timedelta

from baton.accounts.page_routes import blueprint as account_pages_blueprint
from baton.accounts.routes import blueprint as accounts_blueprint
from baton.ads.commands import blueprint as ads_blueprint
from baton.agent.pause_routes import blueprint as agent_pause_blueprint
from baton.agent.routes import blueprint as agent_blueprint
from baton.analyst.routes import blueprint as analyst_blueprint
from baton.bookings.agent_routes import blueprint as agent_bookings_blueprint
from baton.bookings.routes import blueprint as bookings_blueprint
from baton.calendar.routes import blueprint as calendar_blueprint
from baton.channels.webhooks.routes import blueprint as webhooks_blueprint
from baton.clients.routes import blueprint as clients_blueprint
from baton.conversations.routes import blueprint as conversations_blueprint
from baton.health.routes import blueprint as health_blueprint
from baton.hosted_login.routes import blueprint as hosted_login_blueprint
from baton.media.file_routes import blueprint as media_files_blueprint
from baton.media.routes import blueprint as media_blueprint
from baton.messages.routes import blueprint as messages_blueprint
from baton.notifications.link_routes import blueprint as app_links_blueprint
from baton.notifications.routes import blueprint as notifications_blueprint
from baton.professionals.routes import blueprint as professionals_blueprint
from baton.reminders.routes import blueprint as reminders_blueprint
from baton.results.routes import blueprint as results_blueprint
from baton.saved_replies.routes import blueprint as saved_replies_blueprint
from baton.templates.routes import blueprint as templates_blueprint
from baton.today.routes import blueprint as today_blueprint

# Served under /api/v1.
API_BLUEPRINTS = [
    accounts_blueprint,
    agent_blueprint,
    agent_bookings_blueprint,
    agent_pause_blueprint,
    analyst_blueprint,
    bookings_blueprint,
    calendar_blueprint,
    clients_blueprint,
    conversations_blueprint,
    media_blueprint,
    messages_blueprint,
    notifications_blueprint,
    professionals_blueprint,
    reminders_blueprint,
    results_blueprint,
    saved_replies_blueprint,
    templates_blueprint,
    today_blueprint,
]

ROOT_BLUEPRINTS = [
    account_pages_blueprint,
    ads_blueprint,
    app_links_blueprint,
    health_blueprint,
    hosted_login_blueprint,
    media_files_blueprint,
    webhooks_blueprint,
]

MODEL_MODULES = [
    "baton.accounts.models",
    "baton.ads.models",
    "baton.agent.models",
    "baton.analyst.models",
    "baton.backoffice.models",
    "baton.bookings.models",
    "baton.businesses.models",
    "baton.calendar.models",
    "baton.channels.models",
    "baton.channels.webhooks.models",
    "baton.clients.models",
    "baton.conversations.models",
    "baton.hosted_login.models",
    "baton.mail.models",
    "baton.media.models",
    "baton.messages.models",
    "baton.notifications.models",
    "baton.professionals.models",
    "baton.saved_replies.models",
    "baton.templates.models",
    "baton.today.models",
]

TASK_MODULES = [
    "baton.accounts.tasks",
    "baton.agent.tasks",
    "baton.channels.tasks",
    "baton.conversations.tasks",
    "baton.mail.tasks",
    "baton.media.tasks",
    "baton.messages.tasks",
    "baton.notifications.tasks",
    "baton.reminders.tasks",
    "baton.templates.tasks",
]

PERIODIC_TASK_INTERVALS = {
    "accounts.delete_expired_links_and_codes": timedelta(hours=1),
    "accounts.delete_expired_rate_limit_counters": timedelta(hours=1),
    "accounts.delete_expired_sessions": timedelta(hours=1),
    "agent.delete_expired_events": timedelta(hours=1),
    "agent.requeue_stale_events": timedelta(seconds=15),
    "channels.delete_processed_webhook_events": timedelta(hours=1),
    "channels.requeue_stale_webhook_events": timedelta(seconds=15),
    "conversations.close_idle_conversations": timedelta(minutes=1),
    "conversations.escalate_unanswered_conversations": timedelta(seconds=5),
    "mail.delete_expired_emails": timedelta(hours=1),
    "mail.requeue_stale_emails": timedelta(seconds=30),
    "media.enqueue_due_cleanups": timedelta(minutes=5),
    "media.requeue_stale_media": timedelta(seconds=30),
    "messages.requeue_stale_messages": timedelta(seconds=15),
    "notifications.delete_expired_notifications": timedelta(hours=1),
    "notifications.email_unacknowledged_waits": timedelta(seconds=15),
    "notifications.enqueue_due_summaries": timedelta(seconds=30),
    "reminders.enqueue_due_reminders": timedelta(minutes=5),
    "templates.sync_all_templates": timedelta(minutes=15),
}
