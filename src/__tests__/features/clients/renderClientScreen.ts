import type {ClientRecord} from '@core/api/generatedApi';
import {ClientScreen} from '@features/clients';

import {FakeApi, renderScreen} from '../../support';
import {buildClientRecord} from '../../support/fixtures/client';
import {renderResponses} from '../../support/formControls';

export const UPDATE_ROUTE = 'PATCH /clients/{id}';

export async function renderClientScreen(
  client: ClientRecord = buildClientRecord(),
) {
  const api = new FakeApi()
    .respond(`GET /clients/${client.id}`, client)
    .respond(UPDATE_ROUTE, ({body}) => ({...client, ...(body as object)}));
  const context = await renderScreen(
    'Client',
    ClientScreen,
    {clientId: client.id},
    {api},
  );
  await renderResponses();
  return context;
}
