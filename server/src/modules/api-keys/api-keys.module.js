import { Option } from 'commander';
import { API_KEY_ROLES, createApiKey, listApiKeys, revokeApiKey } from './api-keys.service.js';

export default {
  commands: [
    {
      name: 'create-api-key',
      description: 'Create an API key and print it, once, as the last line',
      options: [
        new Option('--name <name>', 'who or what uses the key').makeOptionMandatory(),
        new Option('--role <role>').choices(API_KEY_ROLES).makeOptionMandatory(),
      ],
      isAudited: true,
      run: createApiKey,
    },
    {
      name: 'list-api-keys',
      description: 'Print the id, role and name of each active API key',
      async run(context) {
        const keys = await listApiKeys(context);
        return keys.map(({ apiKeyId, role, name }) => `${apiKeyId}\t${role}\t${name}`).join('\n');
      },
    },
    {
      name: 'revoke-api-key',
      description: 'Revoke an API key',
      options: [new Option('--id <id>', 'as printed by list-api-keys').makeOptionMandatory()],
      isAudited: true,
      async run(context, { id }) {
        await revokeApiKey(context, id);
        return `Revoked API key ${id}.`;
      },
    },
  ],
};
