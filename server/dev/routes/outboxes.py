import re
from typing import Any

from flask import current_app, request

from cueline.accounts.sign_in import CODE_LENGTH
from cueline.accounts.users import normalize_email
from cueline.core.access import allow_anonymous
from cueline.core.blueprint import Blueprint
from dev.outbox import Outbox

CODE_PATTERN = re.compile(rf"^\d{{{CODE_LENGTH}}}\b")

blueprint = Blueprint("dev_outboxes", __name__)


@blueprint.get("/mail")
@allow_anonymous
def list_mail() -> dict[str, Any]:
    """List sent mail, newest first; with `?email=`, only that to one address."""
    email = normalize_email(request.args.get("email", ""))
    items = []
    for record in Outbox(current_app.config, "mail").list_records():
        if email in ("", record["recipient"]):
            code_match = CODE_PATTERN.match(record["subject"])
            items.append({**record, "code": code_match and code_match[0]})
    return {"items": items}


@blueprint.get("/pushes")
@allow_anonymous
def list_pushes() -> dict[str, Any]:
    """List the pushes sent to `?userId=`, newest first."""
    records = Outbox(current_app.config, "push").list_records()
    return {"items": [record for record in records if record["user_id"] == request.args["userId"]]}
