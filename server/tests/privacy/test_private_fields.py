"""A user's e-mail address and birth date reach nobody else."""

import json
import re
from datetime import date

import pytest

from tests.factories import create_moderator
from tests.privacy.activity import create_active_user

OWN_ACCOUNT_PATHS = {"/auth/verify", "/me", "/me/language", "/me/photo"}


@pytest.fixture(scope="module")
def specification(app):
    return app.extensions["api"].spec.to_dict()


def has_private_field(definition, schemas, visited_names=frozenset()):
    text = json.dumps(definition)
    names = set(re.findall(r"#/components/schemas/(\w+)", text)) - visited_names
    return bool(re.search('"(email|birthDate)":', text)) or any(
        has_private_field(schemas[name], schemas, visited_names | names) for name in names
    )


def test_only_responses_about_the_caller_declare_private_fields(specification):
    schemas = specification["components"]["schemas"]

    actual_paths = {
        path
        for path, path_item in specification["paths"].items()
        for method, operation in path_item.items()
        if method != "parameters" and has_private_field(operation["responses"], schemas)
    }

    assert actual_paths == OWN_ACCOUNT_PATHS


@pytest.mark.parametrize("is_moderator", [False, True])
def test_no_read_returns_private_fields_of_another_user(
    client, opponent, specification, is_moderator
):
    user = create_active_user(client, opponent)
    user.birth_date = date(1971, 2, 3)
    headers = client.create_headers(create_moderator() if is_moderator else opponent)
    ids = {
        f"{name}_id": client.get(path, user=opponent).json["items"][0]["id"]
        for name, path in [
            ("match", "/matches"),
            ("invite", "/invites"),
            ("league", "/leagues"),
            ("tournament", "/tournaments"),
        ]
    } | {"player_id": user.id}
    paths = [
        path.format(**ids)
        for path, path_item in specification["paths"].items()
        if "get" in path_item and set(re.findall(r"{(\w+)}", path)) <= set(ids)
    ]

    text = "".join(client.get(path, headers=headers).text for path in paths)

    assert user.display_name in text
    assert not re.search(f"{user.email}|{user.birth_date}", text)
