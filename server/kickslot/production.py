"""The production entry point: settings from the environment, and the real adapters."""

import sys

from celery import Celery
from fastapi import FastAPI
from pydantic import ValidationError
from pydantic_settings import SettingsError
from uvicorn.config import STARTUP_FAILURE

from kickslot.app import create_app
from kickslot.core.clock import SystemClock
from kickslot.core.email import SmtpEmailSender
from kickslot.core.logs import configure_logging
from kickslot.core.runtime import Adapters
from kickslot.core.settings import ProductionSettings
from kickslot.worker import create_worker


def load_settings() -> ProductionSettings:
    try:
        return ProductionSettings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        message = "\n".join(["Invalid environment variables:", *problems])
    except SettingsError as error:
        message = f"Invalid JSON in an environment variable: {error}"
    print(message, file=sys.stderr)
    # With `--workers`, Uvicorn restarts a process that exits with any other code, without end.
    raise SystemExit(STARTUP_FAILURE)


def create_adapters(settings: ProductionSettings) -> Adapters:
    return Adapters(
        clock=SystemClock(),
        payment_gateway=settings.payment_gateway_factory(),
        email_sender=SmtpEmailSender(settings),
        push_sender=settings.push_sender_factory() if settings.push_sender_factory else None,
    )


def create_production_app() -> FastAPI:
    settings = load_settings()
    configure_logging()
    return create_app(settings, create_adapters(settings))


def create_production_worker() -> Celery:
    settings = load_settings()
    configure_logging()
    return create_worker(settings, create_adapters(settings))
