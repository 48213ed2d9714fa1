from dataclasses import dataclass
from datetime import timedelta

from cueline.accounts.cities import CityChoice
from cueline.accounts.models import Role, User
from cueline.core.text import build_name_key
from dev.seed.context import SeedContext
from dev.users import DEFAULT_CITY, create_sample_user


@dataclass(frozen=True)
class Login:
    name: str
    description: str

    @property
    def email(self) -> str:
        return build_email(self.name)


TEST_LOGINS = [
    Login("Mira Holt", "player with a year of matches"),
    Login("Tom Reyes", "her regular opponent"),
    Login("Olga Sokolova", "organizer of leagues and tournaments"),
    Login("Max Whitaker", "moderator"),
    Login("Sam Okafor", "suspended player"),
    Login("Nina Clarke", "new player with no matches"),
]

LEEDS_NAMES = (
    "Mira Holt, Tom Reyes, Olga Sokolova, Max Whitaker, Sam Okafor, Ivan Orlov, Ana Petrov, "
    "Joe Marsh, Lena Park, Rui Costa, Priya Nair, Callum Firth, Zoë Hartley, Dev Malhotra, "
    "Grace Adeyemi, Łukasz Nowak, Hannah Booth, Omar Siddiqui, Ellie Sykes, Marcus Bell, "
    "Yuki Tanaka, Declan Byrne, Sofía Márquez, Kieran Ward, Amara Diallo, Ben Ackroyd, "
    "Chloe Lister, Wei Zhang, Freya Naylor, Hassan Ali, Imogen Pratt, Jonas Berg, Katie Dunn, "
    "Liam Hirst, Дмитрий Волков, Alexandria Featherstone-Wright"
)
BRADFORD_NAMES = "Noah Barker, Paula Greene, Reece Holroyd, Tariq Mahmood"
BRADFORD = CityChoice("Bradford", "West Yorkshire", "GB", "Europe/London")


def get_user_key(name: str) -> str:
    return build_name_key(name.split()[0])


def build_email(name: str) -> str:
    return f"{get_user_key(name).encode('idna').decode()}@cueline.test"


def seed_players(context: SeedContext) -> None:
    with context.open_past_transaction(timedelta(days=400)):
        for name in LEEDS_NAMES.split(", "):
            context.regular_players.append(add_user(context, name, DEFAULT_CITY))
        for name in BRADFORD_NAMES.split(", "):
            add_user(context, name, BRADFORD)
        context.users["max"].role = Role.MODERATOR
    with context.open_past_transaction(timedelta(days=2)):
        add_user(context, "Nina Clarke", DEFAULT_CITY)


def add_user(context: SeedContext, name: str, city: CityChoice) -> User:
    user = create_sample_user(name, email=build_email(name), city=city)
    context.users[get_user_key(name)] = user
    return user
