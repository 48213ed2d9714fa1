"""The table of achievements."""

from dataclasses import dataclass
from enum import Enum, StrEnum, auto

from cueline.core.localization import LocalizedText
from cueline.rules.notable_wins import GIANT_KILLER_RATING_GAP, WHITEWASH_MIN_FRAMES


class AchievementCode(StrEnum):
    FIRST_WIN = "first_win"
    TEN_WINS = "ten_wins"
    FIFTY_WINS = "fifty_wins"
    FIVE_WIN_STREAK = "five_win_streak"
    TEN_WIN_STREAK = "ten_win_streak"
    RATING_1350 = "rating_1350"
    RATING_1500 = "rating_1500"
    GIANT_KILLER = "giant_killer"
    WHITEWASH = "whitewash"
    FIVE_DECIDERS = "five_deciders"
    TEN_OPPONENTS = "ten_opponents"
    HUNDRED_MATCHES = "hundred_matches"
    ALL_ROUNDER = "all_rounder"
    POOL_SPECIALIST = "pool_specialist"
    PYRAMID_SPECIALIST = "pyramid_specialist"
    SNOOKER_SPECIALIST = "snooker_specialist"
    TOURNAMENT_CHAMPION = "tournament_champion"
    PROMOTED = "promoted"


class Metric(Enum):
    """A number that is measured on a player's confirmed matches."""

    MATCH_COUNT = auto()
    WIN_COUNT = auto()
    BEST_WIN_STREAK = auto()
    PEAK_RATING = auto()
    GIANT_KILL_COUNT = auto()
    WHITEWASH_COUNT = auto()
    DECIDER_WIN_COUNT = auto()
    OPPONENT_COUNT = auto()
    WON_GAME_TYPE_COUNT = auto()
    POOL_WIN_COUNT = auto()
    PYRAMID_WIN_COUNT = auto()
    SNOOKER_WIN_COUNT = auto()


@dataclass(frozen=True)
class Achievement:
    """Earned while `metric` is at least `target`. Without a metric, an event grants it."""

    code: AchievementCode
    metric: Metric | None
    target: int
    title: LocalizedText
    condition: LocalizedText


