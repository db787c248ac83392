from decimal import ROUND_HALF_UP, Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from kickslot.core.money import (
    MAX_AMOUNT,
    apply_percentage,
    convert_to_decimal,
    format_amount,
    parse_amount,
    split_amount,
)

amounts = st.integers(0, MAX_AMOUNT)


@given(amounts, st.integers(0, 300))
def test_percentage_equals_decimal_rounding_half_up(amount, percentage):
    expected = (Decimal(amount) * percentage / 100).quantize(Decimal(1), ROUND_HALF_UP)

    assert apply_percentage(amount, percentage) == expected


def test_first_half_takes_the_odd_minor_unit():
    assert split_amount(5405, 2) == [2703, 2702]


@given(amounts, st.integers(1, 30))
def test_shares_are_even_and_sum_to_the_amount(amount, share_count):
    shares = split_amount(amount, share_count)

    assert (len(shares), sum(shares)) == (share_count, amount)
    assert max(shares) - min(shares) <= 1


@pytest.mark.parametrize(
    ("currency", "expected"), [("EUR", "€48.60"), ("JPY", "¥4,860"), ("KWD", "KWD4.860")]
)
def test_amount_is_formatted_with_the_currency_precision(currency, expected):
    assert format_amount(4860, currency) == expected


@pytest.mark.parametrize(
    ("text", "currency", "expected"),
    [
        ("45,50", "EUR", 4550),
        ("45.50", "EUR", 4550),
        (" 45.5 ", "EUR", 4550),
        ("19.99", "EUR", 1999),
        ("1.234,50", "EUR", 123450),
        ("1 234,50", "EUR", 123450),
        ("25.000", "CLP", 25000),
        ("12.345", "KWD", 12345),
    ],
)
def test_typed_price_is_parsed(text, currency, expected):
    assert parse_amount(text, currency) == expected


@pytest.mark.parametrize(
    ("text", "currency", "expected_message"),
    [
        ("1,234", "EUR", "ambiguous"),
        ("", "EUR", "as a number"),
        ("-5", "EUR", "as a number"),
        ("1e5", "EUR", "as a number"),
        ("1.2345", "EUR", "2 decimals"),
        ("10.5", "JPY", "no decimals"),
        ("99999999", "EUR", "at most"),
    ],
)
def test_invalid_price_names_the_cause(text, currency, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        parse_amount(text, currency)


@given(amounts, st.sampled_from(["EUR", "JPY", "KWD", "COP"]), st.sampled_from(".,"))
def test_decimal_text_round_trips(amount, currency, separator):
    text = f"{convert_to_decimal(amount, currency):f}".replace(".", separator)

    assert parse_amount(text, currency) == amount
