-- An open question takes one of its teacher's places, whoever writes it: the server, the console or a cascade.
CREATE FUNCTION count_open_questions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'TRUNCATE' THEN
    UPDATE teachers SET open_count = 0;
  END IF;
  IF OLD.status = 'open' THEN
    UPDATE teachers SET open_count = greatest(open_count - 1, 0) WHERE id = OLD.teacher_id;
  END IF;
  IF NEW.status = 'open' THEN
    UPDATE teachers SET open_count = open_count + 1 WHERE id = NEW.teacher_id;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER count_open_questions AFTER INSERT OR DELETE OR UPDATE OF status, teacher_id ON questions
FOR EACH ROW EXECUTE FUNCTION count_open_questions();
--> statement-breakpoint
CREATE TRIGGER clear_open_questions AFTER TRUNCATE ON questions
FOR EACH STATEMENT EXECUTE FUNCTION count_open_questions();
--> statement-breakpoint
-- A row in teachers is what makes an account a teacher's. With the account gone, nobody is left to answer.
CREATE FUNCTION follow_teacher_account() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE profiles SET role = 'parent' WHERE id = OLD.user_id;
  UPDATE profiles SET role = 'teacher' WHERE id = NEW.user_id;
  IF NEW.user_id IS NULL THEN
    UPDATE questions SET status = 'withdrawn' WHERE teacher_id = NEW.id AND status = 'open';
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER follow_teacher_account AFTER INSERT OR DELETE OR UPDATE OF user_id ON teachers
FOR EACH ROW EXECUTE FUNCTION follow_teacher_account();
