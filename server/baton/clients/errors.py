from baton.clients.models import Client
from baton.clients.schemas import ClientSummarySchema
from baton.core.errors import ConflictError, InvalidInputError


class InvalidPhoneError(InvalidInputError):
    code = "invalid_phone"

    def __init__(self, country: str) -> None:
        super().__init__(
            f"phone must be a valid {country} number with its area code, or start with +"
        )


class PhoneRequiredError(InvalidInputError):
    code = "phone_required"

    def __init__(self) -> None:
        super().__init__("clientPhone is required because the client has no phone")


class PhoneRejectedError(ConflictError):
    """For the agent. Unlike `PhoneInUseError`, it discloses nothing about another client."""

    code = "phone_rejected"

    def __init__(self) -> None:
        super().__init__("clientPhone cannot be saved on this client; escalate the conversation")


class PhoneInUseError(ConflictError):
    code = "phone_in_use"

    def __init__(self, phone_owner: Client) -> None:
        super().__init__(
            f"phone belongs to client {phone_owner.id}",
            {"client": ClientSummarySchema.model_validate(phone_owner).model_dump(mode="json")},
        )
