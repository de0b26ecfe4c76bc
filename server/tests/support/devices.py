"""A phone that is signed in, registered for push and connected."""

from uuid import uuid4

from tests.support import api_client


class Device:
    def __init__(self, user, *, push_token=None, language="en"):
        self.user = user
        self.push_token = push_token or uuid4().hex
        self.language = language
        self.tokens = api_client.create_tokens(user)
        self.updates = []
        self.register_token()
        self.connect_socket()

    def post_with_refresh_token(self, path):
        return api_client.create_bearer_client(self.tokens.refresh_token).post(f"/api/v1{path}")

    def fetch_access_token(self):
        return self.post_with_refresh_token("/auth/refresh").json["accessToken"]

    def create_client(self):
        return api_client.create_bearer_client(self.fetch_access_token())

    def register_token(self):
        body = {"token": self.push_token, "language": self.language}
        return self.create_client().put("/api/v1/me/device", json=body)

    def connect_socket(self):
        self.updates = []
        self.socket = api_client.connect_socket(self.fetch_access_token())
        api_client.subscribe_socket(self.socket, self.user.business_id)

    def disconnect_socket(self):
        self.socket.disconnect()

    def sign_out(self):
        self.post_with_refresh_token("/auth/logout")

    def update_preferences(self, **changes):
        return self.create_client().patch("/api/v1/me/notif-prefs", json=changes)

    def acknowledge_notification(self, notification):
        return self.create_client().post(f"/api/v1/notifications/{notification['id']}/acknowledge")

    def get_updates(self):
        """Return what the current socket has received."""
        self.updates += api_client.get_event_payloads(self.socket, "notifications.updated")
        return self.updates

    def get_notifications(self):
        return [item for update in self.get_updates() for item in update["notifications"]]

    def get_titles(self):
        return [notification["title"] for notification in self.get_notifications()]

    def get_withdrawn_ids(self):
        return [item for update in self.get_updates() for item in update["withdrawnIds"]]
