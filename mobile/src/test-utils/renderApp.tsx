import { act, render } from "@testing-library/react-native";

import type { Me } from "../api/types";
import { App } from "../App";
import type { FakeAdapters } from "./fakes";

/** Renders the whole app, signed in as `me` if given. Find what follows with `screen.findBy…`. */
export async function renderApp(adapters: FakeAdapters, me?: Me) {
  if (me) {
    await adapters.tokenStorage.writeToken(`token-${me.id}`);
    adapters.server.setHandler("GET /me", me);
  }
  const result = render(<App adapters={adapters} />);
  await act(async () => undefined);
  return result;
}
