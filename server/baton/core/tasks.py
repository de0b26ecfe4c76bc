"""The Celery application, and enqueueing of tasks after the commit."""

from datetime import datetime, timedelta
from functools import partial
from typing import cast
from uuid import UUID

from celery import Celery, Task
from celery.exceptions import OperationalError
from flask import Flask, current_app

from baton.core.clock import get_current_time
from baton.core.timeouts import BROKER_TIMEOUT_SECONDS
from baton.core.transactions import commit_transaction, run_after_commit

DEFAULT_QUEUE = "default"
# Each queue has its own worker, so that a flood or a slow outside service delays only its queue.
QUEUES_BY_TASK_PATTERN = {
    "agent.deliver_event": "agent",
    "channels.process_webhook_event": "webhooks",
    "media.*": "media",
}
# With Redis as the broker, the lower number is consumed first.
NORMAL_PRIORITY = 0
LOW_PRIORITY = 9
BROKER_RETRY_DELAY = timedelta(seconds=5)


class TaskPublisher:
    """A circuit breaker: after a broker error, it discards tasks for `BROKER_RETRY_DELAY`.

    Otherwise each task would wait for its own timeout, and webhooks would queue up behind them.
    Periodic tasks enqueue the rows of the discarded tasks again.
    """

    def __init__(self, celery_app: Celery) -> None:
        self.celery_app = celery_app
        self.next_attempt_at: datetime | None = None

    def publish_task(
        self, task_name: str, row_id: UUID, delay: timedelta | None, priority: int
    ) -> None:
        if self.next_attempt_at is not None and get_current_time() < self.next_attempt_at:
            return
        countdown = None if delay is None else delay.total_seconds()
        try:
            self.celery_app.send_task(
                task_name, args=[str(row_id)], countdown=countdown, priority=priority
            )
        except OperationalError:
            self.next_attempt_at = get_current_time() + BROKER_RETRY_DELAY
            raise


def create_celery_app(app: Flask, redis_url: str) -> Celery:
    # Celery's Task is generic only in its type stubs.
    class TransactionalTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: object, **kwargs: object) -> None:
            with app.app_context():
                self.run(*args, **kwargs)
                commit_transaction()

    celery_app: Celery = Celery("baton", broker=redis_url, task_cls=TransactionalTask)
    celery_app.conf.update(
        task_ignore_result=True,
        task_default_queue=DEFAULT_QUEUE,
        task_routes=QUEUES_BY_TASK_PATTERN,
        # A request must not wait for an unavailable broker: its pending rows are re-enqueued.
        task_publish_retry=False,
        broker_pool_acquire_timeout=BROKER_TIMEOUT_SECONDS,
        broker_transport_options={
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
            "max_retries": 0,
            # With it, a worker that holds a prefetched or delayed task exits when it loses Redis.
            "ack_emulation": False,
        },
    )
    celery_app.set_default()
    return celery_app


def get_celery_app(app: Flask) -> Celery:
    return cast(Celery, app.extensions["celery"])


def enqueue_task(
    task_name: str, row_id: UUID, *, delay: timedelta | None = None, priority: int = NORMAL_PRIORITY
) -> None:
    """Enqueue the task after the commit. It receives `row_id` as a string.

    Tasks are addressed by name because task modules import the actions that enqueue them.
    """
    publisher = cast(TaskPublisher, current_app.extensions["task_publisher"])
    run_after_commit(partial(publisher.publish_task, task_name, row_id, delay, priority))
