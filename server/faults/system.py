"""The processes under test, with a Redis server and a database that only this run uses."""

from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass

import httpx
import psutil

from baton.channels.models import Channel
from dev.databases import create_missing_database, drop_database
from dev.deployment.local_deployment import START_TIMEOUT_SECONDS, LocalDeployment
from dev.deployment.processes import HOST, ChildProcess, find_free_ports, is_port_open, wait_until
from dev.graph_api.records import HostedFile
from dev.settings import DATA_DIRECTORY, build_database_url

DATABASE_URL = build_database_url("faults")
LOG_DIRECTORY = DATA_DIRECTORY / "faults-logs"
# The app's request timeout.
REQUEST_TIMEOUT_SECONDS = 15


@dataclass(frozen=True)
class System:
    deployment: LocalDeployment
    redis_process: ChildProcess
    # Its base URL is the web process.
    http_client: httpx.Client

    def get_process(self, name: str) -> psutil.Process:
        return psutil.Process(self.deployment.processes[name].popen.pid)

    def require_running_processes(self) -> None:
        for process in self.deployment.processes.values():
            process.require_running()

    def set_graph_api_faults(self, *, delay_sec: float = 0, error_count: int = 0) -> None:
        url = f"{self.deployment.graph_api_url}/control/faults"
        faults = {"responseDelaySec": delay_sec, "errorCount": error_count}
        self.http_client.put(url, json=faults).raise_for_status()

    def set_service_faults(
        self, service: str, *, delay_sec: float = 0, is_failing: bool = False
    ) -> None:
        url = f"{self.deployment.fake_services_url}/control/faults/{service}"
        faults = {"responseDelaySec": delay_sec, "isFailing": is_failing}
        self.http_client.put(url, json=faults).raise_for_status()

    def host_client_file(self, channel: Channel, content: bytes, mime_type: str) -> HostedFile:
        response = self.http_client.post(
            f"{self.deployment.graph_api_url}/control/files/{channel}",
            content=content,
            headers={"Content-Type": mime_type},
        )
        return HostedFile(**response.raise_for_status().json(), content=content)


@contextmanager
def run_system() -> Iterator[System]:
    LOG_DIRECTORY.mkdir(parents=True, exist_ok=True)
    [redis_port] = find_free_ports(1)
    redis_command = ["redis-server", "--bind", HOST, "--port", str(redis_port), "--save", ""]
    with ExitStack() as stack:
        redis_process = ChildProcess(redis_command, LOG_DIRECTORY / "redis.log")
        stack.callback(redis_process.kill)
        wait_until(lambda: is_port_open(redis_port), "Redis was ready", START_TIMEOUT_SECONDS)

        drop_database(DATABASE_URL)
        create_missing_database(DATABASE_URL)
        stack.callback(drop_database, DATABASE_URL)

        deployment = LocalDeployment(DATABASE_URL, f"redis://{HOST}:{redis_port}/0", LOG_DIRECTORY)
        deployment.migrate_database()
        stack.enter_context(deployment.run_processes())
        http_client = httpx.Client(
            base_url=deployment.web_url, timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False
        )
        yield System(deployment, redis_process, stack.enter_context(http_client))
