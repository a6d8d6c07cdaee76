/** The fields in which a form's result differs from the record that it opened on. */
export function changedFields<Fields extends object>(
  opened: Fields,
  edited: Fields,
): Partial<Fields> {
  const changed = Object.entries(edited).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(opened[name as keyof Fields]),
  );
  return Object.fromEntries(changed) as Partial<Fields>;
}
