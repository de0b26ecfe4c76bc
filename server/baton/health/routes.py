from apiflask import APIBlueprint

blueprint = APIBlueprint("health", __name__, enable_openapi=False)


@blueprint.get("/health")
def get_health() -> dict[str, str]:
    """Report that the web process is running."""
    return {"status": "ok"}
