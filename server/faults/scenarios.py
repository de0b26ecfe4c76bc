"""Each scenario injects its fault for some seconds and then removes it."""

from collections.abc import Callable
from functools import partial
from time import sleep

import psutil
from psycopg import sql
from redis import Redis

from dev.databases import connect_to_server, get_database_name
from dev.deployment.local_deployment import PRODUCTION_COMMANDS, START_TIMEOUT_SECONDS
from dev.deployment.processes import wait_until
from faults.system import DATABASE_URL, REQUEST_TIMEOUT_SECONDS, System

PHASE_SECONDS = 3
REPEAT_INTERVAL_SECONDS = 0.1
REPEAT_COUNT = 40
# Longer than the timeout of every outside call.
SLOW_RESPONSE_SECONDS = 22
SERVICES = ["agent", "s3", "smtp"]
CELERY_PROCESS_NAMES = sorted(PRODUCTION_COMMANDS.keys() - {"web"})


def kill_workers(system: System) -> None:
    """Kill the workers and the scheduler while slow responses keep tasks in progress."""
    set_all_response_delays(system, 2 * PHASE_SECONDS)
    sleep(PHASE_SECONDS)
    for name in CELERY_PROCESS_NAMES:
        system.deployment.processes[name].kill()
    set_all_response_delays(system, 0)
    for name in CELERY_PROCESS_NAMES:
        system.deployment.start_process(name, PRODUCTION_COMMANDS[name])
    wait_until(system.deployment.is_ready, "the workers were ready", START_TIMEOUT_SECONDS)


def set_all_response_delays(system: System, delay_sec: float) -> None:
    system.set_graph_api_faults(delay_sec=delay_sec)
    for service in SERVICES:
        system.set_service_faults(service, delay_sec=delay_sec)


def kill_web_processes(system: System) -> None:
    """Kill one of gunicorn's workers, and then gunicorn with all its workers."""
    system.get_process("web").children()[0].kill()
    sleep(PHASE_SECONDS)
    system.deployment.processes["web"].restart()
    wait_until(system.deployment.is_ready, "the web process was ready", START_TIMEOUT_SECONDS)


def flush_redis(system: System) -> None:
    """Flush Redis while its queues hold tasks, which suspending the workers ensures."""
    workers = [system.get_process(name) for name in CELERY_PROCESS_NAMES]
    for worker in workers:
        worker.suspend()
    sleep(PHASE_SECONDS)
    Redis.from_url(system.deployment.environment["REDIS_URL"]).flushall()
    for worker in workers:
        worker.resume()


def restart_redis(system: System) -> None:
    """Kill Redis while a worker holds unacknowledged tasks: the retries of rejected sends."""
    system.set_graph_api_faults(error_count=2)
    sleep(PHASE_SECONDS)
    system.redis_process.kill()
    sleep(PHASE_SECONDS)
    system.redis_process.restart()


def suspend_redis(system: System) -> None:
    """Make Redis keep its connections but not respond, for longer than a request may take."""
    redis_process = psutil.Process(system.redis_process.popen.pid)
    redis_process.suspend()
    sleep(REQUEST_TIMEOUT_SECONDS + PHASE_SECONDS)
    redis_process.resume()


def drop_database_connections(system: System) -> None:
    """Terminate the connections to the run's database repeatedly, and then refuse new ones."""
    name = get_database_name(DATABASE_URL)
    terminate = "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = %s"
    allow_connections = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    with connect_to_server(DATABASE_URL) as connection:
        for _ in range(REPEAT_COUNT):
            connection.execute(terminate, [name])
            sleep(REPEAT_INTERVAL_SECONDS)
        connection.execute(allow_connections.format(sql.Identifier(name), False))
        connection.execute(terminate, [name])
        sleep(PHASE_SECONDS)
        connection.execute(allow_connections.format(sql.Identifier(name), True))


def degrade_graph_api(system: System) -> None:
    """Reject every send, and then accept sends but respond after the timeout."""
    system.set_graph_api_faults(error_count=1000)
    sleep(PHASE_SECONDS)
    system.set_graph_api_faults(delay_sec=SLOW_RESPONSE_SECONDS)
    sleep(PHASE_SECONDS)
    system.set_graph_api_faults()


def degrade_service(service: str, system: System) -> None:
    """Fail every request, and then accept requests but respond after the timeout."""
    system.set_service_faults(service, is_failing=True)
    sleep(PHASE_SECONDS)
    system.set_service_faults(service, delay_sec=SLOW_RESPONSE_SECONDS)
    sleep(PHASE_SECONDS)
    system.set_service_faults(service)


# No worker restarts after the first scenario, so a worker that fails to reconnect fails the run.
SCENARIOS: dict[str, Callable[[System], None]] = {
    "worker-kill": kill_workers,
    "web-kill": kill_web_processes,
    "redis-flush": flush_redis,
    "redis-restart": restart_redis,
    "redis-hang": suspend_redis,
    "postgresql": drop_database_connections,
    "graph-api": degrade_graph_api,
    **{service: partial(degrade_service, service) for service in SERVICES},
}
# During these faults, no request may get a 5xx or time out.
SCENARIOS_WITHOUT_FAILED_REQUESTS = {"redis-flush", "redis-restart", "redis-hang"}
