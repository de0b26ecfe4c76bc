"""Runs requests at the same time, each on its own database connection."""

from concurrent.futures import ThreadPoolExecutor
from contextvars import Context
from threading import Barrier

from baton.core.database import db
from baton.core.transactions import commit_transaction


def run_concurrently(*functions):
    """Call each function in its own thread, and return the results in the same order.

    The functions must not read ORM objects: the test's session is not thread-safe.
    """
    commit_transaction()
    barrier = Barrier(len(functions))

    def call_after_barrier(function):
        barrier.wait()
        return Context().run(function)

    with ThreadPoolExecutor(len(functions)) as executor:
        results = list(executor.map(call_after_barrier, functions))
    db.session.expire_all()
    return results
