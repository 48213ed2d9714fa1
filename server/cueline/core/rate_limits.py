import math
import time

from flask import Response, g, request
from flask_limiter import Limiter, RequestLimit
from flask_limiter.util import get_remote_address

from cueline.core.error_handlers import build_refusal_response
from cueline.core.errors import RATE_LIMITED, RefusalError

READ_METHODS = frozenset({"GET", "HEAD", "OPTIONS"})
WRITE_RATE_LIMIT = "600 per minute"


def get_caller_key() -> str:
    """Identify a signed-in caller by user id, so that a club's shared address is no bottleneck."""
    return str(g.user.id) if "user" in g else get_remote_address()


def build_rate_limit_response(limit: RequestLimit) -> Response:
    response = build_refusal_response(RefusalError(RATE_LIMITED))
    response.headers["Retry-After"] = str(max(1, math.ceil(limit.reset_at - time.time())))
    return response


limiter = Limiter(
    get_caller_key,
    application_limits=[WRITE_RATE_LIMIT],
    application_limits_exempt_when=lambda: request.method in READ_METHODS,
    on_breach=build_rate_limit_response,
)
