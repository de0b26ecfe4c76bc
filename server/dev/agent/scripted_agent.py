"""A scripted stand-in for the provider's AI agent."""

import re
from uuid import UUID

import httpx

from baton.core.clock import get_current_date
from baton.core.i18n import Language
from dev.agent import booking_dialog
from dev.agent.api_client import AgentApiClient, AgentApiError, JsonObject
from dev.agent.intents import (
    Intent,
    detect_intent,
    find_pattern_language,
    parse_chosen_time,
    parse_requested_date,
)
from dev.agent.turn import DialogState, Offer, Turn
from dev.businesses import build_agent_api_key

PHONE_PATTERN = re.compile(r"[+(]?\d[\d\s().-]{6,20}\d")
# After these rejections a redelivery of the event could not succeed either.
FINAL_ERROR_CODES = {
    "agent_paused",
    "conversation_taken_over",
    "conversation_waiting",
    "reply_window_closed",
}
# A message with one of these intents can also be the answer to an offer.
OFFER_ANSWER_INTENTS = {None, Intent.BOOK, Intent.THANKS, Intent.GREETING, Intent.AGREEMENT}


class ScriptedAgent:
    def __init__(self, http_client: httpx.Client) -> None:
        self.http_client = http_client
        self.states_by_conversation_id: dict[str, DialogState] = {}

    def handle_event(self, event: JsonObject) -> None:
        conversation = event["conversation"]
        if conversation["handler"] != "agent" or conversation["needsAttention"]:
            return
        try:
            if event["kind"] == "message.received":
                message = event["message"]
                handle_client_message(self.build_turn(event, message["text"]), message["kind"])
            elif event["kind"] == "conversation.returned":
                handle_return(self.build_turn(event, event["instruction"]))
        except AgentApiError as error:
            if error.code not in FINAL_ERROR_CODES:
                raise

    def build_turn(self, event: JsonObject, text: str | None) -> Turn:
        conversation = event["conversation"]
        business = conversation["business"]
        api = AgentApiClient(self.http_client, build_agent_api_key(UUID(business["id"])))
        initial_state = DialogState(Language(business["locale"]))
        state = self.states_by_conversation_id.setdefault(conversation["id"], initial_state)
        return Turn(api, event["id"], conversation, text or "", state)


def handle_return(turn: Turn) -> None:
    """Follow an instruction to book or reschedule. `turn.text` is the instruction."""
    intent, _ = detect_intent(turn.text, turn.state.language)
    if intent in {Intent.BOOK, Intent.RESCHEDULE}:
        handle_intent(turn, intent)
    elif turn.conversation["isUnanswered"]:
        turn.send_reply("returned")


def handle_client_message(turn: Turn, message_kind: str) -> None:
    if message_kind != "text":
        turn.escalate_conversation("photo" if message_kind == "image" else "attachment")
        return

    state = turn.state
    intent, state.language = detect_intent(turn.text, state.language)
    booking_to_cancel, state.booking_to_cancel = state.booking_to_cancel, None
    if booking_to_cancel and find_pattern_language(Intent.AGREEMENT, turn.text):
        booking_dialog.cancel_booking(turn, booking_to_cancel)
        return
    if state.offer and intent in OFFER_ANSWER_INTENTS and continue_offer(turn, state.offer):
        return
    handle_intent(turn, intent)


def continue_offer(turn: Turn, offer: Offer) -> bool:
    """Handle a phone, another day or a chosen time. Return False if the text has none of them."""
    requested_date = parse_requested_date(turn.text, get_current_date(turn.timezone))
    if offer.chosen_time and (phone := PHONE_PATTERN.search(turn.text)):
        booking_dialog.accept_offer(turn, offer, offer.chosen_time, phone[0])
    elif requested_date and requested_date != offer.local_date:
        booking_dialog.offer_times(turn, offer)
    elif start_time := parse_chosen_time(turn.text, offer.start_times):
        booking_dialog.accept_offer(turn, offer, start_time)
    else:
        return False
    return True


def handle_intent(turn: Turn, intent: Intent | None) -> None:
    state = turn.state
    state.unmatched_message_count = 0 if intent else state.unmatched_message_count + 1
    match intent:
        case Intent.PERSON | Intent.REFUND | Intent.PAIN:
            turn.escalate_conversation(intent)
        case Intent.BOOK:
            booking_dialog.start_booking(turn)
        case Intent.RESCHEDULE:
            booking_dialog.start_reschedule(turn)
        case Intent.CANCEL:
            booking_dialog.start_cancellation(turn)
        case Intent.THANKS:
            turn.send_reply("thanks_reply")
            turn.api.post_json(f"{turn.conversation_path}/close")
        case Intent.AGREEMENT:
            turn.api.post_json(f"{turn.conversation_path}/no-reply-needed")
        case None if state.unmatched_message_count > 1:
            turn.escalate_conversation("unknown")
        case None:
            turn.send_reply("ask_to_rephrase")
        case _:
            turn.send_reply(f"{intent}_reply")
