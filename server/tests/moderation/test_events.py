import pytest

from cueline.core.database import db
from cueline.leagues.queries import select_entered_group_ids
from tests.factories import create_suspended_user, create_users
from tests.leagues.factories import create_league, enter_players, get_season
from tests.moderation.factories import suspend_user
from tests.tournaments.factories import create_live_tournament, create_tournament

CREATE_EVENT_BY_KIND = {"league": create_league, "tournament": create_tournament}


@pytest.fixture(params=CREATE_EVENT_BY_KIND)
def kind(request):
    return request.param


@pytest.fixture
def event(kind, moderator, user):
    event = CREATE_EVENT_BY_KIND[kind](user)
    suspend_user(moderator, user)
    return event


def test_event_of_a_deleted_organizer_is_queued(client, moderation, kind, user):
    event = CREATE_EVENT_BY_KIND[kind](user)

    client.post("/me/deletion", user=user)

    assert [(case["kind"], case["id"]) for case in moderation.list_cases()] == [
        (kind, str(event.id))
    ]


def test_reassigned_event_has_the_new_organizer(moderation, kind, event, opponent):
    moderation.decide_case(kind, event.id, "reassign_event", playerId=opponent.id)

    assert (event.organizer_id, moderation.list_cases()) == (opponent.id, [])


def test_cancelled_event_leaves_the_queue(moderation, kind, event):
    moderation.decide_case(kind, event.id, "cancel_event")

    assert moderation.list_cases() == []


@pytest.mark.parametrize(
    ("action", "expected_title"),
    [("reassign_event", "{} has a new organizer"), ("cancel_event", "A moderator cancelled {}")],
)
def test_suspended_organizer_is_notified_of_the_decision(
    client, moderation, kind, event, user, opponent, action, expected_title
):
    moderation.decide_case(kind, event.id, action, playerId=opponent.id)

    notifications = client.get("/notifications", user=user).json["items"]
    assert expected_title.format(event.name) in [item["title"] for item in notifications]


def test_event_cannot_go_to_a_suspended_player(moderation, kind, event, user):
    moderation.decide_case(kind, event.id, "reassign_event", playerId=create_suspended_user().id)

    assert event.organizer_id == user.id


def test_moderator_cannot_take_an_event_for_themselves(moderation, moderator, kind, event):
    response = moderation.decide_case(kind, event.id, "reassign_event", playerId=moderator.id)

    assert response.json["error"] == "own_case"


def test_event_of_an_active_organizer_cannot_be_cancelled(moderation, kind, user):
    event = CREATE_EVENT_BY_KIND[kind](user)

    assert moderation.decide_case(kind, event.id, "cancel_event").json["error"] == "case_closed"


def test_suspension_forfeits_a_live_tournament(moderator, user, opponent):
    tournament = create_live_tournament(opponent, [user, *create_users(3)])

    suspend_user(moderator, user)

    assert tournament.find_entry(user.id).is_withdrawn


def test_suspension_ends_league_entries(moderator, user, opponent):
    enter_players(get_season(create_league(opponent)), [user])

    suspend_user(moderator, user)

    assert db.session.scalars(select_entered_group_ids(user.id)).all() == []
