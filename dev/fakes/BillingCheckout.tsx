export function BillingCheckout() {
  return null;
}
