import pytest

from baton.templates.queries import get_link_templates
from dev.graph_api.app import EXPIRED_ACCESS_TOKEN, TEMPLATE_PAGE_SIZE
from dev.graph_api.templates import Template
from tests.support.factories import get_channel_link


def get_templates(business):
    return get_link_templates(get_channel_link(business))


def test_sync_reads_every_page(business, fake_graph_api, sync_templates):
    count = 2 * TEMPLATE_PAGE_SIZE + 1
    fake_graph_api.templates = [Template(f"offer_{index}", "en", "Hi") for index in range(count)]

    sync_templates()

    assert len(get_templates(business)) == count


def test_sync_updates_a_template_under_the_same_id(business, fake_graph_api, sync_templates):
    fake_graph_api.templates = [Template("offer", "en", "Old text")]
    sync_templates()
    original_id = get_templates(business)[0].id
    fake_graph_api.templates[0].body = "New text"

    sync_templates()

    [template] = get_templates(business)
    assert (template.id, template.body_text) == (original_id, "New text")


def test_sync_removes_a_template_that_is_no_longer_approved(
    business, fake_graph_api, sync_templates
):
    fake_graph_api.templates = [Template("offer", "en", "Hi")]
    sync_templates()
    fake_graph_api.templates[0].status = "PAUSED"

    sync_templates()

    assert get_templates(business) == []


@pytest.mark.parametrize(
    ("component", "expected_count"),
    [
        ({"type": "BUTTONS", "buttons": [{"type": "QUICK_REPLY", "text": "Yes"}]}, 1),
        ({"type": "BUTTONS", "buttons": [{"type": "URL", "url": "https://a.example/{{1}}"}]}, 0),
        ({"type": "HEADER", "format": "IMAGE"}, 0),
        ({"type": "CAROUSEL"}, 0),
    ],
)
def test_sync_keeps_only_templates_whose_variables_are_text(
    business, fake_graph_api, sync_templates, component, expected_count
):
    fake_graph_api.templates = [Template("offer", "en", "Hi", other_components=[component])]

    sync_templates()

    assert len(get_templates(business)) == expected_count


def test_failed_sync_keeps_the_stored_templates(business, fake_graph_api, sync_templates):
    sync_templates()
    fake_graph_api.is_reachable = False

    sync_templates()

    assert len(get_templates(business)) == len(fake_graph_api.templates)


def test_rejected_token_disconnects_the_link(business, sync_templates):
    link = get_channel_link(business)
    link.access_token = EXPIRED_ACCESS_TOKEN

    sync_templates()

    assert not link.is_connected
