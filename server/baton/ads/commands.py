from typing import BinaryIO, get_args
from uuid import UUID

import click
from apiflask import APIBlueprint

from baton.ads.actions import import_ad_spend
from baton.ads.errors import AdSpendFileError
from baton.ads.export_reader import MAX_FILE_SIZE_BYTES
from baton.ads.export_values import DateOrder
from baton.businesses.models import Business
from baton.core.database import db
from baton.core.transactions import commit_transaction

blueprint = APIBlueprint("ads", __name__, cli_group=None, enable_openapi=False)


@blueprint.cli.command("import-ad-spend")
@click.argument("business_id", type=click.UUID)
@click.argument("file", type=click.File("rb"))
@click.option(
    "--date-order",
    type=click.Choice(get_args(DateOrder)),
    help="How to read dates such as 01/02/2027.",
)
def import_ad_spend_file(business_id: UUID, file: BinaryIO, date_order: DateOrder | None) -> None:
    """Import FILE, a Meta Ads Manager CSV export with the breakdown by day."""
    business = db.session.get(Business, business_id)
    if business is None:
        raise click.ClickException(f"Business {business_id} does not exist.")
    try:
        result = import_ad_spend(business, file.read(MAX_FILE_SIZE_BYTES + 1), date_order)
    except AdSpendFileError as error:
        raise click.ClickException(f"{error} Nothing was imported.") from error
    commit_transaction()
    click.echo(result.format_summary())
