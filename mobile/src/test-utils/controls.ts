import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Modal } from "react-native";

type ControlRole = "button" | "checkbox" | "radio" | "switch" | "tab";

/** Waits for the enabled control, presses it, and flushes the promises that the press starts. */
export async function pressControl(role: ControlRole, name: string | RegExp) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl("button", name);
}

/** Presses a button of the open sheet, where the screen behind has one of the same name. */
export async function pressSheetButton(name: string | RegExp) {
  const button = within(screen.UNSAFE_getByType(Modal)).getByRole("button", { name });
  await act(async () => void fireEvent.press(button));
}

/** Replaces the text of the input that `label` names. */
export async function typeText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(input, text));
}
