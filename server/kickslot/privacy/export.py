from base64 import b64encode
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import select

from kickslot.accounts.models import User
from kickslot.core.runtime import Transaction
from kickslot.core.schemas import FileResponse
from kickslot.media.service import build_image_response
from kickslot.privacy.user_data import KEEP, USER_DATA, UserData


def list_rows(transaction: Transaction, user_id: UUID, data: UserData) -> list[dict[str, Any]]:
    table = data.column.class_.__table__
    columns = [
        column.label(to_camel(column.name)) for column in table.c if column.name not in data.omitted
    ]
    statement = select(*columns).where(data.column == user_id)
    if "created_at" in table.c:
        statement = statement.order_by(table.c.created_at)
    return [dict(row) for row in transaction.session.execute(statement).mappings()]


def export_user_data(transaction: Transaction, user_id: UUID) -> FileResponse:
    [account] = list_rows(transaction, user_id, UserData(User.id, KEEP, "account"))
    rows_by_key = {
        data.export_key: list_rows(transaction, user_id, data)
        for data in USER_DATA
        if data.export_key
    }
    for image in rows_by_key["images"]:
        image_path = build_image_response(image["id"])["detailUrl"]
        image["url"] = f"{transaction.settings.public_url}{image_path}"
    content = to_json({"exportedAt": transaction.now, "account": account, **rows_by_key}, indent=2)
    return FileResponse(
        file_name=f"kickslot-data-{transaction.now:%Y-%m-%d}.json",
        mime_type="application/json",
        base64=b64encode(content).decode(),
    )
