from baton.gateways.mail import MailDeliveryError


class InMemoryMailGateway:
    def __init__(self):
        self.messages = []
        self.is_available = True

    def send_message(self, message):
        if not self.is_available:
            raise MailDeliveryError("the mail server is unavailable")
        self.messages.append(message)
