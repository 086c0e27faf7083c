/** Returns "1 parcel" or "2 parcels". Hermes has no Intl.PluralRules. */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatFileSize(byteCount) {
  return `${Math.ceil(byteCount / 1000)} KB`;
}

/** Joins the truthy `parts` with a middle dot. */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ');
}
