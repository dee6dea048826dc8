export function FamilyProfileScreen() {
  return null;
}
