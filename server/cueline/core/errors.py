"""Refusals: expected failures, answered as `{error, message, details?}`."""

from dataclasses import dataclass
from typing import Any

from cueline.core.localization import LocalizedText


@dataclass(frozen=True)
class Refusal:
    code: str
    status_code: int
    message: LocalizedText


class RefusalError(Exception):
    """Abort the request with `refusal`. `values` fill the placeholders of its message."""

    def __init__(
        self, refusal: Refusal, details: dict[str, Any] | None = None, **values: object
    ) -> None:
        super().__init__(f"Request refused with code={refusal.code}")
        self.refusal = refusal
        self.details = details
        self.values = values


BAD_REQUEST = Refusal(
    "bad_request",
    400,
    LocalizedText(en="We couldn’t read that request.", ru="Не удалось прочитать запрос."),
)
FORBIDDEN = Refusal(
    "forbidden",
    403,
    LocalizedText(en="You aren’t allowed to do that.", ru="У вас нет прав на это действие."),
)
NOT_FOUND = Refusal(
    "not_found",
    404,
    LocalizedText(
        en="We couldn’t find that. It may have been removed.",
        ru="Ничего не найдено. Возможно, это уже удалено.",
    ),
)
METHOD_NOT_ALLOWED = Refusal(
    "method_not_allowed",
    405,
    LocalizedText(en="That action isn’t available here.", ru="Это действие здесь недоступно."),
)
PAYLOAD_TOO_LARGE = Refusal(
    "payload_too_large",
    413,
    LocalizedText(en="That is too large to send.", ru="Слишком большой объём данных."),
)
VALIDATION_FAILED = Refusal(
    "validation_failed",
    422,
    LocalizedText(en="Check what you entered. {cause}", ru="Проверьте данные. {cause}"),
)
RATE_LIMITED = Refusal(
    "rate_limited",
    429,
    LocalizedText(
        en="Too many attempts. Wait a little and try again.",
        ru="Слишком много попыток. Подождите немного и повторите.",
    ),
)
INTERNAL_ERROR = Refusal(
    "internal_error",
    500,
    LocalizedText(
        en="Something went wrong on our side. Please try again.",
        ru="У нас что-то пошло не так. Попробуйте ещё раз.",
    ),
)
SERVICE_UNAVAILABLE = Refusal(
    "service_unavailable",
    503,
    LocalizedText(
        en="Cueline is unavailable right now. Try again in a moment.",
        ru="Cueline сейчас недоступен. Повторите чуть позже.",
    ),
)
