import { z } from 'zod';
import { combineSections } from '../../shared/sections.js';

function createRoutes(modules) {
  const sections = combineSections(modules, 'appConfigSections');
  return [
    {
      method: 'get',
      path: '/app-config',
      summary: 'Get the limits and short codes that the app caches',
      access: 'public',
      response: z.object(sections.shape).meta({ id: 'AppConfig' }),
      handle: (context) => sections.loadFields(context),
    },
  ];
}

const shortCodesSection = {
  schema: z.object({ balance: z.string(), topup: z.string(), loan: z.string() }),
  load: ({ config }) => ({
    balance: config.SHORT_CODE_BALANCE,
    topup: config.SHORT_CODE_TOPUP,
    loan: config.SHORT_CODE_LOAN,
  }),
};

export default { routes: createRoutes, appConfigSections: { shortCodes: shortCodesSection } };
