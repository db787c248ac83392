"""Connects a `Runtime` to the Celery broker."""

import logging
from uuid import UUID

from celery import Celery
from kombu.exceptions import OperationalError
from redis import RedisError

from kickslot.core.circuit_breaker import REDIS_TIMEOUT_SECONDS
from kickslot.core.discovery import import_feature_modules
from kickslot.core.runtime import Adapters, Runtime
from kickslot.core.settings import Settings

PROCESS_MESSAGE_TASK = "process_outbox_message"

logger = logging.getLogger(__name__)


def create_celery(settings: Settings) -> Celery:
    celery = Celery("kickslot", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        task_ignore_result=True,
        task_publish_retry=False,
        worker_hijack_root_logger=False,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_namespace}:",
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "max_retries": 0,
            # The outbox redelivers. With emulation, Kombu crashes a worker that loses Redis
            # while a task is unacknowledged.
            "ack_emulation": False,
        },
    )
    return celery


def create_runtime(settings: Settings, adapters: Adapters, celery: Celery) -> Runtime:
    def enqueue_message(message_id: UUID) -> None:
        try:
            with runtime.redis_breaker.guard_call():
                celery.send_task(PROCESS_MESSAGE_TASK, args=[str(message_id)])
        except (OperationalError, RedisError) as error:
            # The periodic sweep processes the message.
            logger.warning("message not enqueued: message_id=%s, error=%r", message_id, error)

    import_feature_modules("*models.py")
    import_feature_modules("tasks.py")
    runtime = Runtime(settings, adapters, enqueue_message)
    return runtime
