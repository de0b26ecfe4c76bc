"""Runs a `LocalDeployment` on an empty database until it is interrupted."""

import json
import os
import signal
import subprocess
import sys

import click
from redis import Redis

from dev.databases import create_missing_database, drop_database
from dev.deployment.local_deployment import LocalDeployment
from dev.settings import DATA_DIRECTORY, build_database_url, build_redis_url

PROFILE = "deployment"
MIGRATION_COMMAND = [sys.executable, "-m", "flask", "--app", "baton.wsgi", "db", "upgrade"]


@click.command()
def main() -> None:
    database_url, redis_url = build_database_url(PROFILE), build_redis_url(PROFILE)
    drop_database(database_url)
    create_missing_database(database_url)
    Redis.from_url(redis_url).flushdb()

    deployment = LocalDeployment(database_url, redis_url, DATA_DIRECTORY / f"{PROFILE}-logs")
    subprocess.run(MIGRATION_COMMAND, env=os.environ | deployment.environment, check=True)
    # Raising SystemExit on SIGTERM lets `run_processes` stop its children.
    signal.signal(signal.SIGTERM, lambda _number, _frame: sys.exit())
    with deployment.run_processes():
        description = {
            "webUrl": deployment.web_url,
            "graphApiUrl": deployment.graph_api_url,
            "fakeServicesUrl": deployment.fake_services_url,
            "logDirectory": str(deployment.log_directory),
            "environment": deployment.environment,
        }
        click.echo(f"Ready: {json.dumps(description)}")
        signal.pause()


if __name__ == "__main__":
    main()
