from datetime import date

MINIMUM_AGE_YEARS = 16


def calculate_age(birth_date: date, current_date: date) -> int:
    """Return completed years. In a common year, a 29 February birthday falls on 1 March."""
    is_before_birthday = (current_date.month, current_date.day) < (birth_date.month, birth_date.day)
    return current_date.year - birth_date.year - is_before_birthday
