from datetime import timedelta

from cueline.clubs.service import ClubDetails, create_club, suggest_club
from dev.seed.context import SeedContext

# The clubs and their addresses are invented.
LEEDS_CLUBS = [
    ClubDetails("Northern Cue Club", "14 Foundry Yard", 53.8008, -1.5491, 12),
    ClubDetails("The Baize Room", "3 Dyers Passage", 53.7942, -1.5369, 8),
    ClubDetails("Aire Street Billiards", "27 Wharf Approach", 53.7928, -1.5587, 6),
    ClubDetails("Pyramid House", "41 Larch Parade, Headingley", 53.8204, -1.5772, 4),
    ClubDetails("Long Pot Snooker Hall", "9 Tannery Lane, Armley", 53.7969, -1.5903, 18),
    ClubDetails("Chalk & Cushion", "62 Weavers Row, Chapel Allerton", 53.8293, -1.5376, 5),
    ClubDetails("Morley Mechanics' Social Club", "Institute Walk, Morley", tables=2),
]
BRADFORD_CLUB = ClubDetails("Wool City Pool Lounge", "8 Combers Court", 53.7951, -1.7594, 10)
SUGGESTED_CLUB = ClubDetails("The Corner Pocket", "5 Abbey Mill Road", 53.8151, -1.6012, 3)


def seed_clubs(context: SeedContext) -> None:
    leeds, bradford = context.users["mira"].city, context.users["noah"].city
    with context.open_past_transaction(timedelta(days=399)):
        for details in LEEDS_CLUBS:
            create_club(leeds, details)
        create_club(bradford, BRADFORD_CLUB)
    with context.open_past_transaction(timedelta(days=1)):
        suggest_club(context.users["mira"], leeds, SUGGESTED_CLUB)
