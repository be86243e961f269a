import { setImmediate as flushPromises } from 'node:timers/promises';

import { createFakeNativeSensor } from './support/fakeNativeSensor';
import { loadAdapter, PLATFORMS } from './support/loadAdapter';

const TIMESTAMP_MS = 1_799_000_000_000;

/** Face up, with the right edge raised by 1.2° and the top lowered by 0.3°. */
const RAW_EVENTS = {
  android: { x: 0.205375, y: -0.051347, z: 9.804365, timestamp: TIMESTAMP_MS },
  ios: { x: -0.0209424, y: 0.005236, z: -0.999767, timestamp: TIMESTAMP_MS },
};

const EXPECTED_SAMPLE = {
  x: expect.closeTo(0.2054, 4),
  y: expect.closeTo(-0.0513, 4),
  z: expect.closeTo(9.8044, 4),
  t: TIMESTAMP_MS,
};

function setUpSensors(platform, { hasAccelerometer = true, hasGravity = true } = {}) {
  const accelerometer = createFakeNativeSensor(
    platform,
    'RNSensorsAccelerometer',
    hasAccelerometer,
  );
  const gravity = createFakeNativeSensor(platform, 'RNSensorsGravity', hasGravity);
  const sensorSource = loadAdapter('sensorSource', platform, {
    RNSensorsAccelerometer: accelerometer,
    RNSensorsGravity: gravity,
  });
  function addSubscriber(kind) {
    const listener = { onSample: jest.fn(), onUnavailable: jest.fn() };
    return { ...listener, unsubscribe: sensorSource.subscribe(kind, listener) };
  }
  return { accelerometer, gravity, addSubscriber };
}

describe.each(PLATFORMS)('sensorSource on %s', platform => {
  test.each(['accelerometer', 'gravity'])(
    'converts %s events to the up vector in m/s²',
    async kind => {
      const sensors = setUpSensors(platform);
      const { onSample } = sensors.addSubscriber(kind);
      await flushPromises();

      sensors[kind].emitEvent(RAW_EVENTS[platform]);

      expect(onSample.mock.calls).toEqual([[EXPECTED_SAMPLE]]);
    },
  );

  test('sets the interval before it starts the sensor', async () => {
    const { accelerometer, addSubscriber } = setUpSensors(platform);
    addSubscriber('accelerometer');
    await flushPromises();

    expect(accelerometer.intervalMs).toBe({ android: 10, ios: 20 }[platform]);
  });

  test('serves every gravity subscription from the accelerometer when gravity is missing', async () => {
    const { accelerometer, addSubscriber } = setUpSensors(platform, { hasGravity: false });
    for (let attempt = 0; attempt < 2; attempt++) {
      const subscriber = addSubscriber('gravity');
      await flushPromises();
      accelerometer.emitEvent(RAW_EVENTS[platform]);
      subscriber.unsubscribe();

      expect(subscriber.onSample.mock.calls).toEqual([[EXPECTED_SAMPLE]]);
      expect(subscriber.onUnavailable).not.toHaveBeenCalled();
      expect(accelerometer.isRunning).toBe(false);
    }
  });

  test.each(['accelerometer', 'gravity'])(
    'notifies every %s subscriber when there is no sensor',
    async kind => {
      const { addSubscriber } = setUpSensors(platform, {
        hasAccelerometer: false,
        hasGravity: false,
      });
      for (let attempt = 0; attempt < 2; attempt++) {
        const { onUnavailable } = addSubscriber(kind);
        await flushPromises();

        expect(onUnavailable).toHaveBeenCalledTimes(1);
      }
    },
  );

  test('does not start the sensor after an unsubscribe during the availability check', async () => {
    const { accelerometer, addSubscriber } = setUpSensors(platform);
    addSubscriber('accelerometer').unsubscribe();
    await flushPromises();

    expect(accelerometer.isRunning).toBe(false);
  });

  test('emits each event once after rapid resubscriptions', async () => {
    const { accelerometer, addSubscriber } = setUpSensors(platform);
    const firstSubscriber = addSubscriber('accelerometer');
    await flushPromises();
    firstSubscriber.unsubscribe();
    addSubscriber('accelerometer').unsubscribe();
    const lastSubscriber = addSubscriber('accelerometer');
    await flushPromises();

    accelerometer.emitEvent(RAW_EVENTS[platform]);
    lastSubscriber.unsubscribe();

    expect(firstSubscriber.onSample).not.toHaveBeenCalled();
    expect(lastSubscriber.onSample).toHaveBeenCalledTimes(1);
    expect(accelerometer.isRunning).toBe(false);
  });

  test('shares a running sensor until its last subscriber unsubscribes', async () => {
    const { accelerometer, addSubscriber } = setUpSensors(platform);
    const firstSubscriber = addSubscriber('accelerometer');
    await flushPromises();
    const secondSubscriber = addSubscriber('accelerometer');
    await flushPromises();

    accelerometer.emitEvent(RAW_EVENTS[platform]);
    firstSubscriber.unsubscribe();
    accelerometer.emitEvent(RAW_EVENTS[platform]);
    secondSubscriber.unsubscribe();

    expect(firstSubscriber.onSample).toHaveBeenCalledTimes(1);
    expect(secondSubscriber.onSample).toHaveBeenCalledTimes(2);
    expect(accelerometer.isRunning).toBe(false);
  });
});
