import {ErrorPlaceholder} from '@shared/components';

import {renderWithProviders} from '../../support';
import {getButton, pressButton} from '../../support/formControls';

function renderPlaceholder(request: Promise<void>) {
  return renderWithProviders(
    <ErrorPlaceholder title="Couldn’t load" onRetry={() => request} />,
  );
}

it('marks Retry as busy while the request is pending', async () => {
  await renderPlaceholder(new Promise(() => {}));

  await pressButton('Retry');

  expect(getButton('Retry')).toBeBusy();
});

it('enables Retry again when the request ends', async () => {
  await renderPlaceholder(Promise.resolve());

  await pressButton('Retry');

  expect(getButton('Retry')).toBeEnabled();
});
