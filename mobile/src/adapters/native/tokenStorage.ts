import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

import type { TokenStorage } from "../platform";

const TOKEN_KEY = "waijai.token";
// The iOS keychain survives a reinstall and this marker does not.
const INSTALL_MARKER_KEY = "waijai.installed";
// The app can start in the background while the phone is locked.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  async readToken() {
    const isInstallKnown = await AsyncStorage.getItem(INSTALL_MARKER_KEY);
    return isInstallKnown ? SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS) : null;
  },
  async writeToken(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS);
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, "true");
  },
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
};
