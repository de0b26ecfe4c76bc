"""Serves the fake Graph API by itself, for runs of the production entry points."""

import logging

import click
from werkzeug.serving import run_simple

from dev.graph_api.app import create_graph_api_app
from dev.graph_api.state import FakeGraphApi
from dev.graph_api.webhooks import HttpWebhookSender

HOST = "127.0.0.1"


@click.command()
@click.option("--port", type=int, required=True)
@click.option("--webhook-url", required=True, help="The server's /webhooks/meta URL.")
@click.option("--app-secret", required=True, help="The server's META_APP_SECRET.")
def main(port: int, webhook_url: str, app_secret: str) -> None:
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    webhook_sender = HttpWebhookSender(webhook_url, app_secret)
    fake = FakeGraphApi(f"http://{HOST}:{port}", webhook_sender.send_webhook)
    run_simple(HOST, port, create_graph_api_app(fake), threaded=True)


if __name__ == "__main__":
    main()
