import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";

import { NETWORK_ERROR } from "../adapters/apiErrors";
import { useSession } from "../auth/useSession";
import { Screen } from "../components/Screen";
import { ErrorView } from "../screens/common/QueryView";
import { UpdateRequiredScreen } from "../screens/interruptions/UpdateRequiredScreen";
import { useAppSelector } from "../store/hooks";
import { useTheme } from "../theme/useTheme";
import { FamilyOnboardingGate } from "./FamilyOnboardingGate";
import { SignedOutNavigator } from "./SignedOutNavigator";
import { SignedInNavigator } from "./SignedInNavigator";
import { buildSignedOutState } from "./signedOutState";

export function RootNavigator({ signInFooter }: { signInFooter?: ReactNode }) {
  const { colors, isDark } = useTheme();
  const { restoreSession } = useSession();
  const status = useAppSelector((state) => state.session.status);
  const isUpdateRequired = useAppSelector((state) => state.connection.isUpdateRequired);
  const signIn = useAppSelector((state) => state.signIn);

  function renderTree() {
    if (isUpdateRequired) return <UpdateRequiredScreen />;
    if (status === "unavailable") {
      return (
        <Screen>
          <ErrorView error={NETWORK_ERROR} onRetry={restoreSession} />
        </Screen>
      );
    }
    if (status !== "signedIn") return <SignedOutNavigator signInFooter={signInFooter} />;
    return (
      <FamilyOnboardingGate>
        <SignedInNavigator />
      </FamilyOnboardingGate>
    );
  }

  const navigationColors = {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
  };
  return (
    <NavigationContainer
      key={status}
      initialState={status === "signedOut" ? buildSignedOutState(signIn) : undefined}
      documentTitle={{ enabled: false }}
      theme={{ ...DefaultTheme, dark: isDark, colors: navigationColors }}
    >
      <StatusBar style={isDark ? "light" : "dark"} />
      {renderTree()}
    </NavigationContainer>
  );
}
