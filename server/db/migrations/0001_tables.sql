CREATE TYPE "public"."deletion_status" AS ENUM('open', 'done');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('substitute', 'dispatcher');--> statement-breakpoint
CREATE TYPE "public"."roster_status" AS ENUM('active', 'inactive');--> statement-breakpoint
CREATE TYPE "public"."punch_source" AS ENUM('device', 'dispatcher_edit');--> statement-breakpoint
CREATE TYPE "public"."punch_type" AS ENUM('in', 'out');--> statement-breakpoint
CREATE TYPE "public"."timesheet_status" AS ENUM('pending', 'approved');--> statement-breakpoint
CREATE TYPE "public"."job_action" AS ENUM('posted', 'accepted', 'assigned', 'changed', 'released', 'reopened', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."job_status" AS ENUM('open', 'filled', 'completed', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."channel" AS ENUM('push', 'sms', 'email');--> statement-breakpoint
CREATE TYPE "public"."message_kind" AS ENUM('job_alert', 'cancelled', 'released', 'assigned', 'retimed');--> statement-breakpoint
CREATE TYPE "public"."message_status" AS ENUM('pending', 'claimed', 'sent', 'failed');--> statement-breakpoint
CREATE TABLE "guess_counts" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "password_resets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"person_id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"tries_left" smallint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"session_hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "registrations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"person_id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"tries_left" smallint NOT NULL,
	"email" text NOT NULL,
	"last_name" text NOT NULL,
	"phone_e164" text NOT NULL,
	"password_hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"person_id" uuid NOT NULL,
	"last_used_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deletion_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"person_id" uuid NOT NULL,
	"requested_at" timestamp(3) with time zone NOT NULL,
	"status" "deletion_status" DEFAULT 'open' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "employees" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"employee_id" text NOT NULL,
	"first_name" text,
	"last_name" text NOT NULL,
	"roster_email" text,
	"account_email" text,
	"email" text GENERATED ALWAYS AS (coalesce(account_email, roster_email)) STORED,
	"phone_e164" text,
	"password_hash" text,
	"registered" boolean GENERATED ALWAYS AS (password_hash is not null) STORED NOT NULL,
	"role" "role" DEFAULT 'substitute' NOT NULL,
	"roster_status" "roster_status" DEFAULT 'active' NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"search_text" text GENERATED ALWAYS AS (lower(regexp_replace(normalize(coalesce(first_name, '') || ' ' || last_name || ' ' || employee_id, NFD), '[\u0300-\u036f\u0027\u2019]', '', 'g'))) STORED NOT NULL,
	CONSTRAINT "employees_account_is_whole" CHECK (("employees"."account_email" is null) = ("employees"."password_hash" is null)),
	CONSTRAINT "employees_email_is_lower_case" CHECK ("employees"."email" = lower("employees"."email")),
	CONSTRAINT "employees_phone_is_e164" CHECK ("employees"."phone_e164" ~ '^[+][1-9][0-9]{1,14}$'),
	CONSTRAINT "employees_active_dispatcher_has_email" CHECK ("employees"."role" = 'substitute' or "employees"."roster_status" = 'inactive' or "employees"."roster_email" is not null)
);
--> statement-breakpoint
CREATE TABLE "pay_lines" (
	"period_id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"employee_id" text NOT NULL,
	"first_name" text,
	"last_name" text NOT NULL,
	"school_name" text NOT NULL,
	"date" date NOT NULL,
	"minutes" integer NOT NULL,
	"adjustment" boolean NOT NULL,
	CONSTRAINT "pay_lines_period_id_date_job_id_pk" PRIMARY KEY("period_id","date","job_id")
);
--> statement-breakpoint
CREATE TABLE "pay_periods" (
	"id" uuid PRIMARY KEY NOT NULL,
	"number" integer NOT NULL,
	"end_date" date NOT NULL,
	"closed_at" timestamp(3) with time zone NOT NULL,
	"closed_by" uuid NOT NULL,
	"timesheets" integer NOT NULL,
	"adjustments" integer NOT NULL,
	"people" integer NOT NULL,
	"minutes" bigint NOT NULL,
	CONSTRAINT "pay_periods_number_unique" UNIQUE("number")
);
--> statement-breakpoint
CREATE TABLE "punches" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "punches_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"job_id" uuid NOT NULL,
	"person_id" uuid NOT NULL,
	"type" "punch_type" NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"source" "punch_source" NOT NULL,
	"edit_reason" text,
	"edited_by" uuid,
	"counted" boolean DEFAULT true NOT NULL,
	"arrived_after_edit" boolean DEFAULT false NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "punches_position" CHECK (("punches"."lat" is null) = ("punches"."lng" is null) and abs("punches"."lat") <= 90 and abs("punches"."lng") <= 180),
	CONSTRAINT "punches_edit_has_reason" CHECK (("punches"."source" = 'dispatcher_edit') = ("punches"."edit_reason" is not null))
);
--> statement-breakpoint
CREATE TABLE "timesheets" (
	"job_id" uuid PRIMARY KEY NOT NULL,
	"date" date NOT NULL,
	"status" timesheet_status DEFAULT 'pending' NOT NULL,
	"approved_by" uuid,
	"edited_at" timestamp(3) with time zone,
	"edit_reason" text,
	"dispute_note" text,
	"minutes_paid" integer DEFAULT 0 NOT NULL,
	"unpaid" boolean GENERATED ALWAYS AS (status = 'approved' and minutes_worked <> minutes_paid) STORED NOT NULL,
	"minutes_worked" integer DEFAULT 0 NOT NULL,
	"first_in_at" timestamp(3) with time zone,
	"punched_in" boolean DEFAULT false NOT NULL,
	"worked" "tstzmultirange" DEFAULT '{}' NOT NULL,
	"flagged_from" timestamp(3) with time zone,
	"listed_from" timestamp(3) with time zone,
	"ready_from" timestamp(3) with time zone,
	CONSTRAINT "timesheets_minutes" CHECK ("timesheets"."minutes_worked" >= 0),
	CONSTRAINT "timesheets_approval_has_approver" CHECK (("timesheets"."status" = 'approved') = ("timesheets"."approved_by" is not null))
);
--> statement-breakpoint
CREATE TABLE "job_history" (
	"sequence" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "job_history_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"job_id" uuid NOT NULL,
	"action" "job_action" NOT NULL,
	"actor_id" uuid NOT NULL,
	"person_id" uuid,
	"detail" text,
	"at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"posting_id" uuid NOT NULL,
	"multi_day" boolean DEFAULT false NOT NULL,
	"school_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"grade" text NOT NULL,
	"date" date NOT NULL,
	"start_time" time NOT NULL,
	"end_time" time NOT NULL,
	"starts_at" timestamp(3) with time zone NOT NULL,
	"ends_at" timestamp(3) with time zone NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"status" "job_status" DEFAULT 'open' NOT NULL,
	"accepted_by" uuid,
	"accepted_at" timestamp(3) with time zone,
	"created_by" uuid NOT NULL,
	"opened_at" timestamp(3) with time zone NOT NULL,
	"cancel_reason" text,
	"cancellation_seen" boolean DEFAULT false NOT NULL,
	"replaces_job_id" uuid,
	CONSTRAINT "jobs_end_after_start" CHECK ("jobs"."end_time" > "jobs"."start_time" and "jobs"."ends_at" > "jobs"."starts_at"),
	CONSTRAINT "jobs_acceptance_is_whole" CHECK (("jobs"."accepted_by" is null) = ("jobs"."accepted_at" is null)),
	CONSTRAINT "jobs_status_fits_substitute" CHECK ("jobs"."status" = 'cancelled' or ("jobs"."status" = 'open') = ("jobs"."accepted_by" is null)),
	CONSTRAINT "jobs_single_day_is_its_posting" CHECK ("jobs"."multi_day" or "jobs"."posting_id" = "jobs"."id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "messages_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" "message_kind" NOT NULL,
	"job_id" uuid NOT NULL,
	"dates" date[],
	"person_id" uuid NOT NULL,
	"channel" "channel" NOT NULL,
	"status" "message_status" DEFAULT 'pending' NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"not_before" timestamp(3) with time zone NOT NULL,
	"attempts" smallint DEFAULT 0 NOT NULL,
	"priority" smallint NOT NULL,
	"job_starts_at" timestamp(3) with time zone NOT NULL,
	"distance_miles" double precision
);
--> statement-breakpoint
CREATE TABLE "freed_dates" (
	"person_id" uuid NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "freed_dates_person_id_date_pk" PRIMARY KEY("person_id","date")
);
--> statement-breakpoint
CREATE TABLE "hidden_schools" (
	"person_id" uuid NOT NULL,
	"school_id" uuid NOT NULL,
	CONSTRAINT "hidden_schools_person_id_school_id_pk" PRIMARY KEY("person_id","school_id")
);
--> statement-breakpoint
CREATE TABLE "preferences" (
	"person_id" uuid NOT NULL,
	"subjects" text[] DEFAULT '{}' NOT NULL,
	"max_distance_miles" integer DEFAULT 25 NOT NULL,
	"home_lat" double precision,
	"home_lng" double precision,
	"home_label" text,
	"home_time_zone" text,
	"alert_push" boolean DEFAULT true NOT NULL,
	"alert_sms" boolean DEFAULT false NOT NULL,
	"alert_email" boolean DEFAULT true NOT NULL,
	"weekdays_off" smallint[] DEFAULT '{}' NOT NULL,
	"quiet_from" time,
	"quiet_until" time,
	"unsubscribe_token" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "preferences_person_id_pk" PRIMARY KEY("person_id"),
	CONSTRAINT "preferences_distance" CHECK ("preferences"."max_distance_miles" between 1 and 100),
	CONSTRAINT "preferences_home_position" CHECK (("preferences"."home_lat" is null) = ("preferences"."home_lng" is null) and abs("preferences"."home_lat") <= 90 and abs("preferences"."home_lng") <= 180),
	CONSTRAINT "preferences_home_has_zone" CHECK (("preferences"."home_lat" is null) = ("preferences"."home_time_zone" is null)),
	CONSTRAINT "preferences_quiet_hours" CHECK (("preferences"."quiet_from" is null) = ("preferences"."quiet_until" is null))
);
--> statement-breakpoint
CREATE TABLE "unavailable_dates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"person_id" uuid NOT NULL,
	"date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "schools" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"time_zone" text NOT NULL,
	"approximate" boolean DEFAULT false NOT NULL,
	"retired" boolean DEFAULT false NOT NULL,
	"search_text" text GENERATED ALWAYS AS (lower(regexp_replace(normalize(name, NFD), '[\u0300-\u036f\u0027\u2019]', '', 'g'))) STORED NOT NULL,
	CONSTRAINT "schools_position" CHECK (("schools"."lat" is null) = ("schools"."lng" is null) and abs("schools"."lat") <= 90 and abs("schools"."lng") <= 180)
);
--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_person_id_employees_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_hash_sessions_token_hash_fk" FOREIGN KEY ("session_hash") REFERENCES "public"."sessions"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "registrations" ADD CONSTRAINT "registrations_person_id_employees_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_person_id_employees_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD CONSTRAINT "deletion_requests_person_id_employees_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_lines" ADD CONSTRAINT "pay_lines_period_id_pay_periods_id_fk" FOREIGN KEY ("period_id") REFERENCES "public"."pay_periods"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_lines" ADD CONSTRAINT "pay_lines_job_id_timesheets_job_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."timesheets"("job_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_periods" ADD CONSTRAINT "pay_periods_closed_by_employees_id_fk" FOREIGN KEY ("closed_by") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "punches" ADD CONSTRAINT "punches_job_id_timesheets_job_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."timesheets"("job_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "punches" ADD CONSTRAINT "punches_person_id_employees_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "punches" ADD CONSTRAINT "punches_edited_by_employees_id_fk" FOREIGN KEY ("edited_by") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timesheets" ADD CONSTRAINT "timesheets_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timesheets" ADD CONSTRAINT "timesheets_approved_by_employees_id_fk" FOREIGN KEY ("approved_by") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_history" ADD CONSTRAINT "job_history_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_history" ADD CONSTRAINT "job_history_actor_id_employees_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_history" ADD CONSTRAINT "job_history_person_id_employees_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_accepted_by_employees_id_fk" FOREIGN KEY ("accepted_by") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_created_by_employees_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_replaces_job_id_jobs_id_fk" FOREIGN KEY ("replaces_job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "freed_dates" ADD CONSTRAINT "freed_dates_person_id_employees_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_schools" ADD CONSTRAINT "hidden_schools_person_id_employees_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_schools" ADD CONSTRAINT "hidden_schools_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "preferences" ADD CONSTRAINT "preferences_person_id_employees_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unavailable_dates" ADD CONSTRAINT "unavailable_dates_person_id_employees_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "password_resets_by_person" ON "password_resets" USING btree ("person_id");--> statement-breakpoint
CREATE INDEX "push_tokens_by_session" ON "push_tokens" USING btree ("session_hash");--> statement-breakpoint
CREATE INDEX "registrations_by_person" ON "registrations" USING btree ("person_id");--> statement-breakpoint
CREATE INDEX "sessions_by_person" ON "sessions" USING btree ("person_id");--> statement-breakpoint
CREATE INDEX "deletion_requests_by_time" ON "deletion_requests" USING btree ("requested_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "deletion_requests_one_open" ON "deletion_requests" USING btree ("person_id") WHERE "deletion_requests"."status" = 'open';--> statement-breakpoint
CREATE UNIQUE INDEX "employees_employee_id" ON "employees" USING btree (lower("employee_id"));--> statement-breakpoint
CREATE UNIQUE INDEX "employees_account_email" ON "employees" USING btree ("account_email");--> statement-breakpoint
CREATE INDEX "employees_by_name" ON "employees" USING btree (lower("last_name"),"id");--> statement-breakpoint
CREATE INDEX "employees_search" ON "employees" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "punches_by_job" ON "punches" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "timesheets_by_date" ON "timesheets" USING btree ("date","job_id");--> statement-breakpoint
CREATE INDEX "timesheets_pending" ON "timesheets" USING btree ("date","job_id") WHERE "timesheets"."status" = 'pending' and "timesheets"."listed_from" is not null;--> statement-breakpoint
CREATE INDEX "timesheets_unpaid" ON "timesheets" USING btree ("date") WHERE "timesheets"."unpaid";--> statement-breakpoint
CREATE INDEX "job_history_by_job" ON "job_history" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "jobs_open_by_school" ON "jobs" USING btree ("school_id","ends_at") WHERE "jobs"."status" = 'open';--> statement-breakpoint
CREATE INDEX "jobs_by_posting" ON "jobs" USING btree ("posting_id","date");--> statement-breakpoint
CREATE INDEX "jobs_by_date" ON "jobs" USING btree ("date","status","starts_at","id");--> statement-breakpoint
CREATE INDEX "jobs_unfinished" ON "jobs" USING btree ("status","date","starts_at","id") WHERE "jobs"."status" in ('open', 'filled');--> statement-breakpoint
CREATE INDEX "jobs_by_school" ON "jobs" USING btree ("school_id","date");--> statement-breakpoint
CREATE INDEX "jobs_by_substitute" ON "jobs" USING btree ("accepted_by","starts_at","id","date") WHERE "jobs"."accepted_by" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "jobs_one_copy_per_release" ON "jobs" USING btree ("replaces_job_id") WHERE "jobs"."replaces_job_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "messages_one_alert" ON "messages" USING btree ("job_id","person_id","channel") WHERE "messages"."kind" = 'job_alert';--> statement-breakpoint
CREATE INDEX "messages_by_person" ON "messages" USING btree ("person_id") WHERE "messages"."status" <> 'pending';--> statement-breakpoint
CREATE INDEX "messages_notices" ON "messages" USING btree ("job_id") WHERE "messages"."kind" <> 'job_alert';--> statement-breakpoint
CREATE INDEX "messages_sending_order" ON "messages" USING btree ("channel","priority","job_starts_at","distance_miles") WHERE "messages"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "messages_claimed" ON "messages" USING btree ("at") WHERE "messages"."status" = 'claimed';--> statement-breakpoint
CREATE UNIQUE INDEX "preferences_unsubscribe_token" ON "preferences" USING btree ("unsubscribe_token");--> statement-breakpoint
CREATE INDEX "preferences_by_latitude" ON "preferences" USING btree ("home_lat");--> statement-breakpoint
CREATE UNIQUE INDEX "unavailable_dates_person_date" ON "unavailable_dates" USING btree ("person_id","date");--> statement-breakpoint
CREATE UNIQUE INDEX "schools_name_address" ON "schools" USING btree (lower("name"),lower("address"));--> statement-breakpoint
CREATE INDEX "schools_by_name" ON "schools" USING btree ("search_text","id");--> statement-breakpoint
CREATE INDEX "schools_by_position" ON "schools" USING btree ("lat","lng","id");--> statement-breakpoint
CREATE INDEX "schools_search" ON "schools" USING gin ("search_text" gin_trgm_ops);