"""Bearer authentication of the agent API. An API key belongs to one business."""

from typing import cast

from apiflask import HTTPTokenAuth
from sqlalchemy import select

from baton.businesses.models import Business
from baton.core.database import db
from baton.core.encryption import hash_token
from baton.core.errors import UnauthorizedError


def authenticate_agent(api_key: str) -> Business:
    business = db.session.scalar(select(Business).filter_by(agent_api_key_hash=hash_token(api_key)))
    if business is None:
        raise UnauthorizedError("agent API key is missing or invalid")
    return business


agent_auth = HTTPTokenAuth(name="AgentApiKey")
agent_auth.verify_token(authenticate_agent)


def get_agent_business() -> Business:
    return cast(Business, agent_auth.current_user)
