"""The production entry point of the Celery workers and the scheduler."""

from celery import Task, signals
from structlog.contextvars import bind_contextvars

from baton.core.tasks import get_celery_app
from baton.production.app import create_production_app

app = get_celery_app(create_production_app())
app.conf.update(
    # A worker reconnects for as long as Redis is unavailable.
    broker_connection_max_retries=None,
    # A slow task must not delay tasks that another worker could run.
    worker_prefetch_multiplier=1,
)


@signals.setup_logging.connect
def keep_logging_configuration(**_kwargs: object) -> None:
    """Celery replaces the log handlers unless this signal has a receiver."""


@signals.task_prerun.connect
def bind_task_context(task_id: str, task: "Task[..., object]", **_kwargs: object) -> None:
    bind_contextvars(task_id=task_id, task_name=task.name)
