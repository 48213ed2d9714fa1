"""Splits a CSV file, as a spreadsheet saves it, into rows of named cells."""

import csv
import io
import re
from dataclasses import dataclass
from itertools import zip_longest

DELIMITERS = (",", ";", "\t")
REQUIRED_COLUMNS = ("name", "city")
HEADINGS_BY_COLUMN = {
    "name": ("name", "club", "clubname", "название", "клуб"),
    "city": ("city", "town", "город"),
    "address": ("address", "адрес"),
    "lat": ("lat", "latitude", "широта"),
    "lng": ("lng", "lon", "long", "longitude", "долгота"),
    "tables": ("tables", "tablecount", "столы"),
    "region": ("region", "регион"),
    "country": ("country", "countrycode", "страна"),
    "time_zone": ("timezone", "часовойпояс"),
}
COLUMN_BY_HEADING = {
    heading: column for column, headings in HEADINGS_BY_COLUMN.items() for heading in headings
}


class ClubImportError(Exception):
    """The file cannot be imported. The message names the row and the cause."""


@dataclass(frozen=True)
class CsvRow:
    number: int
    """1-based, as a spreadsheet numbers its rows."""
    cells: dict[str, str]
    """The non-empty cells by column."""


@dataclass(frozen=True)
class CsvTable:
    rows: list[CsvRow]
    ignored_headings: list[str]


def read_csv_table(text: str) -> CsvTable:
    """Return the non-blank rows below the header. Rows above the header are titles."""
    delimiter, header_index = find_header(text)
    records = read_records(text, delimiter)
    headings = records[header_index]
    columns = parse_header(headings, row_number=header_index + 1)
    rows = [
        parse_row(record, headings, row_number)
        for row_number, record in enumerate(records[header_index + 1 :], start=header_index + 2)
        if any(record) and [get_column(cell) for cell in record] != columns
    ]
    ignored_headings = [heading for heading in headings if heading and not get_column(heading)]
    return CsvTable(rows, ignored_headings)


def get_column(heading: str) -> str | None:
    return COLUMN_BY_HEADING.get(re.sub(r"[\W_]", "", heading.casefold()))


def find_header(text: str) -> tuple[str, int]:
    """Return the delimiter and the index of the first record that has the required columns."""
    for delimiter in DELIMITERS:
        try:
            records = csv.reader(io.StringIO(text, newline=""), delimiter=delimiter)
            for index, record in enumerate(records):
                if {get_column(cell) for cell in record}.issuperset(REQUIRED_COLUMNS):
                    return delimiter, index
        except csv.Error as error:
            raise ClubImportError(f"The file is not valid CSV: {error}.") from error
    raise ClubImportError("No header row with the columns 'name' and 'city' was found.")


def read_records(text: str, delimiter: str) -> list[list[str]]:
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    records: list[list[str]] = []
    try:
        for record in reader:
            records.append([" ".join(cell.split()) for cell in record])
    except csv.Error as error:
        raise ClubImportError(f"Row {len(records) + 1}: invalid quoting ({error}).") from error
    return records


def parse_header(headings: list[str], row_number: int) -> list[str | None]:
    columns = [get_column(heading) for heading in headings]
    for column in columns:
        if column and columns.count(column) > 1:
            raise ClubImportError(f"Row {row_number}: the column '{column}' appears twice.")
    return columns


def parse_row(record: list[str], headings: list[str], row_number: int) -> CsvRow:
    cells: dict[str, str] = {}
    for index, (heading, cell) in enumerate(zip_longest(headings, record, fillvalue="")):
        if cell and index >= len(headings):
            raise ClubImportError(
                f"Row {row_number}: the value {cell!r} is beyond the last column. "
                "Put quotes around values that contain the delimiter."
            )
        if cell and (column := get_column(heading)):
            cells[column] = cell
    return CsvRow(row_number, cells)
