from baton.businesses.models import Business
from baton.businesses.schemas import BusinessSchema
from baton.core.realtime import publish_event


def publish_business_updated(business: Business) -> None:
    publish_event(business.id, "business.updated", BusinessSchema.model_validate(business))
