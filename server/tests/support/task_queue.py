"""Replaces Celery's broker, so that a test decides when background tasks run."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from baton.core.clock import get_current_time
from baton.core.database import db
from baton.core.transactions import commit_transaction


@dataclass
class QueuedTask:
    name: str
    args: list
    due_at: datetime
    priority: int


class InMemoryTaskQueue:
    def __init__(self, celery_app):
        self.celery_app = celery_app
        self.queued_tasks = []

    def send_task(self, name, args, countdown, priority):
        due_at = get_current_time() + timedelta(seconds=countdown or 0)
        self.queued_tasks.append(QueuedTask(name, args, due_at, priority))

    def run_task(self, name, *args):
        """Run one task in its own transaction, as the worker or the scheduler would."""
        commit_transaction()
        self.celery_app.tasks[name](*args)
        db.session.expire_all()

    def run_due_tasks(self):
        """Run every task whose delay has elapsed, including those that the tasks enqueue."""
        commit_transaction()
        while task := self.find_due_task():
            self.queued_tasks.remove(task)
            self.run_task(task.name, *task.args)

    def find_due_task(self):
        now = get_current_time()
        return next((task for task in self.queued_tasks if task.due_at <= now), None)
