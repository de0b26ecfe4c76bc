"""Base classes that give Flask-Admin's views Baton's access check, templates and transactions."""

from collections.abc import Callable, Sequence
from datetime import datetime
from typing import TypeVar
from uuid import UUID

import structlog
from flask import Blueprint, abort, flash, redirect, request, url_for
from flask_admin.base import Admin, BaseView
from flask_admin.contrib.sqla.view import ModelView
from flask_admin.helpers import get_redirect_target
from flask_login import current_user
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Query, QueryableAttribute, selectinload
from werkzeug import Response

from baton.backoffice.formatting import format_instant
from baton.core.database import Entity, db
from baton.core.transactions import roll_back_transaction
from baton.pages.blueprints import configure_page_blueprint

MAX_PAGE_INDEX = 1_000_000

RowT = TypeVar("RowT")

logger = structlog.get_logger(__name__)


def build_column_formatter(format_row: Callable[[RowT], str]) -> Callable[..., str]:
    """Adapt a function of the row to the signature of Flask-Admin's column formatters."""
    return lambda _view, _context, row, _name: format_row(row)


def log_provider_action(event_name: str, entity: Entity) -> None:
    logger.info(event_name, entity_id=str(entity.id), provider_account_id=str(current_user.id))


def reject_invalid_page_index() -> None:
    """Flask-Admin passes `page` to the query's OFFSET without a range check."""
    if not 0 <= request.args.get("page", 0, type=int) <= MAX_PAGE_INDEX:
        abort(404)


class ProviderView(BaseView):
    """A view that only a signed-in provider account can open."""

    def create_blueprint(self, admin: Admin) -> Blueprint:
        blueprint = super().create_blueprint(admin)
        configure_page_blueprint(blueprint)
        blueprint.before_request(reject_invalid_page_index)
        # APIFlask reads this attribute from every blueprint that has request hooks.
        blueprint.enable_openapi = False  # type: ignore[attr-defined]
        return blueprint

    def is_accessible(self) -> bool:
        return bool(current_user.is_authenticated)

    def inaccessible_callback(self, name: str, **kwargs: object) -> Response:
        return_url = request.full_path.removesuffix("?") if request.method == "GET" else None
        return redirect(url_for("backoffice.sign_in", url=return_url))

    def get_return_url(self) -> str:
        return get_redirect_target() or self.get_url(".index_view")

    def finish_action(self, message: str) -> Response:
        flash(message, "success")
        return redirect(self.get_return_url())

    def render_confirmation(self, title: str, message: str, button_label: str) -> str:
        """Render a form that posts to the current URL."""
        return self.render(
            "backoffice/confirmation.html",
            title=title,
            message=message,
            button_label=button_label,
            return_url=self.get_return_url(),
        )


class ProviderModelView(ProviderView, ModelView):
    description: str
    empty_title: str
    create_label: str
    edit_label: str
    eager_relationships: Sequence[QueryableAttribute[object]] = ()

    list_template = "backoffice/list.html"
    create_template = "backoffice/model_form.html"
    edit_template = "backoffice/model_form.html"
    # Flask-Admin confirms a deletion with a script. `DeletableModelView` uses a page.
    can_delete = False
    page_size = 25
    column_type_formatters = {datetime: lambda _view, instant, _name: format_instant(instant)}

    def get_query(self) -> Query[object]:
        return super().get_query().options(*map(selectinload, self.eager_relationships))

    def get_one(self, id: str) -> object:
        try:
            return db.get_or_404(self.model, UUID(id))
        except ValueError:
            abort(404)

    def handle_view_exception(self, exc: Exception) -> bool:
        # Flask-Admin's own rollback would keep the after-commit callbacks.
        roll_back_transaction()
        if not isinstance(exc, IntegrityError):
            raise exc
        flash("This conflicts with a change that was just made. Check it and try again.", "danger")
        return True
