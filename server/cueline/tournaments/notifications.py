"""Notifications about a tournament."""

from collections.abc import Iterable

from cueline.accounts.models import User
from cueline.core.localization import LocalizedText
from cueline.core.transaction import Transaction
from cueline.notifications.models import NotificationCategory
from cueline.notifications.service import NotificationTemplate, notify_users
from cueline.tournaments.models import Tournament, TournamentEntry

CHECK_IN_OPENED = NotificationTemplate(
    NotificationCategory.TOURNAMENTS,
    LocalizedText(en="Check-in is open", ru="Отметьтесь о прибытии"),
    LocalizedText(
        en="Check in to keep your place in {tournament}.",
        ru="Отметьтесь, чтобы сохранить место в турнире «{tournament}».",
    ),
)
DETAILS_CHANGED = NotificationTemplate(
    NotificationCategory.TOURNAMENTS,
    LocalizedText(en="Time or venue changed", ru="Изменилось время или место"),
    LocalizedText(
        en="Check the new details of {tournament}.",
        ru="Проверьте новые данные турнира «{tournament}».",
    ),
)
ENTRY_REMOVED = NotificationTemplate(
    NotificationCategory.TOURNAMENTS,
    LocalizedText(en="You’re no longer entered", ru="Вы больше не участвуете"),
    LocalizedText(
        en="The organizer removed you from {tournament}.",
        ru="Организатор исключил вас из турнира «{tournament}».",
    ),
)
ENTRY_WITHDRAWN = NotificationTemplate(
    NotificationCategory.TOURNAMENTS,
    LocalizedText(en="You’ve been withdrawn", ru="Вы сняты с турнира"),
    LocalizedText(
        en="Your remaining matches in {tournament} are forfeited.",
        ru="В оставшихся матчах турнира «{tournament}» вам засчитаны поражения.",
    ),
)
ENTRY_REINSTATED = NotificationTemplate(
    NotificationCategory.TOURNAMENTS,
    LocalizedText(en="You’re back in", ru="Вы снова в турнире"),
    LocalizedText(
        en="The organizer brought you back into {tournament}.",
        ru="Организатор вернул вас в турнир «{tournament}».",
    ),
)
STARTED = NotificationTemplate(
    NotificationCategory.TOURNAMENTS,
    LocalizedText(en="The draw is out", ru="Сетка готова"),
    LocalizedText(
        en="{tournament} has started. See who you play.",
        ru="Турнир «{tournament}» начался. Узнайте своего соперника.",
    ),
)
CANCELLED = NotificationTemplate(
    NotificationCategory.TOURNAMENTS,
    LocalizedText(en="Tournament cancelled", ru="Турнир отменён"),
    LocalizedText(en="{tournament} has been cancelled.", ru="Турнир «{tournament}» отменён."),
)
FINISHED = NotificationTemplate(
    NotificationCategory.TOURNAMENTS,
    LocalizedText(en="Final results are in", ru="Итоги подведены"),
    LocalizedText(
        en="See where you finished in {tournament}.",
        ru="Узнайте своё место в турнире «{tournament}».",
    ),
)
REASSIGNED = NotificationTemplate(
    NotificationCategory.TOURNAMENTS,
    LocalizedText(en="You’re now the organizer", ru="Теперь вы организатор"),
    LocalizedText(
        en="A moderator handed {tournament} over to you.",
        ru="Модератор передал вам турнир «{tournament}».",
    ),
)
MATCH_SCHEDULED = NotificationTemplate(
    NotificationCategory.TOURNAMENTS,
    LocalizedText(en="Your match has a time", ru="Назначено время матча"),
    LocalizedText(en="{tournament}: {time:%-d %b, %H:%M}", ru="{tournament}: {time:%d.%m, %H:%M}"),
)
CALLED_AGAINST_PLAYER = NotificationTemplate(
    NotificationCategory.TOURNAMENTS,
    LocalizedText(en="You’re on table {table_number}", ru="Ваш стол — {table_number}"),
    LocalizedText(en="vs {actor} · {tournament}", ru="Соперник: {actor} · {tournament}"),
)
CALLED_AGAINST_GUEST = NotificationTemplate(
    NotificationCategory.TOURNAMENTS,
    LocalizedText(en="You’re on table {table_number}", ru="Ваш стол — {table_number}"),
    LocalizedText(en="vs {guest} · {tournament}", ru="Соперник: {guest} · {tournament}"),
)
WALKOVER_RECORDED = NotificationTemplate(
    NotificationCategory.TOURNAMENTS,
    LocalizedText(en="Walkover", ru="Технический результат"),
    LocalizedText(
        en="Your match in {tournament} was decided without play.",
        ru="Ваш матч в турнире «{tournament}» завершён без игры.",
    ),
)
MATCH_RESET = NotificationTemplate(
    NotificationCategory.TOURNAMENTS,
    LocalizedText(en="The bracket was corrected", ru="Сетка исправлена"),
    LocalizedText(
        en="A correction changed one of your matches in {tournament}.",
        ru="Исправление затронуло один из ваших матчей в турнире «{tournament}».",
    ),
)


def notify_entrants(
    transaction: Transaction,
    tournament: Tournament,
    entries: Iterable[TournamentEntry],
    template: NotificationTemplate,
    actor: User | None = None,
    **values: object,
) -> None:
    """Notify the account holders among `entries`. A tap opens the tournament."""
    users = [entry.user for entry in entries if entry.user is not None]
    notify_users(
        transaction, users, template, tournament.path, actor, tournament=tournament.name, **values
    )
