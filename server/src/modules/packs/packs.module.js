import { z } from 'zod';
import { PACK_BUILDER } from './custom-packs.service.js';
import { listOffers, pruneOffers, withdrawOffers } from './offers.service.js';
import { offerDto, packBuilderDto } from './packs.dto.js';
import { packImport } from './packs.import.js';
import { packRoutes } from './packs.routes.js';

export default {
  routes: packRoutes,
  imports: { packs: packImport },
  jobs: { pruneOffers },
  schedules: { pruneOffers: '35 20 * * *' },
  listeners: {
    'user.deleting': (context, { actor }) => withdrawOffers(context, actor.subscriptionId),
    'subscription.terminated': (context, { subscription }) =>
      withdrawOffers(context, subscription.id),
  },
  appConfigSections: { packBuilder: { schema: packBuilderDto, load: () => PACK_BUILDER } },
  homeSections: {
    offers: {
      schema: z.array(offerDto),
      load: (context, { subscription }) =>
        subscription.isOwn ? listOffers(context, subscription.id) : [],
    },
  },
};
