-- Servers hold these tables in memory. Any write, from the console too, tells them to read again.
CREATE FUNCTION announce_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('table_changed', TG_TABLE_NAME);
  RETURN NULL;
END $$;
--> statement-breakpoint
DO $$
DECLARE
  watched text;
BEGIN
  FOREACH watched IN ARRAY ARRAY[
    'stations', 'lines', 'line_stops', 'timetable_feeds', 'map_layers', 'schools', 'access_routes',
    'exam_sessions', 'score_histories', 'placement_histories', 'graduating_classes'
  ] LOOP
    EXECUTE format(
      'CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON %I '
      'FOR EACH STATEMENT EXECUTE FUNCTION announce_change()', watched);
  END LOOP;
END $$;
