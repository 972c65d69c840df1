const MAX_NAME_COUNT = 3;

/** "Mia", "Mia and Jon", "Mia, Jon and Sam", "Mia, Jon and 4 others" */
export function formatNames(names) {
  if (names.length === 1) return names[0];
  const shownCount = Math.min(names.length, MAX_NAME_COUNT) - 1;
  const last = names.length > MAX_NAME_COUNT ? `${names.length - shownCount} others` : names.at(-1);
  return `${names.slice(0, shownCount).join(', ')} and ${last}`;
}

/** "Mia @mia": the text that a search for `user` matches against. */
export const formatSearchText = ({ displayName, username }) => `${displayName} @${username}`;
