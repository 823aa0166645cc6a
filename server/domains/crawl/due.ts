import { DIGEST_TIME } from '@kayoeru/contract/news';
import { MINUTE_MS, atTime, dayOf } from '@kayoeru/contract/time';
import { type SQL, sql } from 'drizzle-orm';
import { type Db, selectRows } from '../../core/database';
import type { Lead } from './model';

const BEFORE_DIGEST_MS = 20 * MINUTE_MS;

/** Pages with a full event, still open for booking, whose seats some user wants to hear about. */
function watchedPages(now: SQL): SQL {
  return sql`
    select sighting.school_id, sighting.page_url
    from events event
    join event_sightings sighting on sighting.event_id = event.id and sighting.is_listed
    where event.capacity_status = 'full'
      and (sighting.page_kind in ('events', 'booking') or sighting.said ->> 'capacityStatus' = 'full')
      and least(moment_end(event.starts_at), moment_end(event.booking_closes_at)) > ${now}
      and exists (
        select from favorites favorite
        left join event_prefs pref on pref.user_id = favorite.user_id and pref.event_id = event.id
        where favorite.school_id = event.school_id and coalesce(pref.notify and pref.notify_seats and not pref.booked, true))`;
}

function duePages(at: Date): SQL {
  const now = sql`${at.toISOString()}::timestamptz`;
  const lastCall = new Date(atTime(dayOf(at), DIGEST_TIME).getTime() - BEFORE_DIGEST_MS);
  return sql`
    select school_id, url, kind, urgency
    from site_pages page,
      lateral (select case
        when (school_id, url) in (${watchedPages(now)}) then 2
        when (kind in ('events', 'news') or event_count + news_count > 0)
          and exists (select from favorites where school_id = page.school_id) then 1
        else 0 end as urgency) as rated
    where coalesce(retry_at <= ${now}, true) and case
      when failures_in_a_row > 0 then tried_at <= ${now} - least(
        interval '2 minutes' * 2 ^ (least(failures_in_a_row, 20) - 1),
        case urgency when 0 then interval '24 hours' else interval '4 hours' end)
      when urgency = 2 then tried_at <= ${now} - interval '2 minutes'
      when urgency = 1 then tried_at <= ${now} - interval '1 hour'
        or (${at >= lastCall} and tried_at < ${lastCall.toISOString()}::timestamptz)
      else tried_at <= ${now} - interval '24 hours' and (kind <> 'post' or event_count > 0) end`;
}

export function findDuePages(db: Db, schoolId: string, now: Date): Promise<Lead[]> {
  return selectRows(db, sql`select url, kind from (${duePages(now)}) as due where school_id = ${schoolId}`);
}

/** Schools that have a page to be read, or whose address or sources have changed, and that nobody is reading. */
export function findDueSchools(db: Db, now: Date): Promise<{ schoolId: string; urgency: number }[]> {
  return selectRows(
    db,
    sql`
      with wanted as (
        select school_id, url, kind::text, selector from sources
        union all
        select id, official_url, 'home', null from schools
        where official_url is not null and (select count(distinct kind) from sources where school_id = id) < 2),
      known as (select school_id, url, kind::text, selector from site_pages where is_root),
      due as (
        select school_id, urgency from (${duePages(now)}) as page
        union all
        select school_id, 0 from ((table wanted except table known) union (table known except table wanted)) as root)
      select school_id as "schoolId", max(urgency) as urgency
      from due
      where school_id not in (select school_id from site_leases where ends_at > now())
      group by school_id`,
  );
}
