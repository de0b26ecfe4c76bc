import pytest

FAILURE_FIELDS = {"errors": [{"code": 131026}]}


@pytest.mark.parametrize(
    ("statuses", "expected_state"),
    [
        (["delivered"], "delivered"),
        (["read"], "delivered"),
        (["failed"], "failed"),
        (["delivered", "sent"], "delivered"),
        (["delivered", "failed"], "delivered"),
        (["failed", "sent"], "failed"),
        (["failed", "delivered"], "delivered"),
    ],
)
def test_receipts_never_move_state_backwards(
    driver, task_queue, fake_graph_api, statuses, expected_state
):
    driver.send_agent_text()
    task_queue.run_due_tasks()
    [sent_message] = fake_graph_api.get_sent_messages()

    for status in statuses:
        fields = FAILURE_FIELDS if status == "failed" else {}
        driver.receive_whatsapp_status(sent_message.id, status, **fields)

    assert driver.get_last_message()["deliveryState"] == expected_state


def test_receipt_settles_unknown_outcome(driver, task_queue, fake_graph_api):
    fake_graph_api.time_out_next_send()
    driver.send_agent_text()
    task_queue.run_due_tasks()

    fake_graph_api.post_pending_webhooks()
    task_queue.run_due_tasks()

    message = driver.get_last_message()
    assert (message["deliveryState"], message["failureReason"]) == ("delivered", None)
