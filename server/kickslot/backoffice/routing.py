"""The two kinds of back-office route: a page that reads, and an action that is audited."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import wraps
from typing import Any, TypeVar
from uuid import UUID

from pydantic import Field
from sqlalchemy import Label, Select
from sqlalchemy.orm import InstrumentedAttribute, Session
from starlette.concurrency import run_in_threadpool
from starlette.datastructures import FormData
from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette_admin import CustomView
from starlette_admin.flash import flash, get_flashed_messages
from starlette_admin.routing import route

from kickslot.accounts.authentication import Caller
from kickslot.backoffice.forms import M, parse_values
from kickslot.backoffice.models import AuditEntry, AuditTarget
from kickslot.core.errors import require_found
from kickslot.core.pagination import PageQuery, fetch_page
from kickslot.core.runtime import Runtime, Transaction

T = TypeVar("T")
Handler = Callable[..., Any]
TemplateContext = dict[str, Any]


class ListQuery(PageQuery):
    search: str = Field(default="", max_length=254)
    tab: str = Field(default="", max_length=20)


class Section(CustomView):
    """An entry of the sidebar, with its pages and actions. `index` is its first page."""

    def is_active(self, request: Request) -> bool:
        section_name = request.url.path.removeprefix(request.scope["root_path"]).split("/")[1]
        return self.path == f"/{section_name}"


@dataclass(frozen=True)
class RequestContext:
    request: Request
    transaction: Transaction
    admin: Caller
    # An action's form, or a page's query string.
    values: FormData

    @property
    def session(self) -> Session:
        return self.transaction.session

    def parse_values(self, model: type[M], **overrides: object) -> M:
        return parse_values(model, {**self.values, **overrides})

    def get_entity(self, model: type[T], entity_id: UUID) -> T:
        return require_found(self.session.get(model, entity_id), model.__name__.lower())

    def fetch_rows(
        self,
        statement: Select[T],
        sort_columns: Sequence[InstrumentedAttribute[Any] | Label[Any]],
        *,
        is_descending: bool = False,
    ) -> TemplateContext:
        """Return what a list's template needs: `query`, `rows` and `next_cursor`."""
        query = self.parse_values(ListQuery)
        rows, next_cursor = fetch_page(
            self.session, statement, query, sort_columns, is_descending=is_descending
        )
        return {"query": query, "rows": rows, "next_cursor": next_cursor}


@dataclass(frozen=True)
class Outcome:
    """What an action did. `summary` is logged and shown, so it must hold no user's text."""

    summary: str
    target_kind: AuditTarget
    target_id: UUID
    related_id: UUID | None = None
    # The page to open next. By default the current one reloads.
    location: str | None = None


def get_runtime(request: Request) -> Runtime:
    runtime: Runtime = request.app.state.runtime
    return runtime


def render_page(
    request: Request, template_name: str, context: TemplateContext, status_code: int = 200
) -> Response:
    context = {"flashed_messages": get_flashed_messages(request), **context}
    response: Response = request.app.state.templates.TemplateResponse(
        request, template_name, context, status_code
    )
    return response


def handle_page(path: str, template_name: str) -> Callable[[Handler], Handler]:
    """Route GET `path` to a method `(context, **path_params) -> TemplateContext`."""

    def decorate_method(method: Handler) -> Handler:
        def run_method(view: Section, request: Request) -> Response:
            with get_runtime(request).begin_read() as transaction:
                values = FormData(request.query_params.multi_items())  # type: ignore[arg-type]
                context = RequestContext(request, transaction, request.state.admin, values)
                template_context = method(view, context, **request.path_params)
                template_context |= {"now": transaction.now, "title": view.menu_label}
                return render_page(request, template_name, template_context)

        @wraps(method)
        async def handle_request(view: Section, request: Request) -> Response:
            return await run_in_threadpool(run_method, view, request)

        handler: Handler = route(path)(handle_request)
        return handler

    return decorate_method


def record_outcome(context: RequestContext, outcome: Outcome) -> None:
    context.session.add(
        AuditEntry(
            created_at=context.transaction.now,
            admin_id=context.admin.id,
            summary=outcome.summary,
            target_kind=outcome.target_kind,
            target_id=outcome.target_id,
            related_id=outcome.related_id,
        )
    )


def handle_action(path: str) -> Callable[[Handler], Handler]:
    """Route POST `path` to a method `(context, **path_params) -> Outcome`.

    The outcome is written to the audit log in the method's transaction, so no action can omit it.
    """

    def decorate_method(method: Handler) -> Handler:
        def run_method(view: Section, request: Request, form: FormData) -> Outcome:
            with get_runtime(request).begin_transaction() as transaction:
                context = RequestContext(request, transaction, request.state.admin, form)
                outcome: Outcome = method(view, context, **request.path_params)
                record_outcome(context, outcome)
            return outcome

        @wraps(method)
        async def handle_request(view: Section, request: Request) -> Response:
            async with request.form() as form:
                outcome = await run_in_threadpool(run_method, view, request, form)
            # A commit callback may have flashed a more exact message.
            if not getattr(request.state, "has_flashed", False):
                flash(request, f"{outcome.summary}.", "success")
            return JSONResponse({"location": outcome.location})

        handler: Handler = route(path, methods=["POST"])(handle_request)
        return handler

    return decorate_method
