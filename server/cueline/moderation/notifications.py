"""What a decision tells the players concerned. It never names who decided or reported."""

from cueline.accounts.models import User
from cueline.core.localization import LocalizedText
from cueline.core.realtime import publish_change
from cueline.moderation.audit import ActionContext
from cueline.moderation.models import ModerationAction
from cueline.notifications.models import NotificationCategory
from cueline.notifications.service import NotificationTemplate, notify_user

REASON_BODY = LocalizedText(en="Moderator’s note: {reason}", ru="Комментарий модератора: {reason}")

# The actions that a player is told about and can read on their reputation screen.
TITLE_BY_ACTION = {
    ModerationAction.WARN: LocalizedText(
        en="You have received a warning", ru="Вам вынесено предупреждение"
    ),
    ModerationAction.SUSPEND: LocalizedText(
        en="Your account is suspended", ru="Ваш аккаунт приостановлен"
    ),
    ModerationAction.UNSUSPEND: LocalizedText(
        en="Your suspension has been lifted", ru="Ваш аккаунт снова активен"
    ),
    ModerationAction.REMOVE_PHOTO: LocalizedText(
        en="Your photo was removed", ru="Ваше фото удалено"
    ),
    ModerationAction.REMOVE_NAME: LocalizedText(
        en="Your name was removed. Choose a new one in Settings",
        ru="Ваше имя удалено. Выберите новое в настройках",
    ),
    ModerationAction.UPHOLD_DISPUTE: LocalizedText(
        en="A dispute of your result was upheld", ru="Ваш результат признан неверным"
    ),
    ModerationAction.DISMISS_DISPUTE: LocalizedText(
        en="Your dispute was dismissed", ru="Ваше возражение отклонено"
    ),
    ModerationAction.VOID_MATCH: LocalizedText(
        en="A report about your results was upheld", ru="Жалоба на ваши результаты подтверждена"
    ),
    ModerationAction.REVERSE_PENALTY: LocalizedText(
        en="A reputation penalty was reversed", ru="Штраф к репутации отменён"
    ),
}

PROFILE_ACTIONS = (ModerationAction.REMOVE_PHOTO, ModerationAction.REMOVE_NAME)

REPORT_REVIEWED = NotificationTemplate(
    NotificationCategory.ACCOUNT,
    LocalizedText(en="Your report was reviewed", ru="Ваша жалоба рассмотрена"),
    LocalizedText(en="{outcome} Thank you for telling us.", ru="{outcome} Спасибо, что сообщили."),
)
REPORT_ACTIONED = LocalizedText(en="A moderator took action.", ru="Модератор принял меры.")
REPORT_DISMISSED = LocalizedText(
    en="A moderator found that no action was needed.", ru="Модератор не нашёл нарушений."
)
CLUB_APPROVED = NotificationTemplate(
    NotificationCategory.ACCOUNT,
    LocalizedText(en="{club} is now listed", ru="Клуб «{club}» добавлен"),
    LocalizedText(en="Thank you for suggesting it.", ru="Спасибо за предложение."),
)
CLUB_REJECTED = NotificationTemplate(
    NotificationCategory.ACCOUNT,
    LocalizedText(en="{club} was not added", ru="Клуб «{club}» не добавлен"),
    REASON_BODY,
)
EVENT_REASSIGNED = NotificationTemplate(
    NotificationCategory.ACCOUNT,
    LocalizedText(en="{event} has a new organizer", ru="«{event}»: назначен новый организатор"),
    REASON_BODY,
)
EVENT_CANCELLED = NotificationTemplate(
    NotificationCategory.ACCOUNT,
    LocalizedText(en="A moderator cancelled {event}", ru="«{event}»: отменено модератором"),
    REASON_BODY,
)


def notify_player(context: ActionContext, action: ModerationAction, player: User) -> None:
    template = NotificationTemplate(
        NotificationCategory.ACCOUNT, TITLE_BY_ACTION[action], REASON_BODY
    )
    path = "settings/profile" if action in PROFILE_ACTIONS else "reputation"
    notify_user(context.transaction, player, template, path, reason=context.reason)
    publish_change(context.transaction, [player.id], "account", "reputation", "players")
