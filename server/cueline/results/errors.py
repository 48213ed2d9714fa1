from cueline.core.errors import Refusal
from cueline.core.localization import LocalizedText

OWN_OPPONENT = Refusal(
    "own_opponent",
    422,
    LocalizedText(
        en="You can’t play against yourself. Choose your opponent.",
        ru="Нельзя сыграть с самим собой. Выберите соперника.",
    ),
)
OPPONENT_UNAVAILABLE = Refusal(
    "opponent_unavailable",
    422,
    LocalizedText(
        en="You can’t record a match with this player.",
        ru="С этим игроком нельзя записать матч.",
    ),
)
PLAYER_SUSPENDED = Refusal(
    "player_suspended",
    422,
    LocalizedText(
        en="This player is suspended, so new matches with them can’t be recorded.",
        ru="Аккаунт этого игрока приостановлен, поэтому новые матчи с ним записать нельзя.",
    ),
)
EQUAL_FRAMES = Refusal(
    "equal_frames",
    422,
    LocalizedText(
        en="A match can’t end in a draw. One player must have more frames.",
        ru="Ничьих не бывает: у одного из игроков должно быть больше партий.",
    ),
)
PLAYED_IN_FUTURE = Refusal(
    "played_in_future",
    422,
    LocalizedText(
        en="The match time is in the future. Check the date and your phone’s clock.",
        ru="Время матча ещё не наступило. Проверьте дату и часы телефона.",
    ),
)
SCHEDULED_MATCH_MISMATCH = Refusal(
    "scheduled_match_mismatch",
    422,
    LocalizedText(
        en="The opponent or the game differs from the match you arranged.",
        ru="Соперник или вид игры не совпадает с назначенным матчем.",
    ),
)
MATCH_ID_CONFLICT = Refusal(
    "match_id_conflict",
    409,
    LocalizedText(
        en="This match couldn’t be saved. Please record it again.",
        ru="Не удалось сохранить матч. Запишите его заново.",
    ),
)
POSSIBLE_DUPLICATE = Refusal(
    "possible_duplicate",
    409,
    LocalizedText(
        en="It looks like this match has already been recorded.",
        ru="Похоже, этот матч уже записан.",
    ),
)
TOO_MANY_PENDING = Refusal(
    "too_many_pending",
    409,
    LocalizedText(
        en="{limit} of your results are waiting for this player. Ask them to confirm those first.",
        ru="Этот игрок ещё не подтвердил {limit} ваших результатов. Попросите его ответить.",
    ),
)
MATCH_NOT_PENDING = Refusal(
    "match_not_pending",
    409,
    LocalizedText(
        en="This result is no longer waiting for an answer.",
        ru="Этот результат больше не ждёт ответа.",
    ),
)
MATCH_UNDER_REVIEW = Refusal(
    "match_under_review",
    409,
    LocalizedText(
        en="One of the players is suspended, so a moderator will decide this result.",
        ru="Аккаунт одного из игроков приостановлен, поэтому результат рассмотрит модератор.",
    ),
)
MATCH_NOT_SCHEDULED = Refusal(
    "match_not_scheduled",
    409,
    LocalizedText(en="This match can no longer be cancelled.", ru="Этот матч уже нельзя отменить."),
)
MATCH_NOT_VOIDABLE = Refusal(
    "match_not_voidable",
    409,
    LocalizedText(
        en="This match has no result to void. It may have been voided already.",
        ru="У этого матча нет результата. Возможно, его уже аннулировали.",
    ),
)
MATCH_NOT_VOIDED = Refusal(
    "match_not_voided",
    409,
    LocalizedText(
        en="Only a voided match can be restored.",
        ru="Восстановить можно только аннулированный матч.",
    ),
)
NOT_CONFIRMER = Refusal(
    "not_confirmer",
    403,
    LocalizedText(
        en="Only the player who was asked can answer this result.",
        ru="Ответить может только игрок, которому отправлен результат.",
    ),
)
NOT_REPORTER = Refusal(
    "not_reporter",
    403,
    LocalizedText(
        en="Only the person who recorded this result can withdraw it.",
        ru="Отозвать результат может только тот, кто его записал.",
    ),
)
