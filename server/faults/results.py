"""Collects the counts and the violations of one scenario."""

from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from baton.conversations.models import Conversation, ConversationHandler
from baton.core.database import db
from baton.messages.models import DeliveryState, Message, MessageSender
from dev.deployment.processes import wait_until
from faults.connected_app import (
    REFETCH_INTERVAL_SECONDS,
    ConnectedApp,
    ConversationState,
    MessageState,
)
from faults.invariants import check_deliveries, check_thread
from faults.scenarios import SCENARIOS_WITHOUT_FAILED_REQUESTS
from faults.system import REQUEST_TIMEOUT_SECONDS, System
from faults.traffic import ConversationLog, Traffic

CONVERGENCE_TIMEOUT_SECONDS = REFETCH_INTERVAL_SECONDS + REQUEST_TIMEOUT_SECONDS


@dataclass
class ScenarioRun:
    name: str
    system: System
    traffic: Traffic
    app: ConnectedApp
    # Counted until the end of this scenario. The app keeps polling during the later ones.
    failed_request_count: int
    # Keyed by the column titles of the report. `find_violations` fills it.
    counts: Counter[str] = field(default_factory=Counter)

    def find_violations(self) -> list[str]:
        violations = list(self.check_app())
        for log in self.traffic.logs:
            violations += self.check_messages(log)
        violations += [*self.check_agent_events(), *self.check_emails(), *self.check_requests()]
        cached_texts = {message.text for message in self.app.messages.values()}
        self.counts["Retried requests"] = self.failed_request_count
        self.counts["Refetched messages"] = len(cached_texts - self.app.socket_message_texts)
        self.counts["Violations"] = len(violations)
        return violations

    def check_messages(self, log: ConversationLog) -> Iterator[str]:
        messages = self.load_messages(log)
        inbound = [message for message in messages if message.sender is MessageSender.CLIENT]
        outbound = [message for message in messages if message.sender is not MessageSender.CLIENT]
        response = self.system.http_client.get(
            f"{self.system.deployment.graph_api_url}/control/messages",
            params={"accountId": log.thread.account_id},
        )
        received_texts = [
            item["text"]
            for item in response.json()["items"]
            if item["recipientId"] == log.thread.client_id
        ]
        self.counts.update(
            {
                "Inbound acknowledged": len(log.inbound_texts),
                "Stored": len(inbound),
                "Outbound accepted": len(log.outbound_texts),
                "Sent": len(received_texts),
                "Failed": sum(item.delivery_state is DeliveryState.FAILED for item in outbound),
            }
        )
        yield from check_thread(log.inbound_texts, inbound)
        yield from check_thread(log.outbound_texts, outbound)
        yield from check_deliveries(outbound, received_texts)

    def check_agent_events(self) -> Iterator[str]:
        url = f"{self.system.deployment.fake_services_url}/control/agent-events"
        events = self.system.http_client.get(url).json()["items"]
        received_texts = {event["message"]["text"] for event in events if event["message"]}
        for log in self.traffic.logs:
            if log.handler is ConversationHandler.AGENT:
                for text in set(log.inbound_texts) - received_texts:
                    yield f"the agent did not receive '{text}'"

    def check_emails(self) -> Iterator[str]:
        url = f"{self.system.deployment.fake_services_url}/control/emails"
        # Each body has its own link, so a repeated delivery counts once.
        bodies = {
            email["textBody"]
            for email in self.system.http_client.get(url).json()["items"]
            if self.traffic.owner_email in email["recipients"]
        }
        self.counts["E-mails"] = len(bodies)
        if len(bodies) < self.traffic.accepted_email_count:
            yield f"{len(bodies)} of {self.traffic.accepted_email_count} e-mails arrived"

    def check_requests(self) -> Iterator[str]:
        if self.name in SCENARIOS_WITHOUT_FAILED_REQUESTS and self.failed_request_count:
            yield f"{self.failed_request_count} requests got a 5xx or no response"

    def check_app(self) -> Iterator[str]:
        """The app's socket must receive a new message, and its cache must equal the database."""
        log = self.traffic.logs[0]
        self.traffic.send_inbound_message(log, has_photo=False)
        try:
            wait_until(
                lambda: log.inbound_texts[-1] in self.app.socket_message_texts,
                "the app's socket received a new message",
                CONVERGENCE_TIMEOUT_SECONDS,
            )
            wait_until(self.is_app_current, "the app converged", CONVERGENCE_TIMEOUT_SECONDS)
        except TimeoutError as error:
            yield str(error)

    def is_app_current(self) -> bool:
        messages = [message for log in self.traffic.logs for message in self.load_messages(log)]
        business_id = self.traffic.api.credentials.business_id
        with self.system.deployment.open_transaction():
            rows = db.session.scalars(select(Conversation).filter_by(business_id=business_id))
            conversation_states = {row.id: ConversationState.model_validate(row) for row in rows}
        message_states = {row.id: MessageState.model_validate(row) for row in messages}
        return self.app.conversations == conversation_states and self.app.messages == message_states

    def load_messages(self, log: ConversationLog) -> Sequence[Message]:
        """Return the conversation's messages in the order of its thread."""
        statement = (
            select(Message)
            .filter_by(conversation_id=log.conversation_id)
            .options(joinedload(Message.media))
            .order_by(Message.sent_at, Message.sequence_number)
        )
        with self.system.deployment.open_transaction():
            return db.session.scalars(statement).all()
