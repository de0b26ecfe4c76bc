import pytest
from sqlalchemy import select

from baton.ads.models import AdSpendDay
from baton.core.database import db
from tests.support.api_client import get_event_payloads
from tests.support.factories import BusinessFactory
from tests.support.metric_data import create_lead

HEADER = "Campaign name,Ad ID,Day,Amount spent (BRL)"


@pytest.fixture
def run_import(app, business):
    def invoke_command(*rows, header=HEADER, business_id=business.id):
        result = app.test_cli_runner().invoke(
            args=["import-ad-spend", str(business_id), "-"], input="\n".join([header, *rows])
        )
        db.session.rollback()
        return result

    return invoke_command


def get_spend_rows(business):
    rows = db.session.scalars(select(AdSpendDay).where(AdSpendDay.business_id == business.id))
    return {(row.date.isoformat(), row.campaign, str(row.spend)) for row in rows}


def test_import_prints_a_summary(run_import):
    result = run_import("Braces,11,2027-02-01,10.5", "Braces,12,2027-02-02,20")

    assert result.output == (
        "Imported BRL 30.50 from 2027-02-01 to 2027-02-02. Daily campaign rows: 2. Ads mapped: 2.\n"
    )


def test_import_without_ad_ids_says_that_leads_cannot_be_matched(run_import):
    result = run_import("Braces,2027-02-01,10", header="Campaign name,Day,Amount spent")

    assert "leads cannot be matched to these campaigns" in result.output


def test_second_import_replaces_only_its_days(run_import, business):
    run_import("Braces,11,2027-02-01,10", "Braces,11,2027-02-02,20", "Implants,12,2027-02-02,30")

    run_import("Braces,11,2027-02-02,25")

    assert get_spend_rows(business) == {
        ("2027-02-01", "Braces", "10.00"),
        ("2027-02-02", "Braces", "25.00"),
    }


def test_import_names_the_campaigns_that_it_removes(run_import):
    run_import("Braces,11,2027-02-02,20", "Implants,12,2027-02-01,5", "Implants,12,2027-02-02,30")

    result = run_import("Braces,11,2027-02-02,25")

    assert 'the file does not have them: "Implants" (BRL 30.00).' in result.output


def test_import_leaves_other_businesses_unchanged(run_import):
    other_business = BusinessFactory()
    other_lead = create_lead(other_business, ad_id="11")
    run_import("Implants,12,2027-02-01,30", business_id=other_business.id)

    run_import("Braces,11,2027-02-01,10")

    assert get_spend_rows(other_business) == {("2027-02-01", "Implants", "30.00")}
    assert other_lead.source == "whatsapp"


def test_earlier_lead_gets_its_campaign(run_import, business):
    lead = create_lead(business, ad_id="11")

    run_import("Braces,11,2027-02-01,10")

    db.session.refresh(lead)
    assert lead.source == "Braces"


def test_first_import_links_the_ad_account(run_import, staff_socket):
    run_import("Braces,11,2027-02-01,10")

    [payload] = get_event_payloads(staff_socket, "business.updated")
    assert payload["adAccountLinked"] is True


def test_rejected_file_changes_nothing(run_import, business):
    run_import("Braces,11,2027-02-01,10")

    result = run_import("Braces,11,2027-02-01,99", "Braces,11,2027-02-02,free")

    assert result.exit_code == 1
    assert 'Row 3: "free" is not an amount' in result.output
    assert get_spend_rows(business) == {("2027-02-01", "Braces", "10.00")}


def test_unknown_business_is_rejected(run_import):
    result = run_import("Braces,11,2027-02-01,10", business_id="0" * 32)

    assert result.exit_code == 1
    assert "does not exist" in result.output
