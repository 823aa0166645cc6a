CREATE TYPE "public"."access_mode" AS ENUM('walk', 'bus');--> statement-breakpoint
CREATE TYPE "public"."contact_category" AS ENUM('opinion', 'request', 'bug');--> statement-breakpoint
CREATE TYPE "public"."source_kind" AS ENUM('events', 'news');--> statement-breakpoint
CREATE TYPE "public"."capacity_status" AS ENUM('unknown', 'available', 'full', 'cancelled_event');--> statement-breakpoint
CREATE TYPE "public"."event_type" AS ENUM('info_session', 'festival', 'open_campus', 'trial_exam', 'other');--> statement-breakpoint
CREATE TYPE "public"."map_layer_kind" AS ENUM('land', 'tracks');--> statement-breakpoint
CREATE TYPE "public"."language" AS ENUM('ja', 'en');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('parent', 'teacher');--> statement-breakpoint
CREATE TYPE "public"."question_status" AS ENUM('open', 'answered', 'withdrawn');--> statement-breakpoint
CREATE TYPE "public"."exam_slot" AS ENUM('am', 'pm');--> statement-breakpoint
CREATE TYPE "public"."exam_subject" AS ENUM('two', 'four', 'aptitude', 'other');--> statement-breakpoint
CREATE TYPE "public"."gender" AS ENUM('boys', 'girls', 'coed');--> statement-breakpoint
CREATE TYPE "public"."position_accuracy" AS ENUM('exact', 'approximate');--> statement-breakpoint
CREATE TYPE "public"."school_type" AS ENUM('private', 'national', 'public');--> statement-breakpoint
CREATE TYPE "public"."score_scale" AS ENUM('yotsuya', 'nichinoken', 'shutoken', 'sapix');--> statement-breakpoint
CREATE TYPE "public"."sex" AS ENUM('boys', 'girls');--> statement-breakpoint
CREATE TYPE "public"."prefecture" AS ENUM('tokyo', 'kanagawa', 'chiba', 'saitama', 'ibaraki', 'tochigi');--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"link_hash" text PRIMARY KEY NOT NULL,
	"short_hash" text NOT NULL,
	"email" text NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "access_routes" (
	"school_id" text NOT NULL,
	"station_id" text NOT NULL,
	"mode" "access_mode" NOT NULL,
	"minutes" integer NOT NULL,
	CONSTRAINT "access_routes_school_id_station_id_mode_pk" PRIMARY KEY("school_id","station_id","mode"),
	CONSTRAINT "access_routes_minutes" CHECK ("access_routes"."minutes" between 0 and 120)
);
--> statement-breakpoint
CREATE TABLE "timetable_feeds" (
	"name" text PRIMARY KEY NOT NULL,
	"content" json NOT NULL,
	"imported_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "contact_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"category" "contact_category" NOT NULL,
	"body" text NOT NULL,
	"reply_email" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sources" (
	"school_id" text NOT NULL,
	"url" text NOT NULL,
	"kind" "source_kind" NOT NULL,
	"selector" text,
	CONSTRAINT "sources_school_id_kind_url_pk" PRIMARY KEY("school_id","kind","url"),
	CONSTRAINT "sources_url" CHECK ("sources"."url" ~* '^https?://[^[:space:]]+$')
);
--> statement-breakpoint
CREATE TABLE "event_prefs" (
	"user_id" uuid NOT NULL,
	"event_id" text NOT NULL,
	"saved" boolean DEFAULT false NOT NULL,
	"booked" boolean DEFAULT false NOT NULL,
	"notify" boolean DEFAULT true NOT NULL,
	"notify_seats" boolean DEFAULT true NOT NULL,
	"notify_booking" boolean DEFAULT true NOT NULL,
	"notify_changes" boolean DEFAULT true NOT NULL,
	CONSTRAINT "event_prefs_user_id_event_id_pk" PRIMARY KEY("user_id","event_id")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" text PRIMARY KEY DEFAULT gen_random_uuid()::text NOT NULL,
	"school_id" text NOT NULL,
	"title" text NOT NULL,
	"type" "event_type" DEFAULT 'other' NOT NULL,
	"starts_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone,
	"venue" text,
	"audience" text,
	"booking_opens_at" timestamp with time zone,
	"booking_opens_text" text,
	"booking_closes_at" timestamp with time zone,
	"booking_url" text,
	"capacity_status" "capacity_status" DEFAULT 'unknown' NOT NULL,
	"source_url" text,
	"source_hash" text DEFAULT '' NOT NULL,
	"checked_at" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "events_title" CHECK (btrim("events"."title") <> ''),
	CONSTRAINT "events_booking_url" CHECK ("events"."booking_url" ~* '^https?://[^[:space:]]+$'),
	CONSTRAINT "events_source_url" CHECK ("events"."source_url" ~* '^https?://[^[:space:]]+$')
);
--> statement-breakpoint
CREATE TABLE "favorites" (
	"user_id" uuid NOT NULL,
	"school_id" text NOT NULL,
	"position" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "favorites_user_id_school_id_pk" PRIMARY KEY("user_id","school_id")
);
--> statement-breakpoint
CREATE TABLE "memos" (
	"user_id" uuid NOT NULL,
	"school_id" text NOT NULL,
	"text" text NOT NULL,
	"edited_at" timestamp (3) with time zone NOT NULL,
	"device_id" text,
	"displaced_text" text,
	CONSTRAINT "memos_user_id_school_id_pk" PRIMARY KEY("user_id","school_id")
);
--> statement-breakpoint
CREATE TABLE "graduating_classes" (
	"school_id" text NOT NULL,
	"year" integer NOT NULL,
	"graduates" integer NOT NULL,
	CONSTRAINT "graduating_classes_school_id_year_pk" PRIMARY KEY("school_id","year"),
	CONSTRAINT "graduating_classes_graduates" CHECK ("graduating_classes"."graduates" between 0 and 10000)
);
--> statement-breakpoint
CREATE TABLE "placement_histories" (
	"school_id" text NOT NULL,
	"year" integer NOT NULL,
	"category" text,
	"university" text,
	"count" integer NOT NULL,
	CONSTRAINT "placement_histories_identity" UNIQUE NULLS NOT DISTINCT("school_id","year","category","university"),
	CONSTRAINT "placement_histories_named" CHECK (coalesce("placement_histories"."category", "placement_histories"."university") is not null),
	CONSTRAINT "placement_histories_year" CHECK ("placement_histories"."year" between 1950 and 2100),
	CONSTRAINT "placement_histories_count" CHECK ("placement_histories"."count" between 0 and 100000)
);
--> statement-breakpoint
CREATE TABLE "score_histories" (
	"school_id" text NOT NULL,
	"year" integer NOT NULL,
	"scale" "score_scale" NOT NULL,
	"sex" "sex",
	"score" double precision NOT NULL,
	CONSTRAINT "score_histories_identity" UNIQUE NULLS NOT DISTINCT("school_id","year","scale","sex"),
	CONSTRAINT "score_histories_year" CHECK ("score_histories"."year" between 1950 and 2100),
	CONSTRAINT "score_histories_score" CHECK ("score_histories"."score" between 1 and 100)
);
--> statement-breakpoint
CREATE TABLE "imported_values" (
	"cell" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "interviews" (
	"id" text PRIMARY KEY DEFAULT gen_random_uuid()::text NOT NULL,
	"school_id" text NOT NULL,
	"title" text NOT NULL,
	"grad_year" integer NOT NULL,
	"body" text NOT NULL,
	"published_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "interviews_identity" UNIQUE("school_id","title","grad_year"),
	CONSTRAINT "interviews_grad_year" CHECK ("interviews"."grad_year" between 1950 and 2100),
	CONSTRAINT "interviews_body" CHECK (btrim("interviews"."body") <> '')
);
--> statement-breakpoint
CREATE TABLE "map_layers" (
	"kind" "map_layer_kind" PRIMARY KEY NOT NULL,
	"features" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "news_items" (
	"id" text PRIMARY KEY DEFAULT gen_random_uuid()::text NOT NULL,
	"school_id" text NOT NULL,
	"title" text NOT NULL,
	"url" text NOT NULL,
	"published_at" timestamp with time zone,
	"fetched_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"is_backlog" boolean DEFAULT false NOT NULL,
	CONSTRAINT "news_items_title" CHECK (btrim("news_items"."title") <> ''),
	CONSTRAINT "news_items_url" CHECK ("news_items"."url" ~* '^https?://[^[:space:]]+$')
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"role" "role" DEFAULT 'parent' NOT NULL,
	"language" "language" DEFAULT 'ja' NOT NULL,
	"home_station_id" text,
	"score_scale" "score_scale" DEFAULT 'yotsuya' NOT NULL,
	"school_start_time" time DEFAULT '08:15' NOT NULL,
	"child_sex" "sex",
	"notify_seats" boolean DEFAULT true NOT NULL,
	"notify_booking" boolean DEFAULT true NOT NULL,
	"notify_new_events" boolean DEFAULT true NOT NULL,
	"notify_changes" boolean DEFAULT true NOT NULL,
	"notify_answers" boolean DEFAULT true NOT NULL,
	"digest_enabled" boolean DEFAULT true NOT NULL,
	"email_fallback" boolean DEFAULT true NOT NULL,
	"push_token" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "profiles_email_unique" UNIQUE("email"),
	CONSTRAINT "profiles_email" CHECK ("profiles"."email" = lower("profiles"."email") and "profiles"."email" like '%_@_%')
);
--> statement-breakpoint
CREATE TABLE "questions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"teacher_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"status" "question_status" DEFAULT 'open' NOT NULL,
	"answer" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"answered_at" timestamp (3) with time zone,
	CONSTRAINT "questions_answer" CHECK (("questions"."status" = 'answered') = ("questions"."answer" is not null))
);
--> statement-breakpoint
CREATE TABLE "teachers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"alias" text NOT NULL,
	"subjects" text[] NOT NULL,
	"capacity" integer NOT NULL,
	"open_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "teachers_user" UNIQUE("user_id"),
	CONSTRAINT "teachers_alias" CHECK (btrim("teachers"."alias") <> ''),
	CONSTRAINT "teachers_capacity" CHECK ("teachers"."capacity" between 0 and 999),
	CONSTRAINT "teachers_open_count" CHECK ("teachers"."open_count" between 0 and 999)
);
--> statement-breakpoint
CREATE TABLE "exam_sessions" (
	"id" text PRIMARY KEY DEFAULT gen_random_uuid()::text NOT NULL,
	"school_id" text NOT NULL,
	"date" date NOT NULL,
	"label" text NOT NULL,
	"slot" "exam_slot",
	"sex" "sex",
	"returnee" boolean DEFAULT false NOT NULL,
	"subjects" "exam_subject"[] NOT NULL,
	"yotsuya" double precision,
	"nichinoken" double precision,
	"shutoken" double precision,
	"sapix" double precision,
	CONSTRAINT "exam_sessions_identity" UNIQUE NULLS NOT DISTINCT("school_id","date","label","slot","sex"),
	CONSTRAINT "exam_sessions_yotsuya" CHECK ("exam_sessions"."yotsuya" between 1 and 100),
	CONSTRAINT "exam_sessions_nichinoken" CHECK ("exam_sessions"."nichinoken" between 1 and 100),
	CONSTRAINT "exam_sessions_shutoken" CHECK ("exam_sessions"."shutoken" between 1 and 100),
	CONSTRAINT "exam_sessions_sapix" CHECK ("exam_sessions"."sapix" between 1 and 100)
);
--> statement-breakpoint
CREATE TABLE "schools" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"kana" text,
	"short_name" text,
	"prefecture" "prefecture" NOT NULL,
	"type" "school_type" NOT NULL,
	"gender" "gender",
	"address" text,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"position" "position_accuracy" DEFAULT 'exact' NOT NULL,
	"official_url" text,
	"class_start" time,
	"has_returnee_exam" boolean,
	"top_uni_pass_rate" double precision,
	"note" text,
	"fictional" boolean DEFAULT false NOT NULL,
	CONSTRAINT "schools_name" CHECK (btrim("schools"."name") <> ''),
	CONSTRAINT "schools_in_japan" CHECK ("schools"."lat" between 20 and 46 and "schools"."lng" between 122 and 154),
	CONSTRAINT "schools_official_url" CHECK ("schools"."official_url" ~* '^https?://[^[:space:]]+$'),
	CONSTRAINT "schools_class_start" CHECK ("schools"."class_start" between '06:00' and '12:00'),
	CONSTRAINT "schools_top_uni_pass_rate" CHECK ("schools"."top_uni_pass_rate" between 0 and 100)
);
--> statement-breakpoint
CREATE TABLE "line_stops" (
	"line_id" text NOT NULL,
	"position" integer NOT NULL,
	"station_id" text NOT NULL,
	CONSTRAINT "line_stops_line_id_position_pk" PRIMARY KEY("line_id","position")
);
--> statement-breakpoint
CREATE TABLE "lines" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"color" text,
	CONSTRAINT "lines_color" CHECK ("lines"."color" ~ '^#[0-9A-Fa-f]{6}$')
);
--> statement-breakpoint
CREATE TABLE "stations" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"kana" text NOT NULL,
	"romaji" text,
	"prefecture" "prefecture" NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	CONSTRAINT "stations_name" CHECK (btrim("stations"."name") <> ''),
	CONSTRAINT "stations_in_japan" CHECK ("stations"."lat" between 20 and 46 and "stations"."lng" between 122 and 154)
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_routes" ADD CONSTRAINT "access_routes_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "access_routes" ADD CONSTRAINT "access_routes_station_id_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."stations"("id") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "contact_messages" ADD CONSTRAINT "contact_messages_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sources" ADD CONSTRAINT "sources_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "event_prefs" ADD CONSTRAINT "event_prefs_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_prefs" ADD CONSTRAINT "event_prefs_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "favorites" ADD CONSTRAINT "favorites_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorites" ADD CONSTRAINT "favorites_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "memos" ADD CONSTRAINT "memos_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memos" ADD CONSTRAINT "memos_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "graduating_classes" ADD CONSTRAINT "graduating_classes_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "placement_histories" ADD CONSTRAINT "placement_histories_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "score_histories" ADD CONSTRAINT "score_histories_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "interviews" ADD CONSTRAINT "interviews_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "news_items" ADD CONSTRAINT "news_items_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_home_station_id_stations_id_fk" FOREIGN KEY ("home_station_id") REFERENCES "public"."stations"("id") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_teacher_id_teachers_id_fk" FOREIGN KEY ("teacher_id") REFERENCES "public"."teachers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teachers" ADD CONSTRAINT "teachers_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exam_sessions" ADD CONSTRAINT "exam_sessions_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "line_stops" ADD CONSTRAINT "line_stops_line_id_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."lines"("id") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "line_stops" ADD CONSTRAINT "line_stops_station_id_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."stations"("id") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_email" ON "sign_in_codes" USING btree ("email");--> statement-breakpoint
CREATE INDEX "contact_messages_user" ON "contact_messages" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "event_prefs_event" ON "event_prefs" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "events_school" ON "events" USING btree ("school_id","starts_at");--> statement-breakpoint
CREATE INDEX "favorites_school" ON "favorites" USING btree ("school_id");--> statement-breakpoint
CREATE INDEX "news_items_school" ON "news_items" USING btree ("school_id","fetched_at");--> statement-breakpoint
CREATE INDEX "questions_user" ON "questions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "questions_teacher" ON "questions" USING btree ("teacher_id","status");--> statement-breakpoint
CREATE INDEX "line_stops_station" ON "line_stops" USING btree ("station_id");