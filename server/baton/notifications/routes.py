from uuid import UUID

from apiflask import APIBlueprint

from baton.accounts.authentication import get_current_session, get_current_user, staff_auth
from baton.accounts.schemas import NotificationPreferencesSchema
from baton.notifications import actions, queries
from baton.notifications.schemas import (
    DeviceRegistration,
    NotificationPreferenceChanges,
    NotificationUpdate,
)

blueprint = APIBlueprint("notifications", __name__)


@blueprint.put("/me/device")
@blueprint.auth_required(staff_auth)
@blueprint.input(DeviceRegistration, arg_name="body")
@blueprint.output(NotificationUpdate)
@blueprint.doc(operation_id="registerDevice", responses=[403])
def register_device(body: DeviceRegistration) -> NotificationUpdate:
    """Bind the device to this session, and return what it has missed."""
    actions.register_device(get_current_session(), body.token, body.language)
    return queries.get_missed_update(get_current_session())


@blueprint.patch("/me/notif-prefs")
@blueprint.auth_required(staff_auth)
@blueprint.input(NotificationPreferenceChanges, arg_name="body")
@blueprint.output(NotificationPreferencesSchema)
@blueprint.doc(operation_id="updateNotificationPreferences", responses=[403])
def update_preferences(body: NotificationPreferenceChanges) -> NotificationPreferencesSchema:
    user = get_current_user()
    actions.update_preferences(user, body)
    return NotificationPreferencesSchema.model_validate(user.notif_prefs)


@blueprint.post("/notifications/<uuid:notification_id>/acknowledge")
@blueprint.auth_required(staff_auth)
@blueprint.output({}, status_code=204)
@blueprint.doc(operation_id="acknowledgeNotification", responses=[403])
def acknowledge_notification(notification_id: UUID) -> str:
    actions.acknowledge_notification(get_current_session(), notification_id)
    return ""
