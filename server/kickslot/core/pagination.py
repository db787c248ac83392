"""Keyset pagination. A cursor encodes the sort key of the last row of a page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from typing import Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Label, Select, func, literal, select, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session

from kickslot.core.errors import InvalidFieldError
from kickslot.core.schemas import RequestModel, ResponseModel

T = TypeVar("T")


class PageQuery(RequestModel):
    cursor: str | None = Field(default=None, max_length=500)
    limit: int = Field(default=20, ge=1, le=100)


class Page(ResponseModel, Generic[T]):
    items: list[T]
    next_cursor: str | None


def collate_name(column: InstrumentedAttribute[Any]) -> Label[Any]:
    """Return a sort key that puts "Álvaro" before "bruno", whatever the database's collation."""
    return column.collate("und-x-icu").label(column.key)


def count_rows(session: Session, statement: Select[Any]) -> int:
    return session.scalars(select(func.count()).select_from(statement.subquery())).one()


def encode_cursor(sort_key: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(sort_key)).decode()


def decode_cursor(cursor: str, key_types: Sequence[type]) -> tuple[Any, ...]:
    key_type: Any = tuple[*key_types]  # type: ignore[valid-type]
    try:
        sort_key: tuple[Any, ...] = TypeAdapter(key_type).validate_json(urlsafe_b64decode(cursor))
        if any(isinstance(value, str) and "\0" in value for value in sort_key):
            raise ValueError(f"sort_key must not contain NUL: sort_key={sort_key!r}")
        if any(isinstance(value, int) and value.bit_length() > 63 for value in sort_key):
            raise ValueError(f"sort_key integers must fit a bigint: sort_key={sort_key!r}")
    except ValueError as error:
        raise InvalidFieldError("cursor", "This list has changed. Refresh it.") from error
    return sort_key


def fetch_page(
    session: Session,
    statement: Select[T],
    query: PageQuery,
    sort_columns: Sequence[InstrumentedAttribute[Any] | Label[Any]],
    *,
    is_descending: bool = False,
) -> tuple[list[T], str | None]:
    """Return one page of entities and the next cursor. `sort_columns` must be unique together."""
    if query.cursor:
        values = decode_cursor(query.cursor, [column.type.python_type for column in sort_columns])
        row_key, cursor_key = tuple_(*sort_columns), tuple_(*map(literal, values))
        statement = statement.where(row_key < cursor_key if is_descending else row_key > cursor_key)
    ordering = [column.desc() if is_descending else column.asc() for column in sort_columns]
    entities = list(session.scalars(statement.order_by(*ordering).limit(query.limit + 1)))
    if len(entities) <= query.limit:
        return entities, None
    last_entity = entities[query.limit - 1]
    next_cursor = encode_cursor([getattr(last_entity, str(column.key)) for column in sort_columns])
    return entities[: query.limit], next_cursor
