import { fireEvent, render, screen } from "@testing-library/react-native";

import { PosterVideo } from "../PosterVideo";

const QUERY_OPTIONS = { includeHiddenElements: true };

test("a poster that fails to load leaves an icon", () => {
  render(<PosterVideo videoUrl={null} posterUrl="https://example.com/a.jpg" isPlaying={false} />);

  fireEvent(screen.getByTestId("poster", QUERY_OPTIONS), "error");

  expect(screen.getByTestId("poster-fallback", QUERY_OPTIONS)).toBeOnTheScreen();
});
