export function ReviewDetailScreen() {
  return null;
}
