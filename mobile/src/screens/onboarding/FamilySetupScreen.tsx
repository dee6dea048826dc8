export function FamilySetupScreen() {
  return null;
}
