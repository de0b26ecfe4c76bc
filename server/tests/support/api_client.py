"""HTTP and Socket.IO clients for tests."""

from contextvars import Context

from flask import current_app, has_app_context
from flask.testing import FlaskClient

from baton.accounts.actions import create_session
from baton.core.database import db
from baton.core.realtime import socket_server
from baton.core.transactions import commit_transaction
from dev.businesses import build_agent_api_key


class IsolatedClient(FlaskClient):
    """Runs each request in its own app context and database session, as a server does.

    The test's pending changes are committed first, and its objects reload afterwards.
    """

    def open(self, *args, **kwargs):
        if not has_app_context():
            return super().open(*args, **kwargs)
        commit_transaction()
        response = Context().run(super().open, *args, **kwargs)
        db.session.expire_all()
        return response


def create_bearer_client(token):
    client = current_app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    return client


def create_tokens(user):
    tokens = create_session(user)
    commit_transaction()
    return tokens


def create_user_client(user):
    return create_bearer_client(create_tokens(user).access_token)


def create_agent_client(business):
    return create_bearer_client(build_agent_api_key(business.id))


def connect_socket(token):
    app = current_app._get_current_object()
    return Context().run(socket_server.test_client, app, auth={"token": token})


def subscribe_socket(socket, business_id):
    payload = {"businessId": str(business_id)}
    return Context().run(socket.emit, "subscribe", payload, callback=True)


def create_subscribed_socket(user):
    socket = connect_socket(create_tokens(user).access_token)
    subscribe_socket(socket, user.business_id)
    return socket


def get_event_payloads(socket, event_name):
    """Return the payloads of `event_name`, and discard every event received so far."""
    return [event["args"][0] for event in socket.get_received() if event["name"] == event_name]
