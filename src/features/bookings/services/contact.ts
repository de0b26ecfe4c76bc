import type {ClientSummary} from '@core/api/generatedApi';
import type {Contact} from '@features/clients';
import {formatPhone} from '@shared/utils/phone';

/** A field that staff have not typed in follows `client`, also through a refetch or a merge. */
export function resolveContact(
  typedContact: Partial<Contact>,
  client: ClientSummary | undefined,
): Contact {
  return {
    name: client?.name ?? '',
    phone: client?.phone ? formatPhone(client.phone) : '',
    ...typedContact,
  };
}

/** Ignores case, accents and surrounding spaces. */
export function isSameName(name: string, otherName: string): boolean {
  return (
    name.trim().localeCompare(otherName, 'en', {sensitivity: 'base'}) === 0
  );
}
