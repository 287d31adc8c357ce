const LOCALES = { en: 'en-GB', my: 'my-u-nu-latn' };

/** Formats the Myanmar calendar day of `time` for a subscriber, in both languages. */
export function formatDate(time) {
  const formatIn = (locale) =>
    new Date(time).toLocaleDateString(locale, { dateStyle: 'medium', timeZone: 'Asia/Yangon' });
  return { en: formatIn(LOCALES.en), my: formatIn(LOCALES.my) };
}
