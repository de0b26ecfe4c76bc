from contextlib import ExitStack

from baton.channels.webhooks.actions import (
    BACKLOG_THRESHOLD,
    MAX_CONCURRENT_WEBHOOKS_PER_ACCOUNT,
    get_account_semaphore,
)
from baton.core.tasks import LOW_PRIORITY, NORMAL_PRIORITY
from dev.graph_api.webhooks import build_whatsapp_webhook
from tests.support.graph_api import post_webhook
from tests.support.webhooks import build_whatsapp_message


def post_messages(account_id, message_count):
    messages = [build_whatsapp_message() for _ in range(message_count)]
    post_webhook(build_whatsapp_webhook(account_id, {"messages": messages}))


def test_account_with_backlog_gets_low_priority(webhooks, task_queue):
    post_messages(webhooks.get_account_id(), BACKLOG_THRESHOLD)

    post_messages(webhooks.get_account_id(), 1)

    assert task_queue.queued_tasks[-1].priority == LOW_PRIORITY


def test_backlog_does_not_lower_priority_of_another_account(webhooks, task_queue):
    post_messages("flooding-account", BACKLOG_THRESHOLD + 1)

    post_messages(webhooks.get_account_id(), 1)

    assert task_queue.queued_tasks[-1].priority == NORMAL_PRIORITY


def test_priority_returns_to_normal_after_backlog_is_processed(webhooks, task_queue):
    post_messages(webhooks.get_account_id(), BACKLOG_THRESHOLD + 1)
    task_queue.run_due_tasks()

    post_messages(webhooks.get_account_id(), 1)

    assert task_queue.queued_tasks[-1].priority == NORMAL_PRIORITY


def test_account_at_concurrency_limit_does_not_block_another_account(webhooks, task_queue):
    with ExitStack() as stack:
        for _ in range(MAX_CONCURRENT_WEBHOOKS_PER_ACCOUNT):
            stack.enter_context(get_account_semaphore("flooding-account"))

        post_messages(webhooks.get_account_id(), 1)

    assert len(task_queue.queued_tasks) == 1
