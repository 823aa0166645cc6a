import { scoreHistories } from '../../history/model';
import { merge } from '../merge';
import { column, defineTable } from '../table';
import { year } from '../values/dates';
import { deviationScore } from '../values/numbers';
import { scale, sex } from '../values/words';
import { SCALE_HEADINGS, SCHOOL_COLUMNS, SCORE_HEADINGS, SEX_HEADINGS, YEAR_HEADINGS } from './common';

export const scoresTable = defineTable({
  titles: '偏差値 偏差値推移 score_history score_histories',
  columns: {
    ...SCHOOL_COLUMNS,
    year: column(year, YEAR_HEADINGS),
    scale: column(scale, SCALE_HEADINGS),
    score: column(deviationScore, SCORE_HEADINGS),
    sex: column(sex, SEX_HEADINGS),
  },
  needs: [['schoolId'], ['year'], ['scale']],
  across: { by: { year: year.read, scale: scale.read, sex: sex.read }, figures: ['score'], needs: [] },
  async plan(entries, plan) {
    const scores = entries.map((entry) => ({ sex: null, ...entry }));
    await merge(plan, scoreHistories, scores, { key: ['schoolId', 'year', 'scale', 'sex'], figure: 'score' });
  },
});
