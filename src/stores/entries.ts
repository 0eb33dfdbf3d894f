interface Entry {
  id: string;
}

export function replaceEntry<Row extends Entry>(entries: Row[], replacement: Row): Row[] {
  return entries.map(entry => (entry.id === replacement.id ? replacement : entry));
}

export function removeEntry<Row extends Entry>(entries: Row[], id: string): Row[] {
  return entries.filter(entry => entry.id !== id);
}
