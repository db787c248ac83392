from kickslot.core.errors import InvalidFieldError
from kickslot.core.money import parse_amount


def parse_amount_input(input_name: str, text: str, currency: str) -> int:
    try:
        return parse_amount(text, currency)
    except ValueError as error:
        raise InvalidFieldError(input_name, str(error)) from error
