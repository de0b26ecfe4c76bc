"""Serves a fake agent, an S3 service (moto) and an SMTP server on loopback.

The agent's port also serves the control routes of all three.
"""

import asyncio
import logging
import time
from collections.abc import Iterable
from email import message_from_bytes, policy
from threading import Thread
from wsgiref.types import StartResponse, WSGIEnvironment

import click
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import Envelope
from flask import Flask, Response, request
from moto.moto_server.werkzeug_app import create_backend_app
from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel
from werkzeug.serving import make_server

from dev.deployment.processes import HOST


class Faults(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, extra="forbid")

    response_delay_sec: float = 0
    is_failing: bool = False


app = Flask(__name__)
s3_app = create_backend_app("s3")
faults_by_service = {"agent": Faults(), "s3": Faults(), "smtp": Faults()}
agent_events: list[object] = []
emails: list[object] = []


@app.put("/control/faults/<any(agent, s3, smtp):service>")
def set_faults(service: str) -> tuple[str, int]:
    """Replace the service's injected faults. An empty object clears them."""
    faults_by_service[service] = Faults.model_validate(request.get_json())
    return "", 204


@app.get("/control/agent-events")
def list_agent_events() -> dict[str, object]:
    return {"items": agent_events}


@app.get("/control/emails")
def list_emails() -> dict[str, object]:
    return {"items": emails}


@app.post("/agent")
def acknowledge_agent_event() -> tuple[str, int]:
    """`responseDelaySec` in a business's agent URL delays the responses to that business only."""
    faults = faults_by_service["agent"]
    time.sleep(request.args.get("responseDelaySec", faults.response_delay_sec, type=float))
    if faults.is_failing:
        return "", 503
    agent_events.append(request.get_json())
    return "", 204


def handle_s3_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
    faults = faults_by_service["s3"]
    time.sleep(faults.response_delay_sec)
    wsgi_app = Response(status=503) if faults.is_failing else s3_app
    return wsgi_app(environ, start_response)


class SmtpHandler:
    # aiosmtpd finds the hook by this name.
    async def handle_DATA(self, _server: object, _session: object, envelope: Envelope) -> str:  # noqa: N802
        faults = faults_by_service["smtp"]
        await asyncio.sleep(faults.response_delay_sec)
        if faults.is_failing:
            return "451 Injected failure"
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        text_part = message.get_body(["plain"])
        emails.append(
            {
                "recipients": envelope.rcpt_tos,
                "subject": str(message["Subject"]),
                "textBody": text_part and text_part.get_content(),
            }
        )
        return "250 OK"


@click.command()
@click.option("--agent-port", type=int, required=True)
@click.option("--s3-port", type=int, required=True)
@click.option("--s3-bucket", required=True)
@click.option("--smtp-port", type=int, required=True)
def main(agent_port: int, s3_port: int, s3_bucket: str, smtp_port: int) -> None:
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    s3_app.test_client().put(f"/{s3_bucket}")
    Controller(SmtpHandler(), hostname=HOST, port=smtp_port, server_hostname="localhost").start()
    s3_server = make_server(HOST, s3_port, handle_s3_request, threaded=True)
    Thread(target=s3_server.serve_forever, daemon=True).start()
    make_server(HOST, agent_port, app, threaded=True).serve_forever()


if __name__ == "__main__":
    main()
