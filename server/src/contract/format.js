const MB_PER_GB = 1000;

export function formatNumber(value) {
  return String(value).replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}

/** Formats an E.164 Myanmar mobile number for display: `+959650123456` is `09 650 123 456`. */
export function formatMsisdn(msisdn) {
  const subscriberDigits = msisdn.slice('+959'.length).replace(/\B(?=(\d{3})+$)/g, ' ');
  return `09 ${subscriberDigits.replace(/^(\d) /, '$1')}`;
}

/** Rounds down to one decimal, so that a displayed balance never exceeds the real one. */
export function splitDataAmount(dataMB) {
  if (dataMB < MB_PER_GB) return { value: formatNumber(dataMB), unit: 'MB' };
  return { value: formatNumber(Math.floor((dataMB * 10) / MB_PER_GB) / 10), unit: 'GB' };
}

export function formatData(dataMB) {
  const { value, unit } = splitDataAmount(dataMB);
  return `${value}\u00a0${unit}`;
}
