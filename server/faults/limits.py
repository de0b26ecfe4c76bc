"""Checks that each limit refuses quickly, in processes whose memory is capped."""

from collections.abc import Iterator
from contextlib import contextmanager
from time import perf_counter

import psutil
from sqlalchemy import func, select

from baton.channels.models import Channel
from baton.conversations.models import ConversationHandler
from baton.core.database import Base, db
from baton.media.limits import MEGABYTE
from baton.media.models import Media, MediaFailureReason, MediaState
from baton.templates.models import MessageTemplate
from benchmarks.report import ReportRow
from dev.deployment.businesses import create_business
from dev.deployment.processes import wait_until
from dev.graph_api.records import ChannelMessage
from faults.api_client import ApiClient
from faults.oversized_requests import OVERSIZED_BYTES, OversizedRequest, build_oversized_requests
from faults.system import System
from faults.traffic import ConversationLog, create_conversation

MAX_MEMORY_GROWTH_BYTES = 64 * MEGABYTE
MAX_REFUSAL_SECONDS = 2
DOWNLOAD_TIMEOUT_SECONDS = 60


def check_limits(system: System) -> list[ReportRow]:
    api = ApiClient(system, create_business(system.deployment, "limits"))
    log = create_conversation(api, Channel.WHATSAPP, ConversationHandler.HUMAN, "5521980000000")
    processes = [
        *system.get_process("web").children(),
        *system.get_process("media_worker").children(),
    ]
    with cap_memory(processes):
        rows = [check_refusal(system, request) for request in build_oversized_requests(api, log)]
        return [*rows, check_inbound_file(api, log)]


@contextmanager
def cap_memory(processes: list[psutil.Process]) -> Iterator[None]:
    """Make an allocation fail once a process has grown by `MAX_MEMORY_GROWTH_BYTES`."""
    for process in processes:
        max_bytes = process.memory_info().data + MAX_MEMORY_GROWTH_BYTES
        process.rlimit(psutil.RLIMIT_DATA, (max_bytes, psutil.RLIM_INFINITY))
    yield
    # Raises NoSuchProcess if a process did not survive the cap.
    for process in processes:
        process.rlimit(psutil.RLIMIT_DATA, (psutil.RLIM_INFINITY, psutil.RLIM_INFINITY))


def check_refusal(system: System, oversized_request: OversizedRequest) -> ReportRow:
    initial_row_count = count_rows(system)
    response = system.http_client.send(oversized_request.request)
    duration_sec = response.elapsed.total_seconds()
    new_row_count = count_rows(system) - initial_row_count
    names_limit = oversized_request.limit_text in response.text
    return ReportRow(
        oversized_request.description,
        f"{response.status_code} in {duration_sec * 1000:.0f} ms, {new_row_count} new rows",
        f"names the limit within {MAX_REFUSAL_SECONDS} s",
        response.is_client_error
        and names_limit
        and duration_sec <= MAX_REFUSAL_SECONDS
        and new_row_count == 0,
    )


def count_rows(system: System) -> int:
    # The templates of a new business arrive in the background.
    tables = set(Base.metadata.tables.values()) - {MessageTemplate.__table__}
    with system.deployment.open_transaction():
        return sum(
            db.session.scalars(select(func.count()).select_from(table)).one() for table in tables
        )


def check_inbound_file(api: ApiClient, log: ConversationLog) -> ReportRow:
    file = api.system.host_client_file(Channel.WHATSAPP, bytes(OVERSIZED_BYTES), "application/pdf")
    start_time = perf_counter()
    api.post_client_message(ChannelMessage(log.thread, "document", file=file, is_from_client=True))

    def get_finished_media() -> list[Media]:
        with api.system.deployment.open_transaction():
            statement = select(Media).where(Media.state != MediaState.PROCESSING)
            return list(db.session.scalars(statement))

    wait_until(get_finished_media, "the download ended", DOWNLOAD_TIMEOUT_SECONDS)
    [media] = get_finished_media()
    return ReportRow(
        "Client's file of 128 MB",
        f"{media.failure_reason or media.state} in {(perf_counter() - start_time) * 1000:.0f} ms",
        "keeps the message, stores no file",
        media.failure_reason is MediaFailureReason.TOO_LARGE and media.storage_key is None,
    )
