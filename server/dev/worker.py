"""The development entry point of the Celery worker and scheduler."""

from kombu import Queue

from baton.core.tasks import get_celery_app
from dev.app import create_development_app

app = get_celery_app(create_development_app())
# One development worker consumes every queue.
app.conf.update(task_queues=[Queue("default"), Queue("media", routing_key="media")])
