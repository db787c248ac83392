"""Signs and delivers the fake processor's webhooks."""

import json
from base64 import b64encode
from collections.abc import Mapping
from datetime import UTC, datetime
from threading import Timer
from uuid import uuid4

import httpx2
from pydantic import Field
from standardwebhooks.webhooks import Webhook, WebhookVerificationError

from kickslot.core.gateway import InvalidWebhookError
from kickslot.core.schemas import RequestModel

SIGNER = Webhook(b64encode(b"placeholder-webhook-secret").decode())


class WebhookDelivery(RequestModel):
    # 0 drops the webhook, and more than 1 repeats it.
    webhook_count: int = Field(default=1, ge=0, le=10)
    webhook_delay_seconds: float = Field(default=0, ge=0, le=3600)


def sign_webhook(ref: str) -> tuple[dict[str, str], bytes]:
    message_id, now, body = uuid4().hex, datetime.now(UTC), json.dumps({"ref": ref})
    headers = {
        "webhook-id": message_id,
        "webhook-timestamp": str(int(now.timestamp())),
        "webhook-signature": SIGNER.sign(message_id, now, body),
    }
    return headers, body.encode()


def read_webhook(headers: Mapping[str, str], body: bytes) -> str:
    try:
        return str(SIGNER.verify(body, dict(headers))["ref"])
    except (WebhookVerificationError, ValueError) as error:
        raise InvalidWebhookError(str(error)) from error


def deliver_webhook(url: str, ref: str, delivery: WebhookDelivery) -> None:
    """Without a delay, this returns after the receiver has responded."""

    def post_webhooks() -> None:
        for _ in range(delivery.webhook_count):
            headers, body = sign_webhook(ref)
            httpx2.post(url, headers=headers, content=body, timeout=30, trust_env=False)

    if delivery.webhook_delay_seconds:
        timer = Timer(delivery.webhook_delay_seconds, post_webhooks)
        timer.daemon = True
        timer.start()
    else:
        post_webhooks()
