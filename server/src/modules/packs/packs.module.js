import { PACK_BUILDER } from './custom-packs.service.js';
import { packBuilderDto } from './packs.dto.js';
import { packRoutes } from './packs.routes.js';

export default {
  routes: packRoutes,
  appConfigSections: { packBuilder: { schema: packBuilderDto, load: () => PACK_BUILDER } },
};
