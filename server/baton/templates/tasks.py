from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from baton.channels.models import Channel, ChannelLink
from baton.core.database import db
from baton.templates import synchronization


@shared_task(name=synchronization.SYNC_TASK_NAME)
def sync_link_templates(link_id: str) -> None:
    synchronization.sync_link_templates(UUID(link_id))


@shared_task(name="templates.sync_all_templates")
def sync_all_templates() -> None:
    for link in db.session.scalars(select(ChannelLink).filter_by(channel=Channel.WHATSAPP)):
        synchronization.request_template_sync(link)
