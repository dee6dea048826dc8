import type { ApiError } from "./types";

const MAX_PAGE_SIZE = 100;

interface Page {
  items: unknown[];
  nextCursor: string | null;
}

type Result<Data> = { data: Data; error?: undefined } | { data?: undefined; error: ApiError };
type PageRequester = (request: {
  url: string;
  params: object;
}) => Partial<Result<unknown>> | PromiseLike<Partial<Result<unknown>>>;

/** Loads a list that the app needs whole, as one page with the items of all. */
export async function fetchAllPages<ListPage extends Page>(
  sendRequest: PageRequester,
  url: string,
): Promise<Result<ListPage>> {
  const items: ListPage["items"] = [];
  let page: ListPage | undefined;
  do {
    const result = await sendRequest({
      url,
      params: { limit: MAX_PAGE_SIZE, cursor: page?.nextCursor },
    });
    if (result.error) return { error: result.error };
    page = result.data as ListPage;
    items.push(...page.items);
  } while (page.nextCursor !== null);
  return { data: { ...page, items } };
}
