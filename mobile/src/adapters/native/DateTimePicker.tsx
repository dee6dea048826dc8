import SystemPicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { DateTime } from "luxon";
import { useState } from "react";
import { Button, Modal, Platform, PlatformColor, Pressable, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import type { DateTimePickerProps } from "../platform";

/** Values are wall-clock text, so they are converted in the phone's own time zone. */
export function DateTimePicker({
  mode,
  value,
  minimumDate,
  label,
  doneLabel,
  onChange,
}: DateTimePickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  const pickerProps = {
    mode,
    value: DateTime.fromISO(value).toJSDate(),
    minimumDate: minimumDate ? DateTime.fromISO(minimumDate).toJSDate() : undefined,
    onValueChange: (_event: unknown, date: Date) => {
      const isoText = DateTime.fromJSDate(date).toISO() ?? "";
      onChange(mode === "date" ? isoText.slice(0, 10) : isoText.slice(11, 16));
    },
  };
  const openPicker = () =>
    Platform.OS === "android"
      ? DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })
      : setIsOpen(true);
  const closePicker = () => setIsOpen(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        style={StyleSheet.absoluteFill}
        onPress={openPicker}
      />
      {isOpen && (
        <Modal transparent animationType="fade" onRequestClose={closePicker}>
          <Pressable accessible={false} style={styles.scrim} onPress={closePicker} />
          <SafeAreaView
            edges={["bottom"]}
            style={[styles.panel, { backgroundColor: PlatformColor("systemBackground") }]}
          >
            <SystemPicker {...pickerProps} display={mode === "date" ? "inline" : "spinner"} />
            <Button title={doneLabel} onPress={closePicker} />
          </SafeAreaView>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: "rgba(0,0,0,0.45)" },
  panel: { alignItems: "center", padding: 16, paddingBottom: 32 },
});
