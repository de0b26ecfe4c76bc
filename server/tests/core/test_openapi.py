def test_every_object_schema_lists_its_properties(app):
    # APIFlask emits an empty object schema when it cannot describe a model.
    schemas = app.spec["components"]["schemas"]

    empty_schema_names = [
        name
        for name, schema in schemas.items()
        if schema.get("type") == "object" and "properties" not in schema
    ]

    assert empty_schema_names == []


def test_security_schemes_are_sorted_by_name(app):
    scheme_names = list(app.spec["components"]["securitySchemes"])

    assert scheme_names == ["AccessToken", "AgentApiKey", "RefreshToken"]
