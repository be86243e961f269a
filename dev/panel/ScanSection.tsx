export function ScanSection() {
  return null;
}
