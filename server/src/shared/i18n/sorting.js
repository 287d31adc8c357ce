const COLLATORS = { en: new Intl.Collator('en'), my: new Intl.Collator('my') };
const NAME_FIELDS = { en: 'name', my: 'nameMy' };

/** Sorts items that have `name` and `nameMy` in the alphabetical order of `language`. */
export function sortByName(items, language) {
  const field = NAME_FIELDS[language];
  return items.toSorted((left, right) => COLLATORS[language].compare(left[field], right[field]));
}
