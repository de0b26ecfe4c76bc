"""The production entry point of gunicorn and of the `flask` command."""

from baton.production.app import create_production_app

app = create_production_app()
