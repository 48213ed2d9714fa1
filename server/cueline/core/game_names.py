from cueline.core.localization import LocalizedText
from cueline.rules.game_types import GameType

GAME_TYPE_NAMES = {
    GameType.POOL: LocalizedText(en="Pool", ru="Пул"),
    GameType.PYRAMID: LocalizedText(en="Pyramid", ru="Пирамида"),
    GameType.SNOOKER: LocalizedText(en="Snooker", ru="Снукер"),
}
