import { Profile, ProfileChanges } from '@kayoeru/contract/profile';
import { toTimestamp } from '@kayoeru/contract/time';
import type { Context } from '../../core/context';
import type { Api } from '../../core/http';
import type { LiveView } from '../../core/live-view';
import { Refusal } from '../../core/refusal';
import type { StationDirectory } from '../station/service';
import type { User } from './model';
import { updateUser } from './repository';

export function profileRoutes(api: Api, { db }: Context, stations: LiveView<StationDirectory>): void {
  async function present(user: User): Promise<Profile> {
    const homeStation = (await stations()).byId.get(user.homeStationId ?? '') ?? null;
    return { ...user, homeStation, createdAt: toTimestamp(user.createdAt) };
  }

  api.get('/profile', { schema: { summary: 'The signed-in user', response: { 200: Profile } } }, ({ user }) =>
    present(user),
  );

  api.put(
    '/profile',
    { schema: { summary: 'Change any of the editable fields', body: ProfileChanges, response: { 200: Profile } } },
    async ({ user, body }) => {
      if (body.homeStationId && !(await stations()).byId.has(body.homeStationId)) {
        throw new Refusal(400, 'unknown_station', {
          en: 'That station is not in the list. Choose another.',
          ja: 'その駅は一覧にありません。別の駅を選んでください。',
        });
      }
      return present(await updateUser(db, user, body));
    },
  );
}
