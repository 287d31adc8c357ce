/** Formats a wait for a subscriber, rounded up to the largest unit, in both languages. */
export function formatWait(seconds) {
  if (seconds <= 60) return formatCount(seconds, 'second', 'စက္ကန့်');
  if (seconds <= 3600) return formatCount(Math.ceil(seconds / 60), 'minute', 'မိနစ်');
  return formatCount(Math.ceil(seconds / 3600), 'hour', 'နာရီ');
}

function formatCount(count, englishUnit, burmeseUnit) {
  return { en: `${count} ${englishUnit}${count === 1 ? '' : 's'}`, my: `${count} ${burmeseUnit}` };
}
