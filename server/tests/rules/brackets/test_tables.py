from cueline.rules.brackets.tables import select_concurrent_matches


def test_player_is_selected_for_one_match_only():
    players_by_match = {1: ("a", "b"), 2: ("a", "c"), 3: ("c", "d")}

    assert select_concurrent_matches(players_by_match) == [1, 3]
