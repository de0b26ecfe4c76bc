from baton.core.tasks import get_celery_app
from baton.registry import PERIODIC_TASK_INTERVALS


def test_every_periodic_task_is_registered(app):
    assert set(PERIODIC_TASK_INTERVALS) <= set(get_celery_app(app).tasks)
