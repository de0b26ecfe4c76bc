"""Parsing of JSON request bodies."""

from flask.json.provider import DefaultJSONProvider

MAX_NESTING_DEPTH = 512


class NestingDepthError(ValueError):
    """Flask answers a `ValueError` of the parser with 400."""

    def __init__(self) -> None:
        super().__init__(f"JSON nesting depth exceeds {MAX_NESTING_DEPTH}")


class JsonProvider(DefaultJSONProvider):
    sort_keys = False

    def loads(self, s: str | bytes, **kwargs: object) -> object:
        try:
            # A request whose fields are all optional may omit its body.
            value = super().loads(s or "{}", **kwargs)
        except RecursionError as error:
            raise NestingDepthError from error
        # The parser's own limit depends on the Python version and the stack size.
        if measure_nesting_depth(value) > MAX_NESTING_DEPTH:
            raise NestingDepthError
        return value


def measure_nesting_depth(value: object) -> int:
    depth = 0
    children = list_children(value)
    while children:
        depth += 1
        children = [grandchild for child in children for grandchild in list_children(child)]
    return depth


def list_children(value: object) -> list[object]:
    if isinstance(value, dict):
        return list(value.values())
    return value if isinstance(value, list) else []
