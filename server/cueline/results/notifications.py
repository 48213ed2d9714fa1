"""Notifications about results. A score is always written from the recipient's side."""

from collections.abc import Iterable

from cueline.accounts.models import User
from cueline.core.game_names import GAME_TYPE_NAMES
from cueline.core.localization import LocalizedText
from cueline.core.transaction import Transaction
from cueline.matches.models import Match
from cueline.notifications.models import NotificationCategory
from cueline.notifications.service import NotificationTemplate, notify_user

WIN = LocalizedText(
    en="{game}: you won {frames_won}–{frames_lost} against {{actor}}.",
    ru="{game}: ваша победа {frames_won}–{frames_lost}, соперник — {{actor}}.",
)
LOSS = LocalizedText(
    en="{game}: you lost {frames_won}–{frames_lost} to {{actor}}.",
    ru="{game}: ваше поражение {frames_won}–{frames_lost}, соперник — {{actor}}.",
)
RATING_EFFECT = LocalizedText(
    en="Your rating is now {rating} ({delta:+d}).", ru="Ваш рейтинг: {rating} ({delta:+d})."
)
NO_RATING_EFFECT = LocalizedText(en="This match is unrated.", ru="Матч не влияет на рейтинг.")

RESULT_REPORTED = NotificationTemplate(
    NotificationCategory.RESULTS,
    LocalizedText(en="Confirm your result", ru="Подтвердите результат"),
    LocalizedText(
        en="{result} Confirm or dispute it within 72 hours.",
        ru="{result} Подтвердите или оспорьте результат в течение 72 часов.",
    ),
)
RESULT_WITHDRAWN = NotificationTemplate(
    NotificationCategory.RESULTS,
    LocalizedText(en="Result withdrawn", ru="Результат отозван"),
    LocalizedText(
        en="The result of your match with {actor} was withdrawn. There is nothing to confirm.",
        ru="Результат матча отозван, подтверждать его не нужно. Соперник — {actor}.",
    ),
)
RESULT_DISPUTED = NotificationTemplate(
    NotificationCategory.RESULTS,
    LocalizedText(en="Result disputed", ru="Результат оспорен"),
    LocalizedText(
        en="{actor} disputed the result. A moderator will review it.",
        ru="{actor} оспаривает результат. Его рассмотрит модератор.",
    ),
)
RESULT_CONFIRMED = NotificationTemplate(
    NotificationCategory.RESULTS,
    LocalizedText(en="Result confirmed", ru="Результат подтверждён"),
    LocalizedText(en="{result} {effect}", ru="{result} {effect}"),
)
RESULT_AUTO_CONFIRMED = NotificationTemplate(
    NotificationCategory.RESULTS,
    LocalizedText(en="Result confirmed automatically", ru="Результат подтверждён автоматически"),
    RESULT_CONFIRMED.body,
)
RESULT_ENTERED = NotificationTemplate(
    NotificationCategory.RESULTS,
    LocalizedText(en="The organizer entered your result", ru="Организатор внёс ваш результат"),
    LocalizedText(
        en="{result} {effect} If the score is wrong, you can report it.",
        ru="{result} {effect} Если счёт неверный, можно пожаловаться.",
    ),
)
SCORE_CORRECTED = NotificationTemplate(
    NotificationCategory.RESULTS,
    LocalizedText(en="Score corrected", ru="Счёт исправлен"),
    LocalizedText(en="{result}", ru="{result}"),
)
MATCH_VOIDED = NotificationTemplate(
    NotificationCategory.ACCOUNT,
    LocalizedText(en="Match voided", ru="Матч аннулирован"),
    LocalizedText(
        en="Your match with {actor} was voided and no longer counts.",
        ru="Ваш матч аннулирован и больше не учитывается. Соперник — {actor}.",
    ),
)
MATCH_RESTORED = NotificationTemplate(
    NotificationCategory.ACCOUNT,
    LocalizedText(en="Match restored", ru="Матч восстановлен"),
    LocalizedText(en="{result} This match counts again.", ru="{result} Матч снова учитывается."),
)
RATING_RECALCULATED = NotificationTemplate(
    NotificationCategory.RESULTS,
    LocalizedText(en="Rating recalculated", ru="Рейтинг пересчитан"),
    LocalizedText(
        en="{game}: an earlier result was corrected, so your rating went from {old} to {new}.",
        ru="{game}: один из прошлых результатов исправлен, ваш рейтинг был {old}, стал {new}.",
    ),
)


def describe_result(match: Match, player: User) -> LocalizedText:
    """Describe the score for `player`, with `{actor}` in place of the opponent's name."""
    frames = (match.frames_a, match.frames_b)
    frames_won, frames_lost = frames if player.id == match.player_a_id else frames[::-1]
    text = WIN if match.winner_id == player.id else LOSS
    game = GAME_TYPE_NAMES[match.game_type]
    return text.fill(game=game, frames_won=frames_won, frames_lost=frames_lost)


def describe_rating_effect(match: Match, player: User) -> LocalizedText:
    if not match.rated:
        return NO_RATING_EFFECT
    if player.id == match.player_a_id:
        return RATING_EFFECT.fill(rating=match.rating_after_a, delta=match.rating_delta_a)
    return RATING_EFFECT.fill(rating=match.rating_after_b, delta=match.rating_delta_b)


def notify_players(
    transaction: Transaction,
    match: Match,
    template: NotificationTemplate,
    players: Iterable[User],
    path_suffix: str = "",
) -> None:
    """Notify `players` of `match`. `template` may use `{result}`, `{effect}` and `{actor}`."""
    for player in players:
        notify_user(
            transaction,
            player,
            template,
            f"matches/{match.id}{path_suffix}",
            match.get_opponent(player.id),
            result=describe_result(match, player),
            effect=describe_rating_effect(match, player),
        )


def get_confirmer(match: Match) -> User:
    return match.player_a if match.confirmer_id == match.player_a_id else match.player_b
