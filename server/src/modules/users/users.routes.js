import { createUserDto, updateProfileBody } from './users.dto.js';
import { getProfile, updateProfile } from './users.service.js';

export function createUserRoutes(modules) {
  const userDto = createUserDto(modules).meta({ id: 'User' });
  return [
    {
      method: 'get',
      path: '/me',
      summary: 'Get the profile',
      access: 'subscriber',
      response: userDto,
      handle: (context, { actor }) => getProfile(context, actor.subscriptionId),
    },
    {
      method: 'patch',
      path: '/me',
      summary: 'Change the name or the language',
      access: 'subscriber',
      body: updateProfileBody,
      response: userDto,
      async handle(context, { actor, body }) {
        await updateProfile(context, actor, body);
        return getProfile(context, actor.subscriptionId);
      },
    },
  ];
}
