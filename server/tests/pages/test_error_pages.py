import pytest

BROWSER_HEADERS = {"Accept": "text/html,application/xhtml+xml,*/*;q=0.8", "Accept-Language": "es"}


@pytest.mark.parametrize("path", ["/", "/account/passw", "/admin/missing"])
def test_browser_gets_a_translated_page_for_an_unknown_url(anonymous_client, path):
    response = anonymous_client.get(path, headers=BROWSER_HEADERS)

    assert response.status_code == 404
    assert "Página no encontrada" in response.text


def test_other_caller_gets_json_for_an_unknown_url(anonymous_client):
    response = anonymous_client.get("/missing", headers={"Accept": "*/*"})

    assert response.json["code"] == "not_found"
