import click
from flask.cli import with_appcontext
from werkzeug.datastructures import MultiDict

from baton.backoffice.forms.people import ProviderAccountForm
from baton.backoffice.models import ProviderAccount
from baton.backoffice.provider_accounts import find_account_by_email, set_account_password
from baton.core.database import db
from baton.core.transactions import commit_transaction


def save_account(existing_account: ProviderAccount | None, email: str, password: str) -> None:
    """Validate the values with the back office's own form."""
    form_data = MultiDict({"email": email, "password": password, "confirmation": password})
    form = ProviderAccountForm(form_data, obj=existing_account)
    if not form.validate():
        raise click.ClickException(" ".join(error for field in form for error in field.errors))
    account = existing_account or ProviderAccount(email=form.email.data)
    set_account_password(account, password)
    db.session.add(account)
    commit_transaction()


@click.command("create-provider-account")
@click.argument("email")
@click.password_option()
@with_appcontext
def create_provider_account(email: str, password: str) -> None:
    """Create an account that signs in to the back office at /admin."""
    save_account(None, email, password)
    click.echo(f"Created the provider account {email}.")


@click.command("reset-provider-password")
@click.argument("email")
@click.password_option()
@with_appcontext
def reset_provider_password(email: str, password: str) -> None:
    """Replace the password of a provider account and end its sessions."""
    account = find_account_by_email(email)
    if account is None:
        raise click.ClickException(f"No provider account has the e-mail {email}.")
    save_account(account, email, password)
    click.echo(f"Changed the password of {email}.")
