import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createQueryClient } from '@/hooks/queryClient';
import { useMeasurement, useMeasurements } from '@/hooks/useMeasurements';
import { ServicesContext } from '@/hooks/useServices';

import { createFakeServices } from '../support/fakeServices';
import { buildNewMeasurement } from '../support/records';

let services;
let siteId;

async function renderQuery(useQueryUnderTest) {
  const queryClient = createQueryClient();
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
  const { result } = renderHook(useQueryUnderTest, { wrapper });
  await waitFor(() => expect(result.current.data).toBeDefined());
  return result;
}

beforeEach(async () => {
  services = await createFakeServices();
  siteId = await services.recordStore.createSite({ name: 'Tanaka house', note: '' });
});

test('useMeasurements joins its pages, newest first, and stops after the last', async () => {
  for (let index = 0; index < 51; index += 1) {
    await services.recordStore.createMeasurement(buildNewMeasurement(siteId));
  }
  const query = await renderQuery(() => useMeasurements({ siteId }));
  expect(query.current.data).toHaveLength(50);

  await act(() => query.current.fetchNextPage());

  await waitFor(() => expect(query.current.hasNextPage).toBe(false));
  expect(query.current.data.map(({ sequenceNumber }) => sequenceNumber)).toEqual(
    Array.from({ length: 51 }, (_, index) => 51 - index),
  );
});

test('useMeasurement loads a record by id', async () => {
  const measurement = await services.recordStore.createMeasurement(buildNewMeasurement(siteId));
  const query = await renderQuery(() => useMeasurement(measurement.id));

  expect(query.current.data).toEqual(measurement);
});

test('useMeasurement gives null for an unknown id', async () => {
  const query = await renderQuery(() => useMeasurement('unknown'));

  expect(query.current.data).toBeNull();
});
