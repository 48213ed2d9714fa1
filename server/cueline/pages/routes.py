"""The terms, the privacy policy and the explanation of account deletion."""

from flask import Response, current_app

from cueline.accounts.users import PURGE_DELAY
from cueline.core.access import allow_anonymous
from cueline.core.localization import LocalizedText
from cueline.pages.rendering import PageBlueprint, get_page_language, render_page
from cueline.rules.age import MINIMUM_AGE_YEARS

TITLE_BY_SLUG = {
    "terms": LocalizedText(en="Terms of use", ru="Условия использования"),
    "privacy": LocalizedText(en="Privacy policy", ru="Политика конфиденциальности"),
    "account-deletion": LocalizedText(en="Deleting your account", ru="Удаление аккаунта"),
}

blueprint = PageBlueprint("pages", __name__)


@blueprint.get("/<any(terms, privacy, 'account-deletion'):slug>")
@allow_anonymous
def show_legal_page(slug: str) -> Response:
    language = get_page_language()
    titles = {page_slug: title.render(language) for page_slug, title in TITLE_BY_SLUG.items()}
    return render_page(
        "legal/page.html",
        slug=slug,
        title=titles[slug],
        titles=titles,
        operator_email=current_app.config["OPERATOR_CONTACT"],
        minimum_age=MINIMUM_AGE_YEARS,
        purge_delay_days=PURGE_DELAY.days,
    )
