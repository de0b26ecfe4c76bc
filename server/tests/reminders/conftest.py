import pytest


@pytest.fixture
def approved_templates(business, task_queue):
    task_queue.run_task("templates.sync_all_templates")
    task_queue.run_due_tasks()


@pytest.fixture
def deliver_messages(task_queue, fake_graph_api):
    """Runs the queued tasks, and returns every message that the channels have accepted."""

    def run_tasks():
        task_queue.run_due_tasks()
        return fake_graph_api.get_sent_messages()

    return run_tasks
