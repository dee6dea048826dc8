import type { ReactNode } from "react";

export function AuthNavigator({ signInFooter }: { signInFooter?: ReactNode }) {
  return signInFooter;
}
