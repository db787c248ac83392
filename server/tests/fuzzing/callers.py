"""A user of each role, with the ids of the rows that the API has shown to them."""

import re
from collections import defaultdict

from sqlalchemy import Text, cast, func, literal, select, union_all

from dev import factories
from kickslot.accounts.models import Role, User
from kickslot.core.database import Base, Entity
from kickslot.regions.models import Region

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")
# The lists from which a caller learns their first ids.
LIST_PATHS = [
    "/me",
    "/regions",
    "/fields",
    "/bookings?group=upcoming",
    "/bookings?group=past",
    "/matches",
    "/ratings/pending",
    "/teams",
    "/challenges",
    "/challenges/mine",
    "/chats",
    "/vacancies",
    "/notifications",
    "/tournaments",
    "/owner/complexes",
    "/owner/campaigns",
]
# Names that do not end in the singular of their table.
TABLE_ALIASES = {
    "photo": "image",
    "crest": "image",
    "cover": "image",
    "banner": "image",
    "captain": "user",
    "thumbsup": "user",
    "target": "field",
    "vacancy": "vacancie",
    "alert": "slot_alert",
}


class Caller:
    def __init__(self, client, runtime, user, ids_by_table):
        self.client = client
        self.runtime = runtime
        self.user = user
        self.all_ids_by_table = ids_by_table
        self.tables_by_id = {row_id: table for table, ids in ids_by_table.items() for row_id in ids}
        self.known_ids_by_table = defaultdict(list)
        self.headers = {}
        self.sign_in()

    def sign_in(self):
        if self.user:
            with self.runtime.begin_transaction() as transaction:
                token = factories.issue_fixed_token(transaction, self.user)
            self.headers = {"Authorization": f"Bearer {token}"}

    def send_request(self, method, url, headers=None, **options):
        response = self.client.request(
            method, url, headers={**self.headers, **(headers or {})}, **options
        )
        if url == "/auth/sign-out":
            self.sign_in()
        for row_id in UUID_PATTERN.findall(response.text):
            known_ids = self.known_ids_by_table[self.tables_by_id.get(row_id, "")]
            if row_id not in known_ids:
                known_ids.append(row_id)
        return response

    def choose_id(self, name, random):
        """Return an id for a parameter such as `team_id`: mostly a known one, else anyone's."""
        stem = re.sub(r"_?ids?$", "", name.lower()).removeprefix("winner").removeprefix("expected")
        suffix = re.compile(f"(^|_){TABLE_ALIASES.get(stem, stem)}e?s$")
        tables = [table for table in self.all_ids_by_table if suffix.search(table)]
        known_ids = [row_id for table in tables for row_id in self.known_ids_by_table[table]]
        if known_ids and random.random() < 0.9:
            # Lists start with the caller's own rows.
            return random.choice(known_ids[: random.choice([1, 3, 100])])
        all_ids = [row_id for table in tables for row_id in self.all_ids_by_table[table]]
        return random.choice(all_ids) if all_ids else None


def list_ids_by_table(runtime):
    models = [mapper.class_ for mapper in Base.registry.mappers]
    queries = [
        select(literal(model.__tablename__), func.array_agg(cast(model.id, Text)))
        for model in models
        if issubclass(model, Entity)
    ]
    with runtime.begin_read() as transaction:
        rows = transaction.session.execute(union_all(*queries))
        return {table: row_ids or [] for table, row_ids in sorted(rows)}


def create_callers(client, runtime):
    with runtime.begin_transaction() as transaction:
        session = transaction.session
        region = session.scalar(select(Region).where(Region.name == "Madrid North"))
        users_by_role = {
            "player": session.scalar(select(User).where(User.username == "dani")),
            "owner": session.scalar(select(User).where(User.username == "carmen")),
            "admin": factories.add_user(transaction, region, role=Role.ADMIN),
            "new_user": factories.add_user(transaction, region, region_id=None, onboarded_at=None),
            "anonymous": None,
        }
    ids_by_table = list_ids_by_table(runtime)
    callers = {
        role: Caller(client, runtime, user, ids_by_table) for role, user in users_by_role.items()
    }
    for caller in callers.values():
        for path in LIST_PATHS:
            caller.send_request("GET", path)
    return callers
