from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from baton.core.database import BusinessEntity


class SavedReply(BusinessEntity):
    __tablename__ = "saved_replies"
    __table_args__ = (Index(None, "business_id"),)

    title: Mapped[str]
    # The app replaces `{firstName}` when it inserts the text into the composer.
    text: Mapped[str]
