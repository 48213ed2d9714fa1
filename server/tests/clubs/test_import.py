import pytest
from sqlalchemy import select

from cueline.accounts.cities import CityChoice
from cueline.clubs.models import Club
from cueline.core.database import db
from tests.clubs.factories import create_club

HEADER = "name,city,latitude,longitude,tables\n"
VALID_ROW = "Café Cue,Leeds,53.8,-1.55,12\n"


@pytest.fixture
def run_import(app, user, tmp_path):
    def run_command(text, *options, encoding="utf-8"):
        path = tmp_path / "clubs.csv"
        path.write_bytes(text.encode(encoding))
        return app.test_cli_runner().invoke(args=["import-clubs", str(path), *options])

    return run_command


def list_clubs():
    return db.session.execute(select(Club.name, Club.lat, Club.lng, Club.tables)).all()


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(HEADER + VALID_ROW, id="plain"),
        pytest.param("\ufeff" + HEADER + VALID_ROW, id="byte-order-mark"),
        pytest.param("name;city;lat;lng;tables\r\nCafé Cue;Leeds;53,8;-1,55;12", id="semicolon"),
        pytest.param(HEADER + 'Café Cue,Leeds,"53,8","-1,55",12.0', id="quoted-decimal-comma"),
        pytest.param(HEADER.upper() + VALID_ROW, id="upper-case-header"),
        pytest.param(HEADER + "\n,,,,\n" + VALID_ROW + ",,,,\n", id="blank-rows"),
        pytest.param("Clubs; spring list,,,,\n\n" + HEADER + VALID_ROW, id="title-row"),
        pytest.param("Tables,Lng,Lat,Town,Club\n12, -1.55, 53.8, leeds, Café Cue ", id="reordered"),
    ],
)
def test_spreadsheet_variant_gives_same_club(run_import, text):
    run_import(text)

    assert list_clubs() == [("Café Cue", 53.8, -1.55, 12)]


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ("Rack,Leeds,95,-1.5,4", "Row 3: lat='95'"),
        ("Rack,Leeds,north,-1.5,4", "Row 3: lat='north'"),
        ("Rack,Leeds,53.8,,4", "Row 3: lng=''"),
        ("Rack,Leeds,,,2.5", "Row 3: tables='2.5'"),
        (",Leeds,,,4", "Row 3: name=''"),
        ("Rack,,,,4", "Row 3: city is empty"),
        ("Rack,Leds,,,4", "Row 3: city='Leds' does not exist"),
        ("Rack,Leeds,53,8,-1,55,4", "Row 3: the value '55' is beyond the last column"),
        ('"Rack,Leeds,,,4', "Row 3: invalid quoting"),
    ],
)
def test_refusal_names_row_and_cause(run_import, row, expected_message):
    assert expected_message in run_import(HEADER + VALID_ROW + row).output


def test_invalid_row_prevents_the_whole_import(run_import):
    result = run_import(HEADER + VALID_ROW + "Rack,Leeds,95,0,4")

    assert (result.exit_code, list_clubs()) == (1, [])


def test_second_import_adds_nothing(run_import):
    run_import(HEADER + VALID_ROW)

    result = run_import(HEADER + VALID_ROW)

    assert result.output == "Clubs added: 0. Already listed: 1.\n"


def test_import_replaces_unapproved_suggestion(run_import, user):
    create_club("cafe cue", suggested_by=user)

    run_import(HEADER + VALID_ROW)

    assert db.session.execute(select(Club.name, Club.approved)).all() == [("Café Cue", True)]


def test_time_zone_column_creates_city(run_import):
    run_import("Название;Город;Часовой пояс\nПирамида;Казань;Europe/Moscow")

    assert db.session.scalars(select(Club)).one().city.time_zone == "Europe/Moscow"


def test_ambiguous_city_is_refused(run_import):
    create_club(city=CityChoice("Leeds", "Kent"))

    assert "Row 2: several cities are called 'Leeds'" in run_import(HEADER + VALID_ROW).output


def test_unknown_columns_are_reported(run_import):
    assert "Ignored columns: Phone" in run_import("name,city,Phone\nRack,Leeds,0113").output


def test_file_without_header_is_refused(run_import):
    assert "No header row" in run_import(VALID_ROW).output


def test_undecodable_file_suggests_encoding_option(run_import):
    assert "--encoding" in run_import(HEADER + VALID_ROW, encoding="cp1252").output


def test_encoding_option_decodes_legacy_file(run_import):
    run_import(HEADER + VALID_ROW, "--encoding", "cp1252", encoding="cp1252")

    assert list_clubs()[0].name == "Café Cue"
