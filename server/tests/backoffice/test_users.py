from datetime import timedelta

import pytest

from baton.accounts.models import UserRole
from baton.accounts.queries import find_user_by_email
from tests.support.factories import PASSWORD, BusinessFactory, ConversationFactory
from tests.support.pages import (
    ESCAPED_SCRIPT_TEXT,
    SCRIPT_TEXT,
    get_field_errors,
    get_password_link,
    request_sign_in,
    submit_form,
)

EMAIL = "helena@clinic.example"
NEW_PASSWORD = "first-password"


@pytest.fixture
def save_user(post_form, business, task_queue):
    def post_user_form(user=None, **overrides):
        fields = {
            "business_id": business.id,
            "name": "Helena Dias",
            "email": EMAIL,
            "role": "owner",
            "language": "en",
        }
        path = f"/users/edit/?id={user.id}" if user else "/users/new/"
        response = post_form(path, **fields | overrides)
        task_queue.run_due_tasks()
        return response

    return post_user_form


@pytest.fixture
def invitation_link(save_user, gateways):
    save_user()
    return get_password_link(gateways.mail.messages[0])


def test_invited_user_signs_in_after_setting_password(anonymous_client, invitation_link):
    submit_form(anonymous_client, invitation_link, password=NEW_PASSWORD, confirmation=NEW_PASSWORD)

    assert request_sign_in(anonymous_client, EMAIL, NEW_PASSWORD).status_code == 200


@pytest.mark.parametrize(("day_count", "expected_status"), [(6, 200), (7, 410)])
def test_invitation_lasts_7_days(
    anonymous_client, invitation_link, clock, day_count, expected_status
):
    clock.shift(timedelta(days=day_count))

    assert anonymous_client.get(invitation_link).status_code == expected_status


@pytest.mark.parametrize(
    "typed_email", [f" {EMAIL.upper()} ", f"Helena <{EMAIL}>", f"mailto:{EMAIL}"]
)
def test_typed_email_is_normalized(save_user, gateways, typed_email):
    save_user(email=typed_email)

    assert [message.recipient for message in gateways.mail.messages] == [EMAIL]


@pytest.mark.parametrize(
    "typed_email", ["", "helena", "helena@clinic,com", f"{EMAIL}, b@c.example"]
)
def test_invalid_email_is_rejected(save_user, typed_email):
    errors = get_field_errors(save_user(email=typed_email))

    assert errors == {"email": "Enter one e-mail address, like name@clinic.com."}


def test_email_with_accent_is_rejected(save_user):
    errors = get_field_errors(save_user(email="joão@clinic.example"))

    assert errors == {"email": "Write the address without accents, like joao@clinica.com."}


def test_invitation_form_preselects_business_language(provider_client):
    business = BusinessFactory(locale="es")

    page = provider_client.get(f"/admin/users/new/?business_id={business.id}").text

    assert '<option selected value="es">' in page


def test_email_of_member_is_rejected(save_user, staff):
    errors = get_field_errors(save_user(email=staff.email))

    assert errors == {"email": "Bruna Reis of Aurora Clinic already has this e-mail."}


def test_invitation_email_escapes_names(save_user, business, gateways):
    business.name = SCRIPT_TEXT

    save_user(name=SCRIPT_TEXT)

    assert SCRIPT_TEXT not in gateways.mail.messages[0].html_body
    assert ESCAPED_SCRIPT_TEXT in gateways.mail.messages[0].html_body


def test_set_password_page_escapes_business_name(anonymous_client, invitation_link, business):
    business.name = SCRIPT_TEXT

    assert f"join {ESCAPED_SCRIPT_TEXT}" in anonymous_client.get(invitation_link).text


def test_resending_replaces_link(
    anonymous_client, invitation_link, post_form, task_queue, gateways
):
    post_form(f"/users/{find_user_by_email(EMAIL).id}/password-link")
    task_queue.run_due_tasks()

    assert anonymous_client.get(invitation_link).status_code == 410
    assert anonymous_client.get(get_password_link(gateways.mail.messages[1])).status_code == 200


def test_corrected_email_replaces_invitation(
    anonymous_client, invitation_link, save_user, gateways
):
    save_user(find_user_by_email(EMAIL), email="helena.dias@clinic.example")

    assert anonymous_client.get(invitation_link).status_code == 410
    assert gateways.mail.messages[1].recipient == "helena.dias@clinic.example"


def test_role_change_applies_to_current_session(save_user, staff, staff_client):
    save_user(staff, email=staff.email, role="owner")

    assert staff_client.get("/api/v1/me").json["user"]["role"] == UserRole.OWNER


def test_edit_cannot_move_user_to_another_business(save_user, staff, business):
    save_user(staff, business_id=BusinessFactory().id)

    assert staff.business_id == business.id


def test_removed_user_gets_business_not_set_up(post_form, staff, staff_client):
    post_form(f"/users/{staff.id}/remove")

    assert staff_client.get("/api/v1/conversations").json["code"] == "business_not_set_up"


def test_removal_closes_socket(post_form, staff, staff_socket):
    post_form(f"/users/{staff.id}/remove")

    assert not staff_socket.is_connected()


def test_removal_unassigns_conversations(post_form, staff, business):
    conversation = ConversationFactory(business=business, handler="human", assigned_user=staff)

    post_form(f"/users/{staff.id}/remove")

    assert conversation.assigned_user is None


def test_removal_invalidates_invitation(anonymous_client, invitation_link, post_form):
    post_form(f"/users/{find_user_by_email(EMAIL).id}/remove")

    assert anonymous_client.get(invitation_link).status_code == 410


def test_removed_user_can_be_invited_to_another_business(post_form, save_user, staff, gateways):
    other_business = BusinessFactory(name="Studio Nova")
    post_form(f"/users/{staff.id}/remove")

    save_user(business_id=other_business.id, email=staff.email)

    assert staff.business == other_business
    assert gateways.mail.messages[0].subject == "Join Studio Nova on Baton"


def test_new_invitation_revokes_sessions_of_removed_user(post_form, save_user, staff, staff_client):
    post_form(f"/users/{staff.id}/remove")

    save_user(email=staff.email)

    assert staff_client.get("/api/v1/me").status_code == 401


def test_new_invitation_revokes_password_of_removed_user(
    post_form, save_user, staff, anonymous_client
):
    post_form(f"/users/{staff.id}/remove")

    save_user(email=staff.email)

    assert request_sign_in(anonymous_client, staff.email, PASSWORD).status_code == 401
