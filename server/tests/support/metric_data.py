"""Creates the rows that metrics count."""

from datetime import timedelta
from decimal import Decimal

from baton.ads.models import Ad, AdSpendDay
from baton.channels.models import Channel
from baton.conversations.models import ConversationEventKind
from baton.core.database import db
from baton.messages.models import MessageSender
from tests.support.clock import NOW, TODAY
from tests.support.factories import (
    ClientFactory,
    ConversationEventFactory,
    ConversationFactory,
    MessageFactory,
)


def create_lead(business, created_at=NOW, channel=Channel.WHATSAPP, ad_id=None):
    return ClientFactory(
        business=business,
        is_lead=True,
        created_at=created_at,
        source=channel.value,
        source_channel=channel,
        ad_id=ad_id,
    )


def create_leads(business, count, **values):
    return [create_lead(business, **values) for _ in range(count)]


def create_ad(business, ad_id, campaign):
    db.session.add(Ad(business_id=business.id, ad_id=ad_id, campaign=campaign))
    db.session.commit()


def create_ad_spend(business, spend, campaign="Summer whitening", day=TODAY):
    business.ad_account_linked = True
    db.session.add(
        AdSpendDay(
            business_id=business.id,
            date=day,
            campaign=campaign,
            spend=Decimal(spend),
            currency=business.currency,
        )
    )
    db.session.commit()


def create_conversation(business, sent_at=NOW, channel=Channel.WHATSAPP):
    """Create a conversation with one client message."""
    conversation = ConversationFactory(business=business, channel=channel)
    MessageFactory(conversation=conversation, sent_at=sent_at)
    return conversation


def create_escalated_conversation(business, escalated_at=NOW, reply_delay_minutes=None):
    conversation = create_conversation(business, sent_at=escalated_at)
    ConversationEventFactory(
        conversation=conversation, kind=ConversationEventKind.ESCALATED, created_at=escalated_at
    )
    if reply_delay_minutes is not None:
        sent_at = escalated_at + timedelta(minutes=reply_delay_minutes)
        MessageFactory(conversation=conversation, sender=MessageSender.STAFF, sent_at=sent_at)
    return conversation
