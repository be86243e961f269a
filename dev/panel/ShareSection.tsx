export function ShareSection() {
  return null;
}
