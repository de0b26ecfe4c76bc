from baton.channels.models import Channel
from tests.support.webhooks import get_messages


def test_reaction_is_shown_on_the_referenced_message(webhooks, queue_agent_reply, task_queue):
    message = queue_agent_reply(text="Pode ser às 15h?")
    task_queue.run_due_tasks()
    reaction = {"message_id": message.channel_message_id, "emoji": "👍"}

    webhooks.send_whatsapp_message("reaction", reaction)

    assert [message.reaction for message in get_messages()] == ["👍"]


def test_whatsapp_reaction_without_an_emoji_removes_it(webhooks):
    webhooks.send_whatsapp_message(id="m-1")
    webhooks.send_whatsapp_message("reaction", {"message_id": "m-1", "emoji": "👍"})

    webhooks.send_whatsapp_message("reaction", {"message_id": "m-1", "emoji": ""})

    assert [message.reaction for message in get_messages()] == [None]


def test_messenger_unreact_removes_the_reaction(webhooks):
    webhooks.send_messenger(message={"mid": "m-1", "text": "Oi"})
    webhooks.send_messenger(reaction={"mid": "m-1", "action": "react", "emoji": "❤"})

    webhooks.send_messenger(reaction={"mid": "m-1", "action": "unreact", "emoji": "❤"})

    assert [message.reaction for message in get_messages()] == [None]


def test_edit_changes_only_the_senders_message(webhooks):
    for sender_id in ["1", "2"]:
        webhooks.send_messenger(sender_id=sender_id, message={"mid": "m-1", "text": "14h"})

    webhooks.send_messenger(sender_id="2", message_edit={"mid": "m-1", "text": "15h"})

    assert [message.text for message in get_messages()] == ["14h", "15h"]


def test_unreadable_edit_keeps_the_text(webhooks):
    webhooks.send_whatsapp_message("text", {"body": "14h"}, id="m-1")

    webhooks.send_whatsapp_message("edit", {"original_message_id": "m-1", "message": {}})

    assert [message.text for message in get_messages()] == ["14h"]


def test_edit_that_arrives_before_its_message_is_applied(webhooks, run_retries):
    edit = {"original_message_id": "m-1", "message": {"type": "text", "text": {"body": "15h"}}}
    webhooks.send_whatsapp_message("edit", edit)

    webhooks.send_whatsapp_message("text", {"body": "14h"}, id="m-1")
    run_retries(1)

    assert [message.text for message in get_messages()] == ["15h"]


def test_deletion_erases_every_part_of_the_message(webhooks):
    attachments = [{"type": "image", "payload": {"url": f"https://cdn.test/{n}"}} for n in "12"]
    webhooks.send_messenger(Channel.INSTAGRAM, message={"mid": "m-1", "attachments": attachments})

    webhooks.send_messenger(Channel.INSTAGRAM, message={"mid": "m-1", "is_deleted": True})

    assert [(bool(message.deleted_at), message.media) for message in get_messages()] == [
        (True, None),
        (True, None),
    ]
