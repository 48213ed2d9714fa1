from cueline.core.errors import Refusal
from cueline.core.localization import LocalizedText

SELF_INVITE = Refusal(
    "self_invite",
    422,
    LocalizedText(en="You can’t invite yourself.", ru="Нельзя пригласить себя."),
)
PLAYER_UNAVAILABLE = Refusal(
    "player_unavailable",
    409,
    LocalizedText(
        en="This player can’t be invited at the moment.",
        ru="Этого игрока сейчас нельзя пригласить.",
    ),
)
PROPOSED_TIME_PASSED = Refusal(
    "proposed_time_passed",
    422,
    LocalizedText(
        en="That time has passed. Suggest another one.",
        ru="Это время уже прошло. Предложите другое.",
    ),
)
PROPOSED_TIME_TOO_LATE = Refusal(
    "proposed_time_too_late",
    422,
    LocalizedText(
        en="Choose a time within the next {day_count} days.",
        ru="Выберите время в ближайшие {day_count} дней.",
    ),
)
INVITE_ALREADY_OPEN = Refusal(
    "invite_already_open",
    409,
    LocalizedText(
        en="You two already have an open invite for this game.",
        ru="У вас с этим игроком уже есть открытое приглашение на эту игру.",
    ),
)
INVITE_CLOSED = Refusal(
    "invite_closed",
    409,
    LocalizedText(en="This invite is no longer open.", ru="Это приглашение уже не действует."),
)
