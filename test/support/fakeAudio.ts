export function createFakeAudio() {
  return {};
}
