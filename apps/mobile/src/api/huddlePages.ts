import type { Huddle, HuddlePage } from '@quintet/contracts';

export function selectNewerHuddle(current: Huddle | undefined, incoming: Huddle): Huddle {
  return current && current.version > incoming.version ? current : incoming;
}

/** A huddle whose activity changed between two requests can be in both pages. */
export function flattenHuddlePages(pages: readonly HuddlePage[]): Huddle[] {
  const huddlesById = new Map<string, Huddle>();
  for (const huddle of pages.flatMap(page => page.huddles)) {
    huddlesById.set(huddle.id, selectNewerHuddle(huddlesById.get(huddle.id), huddle));
  }
  return [...huddlesById.values()].sort(
    (first, second) => Date.parse(second.lastActivityAt) - Date.parse(first.lastActivityAt)
  );
}

export function replaceHuddle(pages: readonly HuddlePage[], incoming: Huddle): HuddlePage[] {
  return pages.map(page => ({
    ...page,
    huddles: page.huddles.map(huddle =>
      huddle.id === incoming.id ? selectNewerHuddle(huddle, incoming) : huddle
    ),
  }));
}

/** Inserts an unknown huddle into the first page, unless it belongs to a page that is not loaded. */
export function upsertHuddle(pages: readonly HuddlePage[], incoming: Huddle): HuddlePage[] {
  const huddles = flattenHuddlePages(pages);
  const oldestHuddle = pages.at(-1)?.nextCursor ? huddles.at(-1) : undefined;
  const isAfterLastPage =
    oldestHuddle && Date.parse(incoming.lastActivityAt) < Date.parse(oldestHuddle.lastActivityAt);
  if (isAfterLastPage || huddles.some(huddle => huddle.id === incoming.id)) {
    return replaceHuddle(pages, incoming);
  }
  return pages.map((page, index) =>
    index === 0 ? { ...page, huddles: [incoming, ...page.huddles] } : page
  );
}

export function removeHuddle(pages: readonly HuddlePage[], huddleId: string): HuddlePage[] {
  return pages.map(page => ({
    ...page,
    huddles: page.huddles.filter(huddle => huddle.id !== huddleId),
  }));
}
