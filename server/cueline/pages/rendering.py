"""What all server-rendered pages share: language, security headers and static files."""

from flask import Blueprint, Response, make_response, render_template, request

from cueline.core.access import allow_anonymous
from cueline.core.localization import Language, get_request_language

STATIC_CACHE_SECONDS = 60 * 60

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self'; "
        "font-src 'self'; connect-src 'self'; base-uri 'none'; form-action 'none'; "
        "frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}


class PageBlueprint(Blueprint):
    """Serves the `templates` and `static` directories of its package, with security headers."""

    def __init__(self, name: str, import_name: str) -> None:
        super().__init__(
            name,
            import_name,
            template_folder="templates",
            static_folder="static",
            static_url_path=f"/static/{name}",
        )
        self.after_request(add_security_headers)

    @allow_anonymous
    def send_static_file(self, filename: str) -> Response:
        return super().send_static_file(filename)

    def get_send_file_max_age(self, filename: str | None) -> int:
        return STATIC_CACHE_SECONDS


def add_security_headers(response: Response) -> Response:
    response.headers.update(SECURITY_HEADERS)
    return response


def get_page_language() -> Language:
    """Return the language of the `lang` parameter, or else the browser's."""
    return request.args.get("lang", get_request_language(), type=Language)


def render_page(template_name: str, status_code: int = 200, **context: object) -> Response:
    html = render_template(template_name, language=get_page_language(), **context)
    response = make_response(html, status_code)
    response.vary.add("Accept-Language")
    return response
