from baton.backoffice.provider_accounts import find_account_by_email
from tests.support.pages import get_field_errors, submit_form

EMAIL = "rita@provider.example"
NEW_PASSWORD = "another-password"
PASSWORD_FIELDS = {"password": NEW_PASSWORD, "confirmation": NEW_PASSWORD}


def run_command(app, name, email, password=NEW_PASSWORD):
    return app.test_cli_runner().invoke(args=[name, email], input=f"{password}\n" * 2)


def can_sign_in(app, email):
    response = submit_form(app.test_client(), "/admin/sign-in", email=email, password=NEW_PASSWORD)
    return response.location == "/admin/"


def test_command_creates_account(app):
    run_command(app, "create-provider-account", EMAIL.upper())

    assert can_sign_in(app, EMAIL)


def test_command_rejects_short_password(app):
    result = run_command(app, "create-provider-account", EMAIL, password="short")

    assert result.exit_code == 1
    assert "Use a password of 10 to 256 characters." in result.output


def test_reset_command_replaces_password(app, provider_account):
    run_command(app, "reset-provider-password", provider_account.email)

    assert can_sign_in(app, provider_account.email)


def test_password_change_ends_sessions(app, provider_account, provider_client):
    run_command(app, "reset-provider-password", provider_account.email)

    assert provider_client.get("/admin/").status_code == 302


def test_provider_adds_account(app, post_form):
    post_form("/accounts/new/", email=EMAIL, **PASSWORD_FIELDS)

    assert can_sign_in(app, EMAIL)


def test_duplicate_email_is_rejected(post_form, provider_account):
    response = post_form("/accounts/new/", email=provider_account.email, **PASSWORD_FIELDS)

    assert get_field_errors(response) == {"email": "A provider account already has this e-mail."}


def test_provider_deletes_another_account(post_form):
    post_form("/accounts/new/", email=EMAIL, **PASSWORD_FIELDS)

    post_form(f"/accounts/{find_account_by_email(EMAIL).id}/delete")

    assert find_account_by_email(EMAIL) is None


def test_provider_cannot_delete_own_account(post_form, provider_account, provider_client):
    post_form(f"/accounts/{provider_account.id}/delete")

    assert "You can’t delete your own account." in provider_client.get("/admin/accounts/").text
