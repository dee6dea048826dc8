import { type ReactNode, useState } from "react";

import { FamilyNeedsScreen } from "../screens/onboarding/FamilyNeedsScreen";
import { FamilySetupScreen } from "../screens/onboarding/FamilySetupScreen";
import { useAppSelector } from "../store/hooks";

/** Shows a new family its two onboarding screens before `children`. */
export function FamilyOnboardingGate({ children }: { children: ReactNode }) {
  const needsProfile = useAppSelector((state) => state.session.me?.family?.displayName === null);
  const [isAskingNeeds, setIsAskingNeeds] = useState(needsProfile);
  if (needsProfile) return <FamilySetupScreen />;
  return isAskingNeeds ? <FamilyNeedsScreen onDone={() => setIsAskingNeeds(false)} /> : children;
}
