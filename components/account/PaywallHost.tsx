export function PaywallHost() {
  return null;
}
