"""Helpers that use the server's HTML pages as a browser does."""

import re
from html import unescape

SCRIPT_TEXT = "<script>alert(1)</script>"
ESCAPED_SCRIPT_TEXT = "&lt;script&gt;alert(1)&lt;/script&gt;"


def get_hidden_fields(client, url):
    page = client.get(url).text
    return dict(re.findall(r'<input type="hidden" name="(\w+)" value="([^"]*)"', page))


def submit_form(client, url, **fields):
    """Open the page, then post its hidden fields together with `fields`."""
    return client.post(url, data=get_hidden_fields(client, url) | fields)


def get_field_errors(response):
    errors = re.findall(r'<p id="(\w+)-note" class="field-error"[^>]*>(.*?)</p>', response.text)
    return {field_name: unescape(message) for field_name, message in errors}


def get_password_link(mail_message):
    return re.search(r"/account/password\?token=\S+", mail_message.text_body)[0]


def request_sign_in(client, email, password):
    return client.post("/api/v1/auth/login", json={"email": email, "password": password})
