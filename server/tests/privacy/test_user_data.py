from kickslot.accounts.models import User
from kickslot.core.database import Base
from kickslot.privacy.user_data import USER_DATA
from tests.support.bookings import create_paid_booking
from tests.support.campaigns import add_image
from tests.support.chat import add_messages
from tests.support.client import read_json
from tests.support.database import record_statements
from tests.support.privacy import export_data
from tests.support.teams import create_team


def test_every_foreign_key_to_users_has_a_declared_treatment(runtime):
    referring_columns = {
        f"{table.name}.{foreign_key.parent.name}"
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column is User.__table__.c.id
    }

    declared_columns = {str(data.column.expression) for data in USER_DATA}

    assert referring_columns - declared_columns == set(), "add these to USER_DATA"


def test_export_keys_are_unique():
    export_keys = [data.export_key for data in USER_DATA if data.export_key]

    assert len(export_keys) == len(set(export_keys))


def test_export_has_the_users_own_rows(runtime, player, other_player, processor, field):
    booking = create_paid_booking(player, processor, field)
    team = create_team(player, other_player)
    add_messages(runtime, player, team.id, "Mine")
    add_messages(runtime, other_player, team.id, "Theirs")

    data = export_data(player)

    assert data["account"]["email"] == player.user.email
    assert [row["id"] for row in data["bookings"]] == [booking["id"]]
    assert [row["amount"] for row in data["payments"]] == [4860]
    assert [row["text"] for row in data["chatMessages"]] == ["Mine"]


def test_export_links_to_uploaded_images(runtime, player):
    image_id = add_image(runtime, player)

    [image] = export_data(player)["images"]

    assert image["url"] == f"{runtime.settings.public_url}/images/{image_id}/detail"


def test_export_does_not_reveal_who_blocked_or_reported_the_user(player, other_player):
    read_json(other_player.put(f"/me/blocked-players/{player.id}"))
    report = {"targetKind": "player", "targetId": player.id, "reason": "spam"}
    read_json(other_player.post("/reports", report))

    assert other_player.id not in str(export_data(player))


def test_export_statement_count_is_independent_of_the_rows(runtime, player):
    with record_statements(runtime) as baseline_statements:
        export_data(player)
    add_messages(runtime, player, create_team(player).id, "One", "Two", "Three")

    with record_statements(runtime) as statements:
        export_data(player)

    assert len(statements) == len(baseline_statements)


def test_sixth_export_in_an_hour_is_refused(player):
    status_codes = [player.post("/me/exports").status_code for _ in range(6)]

    assert status_codes == [200] * 5 + [429]
