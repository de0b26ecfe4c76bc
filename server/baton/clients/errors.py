from baton.core.errors import InvalidInputError


class InvalidPhoneError(InvalidInputError):
    code = "invalid_phone"

    def __init__(self, country: str) -> None:
        super().__init__(
            f"phone must be a valid {country} number with its area code, or start with +"
        )
