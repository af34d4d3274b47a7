import { HAZARD_LABELS, hazardLevel } from '@gablewise/core/hazards';

// Turns the parts of a validated reply into the report's own shapes.

export const photosOf = (reply, photos) =>
  photos.map((photo, order) => ({
    ...photo,
    order,
    room: reply.photos?.find(seen => seen.photo === order + 1)?.room ?? 'other',
  }));

/** A finding about a photo that was never sent rests on nothing. */
export const findingsOf = (reply, photos) =>
  (reply.findings ?? [])
    .filter(({ photo }) => photo <= photos.length)
    .map(({ photo, kind, text }) => {
      const { id, room } = photos[photo - 1];
      return { photoId: id, room, kind, text };
    });

const uniqueBy = (key, items) => [
  ...new Map(items.map(item => [item[key], item])).values(),
];

/** An item's id is its name, so a tick survives a second analysis. */
export const renovationItemsOf = (reply, photos) =>
  reply.renovationItems?.map(({ photo, ...item }, index, items) => {
    const name = item.item.toLowerCase();
    const isFirst =
      items.findIndex(other => other.item.toLowerCase() === name) === index;
    return {
      id: isFirst ? name : `${name} ${index}`,
      ...item,
      photoId: photos[photo - 1]?.id ?? null,
    };
  });

export const valuePointsOf = (reply, now) => {
  const past = (reply.valuePoints ?? []).filter(
    ({ year }) => year <= now.getUTCFullYear(),
  );
  return past.length > 0
    ? uniqueBy('year', past).sort((a, b) => a.year - b.year)
    : null;
};

export const hazardsOf = reply =>
  reply.hazards &&
  Object.entries(HAZARD_LABELS).map(([kind, name]) => {
    const { score = null, summary = 'Nothing is known for this address.' } =
      reply.hazards.find(hazard => hazard.kind === kind) ?? {};
    return { kind, name, score, level: hazardLevel(score), summary };
  });
