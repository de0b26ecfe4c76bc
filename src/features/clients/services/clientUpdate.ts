import type {ClientUpdate} from '@core/api/generatedApi';

import {parseTypedPhone, type Contact, type PhoneRules} from './contactInput';

export interface ClientFormValues extends Contact {
  note: string;
}

/** Includes only the edited fields, so that a colleague's edit of another field survives. */
export function buildClientUpdate(
  values: ClientFormValues,
  initialValues: ClientFormValues,
  rules: PhoneRules,
): ClientUpdate {
  const update: ClientUpdate = {};
  if (values.name !== initialValues.name) {
    update.name = values.name.trim();
  }
  if (values.phone !== initialValues.phone) {
    update.phone = parseTypedPhone(values.phone, rules);
  }
  if (values.note !== initialValues.note) {
    update.note = values.note.trim();
  }
  return update;
}
