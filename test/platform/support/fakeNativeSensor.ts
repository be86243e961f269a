/** One native module of react-native-sensors, as in RNSensor.java and RNSensorsAccelerometer.m. */
export function createFakeNativeSensor(platform, eventName, isPresent) {
  let listenerCount = 0;
  let requestedIntervalMs = 0;
  const sensor = {
    isRunning: false,
    intervalMs: null,
    async isAvailable() {
      if (!isPresent || (platform === 'ios' && sensor.isRunning)) {
        throw new Error(`${eventName} is not available`);
      }
    },
    setUpdateInterval(intervalMs) {
      requestedIntervalMs = intervalMs;
    },
    startUpdates() {
      sensor.isRunning = true;
      sensor.intervalMs = requestedIntervalMs;
    },
    stopUpdates() {
      sensor.isRunning = false;
    },
    addListener() {
      listenerCount += 1;
    },
    removeListeners(count) {
      // Android does not count: removing any listener stops the events of all.
      listenerCount = platform === 'android' ? 0 : listenerCount - count;
    },
    emitEvent(event) {
      if (sensor.isRunning && listenerCount > 0) {
        require('react-native').DeviceEventEmitter.emit(eventName, event);
      }
    },
  };
  return sensor;
}
