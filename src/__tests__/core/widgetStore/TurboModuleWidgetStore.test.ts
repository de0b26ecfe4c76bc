import NativeBatonWidgetStore from '@core/widgetStore/NativeBatonWidgetStore';
import {TurboModuleWidgetStore} from '@core/widgetStore/TurboModuleWidgetStore';

jest.mock('@core/widgetStore/NativeBatonWidgetStore', () => ({
  writeSnapshot: jest.fn(),
  clearSnapshot: jest.fn(),
}));

const nativeModule = jest.mocked(NativeBatonWidgetStore);
const SNAPSHOT = {
  title: 'Up next',
  emptyMessage: 'No upcoming bookings',
  entries: [{startsAtMs: 1000, subtitle: 'Updated 10:42', rows: []}],
};

it('passes the snapshot to the native module as JSON', async () => {
  await new TurboModuleWidgetStore().writeSnapshot(SNAPSHOT);

  const [snapshotJson] = nativeModule.writeSnapshot.mock.calls[0];
  expect(JSON.parse(snapshotJson)).toEqual(SNAPSHOT);
});

it('rejects when the native write fails', async () => {
  nativeModule.writeSnapshot.mockRejectedValueOnce(new Error('Disk full'));

  const write = new TurboModuleWidgetStore().writeSnapshot(SNAPSHOT);

  await expect(write).rejects.toThrow('Disk full');
});

it('clears the native snapshot', async () => {
  await new TurboModuleWidgetStore().clearSnapshot();

  expect(nativeModule.clearSnapshot).toHaveBeenCalledTimes(1);
});
