import { toComparableText } from './text';

const UNIT_WORDS = 'floor|flr|flat|suite|unit|room|apt|level';
const UNIT_PATTERN = new RegExp(
  `\\b(?:(?:\\d+(?:st|nd|rd|th)|ground|first|second|third) (?:floor|flr)|(?:${UNIT_WORDS}) (?:no )?(?:[a-z] ?)?\\d+[a-z]?)\\b`,
  'g',
);

/** Returns a key that is equal for addresses in one building, which differ by floor or flat. */
export function getBuildingKey(address) {
  return toComparableText(toComparableText(address).replace(UNIT_PATTERN, ' '));
}
