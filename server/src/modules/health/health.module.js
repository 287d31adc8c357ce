import { sql } from 'drizzle-orm';
import { z } from 'zod';

export default {
  routes: [
    {
      method: 'get',
      path: '/health',
      summary: 'Report whether the database answers',
      access: 'public',
      response: z.object({ status: z.literal('ok') }),
      async handle(context) {
        await context.db.execute(sql`select 1`);
        return { status: 'ok' };
      },
    },
  ],
};
