import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";

import { type Adapters, AdaptersContext } from "./adapters";
import { invalidateTags } from "./api/client";
import { ALL_TAGS } from "./api/tags";
import { getAppRuntime } from "./auth/appRuntime";
import { SessionManagerContext } from "./auth/useSession";
import { ToastProvider } from "./components/Toast";
import { RootNavigator } from "./navigation/RootNavigator";
import { CrashScreen } from "./screens/interruptions/CrashScreen";
import { useAppDispatch, useAppSelector } from "./store/hooks";
import { fontAssets } from "./theme/fonts";
import { AppearanceContext } from "./theme/useTheme";

interface Props {
  adapters: Adapters;
  /** The Welcome screen renders this node last. */
  signInFooter?: ReactNode;
  /** `App` renders this node above the navigator, inside every provider. */
  children?: ReactNode;
}

void SplashScreen.preventAutoHideAsync();

export function App({ adapters, ...contentProps }: Props) {
  const [runtime] = useState(() => getAppRuntime(adapters));
  const { store, sessionManager } = runtime;

  useEffect(() => {
    void runtime.acquire();
    return runtime.release;
  }, [runtime]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <Provider store={store}>
            <AdaptersContext value={adapters}>
              <SessionManagerContext value={sessionManager}>
                <LoadedApp {...contentProps} />
              </SessionManagerContext>
            </AdaptersContext>
          </Provider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function LoadedApp({ signInFooter, children }: Omit<Props, "adapters">) {
  const dispatch = useAppDispatch();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const themeMode = useAppSelector((state) => state.preferences.themeMode);
  const isStarting = useAppSelector((state) => state.session.status === "starting");
  const isReady = (areFontsLoaded || fontError !== null) && !isStarting;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  // A cached response may cause a render error, and would fail the next render too.
  const invalidateCache = () => dispatch(invalidateTags(ALL_TAGS));

  if (!isReady) return null;
  return (
    <AppearanceContext value={themeMode}>
      <ToastProvider>
        <ErrorBoundary FallbackComponent={CrashScreen} onError={invalidateCache}>
          <RootNavigator signInFooter={signInFooter} />
        </ErrorBoundary>
        {children}
      </ToastProvider>
    </AppearanceContext>
  );
}
