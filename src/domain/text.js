const CONTROL_CHARACTERS_EXCEPT_NEWLINE = /[^\P{Cc}\n]/gu;
const LONE_SURROGATES = /\p{Cs}/gu;
const SEPARATORS = /[\s.,;:#()'"/\\-]+/g;

/** Removes what PostgreSQL or UTF-8 cannot hold, so that pasted text never gets an attempt refused. */
export function cleanText(text) {
  return text.replace(CONTROL_CHARACTERS_EXCEPT_NEWLINE, ' ').replace(LONE_SURROGATES, '').trim();
}

/** Counts as the server does: `String.length` would count an emoji twice. */
export function countCodePoints(text) {
  return Array.from(text).length;
}

/** Returns `text` without differences of letter case, punctuation and spacing. */
export function toComparableText(text) {
  return text.toLowerCase().replace(SEPARATORS, ' ').trim();
}
