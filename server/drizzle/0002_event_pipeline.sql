-- A stored moment as the API writes it. Midnight in JST is a day with no time, and 00:00:01 is midnight itself.
CREATE FUNCTION moment_text(moment timestamptz) RETURNS text LANGUAGE sql STABLE
RETURN to_char(
  moment AT TIME ZONE 'Asia/Tokyo',
  CASE (moment AT TIME ZONE 'Asia/Tokyo')::time
    WHEN '00:00:00' THEN 'YYYY-MM-DD'
    WHEN '00:00:01' THEN 'YYYY-MM-DD"T00:00:00+09:00"'
    ELSE 'YYYY-MM-DD"T"HH24:MI:SS"+09:00"'
  END);
--> statement-breakpoint
-- A day with no time lasts until its midnight.
CREATE FUNCTION moment_end(moment timestamptz) RETURNS timestamptz LANGUAGE sql STABLE
RETURN CASE (moment AT TIME ZONE 'Asia/Tokyo')::time WHEN '00:00:00' THEN moment + interval '24 hours' ELSE moment END;
--> statement-breakpoint
-- Another width or spacing of the same words is no change. Only a UTF-8 database knows widths.
CREATE FUNCTION plain_text(written text) RETURNS text LANGUAGE sql STABLE
RETURN regexp_replace(
  coalesce(CASE getdatabaseencoding() WHEN 'UTF8' THEN normalize(written, NFKC) ELSE written END, ''), '\s', '', 'g');
--> statement-breakpoint
-- What the hash covers, the most important first. Capacity is left out, so that an opened seat is not also a change.
CREATE FUNCTION event_details(event events) RETURNS TABLE (field text, value text) LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN QUERY VALUES
    ('startsAt', moment_text(event.starts_at)),
    ('endsAt', moment_text(event.ends_at)),
    ('venue', event.venue),
    ('bookingOpensAt', moment_text(event.booking_opens_at)),
    ('bookingOpensText', event.booking_opens_text),
    ('bookingClosesAt', moment_text(event.booking_closes_at)),
    ('bookingUrl', event.booking_url),
    ('audience', event.audience),
    ('title', event.title),
    ('type', event.type::text);
END $$;
--> statement-breakpoint
-- Leaves word for the servers and wakes them. What one transaction does to one subject is one announcement.
CREATE FUNCTION announce_event(happening notification_kind, event events, changed jsonb DEFAULT '[]')
RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  is_added boolean := happening = 'event_added';
  subject text := CASE WHEN is_added THEN event.school_id ELSE event.id END;
BEGIN
  IF NOT EXISTS (SELECT FROM favorites WHERE school_id = event.school_id) THEN RETURN; END IF;

  -- A restored database counts transactions afresh, so the key holds the time too.
  INSERT INTO announcements AS earlier (key, kind, school_id, event_id, added_event_ids, changes)
  VALUES (
    concat_ws(':', happening, subject, pg_current_xact_id(), extract(epoch FROM now())),
    happening,
    event.school_id,
    CASE WHEN NOT is_added THEN event.id END,
    CASE WHEN is_added THEN ARRAY[event.id] ELSE '{}' END,
    changed)
  ON CONFLICT (key) DO UPDATE SET
    added_event_ids = earlier.added_event_ids || excluded.added_event_ids,
    changes = earlier.changes || excluded.changes;
  PERFORM pg_notify('announced', '');
END $$;
--> statement-breakpoint
CREATE FUNCTION record_event_update(was events, event events) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  changed jsonb;
BEGIN
  WITH recorded AS (
    INSERT INTO event_changes (event_id, field, old_value, new_value)
    SELECT event.id, field, old_value, new_value
    FROM (
      SELECT 'capacityStatus', was.capacity_status::text, event.capacity_status::text
      UNION ALL
      SELECT field, old_value, new_value
      FROM ROWS FROM (event_details(was), event_details(event)) AS pair (field, old_value, same_field, new_value)
    ) AS compared (field, old_value, new_value)
    WHERE plain_text(old_value) <> plain_text(new_value)
    RETURNING *
  )
  SELECT jsonb_agg(jsonb_build_object('field', field, 'oldValue', old_value, 'newValue', new_value) ORDER BY id)
  INTO changed
  FROM recorded
  WHERE field <> 'capacityStatus' OR 'cancelled_event' IN (old_value, new_value);

  IF was.capacity_status = 'full' AND event.capacity_status = 'available' THEN
    PERFORM announce_event('seat_opened', event);
  END IF;
  IF changed IS NOT NULL THEN
    PERFORM announce_event('event_changed', event, changed);
  END IF;
END $$;
--> statement-breakpoint
-- Owns the hash, the history and the wake-up, whoever writes. It stamps a row before the write and records it
-- after, since only then is it known whether an INSERT ... ON CONFLICT added the row or changed it.
CREATE FUNCTION track_event() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_WHEN = 'BEFORE' THEN
    NEW.source_hash := (
      SELECT encode(sha256(convert_to(string_agg(plain_text(value), E'\n'), 'UTF8')), 'hex') FROM event_details(NEW));
    IF TG_OP = 'UPDATE' AND (NEW.source_hash, NEW.capacity_status) <> (OLD.source_hash, OLD.capacity_status) THEN
      NEW.updated_at := now();
    END IF;
  ELSIF TG_OP = 'INSERT' THEN
    PERFORM announce_event('event_added', NEW);
  ELSIF (NEW.source_hash, NEW.capacity_status) <> (OLD.source_hash, OLD.capacity_status) THEN
    PERFORM record_event_update(OLD, NEW);
  END IF;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER stamp_event BEFORE INSERT OR UPDATE ON events FOR EACH ROW EXECUTE FUNCTION track_event();
--> statement-breakpoint
CREATE TRIGGER record_event AFTER INSERT OR UPDATE ON events FOR EACH ROW EXECUTE FUNCTION track_event();
