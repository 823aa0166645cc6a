import { subscribe } from 'node:diagnostics_channel';
import { addEvent, addSchool, addStation } from '@kayoeru/dev/testing/rows';
import { startTestServer } from '@kayoeru/dev/testing/server';
import { AN_ANSWER, addTeacher, questionFor } from '@kayoeru/dev/testing/teachers';
import { afterAll, describe, expect, test } from 'vitest';
import { interviews } from '../interview/model';

// Fastify's own table, so that a new route is walked as soon as it exists.
const routes: { method: string; url: string }[] = [];
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    const methods = [method].flat().filter((each) => each !== 'HEAD' && url.startsWith('/api/'));
    routes.push(...methods.map((each) => ({ method: each, url: url.slice('/api'.length) })));
  }),
);

const server = await startTestServer();
afterAll(() => server.close());

const query = async (statement) => (await server.context.database.query(statement)).rows;
const SECRET = 'わが家だけの秘密のことばです';
const home = { homeStationId: (await addStation(server.db)).id };
const { id: schoolId } = await addSchool(server.db);
const { id: eventId } = await addEvent(server.db, { schoolId, startsAt: '2099-05-01', capacityStatus: 'full' });
await server.db.insert(interviews).values({ id: 'article', schoolId, title: '六年間', gradYear: 2024, body: '本文' });

/** A parent who has used every feature, down to being e-mailed an alert. */
async function addOwner() {
  const owner = await server.signIn({ ...home, pushToken: SECRET });
  const teacher = await addTeacher(server);
  const ask = async () => (await owner.post('/questions', { ...questionFor(teacher), title: SECRET })).body.id;
  await teacher.post(`/teacher/questions/${await ask()}/answer`, AN_ANSWER);
  const questionId = (await owner.post('/questions', { ...questionFor(teacher), body: SECRET })).body.id;
  await owner.put(`/favorites/${schoolId}/memo`, { memo: SECRET, editedAt: new Date().toISOString() });
  await owner.put(`/event-prefs/${eventId}`, { saved: true });
  await owner.post('/contact', { category: 'bug', body: SECRET, replyEmail: owner.email });
  await server.stranger.post('/auth/email-link', { email: owner.email });
  const calendarUrl = (await owner.post('/calendar-subscription')).body.url;

  await query(`update events set capacity_status = 'available'`);
  await server.runJobs();
  server.clock.set(new Date(Date.now() + 60_000));
  await server.runJobs();
  const notificationIds = (await owner.get('/notifications')).body.notifications.map(({ id }) => id);
  return { ...owner, teacher, questionId, notificationIds, traces: [owner.id, owner.email, SECRET, calendarUrl] };
}
const owner = await addOwner();

/** Every row, in any schema, that holds a trace of the owner. */
async function rowsOfOwner() {
  const tables = await query(`select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const everything = tables.map(({ name }) => `select '${name}' as name, t::text as text from ${name} t`);
  const rows = await query(`${everything.join(' union all ')} order by 1, 2`);
  return rows.filter(({ text }) => owner.traces.some((trace) => text.includes(trace)));
}

const PUBLIC_ROUTES = [
  '/health',
  '/openapi.json',
  '/auth/methods',
  '/auth/email-link',
  '/auth/email-link/verify',
  '/auth/google',
  '/calendars/:token/kayoeru.ics',
  '/unsubscribe/:token',
];

/** The owner's id for a path's parameter, by the segment before it. */
const OWNED = {
  schools: schoolId,
  favorites: schoolId,
  events: eventId,
  'event-prefs': eventId,
  interviews: 'article',
  questions: owner.questionId,
  calendars: 'guessed',
  unsubscribe: 'guessed',
};

/** Each route takes the fields that it knows, and the rest name the owner in case one listens. */
const ANY_BODY = {
  ...questionFor(await addTeacher(server)),
  ...AN_ANSWER,
  id: owner.id,
  userId: owner.id,
  ids: owner.notificationIds,
  schoolIds: [schoolId],
  eventIds: [eventId],
  memo: '上書き',
  editedAt: '2099-01-01T00:00:00+09:00',
  saved: false,
  notify: false,
  reminders: [],
  scoreScale: 'sapix',
  capacity: 0,
  category: 'opinion',
  replyEmail: 'other@kayoeru.test',
  email: 'other@kayoeru.test',
  code: 'AAAAAAAA',
  idToken: 'a.b.c',
};

async function call({ method, url }, token?) {
  const path = url.replace(/([\w-]+)\/:\w+/g, (_, subject) => {
    expect(OWNED, 'Give the new parameter a value').toHaveProperty([subject]);
    return `${subject}/${OWNED[subject]}`;
  });
  const reply = await server.app.inject({
    method,
    url: `/api${path}?userId=${owner.id}`,
    headers: token ? { authorization: `Bearer ${token}` } : {},
    payload: ['PUT', 'POST'].includes(method) ? ANY_BODY : undefined,
  });
  expect(reply.statusCode).toBeLessThan(500);
  expect(reply.body, 'Add what the route needs to ANY_BODY').not.toContain('invalid_request');
  expect(owner.traces.filter((trace) => reply.body.includes(trace))).toEqual([]);
  return reply.statusCode;
}

describe("nobody else reads or changes what is a parent's", () => {
  test('the walk knows every documented route', async () => {
    const { paths } = (await server.stranger.get('/openapi.json')).body;
    const walked = routes.map(({ url }) => `/api${url.replace(/:(\w+)/g, '{$1}')}`);
    expect(walked).toEqual(expect.arrayContaining(['/api/account', ...Object.keys(paths)]));
  });

  test.each(routes)('by $method $url, as a stranger, another parent or a teacher', async (route) => {
    const before = await rowsOfOwner();
    const stranger = await call(route);
    const parent = await call(route, (await server.signIn(home)).token);
    const teacher = await call(route, (await addTeacher(server, {}, home)).token);

    expect(stranger === 401).toBe(!PUBLIC_ROUTES.includes(route.url) || route.url === '/auth/google');
    expect(parent === 403).toBe(route.url.startsWith('/teacher/'));
    expect(teacher).not.toBe(403);
    expect(await rowsOfOwner()).toEqual(before);
  });

  test('and their own teacher does not learn who asked', async () => {
    const inbox = JSON.stringify((await owner.teacher.get('/teacher/inbox')).body);
    expect(owner.traces.filter((trace) => inbox.includes(trace))).toEqual([SECRET]);
  });
});

test("after deletion no table holds the user's id, address or words, and the token is dead", async () => {
  const used = ['profiles', 'sessions', 'sign_in_codes', 'favorites', 'memos', 'event_prefs', 'questions'];
  used.push('contact_messages', 'notifications', 'announcements', 'alert_mails', 'calendar_subscriptions');
  const holding = (await rowsOfOwner()).map(({ name }) => name.replace('public.', ''));
  expect(holding).toEqual(expect.arrayContaining(used));

  expect((await owner.delete('/account')).status).toBe(200);
  expect(await rowsOfOwner()).toEqual([]);
  expect((await owner.get('/profile')).status).toBe(401);
});
