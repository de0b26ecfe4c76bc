from uuid import UUID

from flask import flash, redirect, request
from flask_admin.base import expose
from werkzeug import Response

from baton.backoffice.views.base import ProviderModelView
from baton.core.database import db


class DeletableModelView(ProviderModelView):
    """Deletes a row after a confirmation page."""

    delete_label: str
    delete_message: str

    def get_deletion_error(self, row_id: UUID) -> str | None:
        """Return the reason why the row cannot be deleted, if there is one."""
        return None

    @expose("/<uuid:row_id>/delete", methods=["GET", "POST"])
    def delete_row(self, row_id: UUID) -> Response | str:
        row = db.get_or_404(self.model, row_id)
        if error_message := self.get_deletion_error(row_id):
            flash(error_message, "danger")
            return redirect(self.get_return_url())
        if request.method == "POST" and self.delete_model(row):
            return self.finish_action("Deleted.")
        return self.render_confirmation(f"{self.delete_label}?", self.delete_message, "Delete")
