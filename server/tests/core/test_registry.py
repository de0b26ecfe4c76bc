import fnmatch

from baton.core.tasks import QUEUES_BY_TASK_PATTERN, get_celery_app
from baton.registry import PERIODIC_TASK_INTERVALS


def test_every_periodic_task_is_registered(app):
    assert set(PERIODIC_TASK_INTERVALS) <= set(get_celery_app(app).tasks)


def test_every_queue_pattern_matches_a_task(app):
    task_names = list(get_celery_app(app).tasks)

    assert all(fnmatch.filter(task_names, pattern) for pattern in QUEUES_BY_TASK_PATTERN)
