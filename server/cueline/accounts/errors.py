from cueline.core.errors import Refusal
from cueline.core.localization import LocalizedText

UNAUTHORIZED = Refusal(
    "unauthorized", 401, LocalizedText(en="Please sign in again.", ru="Войдите в аккаунт снова.")
)
TOKEN_EXPIRED = Refusal(
    "token_expired",
    401,
    LocalizedText(en="Your session has expired.", ru="Срок действия сеанса истёк."),
)
ACCOUNT_SUSPENDED = Refusal(
    "account_suspended",
    403,
    LocalizedText(
        en="Your account is suspended, so you can look around but not make changes.",
        ru="Ваш аккаунт приостановлен: можно смотреть, но нельзя ничего менять.",
    ),
)
ACCOUNT_DELETED = Refusal(
    "account_deleted",
    403,
    LocalizedText(
        en="This account is being deleted. You can sign up again after {purge_date:%-d %B %Y}.",
        ru="Этот аккаунт удаляется. Зарегистрироваться снова можно после {purge_date:%d.%m.%Y}.",
    ),
)
EMAIL_SUSPENDED = Refusal(
    "email_suspended",
    403,
    LocalizedText(
        en="This address belonged to a suspended account. To appeal, contact {contact}.",
        ru="Этот адрес принадлежал приостановленному аккаунту. Обжаловать: {contact}.",
    ),
)
INVALID_CODE = Refusal(
    "invalid_code",
    400,
    LocalizedText(
        en="That code isn’t right. Check it and try again.",
        ru="Код не подходит. Проверьте его и повторите.",
    ),
)
CODE_EXPIRED = Refusal(
    "code_expired",
    400,
    LocalizedText(
        en="That code no longer works. Ask for a new one.",
        ru="Этот код больше не действует. Запросите новый.",
    ),
)
PROFILE_REQUIRED = Refusal(
    "profile_required",
    422,
    LocalizedText(
        en="Add your name, birth date and city to finish signing up.",
        ru="Укажите имя, дату рождения и город, чтобы завершить регистрацию.",
    ),
)
UNDERAGE = Refusal(
    "underage",
    422,
    LocalizedText(en="You must be 16 or older.", ru="Вам должно быть не меньше 16 лет."),
)
