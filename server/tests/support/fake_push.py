from baton.gateways.push import SocketPushGateway


class RecordingPushGateway(SocketPushGateway):
    def __init__(self):
        self.messages = []

    def send_message(self, message):
        self.messages.append(message)
        super().send_message(message)
