import re

import pytest

from cueline.public_pages.bracket_panels import MAX_COLUMN_COUNT, MAX_ROW_COUNT, split_rounds
from cueline.public_pages.content import MatchList
from cueline.rules.brackets.layout import BracketSection, TournamentFormat, build_layout
from tests.database import record_queries
from tests.public_pages.events import (
    create_league,
    create_tournament,
    enable_page,
    start_tournament,
)

GUEST_NAMES = ["Ann Lee", "Bob Ray", "Cat Fox", "Dan Orr"]


def get_text(response):
    return " ".join(re.sub(r"<[^>]+>", " ", response.text).split())


def enter_result(client, organizer, match):
    body = {"framesA": 5, "framesB": 2}
    client.put(f"/tournament-matches/{match['id']}/result", json=body, user=organizer)


@pytest.fixture
def open_page(client, user):
    """Start a tournament of guests, enter its first result and return its page."""

    def get_page(guest_names=GUEST_NAMES, **overrides):
        tournament_id = create_tournament(client, user, guest_names, **overrides)
        enter_result(client, user, start_tournament(client, user, tournament_id)[0])
        return client.get(enable_page(client, user, tournament_id))

    return get_page


def test_bracket_shows_result(open_page):
    assert "Match 1 1 Ann Lee 5 4 Dan Orr 2" in get_text(open_page())


def test_double_elimination_shows_losers_bracket(open_page):
    text = get_text(open_page(format="double_elim"))

    assert "Losers bracket Round 1 Match 3 4 Dan Orr Loser of 2" in text


def test_round_robin_shows_table(open_page):
    assert "1 Ann Lee 1 0 +3 1" in get_text(open_page(format="round_robin"))


def test_user_text_is_escaped(open_page):
    html = open_page(["<b>Ann</b>", "Bob"], name="<i>Cup</i>").text

    assert "&lt;b&gt;Ann&lt;/b&gt;" in html
    assert not re.search("<[bi]>", html)


def test_page_is_not_indexed(open_page):
    assert "noindex" in open_page().headers["X-Robots-Tag"]


def test_policy_allows_no_inline_or_foreign_content(open_page):
    policy = open_page().headers["Content-Security-Policy"]

    assert set(re.findall(r" ([^ ;]+)(?:;|$)", policy)) == {"'none'", "'self'"}


def test_draft_bracket_stays_hidden(client, user):
    tournament_id = create_tournament(client, user, GUEST_NAMES)
    client.post(f"/tournaments/{tournament_id}/bracket", user=user)

    text = get_text(client.get(enable_page(client, user, tournament_id)))

    assert "Ann Lee" in text
    assert "Match 1" not in text


def test_table_list_shows_assigned_match(client, user):
    tournament_id = create_tournament(client, user, GUEST_NAMES)
    start_tournament(client, user, tournament_id)
    body = {"tableCount": 1, "autoAssignTables": True}
    client.put(f"/tournaments/{tournament_id}/tables", json=body, user=user)

    text = get_text(client.get(enable_page(client, user, tournament_id)))

    assert "On the tables Table 1 · Match 1 1 Ann Lee 4 Dan Orr Up next Match 2" in text


def test_league_page_shows_table(client, user, opponent):
    path = enable_page(client, user, create_league(client, user, [opponent]), "league")

    assert "1 Tom Reyes 0 0 0 0" in get_text(client.get(path))


def test_page_has_no_user_id_or_email(client, user, opponent):
    path = enable_page(client, user, create_league(client, user, [opponent]), "league")

    assert not re.search(f"{opponent.id}|{opponent.email}", client.get(path).text)


def test_language_parameter_selects_russian(client, user):
    path = enable_page(client, user, create_tournament(client, user))

    assert "Идёт запись" in client.get(f"{path}/content?lang=ru").text


def test_unchanged_content_is_not_resent(client, user):
    path = enable_page(client, user, create_tournament(client, user)) + "/content"
    etag = client.get(path).headers["ETag"]

    assert client.get(path, headers={"If-None-Match": etag}).status_code == 304


def test_query_count_is_independent_of_entrant_count(client, user):
    def count_page_queries(guest_count):
        names = [f"Guest {index}" for index in range(guest_count)]
        tournament_id = create_tournament(client, user, names, format="double_elim")
        start_tournament(client, user, tournament_id)
        path = enable_page(client, user, tournament_id)
        with record_queries() as statements:
            client.get(path)
        return len(statements)

    assert count_page_queries(4) == count_page_queries(12)


@pytest.mark.parametrize("entrant_count", [2, 4, 8, 16, 32, 64, 128])
@pytest.mark.parametrize("is_losers", [False, True])
def test_panels_fit_and_hold_every_match_once(entrant_count, is_losers):
    numbers_by_round = {}
    for node in build_layout(TournamentFormat.DOUBLE_ELIM, entrant_count):
        if (node.section is BracketSection.LOSERS) == is_losers:
            numbers_by_round.setdefault(f"{node.section} {node.round}", []).append(node.number)

    panels = split_rounds([MatchList(*item) for item in numbers_by_round.items()])

    assert all(len(panel) <= MAX_COLUMN_COUNT for panel in panels)
    assert all(len(panel[0].matches) <= MAX_ROW_COUNT for panel in panels)
    actual_numbers = [number for panel in panels for column in panel for number in column.matches]
    expected_numbers = [number for numbers in numbers_by_round.values() for number in numbers]
    assert sorted(actual_numbers) == sorted(expected_numbers)
