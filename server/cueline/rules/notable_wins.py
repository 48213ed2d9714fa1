"""The kinds of win that achievements count. History snapshots store their counts."""

GIANT_KILLER_RATING_GAP = 150
WHITEWASH_MIN_FRAMES = 5


def is_giant_kill(winner_rating: int, loser_rating: int) -> bool:
    return loser_rating - winner_rating >= GIANT_KILLER_RATING_GAP


def is_whitewash(frames_won: int, frames_lost: int) -> bool:
    return frames_lost == 0 and frames_won >= WHITEWASH_MIN_FRAMES


def is_decider_win(frames_won: int, frames_lost: int) -> bool:
    return frames_lost > 0 and frames_won == frames_lost + 1
