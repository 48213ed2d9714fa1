from tests.factories import create_user, create_users
from tests.invites.factories import create_invite
from tests.leagues.factories import create_running_league
from tests.migrations.rows import dump_rows
from tests.results.factories import create_confirmed_match, create_pending_match
from tests.tournaments.factories import create_live_tournament


def test_upgrade_from_first_release_gives_the_rows_that_current_code_stores(
    user, opponent, upgrade_from
):
    create_confirmed_match(user, opponent)
    create_pending_match(user, opponent)
    create_invite(user, opponent)
    create_running_league(3)
    create_live_tournament(create_user(), create_users(4))

    assert upgrade_from("0002") == dump_rows()
