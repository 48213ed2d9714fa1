from cueline.core.errors import Refusal
from cueline.core.localization import LocalizedText

NOT_ORGANIZER = Refusal(
    "not_organizer",
    403,
    LocalizedText(en="Only the organizer can do that.", ru="Это может сделать только организатор."),
)
REGISTRATION_CLOSED = Refusal(
    "registration_closed",
    409,
    LocalizedText(
        en="Entries for this tournament are closed.", ru="Регистрация на этот турнир закрыта."
    ),
)
TOURNAMENT_STARTED = Refusal(
    "tournament_started",
    409,
    LocalizedText(
        en="That can’t be changed once the tournament has started.",
        ru="После начала турнира это изменить нельзя.",
    ),
)
TOURNAMENT_NOT_STARTED = Refusal(
    "tournament_not_started",
    409,
    LocalizedText(en="The tournament hasn’t started yet.", ru="Турнир ещё не начался."),
)
TOURNAMENT_FINISHED = Refusal(
    "tournament_finished",
    409,
    LocalizedText(en="This tournament has finished.", ru="Этот турнир завершён."),
)
TOURNAMENT_CANCELLED = Refusal(
    "tournament_cancelled",
    409,
    LocalizedText(en="This tournament was cancelled.", ru="Этот турнир отменён."),
)
TOURNAMENT_FULL = Refusal(
    "tournament_full",
    409,
    LocalizedText(en="This tournament is full.", ru="На этом турнире нет свободных мест."),
)
LIMIT_BELOW_ENTRANT_COUNT = Refusal(
    "limit_below_entrant_count",
    409,
    LocalizedText(
        en="The limit can’t be lower than the number already entered ({entrant_count}).",
        ru="Лимит не может быть меньше числа участников ({entrant_count}).",
    ),
)
GUEST_NAME_TAKEN = Refusal(
    "guest_name_taken",
    409,
    LocalizedText(
        en="Someone with that name is already entered. Add a surname or an initial.",
        ru="Участник с таким именем уже есть. Добавьте фамилию или инициал.",
    ),
)
CHECK_IN_CLOSED = Refusal(
    "check_in_closed",
    409,
    LocalizedText(
        en="Check-in isn’t open. Ask the organizer to check you in.",
        ru="Отметка о прибытии закрыта. Попросите организатора отметить вас.",
    ),
)
NOBODY_CHECKED_IN = Refusal(
    "nobody_checked_in",
    409,
    LocalizedText(
        en="Nobody has checked in yet, so everyone would be removed.",
        ru="Пока никто не отметился, поэтому были бы удалены все.",
    ),
)
ENTRIES_CHANGED = Refusal(
    "entries_changed",
    409,
    LocalizedText(
        en="The list of entrants has changed. Check it and try again.",
        ru="Список участников изменился. Проверьте его и повторите.",
    ),
)
ENTRANT_UNAVAILABLE = Refusal(
    "entrant_unavailable",
    409,
    LocalizedText(
        en="This player’s account is no longer active.",
        ru="Аккаунт этого игрока больше не активен.",
    ),
)
NOT_ENOUGH_ENTRANTS = Refusal(
    "not_enough_entrants",
    409,
    LocalizedText(
        en="A tournament needs at least 2 entrants.", ru="Для турнира нужно не меньше 2 участников."
    ),
)
BRACKET_CHANGED = Refusal(
    "bracket_changed",
    409,
    LocalizedText(
        en="The bracket has just changed. Check it and try again.",
        ru="Сетка только что изменилась. Проверьте её и повторите.",
    ),
)
MATCHES_REMAINING = Refusal(
    "matches_remaining",
    409,
    LocalizedText(
        en="Some matches have no result yet ({match_count}).",
        ru="Есть матчи без результата ({match_count}).",
    ),
)
MATCH_NOT_READY = Refusal(
    "match_not_ready",
    409,
    LocalizedText(en="This match doesn’t have two players.", ru="В этом матче нет двух игроков."),
)
MATCH_NOT_OPEN = Refusal(
    "match_not_open",
    409,
    LocalizedText(en="This match isn’t open for play.", ru="Этот матч сейчас нельзя сыграть."),
)
NOT_IN_MATCH = Refusal(
    "not_in_match",
    403,
    LocalizedText(
        en="Only the two players and the organizer can score this match.",
        ru="Вести счёт могут только игроки этого матча и организатор.",
    ),
)
WINNER_NOT_IN_MATCH = Refusal(
    "winner_not_in_match",
    422,
    LocalizedText(
        en="Choose one of the two players of this match.",
        ru="Выберите одного из двух игроков этого матча.",
    ),
)
NO_REPORT = Refusal(
    "no_report",
    409,
    LocalizedText(
        en="Nobody has reported a result for this match.",
        ru="Результат этого матча ещё никто не отправил.",
    ),
)
CORRECTION_RESETS_MATCHES = Refusal(
    "correction_resets_matches",
    409,
    LocalizedText(
        en="Later matches depend on this result ({match_count}). Review them to continue.",
        ru="От этого результата зависят другие матчи ({match_count}). Сначала проверьте их.",
    ),
)
TOURNAMENT_MATCH_CLOSED = Refusal(
    "tournament_match_closed",
    409,
    LocalizedText(
        en="This match is no longer open in the bracket. You can save it as a friendly.",
        ru="Этого матча больше нет в сетке. Его можно сохранить как товарищеский.",
    ),
)
WRONG_GAME_TYPE = Refusal(
    "wrong_game_type",
    422,
    LocalizedText(
        en="This tournament is played in another game.",
        ru="Этот турнир проходит по другой дисциплине.",
    ),
)
UNKNOWN_TABLE = Refusal(
    "unknown_table",
    422,
    LocalizedText(
        en="This tournament has no table {table_number}.",
        ru="На этом турнире нет стола {table_number}.",
    ),
)
TABLE_IN_USE = Refusal(
    "table_in_use",
    409,
    LocalizedText(en="Table {table_number} is in use.", ru="Стол {table_number} занят."),
)
PLAYER_ON_TABLE = Refusal(
    "player_on_table",
    409,
    LocalizedText(
        en="One of the players is still on table {table_number}.",
        ru="Один из игроков ещё играет за столом {table_number}.",
    ),
)
