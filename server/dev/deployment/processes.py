"""Child processes that can be stopped, killed and started again."""

import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import ExitStack, suppress
from pathlib import Path

HOST = "127.0.0.1"
SERVER_DIRECTORY = Path(__file__).parents[2]
POLL_INTERVAL_SECONDS = 0.1
STOP_TIMEOUT_SECONDS = 15


class ChildProcess:
    """A command in its own process group, so that a signal also reaches its workers."""

    def __init__(
        self, command: Sequence[str], log_path: Path, environment: Mapping[str, str] | None = None
    ) -> None:
        self.command = command
        self.log_path = log_path
        self.environment = {**os.environ, **(environment or {})}
        self.popen = self.spawn()

    def spawn(self) -> subprocess.Popen[bytes]:
        with self.log_path.open("ab") as log_file:
            return subprocess.Popen(
                self.command,
                cwd=SERVER_DIRECTORY,
                env=self.environment,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )

    def require_running(self) -> None:
        if (exit_code := self.popen.poll()) is not None:
            raise RuntimeError(f"process exited with code {exit_code}; see {self.log_path}")

    def stop(self) -> None:
        """Send SIGTERM, then SIGKILL if the process outlasts `STOP_TIMEOUT_SECONDS`."""
        self.popen.terminate()
        try:
            self.popen.wait(STOP_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            self.kill()

    def kill(self) -> None:
        # Once the exit code is collected, another process can have the same id.
        if self.popen.returncode is None:
            with suppress(ProcessLookupError):
                os.killpg(self.popen.pid, signal.SIGKILL)
            self.popen.wait()

    def restart(self) -> None:
        self.kill()
        self.popen = self.spawn()


def find_free_ports(port_count: int) -> list[int]:
    with ExitStack() as stack:
        servers = [stack.enter_context(socket.create_server((HOST, 0))) for _ in range(port_count)]
        return [server.getsockname()[1] for server in servers]


def is_port_open(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex((HOST, port)) == 0


def wait_until(condition: Callable[[], object], description: str, timeout_seconds: float) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"timeout of {timeout_seconds} s expired before {description}")
        time.sleep(POLL_INTERVAL_SECONDS)
