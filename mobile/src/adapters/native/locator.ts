import * as Location from "expo-location";

import type { Locator } from "../platform";

export const locator: Locator = {
  async requestPosition() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return null;
    return Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }).then(
      ({ coords }) => coords,
      () => null,
    );
  },
};
