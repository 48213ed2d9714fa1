from cueline.core.errors import Refusal
from cueline.core.localization import LocalizedText

NOT_LEAGUE_ORGANIZER = Refusal(
    "not_league_organizer",
    403,
    LocalizedText(
        en="Only the league’s organizer can do that.",
        ru="Это может сделать только организатор лиги.",
    ),
)
LEAGUE_CANCELLED = Refusal(
    "league_cancelled", 409, LocalizedText(en="This league has ended.", ru="Эта лига завершена.")
)
DIVISION_RUNNING = Refusal(
    "division_running",
    409,
    LocalizedText(
        en="Close the season in Division {division} before you remove that division.",
        ru="Прежде чем убрать дивизион {division}, закройте в нём сезон.",
    ),
)
UNKNOWN_DIVISION = Refusal(
    "unknown_division",
    422,
    LocalizedText(en="This league has no such division.", ru="В этой лиге нет такого дивизиона."),
)
SEASON_CLOSED = Refusal(
    "season_closed",
    409,
    LocalizedText(en="This season is already closed.", ru="Этот сезон уже закрыт."),
)
SEASON_NOT_RUNNING = Refusal(
    "season_not_running",
    409,
    LocalizedText(en="This season isn’t being played right now.", ru="Этот сезон сейчас не идёт."),
)
SEASON_START_BLOCKED = Refusal(
    "season_start_blocked",
    409,
    LocalizedText(
        en="Division {division} has to close its previous season first.",
        ru="Сначала нужно закрыть прошлый сезон в дивизионе {division}.",
    ),
)
END_DATE_PASSED = Refusal(
    "end_date_passed",
    422,
    LocalizedText(
        en="The season’s last day has passed. Choose a later one.",
        ru="Последний день сезона уже прошёл. Выберите более позднюю дату.",
    ),
)
END_DATE_BEFORE_START = Refusal(
    "end_date_before_start",
    422,
    LocalizedText(
        en="The last day can’t be before the first day.",
        ru="Последний день не может быть раньше первого.",
    ),
)
START_DATE_LOCKED = Refusal(
    "start_date_locked",
    409,
    LocalizedText(
        en="The first day can’t change once the season has started.",
        ru="После начала сезона первый день изменить нельзя.",
    ),
)
GAME_TYPE_LOCKED = Refusal(
    "game_type_locked",
    409,
    LocalizedText(
        en="The game can’t change once a season has started.",
        ru="После начала сезона игру изменить нельзя.",
    ),
)
REMOVED_FROM_LEAGUE = Refusal(
    "removed_from_league",
    403,
    LocalizedText(
        en="The organizer removed you from this season. Ask them to add you back.",
        ru="Организатор исключил вас из этого сезона. Попросите его вернуть вас.",
    ),
)
PLAYER_UNAVAILABLE = Refusal(
    "player_unavailable",
    409,
    LocalizedText(
        en="This player can’t be added to the league.", ru="Этого игрока нельзя добавить в лигу."
    ),
)
ORGANIZER_UNAVAILABLE = Refusal(
    "organizer_unavailable",
    409,
    LocalizedText(
        en="This player can’t organize a league.", ru="Этот игрок не может быть организатором лиги."
    ),
)
NOT_ENTRANTS = Refusal(
    "not_entrants",
    409,
    LocalizedText(
        en="Both players have to be in this division.",
        ru="Оба игрока должны быть в этом дивизионе.",
    ),
)
OUT_OF_RANGE = Refusal(
    "out_of_range",
    409,
    LocalizedText(
        en="You can challenge players up to {range} places above or below you.",
        ru="Вызвать можно игрока не дальше {range} мест от вашего.",
    ),
)
CHALLENGE_OUTSIDE_SEASON = Refusal(
    "challenge_outside_season",
    422,
    LocalizedText(
        en="Pick a time by {end_date:%-d %B}, the last day of the season.",
        ru="Выберите время не позже {end_date:%d.%m} — это последний день сезона.",
    ),
)
GAME_TYPE_MISMATCH = Refusal(
    "game_type_mismatch",
    422,
    LocalizedText(en="This league plays a different game.", ru="В этой лиге играют в другую игру."),
)
APPROVAL_NOT_ALLOWED = Refusal(
    "approval_not_allowed",
    403,
    LocalizedText(
        en="You can’t approve a result that you played or entered yourself.",
        ru="Нельзя утвердить результат, который вы сами сыграли или внесли.",
    ),
)
CONFIRMATION_REQUIRED = Refusal(
    "confirmation_required",
    409,
    LocalizedText(
        en="This player hasn’t taken part in the league yet, so only they can confirm this.",
        ru="Игрок ещё не участвовал в лиге, поэтому подтвердить результат может только он сам.",
    ),
)
