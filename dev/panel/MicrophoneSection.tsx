export function MicrophoneSection() {
  return null;
}
