import hmac

from flask import current_app


def compute_keyed_hash(purpose: str, value: str) -> str:
    """Return an HMAC of `value`. `purpose` keeps hashes of different kinds of value apart."""
    secret_key = current_app.config["SECRET_KEY"].encode()
    return hmac.new(secret_key, f"{purpose}:{value}".encode(), "sha256").hexdigest()
