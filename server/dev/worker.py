"""The development entry point of the Celery worker and scheduler."""

from kombu import Queue

from baton.core.tasks import DEFAULT_QUEUE, QUEUES_BY_TASK_PATTERN, get_celery_app
from dev.app import create_development_app

app = get_celery_app(create_development_app())
# One development worker consumes every queue.
queue_names = [DEFAULT_QUEUE, *QUEUES_BY_TASK_PATTERN.values()]
app.conf.update(task_queues=[Queue(name, routing_key=name) for name in queue_names])
