"""The demo clinic's leads, each with a conversation."""

from datetime import datetime, timedelta

from baton.ads.models import Ad
from baton.channels.models import Channel
from baton.clients.models import Client
from baton.core.clock import get_current_date, get_current_time, get_day_start
from dev.seed.clinic import HISTORY_DAY_COUNT, DemoClinic
from dev.seed.schedule import DemoSchedule
from dev.seed.scripts import SCRIPTS, Script
from dev.seed.threads import STEP_INTERVAL, ThreadBuilder

CHANNEL_WEIGHTS = {Channel.WHATSAPP: 6, Channel.INSTAGRAM: 3, Channel.MESSENGER: 1}
AD_LEAD_SHARE = 0.6


def create_lead(
    schedule: DemoSchedule,
    script: Script,
    channel: Channel,
    last_step_time: datetime,
    name: str | None = None,
    phone: str | None = None,
) -> Client:
    created_at = last_step_time - (len(script.steps) - 1) * STEP_INTERVAL
    has_phone = channel == Channel.WHATSAPP
    client = schedule.clinic.create_client(created_at, name=name, has_phone=has_phone)
    client.phone = phone or client.phone
    client.is_lead = True
    client.source = client.source_channel = channel
    ThreadBuilder(schedule, client, channel).run_script(script)
    return client


def generate_contact_times(clinic: DemoClinic) -> list[datetime]:
    """Return 4 to 11 instants a day between 07:00 and 22:00, up to the current time."""
    timezone = clinic.business.zone_info
    today = get_current_date(timezone)
    contact_times = [
        get_day_start(today - timedelta(days=day_offset), timezone)
        + timedelta(hours=clinic.random.uniform(7, 22))
        for day_offset in range(HISTORY_DAY_COUNT)
        for _ in range(clinic.random.randint(4, 11))
    ]
    return [instant for instant in contact_times if instant < get_current_time()]


def seed_routine_leads(schedule: DemoSchedule, ads: list[Ad]) -> None:
    random = schedule.clinic.random
    for contact_time in generate_contact_times(schedule.clinic):
        [script] = random.choices(SCRIPTS.routine, [script.weight for script in SCRIPTS.routine])
        [channel] = random.choices(list(CHANNEL_WEIGHTS), list(CHANNEL_WEIGHTS.values()))
        client = create_lead(schedule, script, channel, contact_time)
        if random.random() < AD_LEAD_SHARE:
            ad = random.choice(ads)
            client.ad_id = ad.ad_id
            client.source = ad.campaign


def seed_featured_leads(schedule: DemoSchedule) -> None:
    for script in SCRIPTS.featured:
        last_step_time = get_current_time() - timedelta(minutes=script.last_step_age_minutes)
        client = create_lead(
            schedule,
            script,
            script.channel,
            last_step_time,
            script.client_name,
            script.client_phone,
        )
        client.note = script.client_note
        client.reminders_opted_out = script.reminders_opted_out
