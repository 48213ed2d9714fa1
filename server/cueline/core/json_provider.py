from typing import Any

import orjson
from flask.json.provider import JSONProvider


class OrjsonProvider(JSONProvider):
    """JSON through orjson, which is faster than `json` and bounds the nesting depth."""

    def dumps(self, obj: Any, **kwargs: Any) -> str:
        indent_option = orjson.OPT_INDENT_2 if kwargs.get("indent") else 0
        return orjson.dumps(obj, option=orjson.OPT_NON_STR_KEYS | indent_option).decode()

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        return orjson.loads(s)
