"""Usage: `python -m faults [--keep-leases] [SCENARIO]...`."""

# Locust applies gevent's monkey patches, which must precede every other import.
import locust  # noqa: F401

# isort: split

import signal
from collections.abc import Iterable
from time import monotonic, sleep

import click

from benchmarks.report import TABLE_HEADER
from dev.deployment.businesses import create_business
from faults.api_client import ApiClient
from faults.connected_app import ConnectedApp
from faults.limits import check_limits
from faults.recovery import expire_abandoned_leases, wait_for_recovery
from faults.results import ScenarioRun
from faults.scenarios import SCENARIOS
from faults.system import LOG_DIRECTORY, System, run_system
from faults.traffic import Traffic

SCENARIO_NAMES = ("limits", *SCENARIOS)
# The duration of the traffic before a fault, and again after it.
FAULTLESS_SECONDS = 1.5


@click.command()
@click.argument("scenario_names", nargs=-1, type=click.Choice(SCENARIO_NAMES))
@click.option("--keep-leases", is_flag=True, help="Wait for the leases of interrupted tasks.")
def main(scenario_names: tuple[str, ...], keep_leases: bool) -> None:
    """Run the named scenarios, or all, and print their counts as Markdown tables."""
    # Raising KeyboardInterrupt stops the child processes.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    selected_names = scenario_names or SCENARIO_NAMES
    violations = []
    with run_system() as system:
        if "limits" in selected_names:
            violations += run_limits(system)
        if fault_names := [name for name in SCENARIOS if name in selected_names]:
            violations += run_faults(system, fault_names, keep_leases=keep_leases)
    if violations:
        raise click.ClickException("\n".join([f"see the logs in {LOG_DIRECTORY}", *violations]))
    click.echo("Every invariant holds.")


def run_limits(system: System) -> list[str]:
    rows = check_limits(system)
    click.echo("\n".join([TABLE_HEADER, *(row.format_markdown() for row in rows), ""]))
    return [f"limits: {row.measure}: {row.result}" for row in rows if not row.is_met]


def run_faults(system: System, names: list[str], *, keep_leases: bool) -> list[str]:
    """Inject the faults one after another, wait once for the recovery, and check each business."""
    runs = []
    for name in names:
        runs.append(run_scenario(system, name))
        if not keep_leases:
            expire_abandoned_leases(system)

    start_time = monotonic()
    for run in runs:
        run.traffic.wait_for_senders()
    pending_counts = wait_for_recovery(system, keep_leases=keep_leases)
    click.echo(f"Recovery ended {monotonic() - start_time:.0f} s after the last fault.\n")

    violations = [f"{count} rows of {table} are pending" for table, count in pending_counts.items()]
    for run in runs:
        violations += [f"{run.name}: {violation}" for violation in run.find_violations()]
        run.app.close()

    titles = ["Scenario", *runs[0].counts]
    print_table_row(titles)
    print_table_row(["---"] * len(titles))
    for run in runs:
        print_table_row([run.name, *run.counts.values()])
    return violations


def run_scenario(system: System, name: str) -> ScenarioRun:
    click.echo(f"Running {name}")
    api = ApiClient(system, create_business(system.deployment, name))
    app = ConnectedApp(api)
    traffic = Traffic(api)
    sleep(FAULTLESS_SECONDS)
    SCENARIOS[name](system)
    sleep(FAULTLESS_SECONDS)
    traffic.stop()
    system.require_running_processes()
    return ScenarioRun(name, system, traffic, app, failed_request_count=api.retry_count)


def print_table_row(cells: Iterable[object]) -> None:
    click.echo(f"| {' | '.join(map(str, cells))} |")


if __name__ == "__main__":
    main()
