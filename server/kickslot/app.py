import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from kickslot.accounts.oidc_app import OIDC_PATH, create_oidc_app
from kickslot.backoffice.app import mount_back_office
from kickslot.core.body_limit import BodyLimitMiddleware
from kickslot.core.discovery import import_feature_modules
from kickslot.core.error_handlers import register_error_handlers
from kickslot.core.logs import RequestLogMiddleware, disable_uvicorn_access_log
from kickslot.core.runtime import Adapters
from kickslot.core.schemas import ErrorResponse
from kickslot.core.settings import Settings
from kickslot.runtime_factory import create_celery, create_runtime
from kickslot.websocket.hub import Hub

GC_ALLOCATION_THRESHOLD = 10_000


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    # Exempts what start-up created, so that a full collection does not stall requests.
    gc.collect()
    gc.freeze()
    # The default of 700 allocations starts a collection in nearly every request.
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    relay_task = asyncio.create_task(app.state.hub.relay_events())
    yield
    relay_task.cancel()
    app.state.runtime.engine.dispose()
    await app.state.runtime.async_read_pool.engine.dispose()


def create_api() -> FastAPI:
    """Return the routes without resources, which is enough to generate the OpenAPI file."""
    app = FastAPI(
        title="Kickslot",
        version=version("kickslot"),
        lifespan=manage_resources,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        docs=None,
    )
    for module in import_feature_modules("*router.py"):
        app.include_router(module.router)
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    disable_uvicorn_access_log()
    app = create_api()
    app.state.runtime = create_runtime(settings, adapters, create_celery(settings))
    app.state.hub = Hub(settings)
    app.mount(OIDC_PATH, create_oidc_app(app.state.runtime))
    mount_back_office(app, app.state.runtime)
    return app
