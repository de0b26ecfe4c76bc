"""Starts and stops the production processes and the fake services that they call."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager
from functools import cached_property
from pathlib import Path

import httpx
from flask import Flask
from flask_migrate import upgrade

from baton.app import create_app
from baton.core.transactions import commit_transaction
from baton.production.app import build_gateways
from baton.production.settings import ProductionSettings
from dev.deployment.processes import HOST, ChildProcess, find_free_ports, is_port_open, wait_until
from dev.graph_api.app import API_VERSION
from dev.settings import build_development_settings

# Each is run with `python -m`.
PRODUCTION_COMMANDS = {
    "web": "gunicorn --config python:baton.production.gunicorn_config",
    "worker": "celery -A baton.worker worker --queues default --pool threads --concurrency 16"
    " --hostname default@%h",
    "webhook_worker": "celery -A baton.worker worker --queues webhooks --concurrency 4"
    " --hostname webhooks@%h",
    "agent_worker": "celery -A baton.worker worker --queues agent --pool gevent --concurrency 500"
    " --hostname agent@%h",
    "media_worker": "celery -A baton.worker worker --queues media --concurrency 1"
    " --hostname media@%h",
    "scheduler": "celery -A baton.worker beat --scheduler celery.beat:Scheduler",
}
S3_BUCKET = "baton-media"
START_TIMEOUT_SECONDS = 180


class LocalDeployment:
    """`processes` has the keys of `PRODUCTION_COMMANDS`, "graph_api" and "fake_services"."""

    def __init__(self, database_url: str, redis_url: str, log_directory: Path) -> None:
        self.log_directory = log_directory
        self.processes: dict[str, ChildProcess] = {}
        self.ports = find_free_ports(5)
        web_port, graph_api_port, agent_port, s3_port, smtp_port = self.ports
        self.web_url = f"http://{HOST}:{web_port}"
        self.graph_api_url = f"http://{HOST}:{graph_api_port}"
        self.fake_services_url = f"http://{HOST}:{agent_port}"

        development_settings = build_development_settings()
        self.meta_app_secret = development_settings.meta_app_secret.get_secret_value()
        # Every address is set, so that none comes from a .env file or a default.
        self.environment = {
            "DATABASE_URL": database_url,
            "REDIS_URL": redis_url,
            "PUBLIC_URL": self.web_url,
            "WEB_BIND": f"{HOST}:{web_port}",
            "WEB_CONCURRENCY": "2",
            "TRUSTED_PROXY_COUNT": "0",
            "LOG_LEVEL": "INFO",
            "SECRET_KEY": development_settings.secret_key.get_secret_value(),
            "ENCRYPTION_KEY": development_settings.encryption_key.get_secret_value(),
            "META_APP_SECRET": self.meta_app_secret,
            "META_VERIFY_TOKEN": development_settings.meta_verify_token.get_secret_value(),
            "GRAPH_API_URL": f"{self.graph_api_url}/{API_VERSION}",
            "GRAPH_MEDIA_ORIGINS": self.graph_api_url,
            "S3_ENDPOINT_URL": f"http://{HOST}:{s3_port}",
            "S3_BUCKET": S3_BUCKET,
            "S3_REGION": "us-east-1",
            "S3_ACCESS_KEY_ID": "development",
            "S3_SECRET_ACCESS_KEY": "development",
            "SMTP_HOST": HOST,
            "SMTP_PORT": str(smtp_port),
            "SMTP_SECURITY": "none",
            "MAIL_SENDER": "Baton <no-reply@example.com>",
        }
        self.commands = {
            "graph_api": f"dev.graph_api --port {graph_api_port}"
            f" --webhook-url {self.web_url}/webhooks/meta --app-secret {self.meta_app_secret}",
            "fake_services": f"dev.deployment.fake_services --agent-port {agent_port}"
            f" --s3-port {s3_port} --s3-bucket {S3_BUCKET} --smtp-port {smtp_port}",
            **PRODUCTION_COMMANDS,
        }

    @cached_property
    def app(self) -> Flask:
        """An app in this process, with the settings of the production processes."""
        values = {name.lower(): value for name, value in self.environment.items()}
        settings = ProductionSettings.model_validate(values)
        return create_app(settings, build_gateways(settings))

    @contextmanager
    def open_transaction(self) -> Iterator[None]:
        with self.app.app_context():
            yield
            commit_transaction()

    def migrate_database(self) -> None:
        with self.app.app_context():
            upgrade()

    @contextmanager
    def run_processes(self) -> Iterator[None]:
        """Start `commands`, wait until all are ready, and kill them on exit."""
        self.log_directory.mkdir(parents=True, exist_ok=True)
        try:
            for name, command in self.commands.items():
                self.start_process(name, command)
            wait_until(self.is_ready, "the processes were ready", START_TIMEOUT_SECONDS)
            yield
        finally:
            for process in self.processes.values():
                process.kill()

    def start_process(self, name: str, command: str) -> None:
        log_path = self.log_directory / f"{name}.log"
        log_path.unlink(missing_ok=True)
        arguments = [sys.executable, "-m", *command.split()]
        self.processes[name] = ChildProcess(arguments, log_path, self.environment)

    def is_ready(self) -> bool:
        for process in self.processes.values():
            process.require_running()
        workers = [process for name, process in self.processes.items() if "worker" in name]
        return (
            all(is_port_open(port) for port in self.ports)
            and all(" ready." in worker.log_path.read_text() for worker in workers)
            and self.is_web_ready()
        )

    def is_web_ready(self) -> bool:
        try:
            response = httpx.get(f"{self.web_url}/health/ready", timeout=START_TIMEOUT_SECONDS)
        except httpx.TransportError:
            # After a restart, the killed workers keep the port open for a moment.
            return False
        return response.is_success
