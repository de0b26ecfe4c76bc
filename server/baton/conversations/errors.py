from baton.accounts.models import User
from baton.core.errors import ConflictError


class ConversationAlreadyAssignedError(ConflictError):
    code = "conversation_already_assigned"

    def __init__(self, assigned_user: User) -> None:
        super().__init__(
            f"the conversation is assigned to user {assigned_user.id}",
            {"assignedUserId": str(assigned_user.id), "assignedUserName": assigned_user.name},
        )


class ConversationNotTakenOverError(ConflictError):
    code = "conversation_not_taken_over"

    def __init__(self) -> None:
        super().__init__("handler must be human, not agent")


class ConversationTakenOverError(ConflictError):
    code = "conversation_taken_over"

    def __init__(self) -> None:
        super().__init__("handler must be agent, not human")
