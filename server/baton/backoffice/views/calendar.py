"""The views of professionals and services."""

from typing import cast

from wtforms import Form

from baton.backoffice.formatting import (
    format_work_hours,
    render_professional_status,
)
from baton.backoffice.forms.calendar import ProfessionalForm, ServiceForm
from baton.backoffice.views.base import ProviderModelView, build_column_formatter
from baton.backoffice.views.deletion import DeletableModelView
from baton.professionals.models import Professional, Service


class ProfessionalView(ProviderModelView):
    description = "Each professional has a calendar. The agent books only in their working hours."
    empty_title = "No professionals yet"
    create_label = "Add professional"
    edit_label = "Edit professional"

    form = ProfessionalForm
    create_template = "backoffice/professional_form.html"
    edit_template = "backoffice/professional_form.html"
    column_list = ("name", "business.name", "work_hours", "active")
    column_labels = {"business.name": "Business", "work_hours": "Working hours", "active": "Status"}
    column_formatters = {
        "work_hours": build_column_formatter(format_work_hours),
        "active": build_column_formatter(render_professional_status),
    }
    eager_relationships = (Professional.business, Professional.work_hours)
    column_searchable_list = ("name", "business.name")
    column_default_sort = "name"

    def on_model_change(self, form: Form, model: Professional, is_created: bool) -> None:
        model.work_hours = cast(ProfessionalForm, form).build_work_hours()


class ServiceView(DeletableModelView):
    description = "What clients can book, and how long it takes."
    empty_title = "No services yet"
    create_label = "Add service"
    edit_label = "Edit service"
    delete_label = "Delete service"
    delete_message = "It is no longer offered for new bookings. Existing bookings keep its name."

    form = ServiceForm
    column_list = ("name", "business.name", "duration_minutes")
    column_labels = {"business.name": "Business", "duration_minutes": "Minutes"}
    eager_relationships = (Service.business,)
    column_searchable_list = ("name", "business.name")
    column_default_sort = "name"
