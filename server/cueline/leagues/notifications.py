from collections.abc import Mapping, Sequence

from cueline.accounts.models import User
from cueline.core.localization import LocalizedText
from cueline.core.transaction import Transaction
from cueline.leagues.models import Season
from cueline.notifications.models import NotificationCategory
from cueline.notifications.service import NotificationTemplate, notify_each_user
from cueline.rules.leagues import Movement


def create_template(*, en: str, ru: str) -> NotificationTemplate:
    """Return a template whose title is the league's name."""
    title = LocalizedText(en="{league}", ru="{league}")
    return NotificationTemplate(NotificationCategory.LEAGUES, title, LocalizedText(en=en, ru=ru))


SEASON_STARTED = create_template(
    en="Season {season} has started. Challenge someone to earn points.",
    ru="Сезон {season} начался. Вызовите соперника, чтобы набрать очки.",
)
SEASON_RESULT_BY_MOVEMENT = {
    Movement.PROMOTED: create_template(
        en="Promoted! You finished #{position} and go up to Division {next_division}.",
        ru="Повышение! У вас {position}-е место, вы переходите в дивизион {next_division}.",
    ),
    Movement.STAYED: create_template(
        en="Season {season} is over. You finished #{position} and keep your place.",
        ru="Сезон {season} завершён. У вас {position}-е место, вы остаётесь в своём дивизионе.",
    ),
    Movement.RELEGATED: create_template(
        en="Season {season} is over. You finished #{position} and go down to Division "
        "{next_division}.",
        ru="Сезон {season} завершён. У вас {position}-е место, вы переходите в дивизион "
        "{next_division}.",
    ),
}
SEASON_AUTO_CLOSED = create_template(
    en="Season {season} of Division {division} has closed. Start the next one when you’re ready.",
    ru="Сезон {season} в дивизионе {division} закрыт. Начните следующий, когда будете готовы.",
)
ENTRANT_ASSIGNED = create_template(
    en="The organizer put you in Division {division} for Season {season}.",
    ru="Организатор записал вас в дивизион {division} на сезон {season}.",
)
ENTRANT_REMOVED = create_template(
    en="The organizer removed you from the league.", ru="Организатор исключил вас из лиги."
)
GROUP_CANCELLED = create_template(
    en="This league has ended. Your matches and ratings stay.",
    ru="Лига завершена. Ваши матчи и рейтинг сохраняются.",
)
GROUP_REASSIGNED = create_template(
    en="A moderator made you the organizer of this league.",
    ru="Модератор назначил вас организатором этой лиги.",
)


def notify_about_season(
    transaction: Transaction,
    recipients: Sequence[User],
    template: NotificationTemplate,
    season: Season,
) -> None:
    """Notify `recipients` with a link to the table of `season`."""
    notify_each_about_season(transaction, {user: {} for user in recipients}, template, season)


def notify_each_about_season(
    transaction: Transaction,
    values_by_recipient: Mapping[User, Mapping[str, object]],
    template: NotificationTemplate,
    season: Season,
) -> None:
    """Like `notify_about_season`, with placeholder values of each recipient's own."""
    season_values = {
        "league": season.group.name,
        "division": season.league.division,
        "season": season.number,
    }
    notify_each_user(
        transaction,
        {user: {**season_values, **values} for user, values in values_by_recipient.items()},
        template,
        f"leagues/{season.league_id}?seasonNumber={season.number}",
    )
