from cueline.core.errors import Refusal
from cueline.core.localization import LocalizedText

OWN_CASE = Refusal(
    "own_case",
    403,
    LocalizedText(
        en="This involves you, so another moderator has to decide it.",
        ru="Это касается вас, поэтому решение должен принять другой модератор.",
    ),
)
CASE_CLOSED = Refusal(
    "case_closed",
    409,
    LocalizedText(en="This case has already been settled.", ru="По этому делу уже есть решение."),
)
ACTION_UNAVAILABLE = Refusal(
    "action_unavailable",
    422,
    LocalizedText(
        en="That action doesn’t apply to this case.", ru="Это действие не подходит к этому делу."
    ),
)
PLAYER_REQUIRED = Refusal(
    "player_required",
    422,
    LocalizedText(
        en="Choose the player this decision applies to.",
        ru="Выберите игрока, к которому относится решение.",
    ),
)
MATCHES_REQUIRED = Refusal(
    "matches_required",
    422,
    LocalizedText(
        en="Choose which matches of the reported player to void.",
        ru="Выберите, какие матчи этого игрока нужно аннулировать.",
    ),
)
ALREADY_SUSPENDED = Refusal(
    "already_suspended",
    409,
    LocalizedText(en="This player is already suspended.", ru="Этот аккаунт уже приостановлен."),
)
NOT_SUSPENDED = Refusal(
    "not_suspended",
    409,
    LocalizedText(en="This player isn’t suspended.", ru="Этот аккаунт не приостановлен."),
)
NO_PHOTO = Refusal(
    "no_photo", 409, LocalizedText(en="This player has no photo.", ru="У этого игрока нет фото.")
)
PLAYER_DELETED = Refusal(
    "player_deleted",
    409,
    LocalizedText(en="This account has been deleted.", ru="Этот аккаунт удалён."),
)
CITY_EXISTS = Refusal(
    "city_exists",
    409,
    LocalizedText(
        en="That city already exists. Merge the two instead.",
        ru="Такой город уже есть. Объедините эти два города.",
    ),
)
SAME_CITY = Refusal(
    "same_city",
    422,
    LocalizedText(
        en="Choose a different city to merge into.", ru="Выберите для объединения другой город."
    ),
)
