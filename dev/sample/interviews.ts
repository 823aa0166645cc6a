import { DAY_MS } from '@kayoeru/contract/time';
import type { interviews } from '@kayoeru/server/domains/interview/model';
import { chanceFor } from './chance';
import { INTERVIEW_TEXTS } from './interview-texts';
import { inTurn } from './rhythm';
import { SAMPLE_SCHOOLS } from './schools';

/** An interview for every school that has graduates. */
export function sampleInterviews(lastYear: number, now: Date): (typeof interviews.$inferInsert)[] {
  return SAMPLE_SCHOOLS.filter(({ story }) => story !== 'new').map((school, index) => {
    const chance = chanceFor(school.id, 'interview');
    const { title, paragraphs } = inTurn(INTERVIEW_TEXTS, index);
    return {
      schoolId: school.id,
      title,
      body: paragraphs.join('\n').replaceAll('{school}', school.shortName),
      gradYear: lastYear - chance.integer(0, 3),
      publishedAt: new Date(now.getTime() - chance.integer(2, 120) * DAY_MS),
    };
  });
}
