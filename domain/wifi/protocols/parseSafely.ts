/** A malformed reply makes a decoder throw; it costs only that reply's evidence. */
export const parseSafely = <Item>(parse: () => Item[]): Item[] => {
  try {
    return parse();
  } catch {
    return [];
  }
};
