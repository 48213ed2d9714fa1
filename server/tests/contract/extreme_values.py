"""Values that overflow PostgreSQL or date arithmetic, which random generation seldom picks."""

VALUES_BY_KIND = {
    "string": ["a\0b", "%_\\'"],
    "integer": [2**63, -(2**31) - 1],
    "number": [1e308, "nan"],
    "date": ["0001-01-01", "9999-12-31"],
    "date-time": ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"],
    "array": [[], [None]],
}


def list_extreme_values(field_schema):
    kinds = field_schema.get("format") or field_schema.get("type", [])
    kinds = [kinds] if isinstance(kinds, str) else kinds
    return [value for kind in kinds for value in VALUES_BY_KIND.get(kind, [])]


def get_body_field_schemas(operation):
    content = operation.definition.raw.get("requestBody", {}).get("content", {})
    if "application/json" not in content:
        return {}
    schema_name = content["application/json"]["schema"]["$ref"].rpartition("/")[2]
    return operation.schema.raw_schema["components"]["schemas"][schema_name]["properties"]


def iterate_extreme_inputs(operation, valid_input):
    """Yield copies of `valid_input` in which one parameter or body field is extreme."""
    path_item = operation.schema.raw_schema["paths"][operation.path]
    parameters = operation.definition.raw.get("parameters", [])
    field_schemas_by_location = {
        "path_parameters": {
            item["name"]: item["schema"] for item in path_item.get("parameters", [])
        },
        "query": {item["name"]: item["schema"] for item in parameters if item["in"] == "query"},
        "body": get_body_field_schemas(operation),
    }
    for location, field_schemas in field_schemas_by_location.items():
        fields = valid_input[location] if isinstance(valid_input[location], dict) else {}
        media_type = "application/json" if location == "body" else valid_input["media_type"]
        for name, field_schema in field_schemas.items():
            for value in list_extreme_values(field_schema):
                yield valid_input | {location: fields | {name: value}, "media_type": media_type}
