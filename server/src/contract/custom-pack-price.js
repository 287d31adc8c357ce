/** Prices a custom pack. `pricing` is the `packBuilder.pricing` object of `GET /app-config`. */
export function calculateCustomPackPrice({ dataMB, voiceMin, validityDays }, pricing) {
  const { percent } = pricing.validityRates.find((rate) => rate.validityDays === validityDays);
  const baseMMK = pricing.perMbMMK * dataMB + pricing.perMinuteMMK * voiceMin;
  // A percentage keeps the product exact; a factor of 1.8 can round an exact multiple up a step.
  return Math.ceil((baseMMK * percent) / (100 * pricing.stepMMK)) * pricing.stepMMK;
}
