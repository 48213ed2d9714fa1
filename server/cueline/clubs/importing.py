"""Validation and storage of the rows of a club file."""

import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any

from marshmallow import ValidationError
from sqlalchemy import select

from cueline.accounts.cities import CityChoice, find_city, find_or_create_city
from cueline.accounts.models import City
from cueline.clubs.csv_reader import ClubImportError, CsvRow
from cueline.clubs.schemas import ClubRequestSchema
from cueline.clubs.service import ClubDetails, create_club, find_duplicate_club
from cueline.core.database import db
from cueline.core.schemas import convert_to_camel_case
from cueline.core.text import build_name_key

DECIMAL_PATTERN = re.compile(r"[+-]?\d+(\.\d+)?([eE][+-]?\d+)?")
WHOLE_NUMBER_PATTERN = re.compile(r"(\d{1,9})([.,]0{1,2})?")


@dataclass(frozen=True)
class ImportSummary:
    added_count: int
    existing_count: int


def import_rows(rows: Sequence[CsvRow]) -> ImportSummary:
    """Add the clubs that do not exist yet, or raise one error that lists every invalid row."""
    added_count = 0
    error_messages: list[str] = []
    for row in rows:
        try:
            added_count += import_row(row)
        except ClubImportError as error:
            error_messages.append(f"Row {row.number}: {error}")
    if error_messages:
        raise ClubImportError("\n".join(error_messages))
    return ImportSummary(added_count, existing_count=len(rows) - added_count)


def import_row(row: CsvRow) -> bool:
    """Store the row's club, and return whether it is new to players."""
    data = load_row(row)
    city, details = resolve_row_city(data), ClubDetails.from_fields(data)
    duplicate = find_duplicate_club(city, details)
    if duplicate is not None and duplicate.approved:
        return False
    if duplicate is not None:
        db.session.delete(duplicate)  # The file's details replace a player's unapproved ones.
    create_club(city, details)
    return True


def parse_decimal(cell: str) -> float | str:
    text = cell.replace(",", ".").replace("\N{MINUS SIGN}", "-").removesuffix("°")
    return float(text) if DECIMAL_PATTERN.fullmatch(text) else cell


def parse_whole_number(cell: str) -> int | str:
    match = WHOLE_NUMBER_PATTERN.fullmatch(cell)
    return int(match[1]) if match else cell


# A parser returns an unreadable cell unchanged, so that the schema reports it.
PARSER_BY_COLUMN: dict[str, Callable[[str], object]] = {
    "lat": parse_decimal,
    "lng": parse_decimal,
    "tables": parse_whole_number,
    "country": str.upper,
}


def load_row(row: CsvRow) -> dict[str, Any]:
    if "city" not in row.cells:
        raise ClubImportError("city is empty.")
    cell_by_field = {convert_to_camel_case(column): cell for column, cell in row.cells.items()}
    values = {name: PARSER_BY_COLUMN.get(name, str)(cell) for name, cell in cell_by_field.items()}
    try:
        data: dict[str, Any] = ClubRequestSchema().load(values)
    except ValidationError as error:
        causes = [
            f"{name}={cell_by_field.get(name, '')!r}: {messages[0]}"
            for name, messages in error.messages_dict.items()
        ]
        raise ClubImportError(" ".join(causes)) from error
    return data


def resolve_row_city(data: dict[str, Any]) -> City:
    name, region = data["city"], data.get("region")
    namesake_ids = select(City.id).where(City.name_key == build_name_key(name))
    if region is None and len(db.session.scalars(namesake_ids).all()) > 1:
        raise ClubImportError(f"several cities are called {name!r}. Fill in the column 'region'.")
    if "time_zone" not in data and find_city(name, region) is None:
        raise ClubImportError(
            f"city={name!r} does not exist. Correct it, or fill in the column 'time zone' "
            "(such as Europe/London) to create it."
        )
    return find_or_create_city(
        CityChoice(name, region, data.get("country"), data.get("time_zone", "UTC"))
    )