ACHIEVEMENTS = (
    Achievement(
        AchievementCode.FIRST_WIN,
        Metric.WIN_COUNT,
        target=1,
        title=LocalizedText(en="First Win", ru="Первая победа"),
        condition=LocalizedText(en="Win a confirmed match", ru="Выиграйте подтверждённый матч"),
    ),
    Achievement(
        AchievementCode.TEN_WINS,
        Metric.WIN_COUNT,
        target=10,
        title=LocalizedText(en="10 Wins", ru="10 побед"),
        condition=LocalizedText(en="Win 10 matches", ru="Выиграйте 10 матчей"),
    ),
    Achievement(
        AchievementCode.FIFTY_WINS,
        Metric.WIN_COUNT,
        target=50,
        title=LocalizedText(en="50 Wins", ru="50 побед"),
        condition=LocalizedText(en="Win 50 matches", ru="Выиграйте 50 матчей"),
    ),
    Achievement(
        AchievementCode.FIVE_WIN_STREAK,
        Metric.BEST_WIN_STREAK,
        target=5,
        title=LocalizedText(en="5-Win Streak", ru="Серия из 5"),
        condition=LocalizedText(en="Win 5 matches in a row", ru="Выиграйте 5 матчей подряд"),
    ),
    Achievement(
        AchievementCode.TEN_WIN_STREAK,
        Metric.BEST_WIN_STREAK,
        target=10,
        title=LocalizedText(en="10-Win Streak", ru="Серия из 10"),
        condition=LocalizedText(en="Win 10 matches in a row", ru="Выиграйте 10 матчей подряд"),
    ),
    Achievement(
        AchievementCode.RATING_1350,
        Metric.PEAK_RATING,
        target=1350,
        title=LocalizedText(en="Rating 1350", ru="Рейтинг 1350"),
        condition=LocalizedText(en="Reach 1350 in any game", ru="Наберите 1350 в любой игре"),
    ),
    Achievement(
        AchievementCode.RATING_1500,
        Metric.PEAK_RATING,
        target=1500,
        title=LocalizedText(en="Rating 1500", ru="Рейтинг 1500"),
        condition=LocalizedText(en="Reach 1500 in any game", ru="Наберите 1500 в любой игре"),
    ),
    Achievement(
        AchievementCode.GIANT_KILLER,
        Metric.GIANT_KILL_COUNT,
        target=1,
        title=LocalizedText(en="Giant Killer", ru="Гроза фаворитов"),
        condition=LocalizedText(
            en=f"Beat a player rated {GIANT_KILLER_RATING_GAP} or more above you",
            ru=f"Обыграйте соперника с рейтингом выше на {GIANT_KILLER_RATING_GAP} и более",
        ),
    ),
    Achievement(
        AchievementCode.WHITEWASH,
        Metric.WHITEWASH_COUNT,
        target=1,
        title=LocalizedText(en="Whitewash", ru="Всухую"),
        condition=LocalizedText(
            en=f"Win {WHITEWASH_MIN_FRAMES}–0 or better",
            ru=f"Выиграйте {WHITEWASH_MIN_FRAMES}–0 или крупнее",
        ),
    ),
    Achievement(
        AchievementCode.FIVE_DECIDERS,
        Metric.DECIDER_WIN_COUNT,
        target=5,
        title=LocalizedText(en="Nerves of Steel", ru="Стальные нервы"),
        condition=LocalizedText(
            en="Win 5 matches in the deciding frame", ru="Выиграйте 5 матчей в решающей партии"
        ),
    ),
    Achievement(
        AchievementCode.TEN_OPPONENTS,
        Metric.OPPONENT_COUNT,
        target=10,
        title=LocalizedText(en="Familiar Face", ru="Свой в клубе"),
        condition=LocalizedText(
            en="Play 10 different opponents", ru="Сыграйте с 10 разными соперниками"
        ),
    ),
    Achievement(
        AchievementCode.HUNDRED_MATCHES,
        Metric.MATCH_COUNT,
        target=100,
        title=LocalizedText(en="Century", ru="Сотня"),
        condition=LocalizedText(en="Play 100 matches", ru="Сыграйте 100 матчей"),
    ),
    Achievement(
        AchievementCode.ALL_ROUNDER,
        Metric.WON_GAME_TYPE_COUNT,
        target=3,
        title=LocalizedText(en="All-Rounder", ru="Универсал"),
        condition=LocalizedText(
            en="Win at Pool, Pyramid and Snooker", ru="Победите в пуле, пирамиде и снукере"
        ),
    ),
    Achievement(
        AchievementCode.POOL_SPECIALIST,
        Metric.POOL_WIN_COUNT,
        target=25,
        title=LocalizedText(en="Pool Shark", ru="Акула пула"),
        condition=LocalizedText(en="Win 25 Pool matches", ru="Выиграйте 25 матчей в пул"),
    ),
    Achievement(
        AchievementCode.PYRAMID_SPECIALIST,
        Metric.PYRAMID_WIN_COUNT,
        target=25,
        title=LocalizedText(en="Pyramid Master", ru="Мастер пирамиды"),
        condition=LocalizedText(en="Win 25 Pyramid matches", ru="Выиграйте 25 матчей в пирамиду"),
    ),
    Achievement(
        AchievementCode.SNOOKER_SPECIALIST,
        Metric.SNOOKER_WIN_COUNT,
        target=25,
        title=LocalizedText(en="Baize Boss", ru="Ас снукера"),
        condition=LocalizedText(en="Win 25 Snooker matches", ru="Выиграйте 25 матчей в снукер"),
    ),
    Achievement(
        AchievementCode.TOURNAMENT_CHAMPION,
        None,
        target=1,
        title=LocalizedText(en="Tournament Champion", ru="Чемпион турнира"),
        condition=LocalizedText(en="Win a tournament", ru="Выиграйте турнир"),
    ),
    Achievement(
        AchievementCode.PROMOTED,
        None,
        target=1,
        title=LocalizedText(en="Promoted", ru="Повышение"),
        condition=LocalizedText(en="Move up a league division", ru="Поднимитесь в дивизион выше"),
    ),
)

ACHIEVEMENT_BY_CODE = {achievement.code: achievement for achievement in ACHIEVEMENTS}
