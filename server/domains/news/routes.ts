import { NewsList } from '@kayoeru/contract/news';
import { SchoolScope } from '@kayoeru/contract/school';
import type { Context } from '../../core/context';
import type { Api } from '../../core/http';
import { readSiteStatuses } from '../crawl/site-status';
import { isInScope } from '../favorite/repository';
import { schools } from '../school/model';
import { readLatestNews } from './repository';

export function newsRoutes(api: Api, { db }: Context): void {
  api.get(
    '/news',
    {
      schema: {
        summary: 'The latest news of the favourites or of one school, and how reading their sites has gone',
        querystring: SchoolScope,
        response: { 200: NewsList },
      },
    },
    async ({ user, query }) => {
      const inScope = isInScope(schools.id, user.id, query);
      const [news, sites] = await Promise.all([readLatestNews(db, inScope), readSiteStatuses(db, inScope)]);
      return { news, sites };
    },
  );
}
