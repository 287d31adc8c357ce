const MB_PER_GB = 1000;

/** Returns the price per GB, or per minute for a pack without data. */
export function getUnitPrice({ dataMB, voiceMin }, priceMMK) {
  if (dataMB > 0)
    return { unit: 'gigabyte', priceMMK: Math.round((priceMMK * MB_PER_GB) / dataMB) };
  return { unit: 'minute', priceMMK: Math.round(priceMMK / voiceMin) };
}

/** A cached Home can hold offers that have ended since. */
export function listOpenOffers(home) {
  return (home?.offers ?? []).filter((offer) => Date.parse(offer.expiresAt) > Date.now());
}
