import json
from base64 import b64decode

from sqlalchemy import text

from kickslot.core.database import Base
from tests.support.client import read_json


def read_latest_code(inbox):
    return inbox.list_messages("email")[0]["subject"].split()[0]


def request_deletion_code(client, inbox):
    read_json(client.post("/me/deletion/code"))
    return read_latest_code(inbox)


def delete_account(client, inbox):
    read_json(client.post("/me/deletion", {"code": request_deletion_code(client, inbox)}))


def export_data(client):
    return json.loads(b64decode(read_json(client.post("/me/exports"))["base64"]))


def find_tables_containing(runtime, *needles):
    """Return the names of the tables in which any row contains any of `needles`, in any case."""
    with runtime.engine.connect() as connection:
        return {
            table_name
            for table_name in Base.metadata.tables
            for row_text in connection.scalars(text(f"SELECT t::text FROM {table_name} t"))
            if any(needle.lower() in row_text.lower() for needle in needles)
        }
