import httpx
import pytest

from baton.gateways import graph_api

MEDIA_ORIGINS = ["https://*.cdn.test"]


def create_client(handle_request):
    transport = httpx.MockTransport(handle_request)
    return graph_api.HttpGraphApi("https://graph.test/v1", MEDIA_ORIGINS, transport)


@pytest.mark.parametrize(
    "url",
    [
        "http://a.cdn.test/file",
        "https://a.cdn.test:8443/file",
        "https://a.cdn.test.other.test/file",
        "https://a.cdn.test@other.test/file",
        "https://other.test/a.cdn.test",
        "https://a.cdn.test:port/file",
        "file",
    ],
)
def test_download_from_another_origin_sends_no_request(tmp_path, url):
    requests = []

    with pytest.raises(graph_api.MediaOriginError):
        create_client(requests.append).download_file(url, "token", tmp_path / "file", 100)

    assert requests == []


def test_download_does_not_follow_a_redirect_to_another_origin(tmp_path):
    client = create_client(
        lambda _: httpx.Response(302, headers={"Location": "https://other.test"})
    )

    with pytest.raises(graph_api.MediaOriginError):
        client.download_file("https://a.cdn.test/file", None, tmp_path / "file", 100)


def test_node_id_cannot_change_the_host():
    client = create_client(lambda request: httpx.Response(200, json={"host": request.url.host}))

    response = client.get_json(graph_api.build_node_path("https://other.test/1"), "token", {})

    assert response == {"host": "graph.test"}


@pytest.mark.parametrize("status_code", [200, 502])
def test_response_that_is_not_json_has_an_unknown_outcome(status_code):
    client = create_client(lambda _: httpx.Response(status_code, text="<html>"))

    with pytest.raises(graph_api.GraphApiResponseError):
        client.post_json("1/messages", "token", {})
