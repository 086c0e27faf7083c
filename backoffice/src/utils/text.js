export function getInitials(name) {
  const firstLetters = name.match(/(?<=^|\s)\p{L}/gu) ?? [];
  return firstLetters.slice(0, 2).join('').toUpperCase();
}

/** Joins the parts that are not empty. */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ');
}
