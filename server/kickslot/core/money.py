"""Amounts are integers in the ISO 4217 minor unit of their currency."""

import re
from decimal import Decimal

from babel.numbers import format_currency
from iso4217 import Currency

from kickslot.core.errors import InvalidFieldError

MAX_AMOUNT = 100_000_000
TYPED_AMOUNT_PATTERN = re.compile(r"(?P<whole>[0-9]{1,12})(?:[.,](?P<fraction>[0-9]*))?")
GROUPED_AMOUNT_PATTERN = re.compile(
    r"(?P<whole>[0-9]{1,3}(?P<separator>[.,])[0-9]{3}(?:(?P=separator)[0-9]{3}){0,3})"
    r"(?:(?!(?P=separator))[.,](?P<fraction>[0-9]+))?"
)


def get_currency_precision(currency: str) -> int:
    """Babel's precision is CLDR's, which differs from ISO 4217 for COP, HUF and others."""
    return Currency(currency).exponent or 0


def apply_percentage(amount: int, percentage: int) -> int:
    """Return `percentage` percent of a non-negative `amount`, rounded half up."""
    return (amount * percentage + 50) // 100


def split_amount(amount: int, share_count: int) -> list[int]:
    """Split `amount` exactly. The first shares take the remaining minor units."""
    share, remainder = divmod(amount, share_count)
    return [share + (index < remainder) for index in range(share_count)]


def convert_to_decimal(amount: int, currency: str) -> Decimal:
    return Decimal(amount).scaleb(-get_currency_precision(currency))


def format_amount(amount: int, currency: str) -> str:
    pattern = f"¤#,##0.{'0' * get_currency_precision(currency)}".rstrip(".")
    value = convert_to_decimal(amount, currency)
    return format_currency(value, currency, pattern, locale="en", currency_digits=False)


def parse_amount(text: str, currency: str) -> int:
    """Parse a typed price. The ValueError's text is for the user."""
    precision = get_currency_precision(currency)
    compact_text = "".join(text.split())
    match = TYPED_AMOUNT_PATTERN.fullmatch(compact_text)
    grouped_match = GROUPED_AMOUNT_PATTERN.fullmatch(compact_text)
    if match and grouped_match and precision == 2:
        raise ValueError(
            f"“{compact_text}” is ambiguous: it could mean thousands or decimals. "
            "Type it without a thousands separator."
        )
    match = (grouped_match or match) if precision == 0 else (match or grouped_match)
    if match is None:
        raise ValueError("Enter the price as a number, with no currency sign.")
    fraction = (match["fraction"] or "").rstrip("0")
    if len(fraction) > precision:
        raise ValueError(f"{currency} prices have {precision or 'no'} decimals.")
    amount = int(re.sub("[.,]", "", match["whole"]) + fraction.ljust(precision, "0"))
    if amount > MAX_AMOUNT:
        raise ValueError(f"Enter at most {format_amount(MAX_AMOUNT, currency)}.")
    return amount


def parse_amount_input(input_name: str, text: str, currency: str) -> int:
    """Parse a typed price, or reject the form's input named `input_name`."""
    try:
        return parse_amount(text, currency)
    except ValueError as error:
        raise InvalidFieldError(input_name, str(error)) from error
