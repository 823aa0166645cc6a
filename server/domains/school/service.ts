import { MOST_TRANSFERS } from '@kayoeru/contract/commute';
import { SCORE_SCALES, type ScoreScale } from '@kayoeru/contract/exam';
import type { SchoolDetail, SchoolSummary } from '@kayoeru/contract/school';
import type { SchoolQuery } from '@kayoeru/contract/search';
import type { Context } from '../../core/context';
import { liveView } from '../../core/live-view';
import type { CommuteService, CommutesFrom } from '../commute/service';
import { graduatingClasses, placementHistories, scoreHistories } from '../history/model';
import type { User } from '../profile/model';
import { type Findings, searchSchools } from '../search/search';
import { type Catalogue, buildCatalogue } from './catalogue';
import { examSessions, schools } from './model';
import type { Prospect } from './prospect';
import { readSchools } from './repository';

export interface SchoolService {
  search(user: User, query: SchoolQuery): Promise<Findings>;
  detail(user: User, schoolId: string, maxTransfers?: number): Promise<SchoolDetail | undefined>;
  /** Looks schools up as this user sees them outside search. */
  summariesFor(user: User): Promise<(schoolId: string) => SchoolSummary | undefined>;
}

type Commutes = Pick<CommutesFrom, 'summaryTo' | 'routeTo'>;

const TABLES = [schools, examSessions, scoreHistories, placementHistories, graduatingClasses];
const FROM_NOWHERE: Commutes = { summaryTo: () => null, routeTo: () => null };

export async function openSchoolService(context: Context, commuteService: CommuteService): Promise<SchoolService> {
  const currentCatalogue = await liveView(context, TABLES, async () => buildCatalogue(await readSchools(context.db)));

  function viewOf({ homeStationId: stationId, schoolStartTime: usualStart }: User): Promise<[Catalogue, Commutes]> {
    return Promise.all([currentCatalogue(), stationId ? commuteService.from({ stationId, usualStart }) : FROM_NOWHERE]);
  }

  return {
    async search(user, query) {
      const [catalogue, commutes] = await viewOf(user);
      return searchSchools(catalogue, { scale: query.scale ?? user.scoreScale, sex: user.childSex, commutes }, query);
    },

    async detail(user, schoolId, maxTransfers = MOST_TRANSFERS) {
      const [catalogue, commutes] = await viewOf(user);
      const prospect = lookUp(catalogue, user, schoolId);
      if (!prospect) return undefined;
      const stations = await commuteService.stationsOf(schoolId);
      const commute = commutes.routeTo(schoolId, maxTransfers);
      return {
        ...prospect.school,
        ...prospect.highest,
        ratings: ratingsOf(catalogue, user, schoolId),
        stationIds: [...new Set(stations.map(({ stationId }) => stationId))],
        stations,
        commute,
        fewerTransfersCommute: commute?.transfers ? commutes.routeTo(schoolId, commute.transfers - 1) : null,
      };
    },

    async summariesFor(user) {
      const [catalogue, commutes] = await viewOf(user);
      return (schoolId) => {
        const prospect = lookUp(catalogue, user, schoolId);
        return prospect && { ...prospect.highest, commute: commutes.summaryTo(schoolId, MOST_TRANSFERS) };
      };
    },
  };
}

function lookUp(
  catalogue: Catalogue,
  user: User,
  id: string,
  scale: ScoreScale = user.scoreScale,
): Prospect | undefined {
  return catalogue.prospectsFor({ scale, sex: user.childSex, returnee: false }).get(id);
}

function ratingsOf(catalogue: Catalogue, user: User, id: string): SchoolDetail['ratings'] {
  return Object.fromEntries(
    SCORE_SCALES.flatMap((scale) => {
      const { score, scoreSource: source } = lookUp(catalogue, user, id, scale)?.highest ?? {};
      return source ? [[scale, { score, source }]] : [];
    }),
  );
}
