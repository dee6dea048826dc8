/** Stands in for the layout of a chat's list, which Jest does not compute. */
import { act, screen } from "@testing-library/react-native";

/** Reports the rows of `keys` as viewable, with the list `offset` dp above its newest row. */
export async function showTimelineRows(keys: string[], offset: number) {
  const { onScroll, onViewableItemsChanged } = (await screen.findByTestId("timeline")).props;
  await act(async () => {
    onScroll({
      nativeEvent: {
        contentOffset: { x: 0, y: offset },
        contentSize: { width: 390, height: 10_000 },
        layoutMeasurement: { width: 390, height: 600 },
      },
    });
    onViewableItemsChanged({ viewableItems: keys.map((key) => ({ key })), changed: [] });
  });
}
