"""The fixed text of public pages."""

from dataclasses import dataclass

from cueline.accounts.models import PublicIdentity
from cueline.core.localization import Language, LocalizedText

TEXT_BY_KEY = {
    "page": LocalizedText(en="Page", ru="Страница"),
    "main_pages": LocalizedText(en="Draw and table pages", ru="Страницы сетки и таблицы"),
    "side_pages": LocalizedText(en="Match list pages", ru="Страницы списка матчей"),
    "scan_to_follow": LocalizedText(en="Scan to follow along", ru="Следите с телефона"),
    "open_in_app": LocalizedText(en="Open in the app", ru="Открыть в приложении"),
    "reconnecting": LocalizedText(en="Reconnecting…", ru="Восстанавливаем связь…"),
    "page_off": LocalizedText(en="This page isn’t available", ru="Страница недоступна"),
    "ask_for_link": LocalizedText(
        en="The link may be incomplete, or the organizer has turned it off. Ask for a new one.",
        ru="Ссылка неполная, или организатор её отключил. Попросите у него новую.",
    ),
    "no_players": LocalizedText(en="No players yet.", ru="Участников пока нет."),
    # Statuses
    "registration": LocalizedText(en="Entries open", ru="Идёт запись"),
    "live": LocalizedText(en="Live", ru="Идёт игра"),
    "finished": LocalizedText(en="Finished", ru="Завершён"),
    "cancelled": LocalizedText(en="Cancelled", ru="Отменено"),
    "open": LocalizedText(en="Starting soon", ru="Скоро старт"),
    "running": LocalizedText(en="In season", ru="Идёт сезон"),
    "closed": LocalizedText(en="Season over", ru="Сезон завершён"),
    # Formats and rounds
    "single_elim": LocalizedText(en="Single elimination", ru="На вылет"),
    "double_elim": LocalizedText(en="Double elimination", ru="До двух поражений"),
    "round_robin": LocalizedText(en="Round-robin", ru="Круговая система"),
    "race_to": LocalizedText(en="Race to {count}", ru="Игра до {count}"),
    "bracket": LocalizedText(en="Bracket", ru="Сетка"),
    "winners": LocalizedText(en="Winners bracket", ru="Верхняя сетка"),
    "losers": LocalizedText(en="Losers bracket", ru="Нижняя сетка"),
    "part": LocalizedText(en="{title} · {number} of {count}", ru="{title} · {number} из {count}"),
    "round": LocalizedText(en="Round {number}", ru="Тур {number}"),
    "quarter_finals": LocalizedText(en="Quarter-finals", ru="Четвертьфиналы"),
    "semi_finals": LocalizedText(en="Semi-finals", ru="Полуфиналы"),
    "final": LocalizedText(en="Final", ru="Финал"),
    "winners_final": LocalizedText(en="Winners final", ru="Финал верхней сетки"),
    "losers_final": LocalizedText(en="Losers final", ru="Финал нижней сетки"),
    "grand_final": LocalizedText(en="Grand final", ru="Гранд-финал"),
    "bracket_reset": LocalizedText(en="Deciding final", ru="Решающий финал"),
    # Matches
    "match": LocalizedText(en="Match {number}", ru="Матч {number}"),
    "table": LocalizedText(en="Table {number}", ru="Стол {number}"),
    "winner_of": LocalizedText(en="Winner of {number}", ru="Победитель {number}"),
    "loser_of": LocalizedText(en="Loser of {number}", ru="Проигравший {number}"),
    "bye": LocalizedText(en="Bye", ru="Нет соперника"),
    "walkover": LocalizedText(en="Walkover", ru="Без игры"),
    "walkover_short": LocalizedText(en="w/o", ru="б/и"),
    "unconfirmed": LocalizedText(en="Unconfirmed", ru="Не подтверждён"),
    "voided": LocalizedText(en="Voided", ru="Аннулирован"),
    "playing_now": LocalizedText(en="On the tables", ru="За столами"),
    "up_next": LocalizedText(en="Up next", ru="Следующие"),
    "latest_results": LocalizedText(en="Latest results", ru="Последние результаты"),
    "final_places": LocalizedText(en="Final places", ru="Итоговые места"),
    # Tables
    "entrants": LocalizedText(en="Entrants", ru="Участники"),
    "standings": LocalizedText(en="Table", ru="Таблица"),
    "division": LocalizedText(en="Division {number}", ru="Дивизион {number}"),
    "season": LocalizedText(en="Season {number}", ru="Сезон {number}"),
    "dates": LocalizedText(
        en="{start:%-d %b} – {end:%-d %b %Y}", ru="{start:%d.%m} – {end:%d.%m.%Y}"
    ),
    "day": LocalizedText(en="{time:%-d %b}", ru="{time:%d.%m}"),
    "day_and_time": LocalizedText(en="{time:%-d %b, %H:%M}", ru="{time:%d.%m, %H:%M}"),
    "promotion": LocalizedText(en="Promotion", ru="Повышение"),
    "relegation": LocalizedText(en="Relegation", ru="Понижение"),
    "player": LocalizedText(en="Player", ru="Игрок"),
    "played": LocalizedText(en="Played", ru="Игры"),
    "played_short": LocalizedText(en="P", ru="И"),
    "won": LocalizedText(en="Won", ru="Победы"),
    "won_short": LocalizedText(en="W", ru="В"),
    "lost": LocalizedText(en="Lost", ru="Поражения"),
    "lost_short": LocalizedText(en="L", ru="П"),
    "frames": LocalizedText(en="Frames", ru="Партии"),
    "frames_short": LocalizedText(en="+/−", ru="+/−"),
    "points": LocalizedText(en="Points", ru="Очки"),
    "points_short": LocalizedText(en="Pts", ru="О"),
}


@dataclass(frozen=True)
class Labels:
    """`TEXT_BY_KEY` in one language."""

    language: Language

    def __getitem__(self, key: str) -> str:
        return self.render(key)

    def render(self, key: str, **values: object) -> str:
        return TEXT_BY_KEY[key].render(self.language, **values)

    def get_player_name(self, user: PublicIdentity) -> str:
        """Unlike `User.public_name`, this follows the page's `lang` parameter."""
        return user.get_public_name(self.language)
