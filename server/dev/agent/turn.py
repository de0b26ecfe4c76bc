"""The context in which the scripted agent handles one event."""

from dataclasses import dataclass, field
from datetime import date
from zoneinfo import ZoneInfo

from baton.core.i18n import Language
from dev.agent.api_client import AgentApiClient, JsonObject
from dev.agent.intents import TEXTS

SUMMARY_QUOTE_LENGTH = 200


@dataclass
class Offer:
    """An appointment under discussion. `booking_id` is set when it moves an existing booking."""

    professional: JsonObject
    service: str | None
    duration_minutes: int
    booking_id: str | None = None
    local_date: date | None = None
    start_times: list[str] = field(default_factory=list)
    # Set while the agent waits for the client's phone.
    chosen_time: str | None = None


@dataclass
class DialogState:
    language: Language
    offer: Offer | None = None
    booking_to_cancel: JsonObject | None = None
    unmatched_message_count: int = 0


@dataclass(frozen=True)
class Turn:
    api: AgentApiClient
    event_id: str
    conversation: JsonObject
    text: str
    state: DialogState

    @property
    def conversation_path(self) -> str:
        return f"/conversations/{self.conversation['id']}"

    @property
    def timezone(self) -> ZoneInfo:
        return ZoneInfo(self.conversation["business"]["timezone"])

    def send_reply(self, key: str, **values: object) -> None:
        business_name = self.conversation["business"]["name"]
        text = TEXTS.format_text(self.state.language, key, business=business_name, **values)
        # Keyed by the event, so that a redelivery sends no second reply.
        body = {"idempotencyKey": self.event_id, "text": text}
        self.api.post_json(f"{self.conversation_path}/messages", body)

    def escalate_conversation(self, topic: str) -> None:
        staff_language = Language(self.conversation["business"]["locale"])
        body = {"reason": TEXTS.format_text(staff_language, f"{topic}_reason")}
        if self.text:
            quote = self.text[:SUMMARY_QUOTE_LENGTH]
            body["summary"] = TEXTS.format_text(staff_language, "summary", text=quote)
        self.send_reply(f"{topic}_reply")
        self.api.post_json(f"{self.conversation_path}/escalate", body)
