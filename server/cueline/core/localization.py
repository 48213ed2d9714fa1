"""Text that players read, in every supported language."""

from dataclasses import dataclass
from enum import StrEnum

from flask import has_request_context, request


class Language(StrEnum):
    EN = "en"
    RU = "ru"


@dataclass(frozen=True, kw_only=True)
class LocalizedText:
    """One message with `str.format` placeholders. A missing language is a type error."""

    en: str
    ru: str

    def get_template(self, language: Language) -> str:
        return self.ru if language is Language.RU else self.en

    def render(self, language: Language, **values: object) -> str:
        """Fill the placeholders. A `LocalizedText` value is rendered in the same language."""
        rendered_values = {
            name: value.get_template(language) if isinstance(value, LocalizedText) else value
            for name, value in values.items()
        }
        return self.get_template(language).format(**rendered_values)

    def fill(self, **values: object) -> "LocalizedText":
        """Fill the placeholders in every language."""
        return LocalizedText(
            en=self.render(Language.EN, **values), ru=self.render(Language.RU, **values)
        )


def get_request_language() -> Language:
    """Return the best match for `Accept-Language`; English outside a request."""
    if not has_request_context():
        return Language.EN
    return Language(request.accept_languages.best_match(list(Language), default=Language.EN))


def localize_text(text: LocalizedText, **values: object) -> str:
    """Render `text` in the language of the current request."""
    return text.render(get_request_language(), **values)
