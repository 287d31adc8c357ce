import { z } from 'zod';

export const altNumberDto = z
  .object({ id: z.string(), msisdn: z.string(), verified: z.boolean() })
  .meta({ id: 'AltNumber' });

export function presentAltNumber({ id, msisdn, verifiedAt }) {
  return { id, msisdn, verified: Boolean(verifiedAt) };
}
