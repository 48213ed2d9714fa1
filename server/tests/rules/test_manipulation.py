import pytest

from cueline.rules.manipulation import is_one_sided


@pytest.mark.parametrize(
    ("win_count", "loss_count", "is_flagged"),
    [
        (8, 0, False),
        (9, 0, True),
        (0, 9, True),
        (8, 1, False),
        (9, 1, True),
        (10, 2, False),
    ],
)
def test_one_sided_needs_nine_matches_and_ninety_percent(win_count, loss_count, is_flagged):
    assert is_one_sided(win_count, loss_count) is is_flagged
