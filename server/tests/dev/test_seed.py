from baton.accounts.queries import find_user_by_email
from dev.seed.accounts import ACCOUNTS
from dev.seed.database import seed_database
from tests.support.api_client import create_user_client


def test_demo_clinic_has_waiting_clients_in_order_of_wait():
    seed_database()
    owner_client = create_user_client(find_user_by_email(ACCOUNTS["owner"]["email"]))

    waiting_conversations = owner_client.get("/api/v1/today").json["waitingConversations"]

    client_names = [conversation["client"]["name"] for conversation in waiting_conversations]
    assert client_names == ["Marina Costa", "Diego Ramos", "Helen Park"]
