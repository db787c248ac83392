"""A month's settlement as a CSV file. Pure functions."""

import csv
from base64 import b64encode
from collections.abc import Sequence
from datetime import date
from io import StringIO

from kickslot.core.money import convert_to_decimal
from kickslot.core.schemas import FileResponse
from kickslot.dashboard.schemas import SettlementLine

COLUMN_TITLES = (
    "Booking",
    "Customer",
    "Field",
    "Booking date",
    "Payment date",
    "Payment",
    "Currency",
    "Gross",
    "Fee",
    "Refund",
    "Net",
)


def escape_text(text: str) -> str:
    """Stop a spreadsheet from reading `text` as a formula, a number or a date.

    The prefix is a tab because Excel would display the more common apostrophe.
    """
    return text if text[:1].isalpha() else f"\t{text}"


def build_settlement_file(
    lines: Sequence[SettlementLine], month: date, currency: str
) -> FileResponse:
    output = StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerow(COLUMN_TITLES)
    for line in lines:
        amounts = (line.gross, line.fee, line.refund, line.net)
        writer.writerow(
            [
                *map(escape_text, (line.reference, line.customer_name, line.field_name)),
                f"{line.booking_start:%Y-%m-%d %H:%M}",
                f"{line.paid_at:%Y-%m-%d %H:%M}",
                line.kind.replace("_", " ").capitalize(),
                currency,
                *(convert_to_decimal(amount, currency) for amount in amounts),
            ]
        )
    return FileResponse(
        file_name=f"kickslot-settlement-{month:%Y-%m}.csv",
        mime_type="text/csv",
        # Excel needs the byte order mark to detect UTF-8.
        base64=b64encode(output.getvalue().encode("utf-8-sig")).decode(),
    )
