// The server accepts any printable ASCII, and a known AWB matches whatever it holds. An unknown
// value must pass this narrower pattern, which keeps links, passwords and contact cards out.
const NEW_AWB_PATTERN = /^(?!WWW\.)[A-Z0-9][A-Z0-9._/-]{3,39}$/;
// Whitespace, the ASCII 29 separator of GS1 codes, and the line ending of a keyboard-wedge scanner.
const SEPARATORS = /[\s\x00-\x1f]+/g;
const SYMBOLOGY_PREFIX = /^\][A-Z]\d/;
const CODE_39_DELIMITERS = /^\*(.*)\*$/;
const NUMBERED_PIECE_PATTERN = /^(.{4,})-\d{1,3}$/;
const UPC_A_PATTERN = /^\d{12}$/;
const WEB_URL_OR_JSON_PATTERN = /^(HTTPS?:\/\/|\{)/;
const GROUP_SEPARATOR = '\x1d';

function normalizeValue(value) {
  return value
    .toUpperCase()
    .replace(SEPARATORS, '')
    .replace(SYMBOLOGY_PREFIX, '')
    .replace(CODE_39_DELIMITERS, '$1');
}

/** Returns `awb` first, then the AWBs that a label with this barcode could also stand for. */
export function getAwbVariants(awb) {
  const variants = [awb, awb.replace(NUMBERED_PIECE_PATTERN, '$1')];
  // ML Kit reports an EAN-13 that starts with 0 as a 12-digit UPC-A.
  if (UPC_A_PATTERN.test(awb)) variants.push(`0${awb}`);
  return [...new Set(variants)];
}

function splitFields(value) {
  const normalizedValue = normalizeValue(value);
  return WEB_URL_OR_JSON_PATTERN.test(normalizedValue)
    ? normalizedValue.split(/%[0-9A-F]{2}|[^A-Z0-9-]/)
    : value.split(GROUP_SEPARATOR).map(normalizeValue);
}

function findEmbeddedAwb(value, knownAwbs) {
  const matches = splitFields(value)
    .map((field) => getAwbVariants(field).find((variant) => knownAwbs.has(variant)))
    .filter(Boolean);
  // A code that lists several shipments, such as a bag manifest, identifies none of them.
  return new Set(matches).size === 1 ? matches[0] : null;
}

/**
 * Reads an AWB from a camera, keyboard-wedge or typed value. A derived candidate is returned only
 * when it is in `knownAwbs`, so an unknown AWB is always the exact value.
 *
 * @param {string} value
 * @param {Set<string>} knownAwbs
 * @returns {{awb: string, isKnown: boolean} | null} null when `value` is not a shipment barcode.
 */
export function parseAwb(value, knownAwbs) {
  const exactValue = normalizeValue(value);
  const knownAwb = knownAwbs.has(exactValue) ? exactValue : findEmbeddedAwb(value, knownAwbs);
  if (knownAwb) return { awb: knownAwb, isKnown: true };
  return NEW_AWB_PATTERN.test(exactValue) ? { awb: exactValue, isKnown: false } : null;
}
