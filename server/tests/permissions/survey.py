"""Sends every operation as every caller, each time to the same stored data."""

import json
from dataclasses import dataclass
from io import BytesIO
from pathlib import Path

from sqlalchemy import select, text

from cueline.accounts.models import User
from cueline.core.database import Base, db
from cueline.core.rate_limits import limiter
from tests.database import delete_all_rows
from tests.permissions.access import Access
from tests.permissions.dataset import create_dataset
from tests.permissions.operations import OPERATIONS
from tests.photos import encode_image

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"


@dataclass(frozen=True)
class Reply:
    status_code: int
    body: bytes
    private_values: list[str]
    """The e-mail addresses and birth dates of everyone but the caller."""


def load_routes():
    """Return the method, path template and description of each operationId."""
    return {
        description["operationId"]: (method.upper(), path, description)
        for path, path_item in json.loads(OPENAPI_PATH.read_text())["paths"].items()
        for method, description in path_item.items()
        if method != "parameters"
    }


def take_snapshot():
    return {
        name: db.session.scalar(text(f'SELECT json_agg(row)::text FROM "{name}" AS row'))
        for name in Base.metadata.tables
    }


def restore_snapshot(rows_by_table):
    """Insert all tables in one statement, so that foreign keys need no order."""
    delete_all_rows()
    insertions = ", ".join(
        f'inserted_{name} AS (INSERT INTO "{name}" '
        f'SELECT * FROM json_populate_recordset(NULL::"{name}", CAST(:{name} AS json)))'
        for name, rows in rows_by_table.items()
        if rows is not None
    )
    db.session.execute(text(f"WITH {insertions} SELECT 1"), rows_by_table)
    db.session.commit()


def substitute_values(template, values):
    if isinstance(template, dict):
        return {key: substitute_values(item, values) for key, item in template.items()}
    if isinstance(template, list):
        return [substitute_values(item, values) for item in template]
    is_placeholder = isinstance(template, str) and template.startswith("$")
    return values[template[1:]] if is_placeholder else template


def build_request(route, operation, values):
    method, path, description = route
    path_values = values | {name: values[key] for name, key in operation.path.items()}
    request = {
        "method": method,
        "path": path.format_map(path_values),
        "query_string": substitute_values(operation.query, values),
    }
    if "multipart/form-data" in description.get("requestBody", {}).get("content", {}):
        request["data"] = {"photo": (BytesIO(encode_image()), "photo.jpg")}
    elif operation.body is not None:
        request["json"] = substitute_values(operation.body, values)
    return request


def list_private_values(caller):
    users = db.session.scalars(select(User))
    return [
        value
        for user in users
        if user is not caller
        for value in (user.email, str(user.birth_date))
    ]


def collect_replies(client, services):
    """Return `replies[operation_id][caller_name]`, for the callers of `Access` and the owner."""
    dataset = create_dataset(client, services)
    callers = {"anonymous": None} | dataset.user_by_name
    headers = {name: user and client.create_headers(user) for name, user in callers.items()}
    private_values = {name: list_private_values(user) for name, user in callers.items()}
    snapshot = take_snapshot()

    def send_request(route, operation, caller_name):
        limiter.reset()
        request = build_request(route, operation, dataset.values)
        response = client.open(**request, headers=headers[caller_name])
        if request["method"] != "GET" and response.status_code < 400:
            restore_snapshot(snapshot)
        return Reply(response.status_code, response.data, private_values[caller_name])

    return {
        operation_id: {
            caller_name: send_request(route, OPERATIONS[operation_id], caller_name)
            for caller_name in dict.fromkeys([*Access._fields, OPERATIONS[operation_id].owner])
        }
        for operation_id, route in load_routes().items()
        if operation_id in OPERATIONS
    }
