import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { AppealCodeScreen } from "../screens/onboarding/AppealCodeScreen";
import { AppealRequestScreen } from "../screens/onboarding/AppealRequestScreen";
import { AppealScreen } from "../screens/onboarding/AppealScreen";
import { ChatLanguageScreen } from "../screens/onboarding/ChatLanguageScreen";
import { CodeScreen } from "../screens/onboarding/CodeScreen";
import { DeletionCodeScreen } from "../screens/onboarding/DeletionCodeScreen";
import { DeletionRequestScreen } from "../screens/onboarding/DeletionRequestScreen";
import { EmailScreen } from "../screens/onboarding/EmailScreen";
import { ExistingAccountScreen } from "../screens/onboarding/ExistingAccountScreen";
import { NoAccountScreen } from "../screens/onboarding/NoAccountScreen";
import { SuspendedScreen } from "../screens/onboarding/SuspendedScreen";
import { TermsScreen } from "../screens/onboarding/TermsScreen";
import { WelcomeScreen } from "../screens/onboarding/WelcomeScreen";
import { useAppSelector } from "../store/hooks";
import type { SignedOutParamList } from "./signedOutTypes";

const Stack = createNativeStackNavigator<SignedOutParamList>();

export function SignedOutNavigator({ signInFooter }: { signInFooter?: ReactNode }) {
  const isSuspended = useAppSelector((state) => state.session.signOutReason === "suspended");
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isSuspended ? (
        <>
          <Stack.Screen name="Suspended" component={SuspendedScreen} />
          <Stack.Screen name="Appeal" component={AppealScreen} />
          <Stack.Screen name="AppealRequest" component={AppealRequestScreen} />
          <Stack.Screen name="AppealCode" component={AppealCodeScreen} />
          <Stack.Screen name="DeletionRequest" component={DeletionRequestScreen} />
          <Stack.Screen name="DeletionCode" component={DeletionCodeScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name="Welcome">
            {(props) => <WelcomeScreen {...props} footer={signInFooter} />}
          </Stack.Screen>
          <Stack.Screen name="ChatLanguage" component={ChatLanguageScreen} />
          <Stack.Screen name="Terms" component={TermsScreen} />
          <Stack.Screen name="Email" component={EmailScreen} />
          <Stack.Screen name="Code" component={CodeScreen} />
          <Stack.Screen name="NoAccount" component={NoAccountScreen} />
          <Stack.Screen name="ExistingAccount" component={ExistingAccountScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
