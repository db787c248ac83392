from contextlib import suppress
from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import select

from kickslot.core.models import OutboxMessage
from kickslot.core.outbox import add_outbox_message, handlers_by_topic, process_due_messages

TOPIC = "test_topic"


@pytest.fixture
def handler(monkeypatch):
    handler = Mock()
    monkeypatch.setitem(handlers_by_topic, TOPIC, [handler])
    return handler


def commit_message(runtime):
    with runtime.begin_transaction() as transaction:
        add_outbox_message(transaction, TOPIC, amount=1)


def list_last_errors(runtime):
    with runtime.begin_read() as transaction:
        return transaction.session.scalars(select(OutboxMessage.last_error)).all()


def test_processed_message_is_deleted(runtime, handler):
    commit_message(runtime)

    process_due_messages(runtime)

    handler.assert_called_once_with(runtime, {"amount": 1})
    assert list_last_errors(runtime) == []


def test_rolled_back_message_is_neither_stored_nor_enqueued(runtime, monkeypatch):
    monkeypatch.setattr(runtime, "enqueue_message", Mock())

    with suppress(RuntimeError), runtime.begin_transaction() as transaction:
        add_outbox_message(transaction, TOPIC)
        raise RuntimeError

    runtime.enqueue_message.assert_not_called()
    assert list_last_errors(runtime) == []


def test_retry_delay_doubles(runtime, handler, clock):
    handler.side_effect = RuntimeError("refused")
    commit_message(runtime)

    call_counts = []
    for elapsed_seconds in (0, 29, 1, 59, 1):
        clock.advance_time(timedelta(seconds=elapsed_seconds))
        process_due_messages(runtime)
        call_counts.append(handler.call_count)

    assert call_counts == [1, 1, 2, 2, 3]
    assert list_last_errors(runtime) == ["RuntimeError('refused')"]


def test_failing_handler_does_not_block_the_other_handlers(runtime, handler):
    handlers_by_topic[TOPIC].insert(0, Mock(side_effect=RuntimeError))
    commit_message(runtime)

    process_due_messages(runtime)

    handler.assert_called_once()
    assert list_last_errors(runtime) == ["RuntimeError()"]
