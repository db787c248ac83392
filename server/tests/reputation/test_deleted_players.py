from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import select, text

from kickslot.reputation.models import Medal, PopularityEntry
from kickslot.reputation.ratings import submit_rating
from kickslot.reputation.schemas import RatingRequest
from tests.support.live_server import wait_until
from tests.support.privacy import delete_account
from tests.support.results import get_profile, rate_match

IS_BLOCKING_STATEMENT = text(
    "SELECT EXISTS (SELECT FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


def list_rows(runtime, model, client):
    with runtime.begin_read() as transaction:
        return transaction.session.scalars(select(model).filter_by(user_id=client.user.id)).all()


@pytest.fixture
def deleted_player(rivals, match, inbox):
    delete_account(rivals.home_player, inbox)
    return rivals.home_player


def test_thumbs_up_for_a_deleted_player_is_not_stored(runtime, rivals, match, deleted_player):
    rate_match(rivals.home_captain, match, deleted_player, stars=4)

    assert list_rows(runtime, PopularityEntry, deleted_player) == []


def test_deletion_erases_a_concurrent_thumbs_up(runtime, rivals, match, inbox):
    recipient = rivals.home_player
    request = RatingRequest(match_id=match["id"], facility_stars=4, thumbs_up=[recipient.id])

    with ThreadPoolExecutor() as executor, runtime.begin_transaction() as transaction:
        submit_rating(transaction, rivals.home_captain.user.id, request)
        deletion = executor.submit(delete_account, recipient, inbox)
        wait_until(lambda: transaction.session.scalar(IS_BLOCKING_STATEMENT))
    deletion.result()

    assert list_rows(runtime, PopularityEntry, recipient) == []


def test_rating_that_names_a_deleted_player_awards_the_others(rivals, match, deleted_player):
    rate_match(rivals.home_captain, match, deleted_player, rivals.away_player, stars=4)

    profiles = map(get_profile, (rivals.home_captain, rivals.away_player))
    assert [profile["popularity"] for profile in profiles] == [2, 1]


def test_rating_can_be_repeated_after_a_recipient_is_deleted(rivals, match, inbox):
    rate_match(rivals.home_captain, match, rivals.home_player, stars=4)
    delete_account(rivals.home_player, inbox)

    response = rate_match(rivals.home_captain, match, rivals.home_player, stars=4)

    assert response.status_code == 201


def test_deleted_player_wins_no_medal(runtime, rivals, inbox, run_jobs):
    for week_index in range(5):
        rivals.add_past_match(runtime, timedelta(weeks=week_index, hours=1))
    delete_account(rivals.home_player, inbox)

    run_jobs()

    clients = (rivals.home_player, rivals.away_player)
    assert [len(list_rows(runtime, Medal, client)) for client in clients] == [0, 1]
