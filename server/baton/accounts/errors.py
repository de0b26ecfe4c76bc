from baton.core.errors import ForbiddenError, RateLimitError, UnauthorizedError


class InvalidCredentialsError(UnauthorizedError):
    code = "invalid_credentials"

    def __init__(self) -> None:
        super().__init__("email or password is incorrect")


class TooManySignInAttemptsError(RateLimitError):
    code = "too_many_sign_in_attempts"


class TooManyResetRequestsError(RateLimitError):
    code = "too_many_reset_requests"


class BusinessNotSetUpError(ForbiddenError):
    code = "business_not_set_up"

    def __init__(self) -> None:
        super().__init__("the user is not a member of a business")
