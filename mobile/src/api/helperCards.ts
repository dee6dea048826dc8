/** Reads the helper cards in the cached feed, top ten and shortlist. */
import { toApiError } from "../adapters/apiErrors";
import { invalidateTags } from "./client";
import { feedApi } from "./feed";
import { shortlistApi } from "./shortlist";
import type { ApiState, ApiThunk } from "./thunk";
import type { Schemas } from "./types";

type HelperCard = Schemas["HelperCard"];

/** Whether a request about a helper failed because the family can no longer reach her. */
export function isHelperUnavailable(error: unknown): boolean {
  const status = toApiError(error)?.status;
  return status === 403 || status === 404;
}

export function listFeedCards(state: ApiState): HelperCard[] {
  return feedApi.util
    .selectCachedArgsForQuery(state, "getFeed")
    .flatMap((filters) => feedApi.endpoints.getFeed.select(filters)(state).data?.pages ?? [])
    .flatMap(({ items }) => items.map(({ helper }) => helper));
}

function listCachedCards(state: ApiState): HelperCard[] {
  const recommendedCards = feedApi.util
    .selectCachedArgsForQuery(state, "getRecommendations")
    .flatMap(
      (filters) => feedApi.endpoints.getRecommendations.select(filters)(state).data?.items ?? [],
    )
    .map(({ helper }) => helper);
  const shortlistPages =
    shortlistApi.endpoints.getShortlist.select(undefined)(state).data?.pages ?? [];
  return [
    ...listFeedCards(state),
    ...recommendedCards,
    ...shortlistPages.flatMap(({ items }) => items),
  ];
}

/**
 * Ignores the media URLs, whose signatures change with time, and fields that only the card has,
 * such as a shortlist note. A list is compared as its text.
 */
function hasSameFacts(card: HelperCard, profile: HelperCard): boolean {
  const names = Object.keys(card).filter((name) => name in profile) as (keyof HelperCard)[];
  return names.every(
    (name) => name.endsWith("Url") || String(card[name]) === String(profile[name]),
  );
}

/** Refetches the lists whose card contradicts `profile`, which is null if she is unavailable. */
export function invalidateOutdatedCards(helperId: string, profile: HelperCard | null): ApiThunk {
  return (dispatch, getState) => {
    const cards = listCachedCards(getState()).filter(({ id }) => id === helperId);
    if (cards.every((card) => profile && hasSameFacts(card, profile))) return;
    dispatch(invalidateTags([{ type: "HelperCard", id: helperId }]));
  };
}
