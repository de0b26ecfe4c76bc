"""The demo clinic's team, services and clients."""

import tomllib
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import count, product
from pathlib import Path
from random import Random

from baton.accounts.models import User, UserRole
from baton.businesses.models import Business
from baton.clients.models import Client
from baton.core.clock import get_current_time
from baton.core.database import db
from baton.professionals.models import Professional, Service
from baton.saved_replies.models import SavedReply
from dev.businesses import create_business, create_professional
from dev.seed.accounts import seed_user

MONDAY_TO_SATURDAY = range(1, 7)
# Results compares 30 days with the 30 before.
HISTORY_DAY_COUNT = 70
CLINIC_DATA = tomllib.loads(Path(__file__).with_name("clinic.toml").read_text(encoding="utf-8"))


@dataclass
class DemoClinic:
    business: Business
    owner: User
    staff: User
    professionals: list[Professional]
    services: list[Service]
    random: Random
    unused_names: list[str]
    unused_phones: Iterator[str]

    def create_client(
        self, created_at: datetime, *, name: str | None = None, has_phone: bool = True
    ) -> Client:
        client = Client(
            business=self.business,
            name=name or self.unused_names.pop(),
            phone=next(self.unused_phones) if has_phone else None,
            created_at=created_at,
        )
        db.session.add(client)
        return client


def create_demo_clinic() -> DemoClinic:
    business = create_business("Aurora Clinic", "America/Sao_Paulo", "BR", "scripted")
    business.ad_account_linked = True
    owner = seed_user("owner", business, UserRole.OWNER)
    owner.last_seen_at = get_current_time() - timedelta(hours=16)

    services = [Service(business=business, **values) for values in CLINIC_DATA["services"]]
    db.session.add_all(services)
    db.session.add_all(
        SavedReply(business_id=business.id, **values) for values in CLINIC_DATA["saved_replies"]
    )

    random = Random(0)
    name_pairs = product(CLINIC_DATA["first_names"], CLINIC_DATA["last_names"])
    names = [" ".join(name_pair) for name_pair in name_pairs]
    random.shuffle(names)
    return DemoClinic(
        business=business,
        owner=owner,
        staff=seed_user("staff", business, UserRole.STAFF),
        professionals=[
            create_professional(business, name, MONDAY_TO_SATURDAY)
            for name in CLINIC_DATA["professionals"]
        ],
        services=services,
        random=random,
        unused_names=names,
        unused_phones=(f"+551195550{number:04}" for number in count(1000)),
    )
