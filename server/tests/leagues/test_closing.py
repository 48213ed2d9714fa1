from collections import Counter
from datetime import timedelta

import time_machine
from hypothesis import given, settings
from hypothesis import strategies as st
from sqlalchemy import func, select

from cueline.achievements.models import UserAchievement
from cueline.core.database import db
from cueline.league_management.tasks import close_due_seasons
from cueline.leagues.models import Season, SeasonEntry, SeasonStatus
from tests.concurrency import send_concurrently
from tests.database import record_queries
from tests.leagues.factories import (
    close_season,
    create_league,
    create_players,
    create_running_league,
    enter_players,
    get_points,
    get_season,
    list_entrants,
    start_season,
)
from tests.results.factories import create_pending_match

MAX_DIVISION_COUNT = 4
MAX_ENTRANT_COUNT = 30


def fetch_status(season):
    return db.session.scalar(select(Season.status).filter_by(id=season.id))


def post_season_action(client, season, action):
    return client.post(f"/seasons/{season.id}/{action}", user=season.group.organizer)


def test_bottom_two_of_ten_enter_the_next_season_of_the_lower_division(client):
    group = create_running_league(10, 0)
    players = list_entrants(get_season(group))

    post_season_action(client, get_season(group), "close")

    next_season = get_season(group, division=2, number=2)
    assert (next_season.status, list_entrants(next_season)) == (SeasonStatus.OPEN, players[8:])


def test_middle_division_of_three_sends_two_up_and_one_down(services):
    group = create_running_league(0, 3, 0)

    close_season(get_season(group, division=2))

    next_seasons = [get_season(group, division, number=2) for division in (1, 2, 3)]
    assert [len(list_entrants(season)) for season in next_seasons] == [2, 0, 1]


def test_closing_twice_changes_nothing(client, services, season):
    post_season_action(client, season, "close")
    push_count = len(services.push_sender.messages)

    response = post_season_action(client, season, "close")

    assert response.status_code == 200
    assert len(services.push_sender.messages) == push_count
    assert db.session.scalar(select(func.count()).select_from(SeasonEntry)) == 6


def test_open_season_cannot_be_closed(client):
    response = post_season_action(client, get_season(create_league()), "close")

    assert response.json["error"] == "season_not_running"


def test_only_promoted_players_earn_promoted(services):
    season = get_season(create_running_league(0, 3), division=2)
    players = list_entrants(season)

    close_season(season)

    user_ids = db.session.scalars(select(UserAchievement.user_id).filter_by(code="promoted"))
    assert set(user_ids) == {player.id for player in players[:2]}


def test_players_are_told_where_they_finished(services):
    season = get_season(create_running_league(3, 0))
    last_player = list_entrants(season)[-1]

    close_season(season)

    messages = [item for item in services.push_sender.messages if item.user_id == last_player.id]
    assert messages[-1].body == "Season 1 is over. You finished #3 and go down to Division 2."


def test_next_season_waits_for_the_adjacent_division(client):
    group = create_running_league(0, 0)
    close_season(get_season(group))

    response = post_season_action(client, get_season(group), "start")

    assert response.json["error"] == "season_start_blocked"


def test_next_season_does_not_wait_for_a_distant_division(client):
    group = create_running_league(0, 0, 0)
    for division in (1, 2):
        close_season(get_season(group, division))

    assert post_season_action(client, get_season(group), "start").json["status"] == "running"


def test_next_season_starts_today_and_keeps_the_length(group, season):
    close_season(season)

    next_season = get_season(group)

    assert next_season.start_date == group.get_local_date()
    assert next_season.end_date - next_season.start_date == season.end_date - season.start_date


def test_season_is_still_running_just_before_the_deadline(season):
    with time_machine.travel(season.ends_at + timedelta(hours=71, minutes=59)):
        close_due_seasons()

    assert fetch_status(season) is SeasonStatus.RUNNING


def test_season_closes_itself_72_hours_after_its_end(season):
    with time_machine.travel(season.ends_at + timedelta(hours=72)):
        close_due_seasons()

    assert fetch_status(season) is SeasonStatus.CLOSED


def test_unanswered_result_of_the_last_minute_counts_at_the_deadline(season, players):
    with time_machine.travel(season.ends_at - timedelta(minutes=1)):
        create_pending_match(*players[:2], league_season_id=season.id)

    with time_machine.travel(season.auto_closes_at):
        close_due_seasons()

    assert get_points(season, players[0]) == 3


def test_each_entrant_is_in_one_next_season_at_most_one_division_away(services):
    players = create_players(MAX_DIVISION_COUNT * MAX_ENTRANT_COUNT)

    @settings(max_examples=20)
    @given(
        entrant_counts=st.lists(
            st.integers(0, MAX_ENTRANT_COUNT), min_size=1, max_size=MAX_DIVISION_COUNT
        ),
        promote_count=st.integers(0, 5),
        relegate_count=st.integers(0, 5),
        data=st.data(),
    )
    def check_closing(entrant_counts, promote_count, relegate_count, data):
        divisions = list(range(1, len(entrant_counts) + 1))
        group = create_league(
            players[0],
            division_count=len(divisions),
            promote_count=promote_count,
            relegate_count=relegate_count,
        )
        division_by_player = {}
        for division, entrant_count in zip(divisions, entrant_counts, strict=True):
            entrants = players[len(division_by_player) :][:entrant_count]
            enter_players(get_season(group, division), entrants)
            start_season(get_season(group, division))
            division_by_player |= dict.fromkeys(entrants, division)
        repeated_divisions = data.draw(st.lists(st.sampled_from(divisions), unique=True))

        for division in data.draw(st.permutations(divisions + repeated_divisions)):
            close_season(get_season(group, division, number=1))

        next_entries = [
            (player, division)
            for division in divisions
            for player in list_entrants(get_season(group, division, number=2))
        ]
        assert Counter(player for player, _ in next_entries) == Counter(list(division_by_player))
        assert all(
            abs(division - division_by_player[player]) <= 1 for player, division in next_entries
        )

    check_closing()


def test_adjacent_divisions_closed_concurrently_keep_one_entry_per_player(client):
    group = create_running_league(4, 4)
    paths = [f"/seasons/{get_season(group, division).id}/close" for division in (1, 2, 1, 2)]

    responses = send_concurrently(
        client, [{"path": path, "user": group.organizer} for path in paths]
    )

    assert {response.status_code for response in responses} == {200}
    assert [len(list_entrants(get_season(group, division))) for division in (1, 2)] == [4, 4]


def test_concurrent_joiner_is_entered_in_the_next_season(client, group, season, user):
    requests = [
        {"path": f"/seasons/{season.id}/close", "user": group.organizer},
        {"path": f"/leagues/{season.league_id}/join", "user": user},
    ]

    send_concurrently(client, requests)

    assert user in list_entrants(get_season(group, number=2))


def test_query_count_of_a_close_does_not_grow_with_the_table(client):
    def count_queries(entrant_count):
        group = create_running_league(entrant_count, 0)
        path = f"/seasons/{get_season(group).id}/close"
        headers = client.create_headers(group.organizer)
        with record_queries() as statements:
            assert client.post(path, headers=headers).status_code == 200
        return len(statements)

    assert count_queries(4) == count_queries(12)
