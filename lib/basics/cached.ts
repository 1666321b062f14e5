/** Remembers a reading of an immutable value for as long as that value lives. */
export function cached<Source extends object, Reading>(
  read: (source: Source) => Reading,
): (source: Source) => Reading {
  const readings = new WeakMap<Source, Reading>();
  return (source) => {
    if (!readings.has(source)) readings.set(source, read(source));
    return readings.get(source) as Reading;
  };
}

const indexById = cached((items: readonly { id: string }[]) => new Map(items.map((item) => [item.id, item])));

/** Looks an id up in an immutable list, which is indexed on first use. */
export function byId<Item extends { id: string }>(items: readonly Item[], id: string): Item | undefined {
  return indexById(items).get(id) as Item | undefined;
}
