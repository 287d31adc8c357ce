import { eraseRecipients } from './recipients.service.js';
import { MAX_NOTE_LENGTH, transferConfigDto } from './transfers.dto.js';
import { transferRoutes } from './transfers.routes.js';

const transferConfig = {
  maxNoteLength: MAX_NOTE_LENGTH,
};

export default {
  routes: transferRoutes,
  listeners: {
    'subscription.terminated': (context, { subscription }) =>
      eraseRecipients(context, subscription.id),
    'user.deleting': (context, { actor }) => eraseRecipients(context, actor.subscriptionId),
  },
  appConfigSections: { transfer: { schema: transferConfigDto, load: () => transferConfig } },
};
