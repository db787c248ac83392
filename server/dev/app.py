"""The development entry point: the production app, with stand-ins and the `/dev` routes."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.adapters import create_dev_adapters
from dev.discovery import import_submodules
from dev.oidc_provider import start_oidc_provider
from dev.processor import router as processor_routes
from dev.settings import DevSettings
from dev.socket_bridge import SocketHeaderBridge
from kickslot.app import create_app

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1):\d+"


def create_dev_app() -> FastAPI:
    settings = DevSettings()
    settings.oidc_providers["local"] = start_oidc_provider(settings)
    settings.oidc_redirect_urls.append(f"http://localhost:{settings.preview_port}/auth-callback")
    stand_ins = create_dev_adapters(settings)
    app = create_app(settings, stand_ins.build_adapters())
    app.state.stand_ins = stand_ins
    for module in [processor_routes, *import_submodules("dev.routes")]:
        app.include_router(module.router, include_in_schema=False)
    app.add_middleware(SocketHeaderBridge)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
