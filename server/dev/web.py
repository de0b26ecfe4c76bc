"""Runs the development app on gunicorn, with the production worker class."""

import os

from dev.settings import API_PORT

if __name__ == "__main__":
    os.execlp(
        "gunicorn",
        "gunicorn",
        f"--bind=127.0.0.1:{API_PORT}",
        "--worker-class=gevent",
        "--graceful-timeout=1",
        "--keep-alive=75",
        "--timeout=120",
        "--log-level=warning",
        "dev.app:create_development_app()",
    )
