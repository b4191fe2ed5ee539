CREATE TYPE "public"."follow_up_type" AS ENUM('action_item', 'request');--> statement-breakpoint
CREATE TYPE "public"."action_item_status" AS ENUM('open', 'in_progress', 'done', 'verified', 'reopened');--> statement-breakpoint
CREATE TYPE "public"."priority" AS ENUM('low', 'medium', 'high');--> statement-breakpoint
CREATE TYPE "public"."request_status" AS ENUM('open', 'in_progress', 'resolved', 'closed');--> statement-breakpoint
CREATE TYPE "public"."request_type" AS ENUM('task', 'maintenance');--> statement-breakpoint
CREATE TYPE "public"."photo_owner_type" AS ENUM('answer', 'action_item', 'request');--> statement-breakpoint
CREATE TYPE "public"."answer_type" AS ENUM('pass_fail', 'rating');--> statement-breakpoint
CREATE TYPE "public"."template_status" AS ENUM('draft', 'published', 'retired');--> statement-breakpoint
CREATE TYPE "public"."locale" AS ENUM('ar', 'en');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('inspector', 'branch_manager', 'operations');--> statement-breakpoint
CREATE TYPE "public"."answer_value" AS ENUM('pass', 'fail', 'na');--> statement-breakpoint
CREATE TYPE "public"."visit_status" AS ENUM('scheduled', 'in_progress', 'completed', 'cancelled');--> statement-breakpoint
CREATE TABLE "attempts" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "auth_accounts" (
	"id" text PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"user_id" text NOT NULL,
	"account_id" text NOT NULL,
	"provider_id" text NOT NULL,
	"password" text,
	"access_token" text,
	"refresh_token" text,
	"id_token" text,
	"access_token_expires_at" timestamp with time zone,
	"refresh_token_expires_at" timestamp with time zone,
	"scope" text
);
--> statement-breakpoint
CREATE TABLE "auth_sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"user_id" text NOT NULL,
	"token" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"ip_address" text,
	"user_agent" text,
	CONSTRAINT "auth_sessions_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "auth_users" (
	"id" text PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"email_verified" boolean DEFAULT false NOT NULL,
	"image" text,
	CONSTRAINT "auth_users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "auth_verifications" (
	"id" text PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"identifier" text NOT NULL,
	"value" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "branches" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"code" text NOT NULL,
	"name_ar" text NOT NULL,
	"name_en" text NOT NULL,
	"city" text NOT NULL,
	"search_text" text NOT NULL,
	"manager_id" uuid,
	"active" boolean NOT NULL,
	"latest_score" numeric(4, 1),
	"scored_at" timestamp (3) with time zone,
	CONSTRAINT "branches_org_id_id_unique" UNIQUE("org_id","id"),
	CONSTRAINT "branches_named" CHECK ("branches"."name_ar" <> '' or "branches"."name_en" <> '')
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "comments_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"parent_type" "follow_up_type" NOT NULL,
	"parent_id" uuid NOT NULL,
	"action_item_id" uuid GENERATED ALWAYS AS (case when parent_type = 'action_item' then parent_id end) STORED,
	"request_id" uuid GENERATED ALWAYS AS (case when parent_type = 'request' then parent_id end) STORED,
	"author_id" uuid NOT NULL,
	"body" text DEFAULT '' NOT NULL,
	"from_status" text,
	"to_status" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "comments_text_or_change" CHECK (("comments"."body" = '') = ("comments"."to_status" is not null)),
	CONSTRAINT "comments_both_statuses" CHECK (("comments"."from_status" is null) = ("comments"."to_status" is null))
);
--> statement-breakpoint
CREATE TABLE "action_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "action_items_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"org_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"priority" "priority" NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"visit_id" uuid,
	"criterion_id" uuid,
	"criterion_key" uuid,
	"answer_id" uuid,
	"assignee_id" uuid NOT NULL,
	"due_date" date NOT NULL,
	"status" "action_item_status" DEFAULT 'open' NOT NULL,
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "action_items_finding" CHECK ("action_items"."criterion_id" is null or "action_items"."visit_id" is not null),
	CONSTRAINT "action_items_closed" CHECK (("action_items"."status" = 'verified') = ("action_items"."closed_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "requests_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"org_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"priority" "priority" NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"type" "request_type" NOT NULL,
	"category" text,
	"assignee_id" uuid,
	"due_date" date,
	"status" "request_status" DEFAULT 'open' NOT NULL,
	CONSTRAINT "requests_category" CHECK ("requests"."type" = 'maintenance' or "requests"."category" is null)
);
--> statement-breakpoint
CREATE TABLE "early_photo_removals" (
	"user_id" uuid NOT NULL,
	"photo_id" uuid NOT NULL,
	"removed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "early_photo_removals_user_id_photo_id_pk" PRIMARY KEY("user_id","photo_id")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "photos_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"org_id" uuid NOT NULL,
	"owner_type" "photo_owner_type" NOT NULL,
	"owner_id" uuid NOT NULL,
	"answer_id" uuid GENERATED ALWAYS AS (case when owner_type = 'answer' then owner_id end) STORED,
	"action_item_id" uuid GENERATED ALWAYS AS (case when owner_type = 'action_item' then owner_id end) STORED,
	"request_id" uuid GENERATED ALWAYS AS (case when owner_type = 'request' then owner_id end) STORED,
	"storage_key" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"taken_at" timestamp (3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"removed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "criteria" (
	"id" uuid PRIMARY KEY NOT NULL,
	"key" uuid NOT NULL,
	"section_id" uuid NOT NULL,
	"text_ar" text NOT NULL,
	"text_en" text NOT NULL,
	"answer_type" "answer_type" NOT NULL,
	"max_rating" integer,
	"weight" integer NOT NULL,
	"required" boolean NOT NULL,
	"photo_required" boolean NOT NULL,
	"order" integer NOT NULL,
	CONSTRAINT "criteria_section_id_order_unique" UNIQUE("section_id","order"),
	CONSTRAINT "criteria_weight" CHECK ("criteria"."weight" between 1 and 10),
	CONSTRAINT "criteria_max_rating" CHECK ("criteria"."max_rating" between 2 and 10),
	CONSTRAINT "criteria_scale" CHECK (("criteria"."answer_type" = 'rating') = ("criteria"."max_rating" is not null))
);
--> statement-breakpoint
CREATE TABLE "sections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"template_id" uuid NOT NULL,
	"title_ar" text NOT NULL,
	"title_en" text NOT NULL,
	"order" integer NOT NULL,
	CONSTRAINT "sections_template_id_order_unique" UNIQUE("template_id","order")
);
--> statement-breakpoint
CREATE TABLE "templates" (
	"id" uuid PRIMARY KEY NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "templates_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"org_id" uuid NOT NULL,
	"family_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"status" "template_status" DEFAULT 'draft' NOT NULL,
	"name_ar" text NOT NULL,
	"name_en" text NOT NULL,
	"pass_threshold" integer NOT NULL,
	"section_count" integer NOT NULL,
	"criterion_count" integer NOT NULL,
	"published_at" timestamp (3) with time zone,
	CONSTRAINT "templates_org_id_id_unique" UNIQUE("org_id","id"),
	CONSTRAINT "templates_family_id_version_unique" UNIQUE("family_id","version"),
	CONSTRAINT "templates_threshold" CHECK ("templates"."pass_threshold" between 0 and 100)
);
--> statement-breakpoint
CREATE TABLE "organizations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"external_id" text NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"search_name" text NOT NULL,
	"role" "role" NOT NULL,
	"branch_ids" uuid[] NOT NULL,
	"locale" "locale" NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"invitation_pending" boolean NOT NULL,
	CONSTRAINT "users_external_id_unique" UNIQUE("external_id"),
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_org_id_id_unique" UNIQUE("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "answers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"visit_id" uuid NOT NULL,
	"criterion_id" uuid NOT NULL,
	"value" "answer_value",
	"rating" integer,
	"observation" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "answers_one_verdict" CHECK ("answers"."value" is null or "answers"."rating" is null),
	CONSTRAINT "answers_rating" CHECK ("answers"."rating" between 0 and 10)
);
--> statement-breakpoint
CREATE TABLE "visits" (
	"id" uuid PRIMARY KEY NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "visits_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"org_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"template_id" uuid NOT NULL,
	"inspector_id" uuid NOT NULL,
	"planned_date" date NOT NULL,
	"started_at" timestamp (3) with time zone,
	"completed_at" timestamp (3) with time zone,
	"cancelled_at" timestamp (3) with time zone,
	"status" "visit_status" DEFAULT 'scheduled' NOT NULL,
	"score" numeric(4, 1),
	"notes" text NOT NULL,
	CONSTRAINT "visits_branch_id_id_unique" UNIQUE("branch_id","id"),
	CONSTRAINT "visits_started" CHECK (("visits"."status" in ('in_progress', 'completed')) = ("visits"."started_at" is not null)),
	CONSTRAINT "visits_completed" CHECK (("visits"."status" in ('completed')) = ("visits"."completed_at" is not null)),
	CONSTRAINT "visits_cancelled" CHECK (("visits"."status" in ('cancelled')) = ("visits"."cancelled_at" is not null)),
	CONSTRAINT "visits_scored" CHECK ("visits"."status" in ('completed') or "visits"."score" is null),
	CONSTRAINT "visits_score" CHECK ("visits"."score" between 0 and 100)
);
--> statement-breakpoint
ALTER TABLE "auth_accounts" ADD CONSTRAINT "auth_accounts_user_id_auth_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."auth_users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_sessions" ADD CONSTRAINT "auth_sessions_user_id_auth_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."auth_users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "branches" ADD CONSTRAINT "branches_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "branches" ADD CONSTRAINT "branches_org_id_manager_id_users_org_id_id_fk" FOREIGN KEY ("org_id","manager_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_action_item_id_action_items_id_fk" FOREIGN KEY ("action_item_id") REFERENCES "public"."action_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "action_items" ADD CONSTRAINT "action_items_criterion_id_criteria_id_fk" FOREIGN KEY ("criterion_id") REFERENCES "public"."criteria"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "action_items" ADD CONSTRAINT "action_items_org_id_branch_id_branches_org_id_id_fk" FOREIGN KEY ("org_id","branch_id") REFERENCES "public"."branches"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "action_items" ADD CONSTRAINT "action_items_org_id_created_by_users_org_id_id_fk" FOREIGN KEY ("org_id","created_by") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "action_items" ADD CONSTRAINT "action_items_org_id_assignee_id_users_org_id_id_fk" FOREIGN KEY ("org_id","assignee_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "action_items" ADD CONSTRAINT "action_items_branch_id_visit_id_visits_branch_id_id_fk" FOREIGN KEY ("branch_id","visit_id") REFERENCES "public"."visits"("branch_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_org_id_branch_id_branches_org_id_id_fk" FOREIGN KEY ("org_id","branch_id") REFERENCES "public"."branches"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_org_id_created_by_users_org_id_id_fk" FOREIGN KEY ("org_id","created_by") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_org_id_assignee_id_users_org_id_id_fk" FOREIGN KEY ("org_id","assignee_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "early_photo_removals" ADD CONSTRAINT "early_photo_removals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_answer_id_answers_id_fk" FOREIGN KEY ("answer_id") REFERENCES "public"."answers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_action_item_id_action_items_id_fk" FOREIGN KEY ("action_item_id") REFERENCES "public"."action_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_org_id_created_by_users_org_id_id_fk" FOREIGN KEY ("org_id","created_by") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "criteria" ADD CONSTRAINT "criteria_section_id_sections_id_fk" FOREIGN KEY ("section_id") REFERENCES "public"."sections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sections" ADD CONSTRAINT "sections_template_id_templates_id_fk" FOREIGN KEY ("template_id") REFERENCES "public"."templates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "templates" ADD CONSTRAINT "templates_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "templates" ADD CONSTRAINT "templates_org_id_family_id_templates_org_id_id_fk" FOREIGN KEY ("org_id","family_id") REFERENCES "public"."templates"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_external_id_auth_users_id_fk" FOREIGN KEY ("external_id") REFERENCES "public"."auth_users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answers" ADD CONSTRAINT "answers_visit_id_visits_id_fk" FOREIGN KEY ("visit_id") REFERENCES "public"."visits"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answers" ADD CONSTRAINT "answers_criterion_id_criteria_id_fk" FOREIGN KEY ("criterion_id") REFERENCES "public"."criteria"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_org_id_branch_id_branches_org_id_id_fk" FOREIGN KEY ("org_id","branch_id") REFERENCES "public"."branches"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_org_id_template_id_templates_org_id_id_fk" FOREIGN KEY ("org_id","template_id") REFERENCES "public"."templates"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_org_id_inspector_id_users_org_id_id_fk" FOREIGN KEY ("org_id","inspector_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "auth_accounts_user_id_index" ON "auth_accounts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "auth_sessions_user_id_index" ON "auth_sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "auth_verifications_identifier_index" ON "auth_verifications" USING btree ("identifier");--> statement-breakpoint
CREATE UNIQUE INDEX "branches_code_unique" ON "branches" USING btree ("org_id",lower(("code" collate "en-x-icu")));--> statement-breakpoint
CREATE INDEX "branches_by_name_ar" ON "branches" USING btree ("org_id",(coalesce(nullif("name_ar", ''), "name_en") collate "ar-x-icu"),"id");--> statement-breakpoint
CREATE INDEX "branches_by_name_en" ON "branches" USING btree ("org_id",(coalesce(nullif("name_en", ''), "name_ar") collate "en-x-icu"),"id");--> statement-breakpoint
CREATE INDEX "branches_by_lowest_score" ON "branches" USING btree ("org_id",coalesce("latest_score", 101));--> statement-breakpoint
CREATE INDEX "branches_by_highest_score" ON "branches" USING btree ("org_id",coalesce(-"latest_score", 1));--> statement-breakpoint
CREATE INDEX "comments_of_parent" ON "comments" USING btree ("parent_id","serial");--> statement-breakpoint
CREATE INDEX "action_items_by_due_date" ON "action_items" USING btree ("org_id","due_date","serial");--> statement-breakpoint
CREATE INDEX "action_items_by_status" ON "action_items" USING btree ("org_id","status","due_date","serial");--> statement-breakpoint
CREATE INDEX "action_items_open" ON "action_items" USING btree ("org_id","due_date","serial") WHERE "action_items"."status" in ('open', 'in_progress', 'reopened');--> statement-breakpoint
CREATE INDEX "action_items_unverified" ON "action_items" USING btree ("org_id","due_date","serial") WHERE "action_items"."status" in ('open', 'in_progress', 'done', 'reopened');--> statement-breakpoint
CREATE INDEX "action_items_of_assignee" ON "action_items" USING btree ("assignee_id","status","branch_id");--> statement-breakpoint
CREATE INDEX "action_items_of_creator" ON "action_items" USING btree ("created_by","status","branch_id");--> statement-breakpoint
CREATE INDEX "action_items_of_branch" ON "action_items" USING btree ("branch_id","status");--> statement-breakpoint
CREATE INDEX "action_items_of_visit" ON "action_items" USING btree ("visit_id");--> statement-breakpoint
CREATE INDEX "requests_by_age" ON "requests" USING btree ("org_id","created_at","serial");--> statement-breakpoint
CREATE INDEX "requests_by_status" ON "requests" USING btree ("org_id","status","created_at","serial");--> statement-breakpoint
CREATE INDEX "requests_open" ON "requests" USING btree ("org_id","created_at","serial") WHERE "requests"."status" in ('open', 'in_progress');--> statement-breakpoint
CREATE INDEX "requests_of_assignee" ON "requests" USING btree ("assignee_id","status","branch_id");--> statement-breakpoint
CREATE INDEX "requests_of_creator" ON "requests" USING btree ("created_by","status","branch_id");--> statement-breakpoint
CREATE INDEX "requests_of_branch" ON "requests" USING btree ("branch_id","status");--> statement-breakpoint
CREATE INDEX "photos_of_owner" ON "photos" USING btree ("owner_id");--> statement-breakpoint
CREATE UNIQUE INDEX "templates_one_draft_and_one_published" ON "templates" USING btree ("family_id","status") WHERE "templates"."status" in ('draft', 'published');--> statement-breakpoint
CREATE INDEX "templates_by_age" ON "templates" USING btree ("org_id","serial");--> statement-breakpoint
CREATE INDEX "users_by_name_ar" ON "users" USING btree ("org_id",("display_name" collate "ar-x-icu"),"id");--> statement-breakpoint
CREATE INDEX "users_by_name_en" ON "users" USING btree ("org_id",("display_name" collate "en-x-icu"),"id");--> statement-breakpoint
CREATE INDEX "answers_of_visit" ON "answers" USING btree ("visit_id");--> statement-breakpoint
CREATE INDEX "visits_by_plan" ON "visits" USING btree ("org_id","planned_date","serial");--> statement-breakpoint
CREATE INDEX "visits_by_status" ON "visits" USING btree ("org_id","status","planned_date","serial");--> statement-breakpoint
CREATE INDEX "visits_open" ON "visits" USING btree ("org_id","planned_date","serial") WHERE "visits"."status" in ('scheduled', 'in_progress');--> statement-breakpoint
CREATE INDEX "visits_by_completion" ON "visits" USING btree ("org_id","completed_at","serial") WHERE "visits"."status" in ('completed');--> statement-breakpoint
CREATE INDEX "visits_of_inspector" ON "visits" USING btree ("inspector_id","planned_date","serial");--> statement-breakpoint
CREATE INDEX "visits_of_inspector_at_branch" ON "visits" USING btree ("inspector_id","branch_id","completed_at","serial");--> statement-breakpoint
CREATE INDEX "visits_of_inspector_open" ON "visits" USING btree ("inspector_id","planned_date","serial") WHERE "visits"."status" in ('scheduled', 'in_progress');--> statement-breakpoint
CREATE INDEX "visits_of_inspector_completed" ON "visits" USING btree ("inspector_id","completed_at","serial") WHERE "visits"."status" in ('completed');--> statement-breakpoint
CREATE INDEX "visits_of_branch_completed" ON "visits" USING btree ("branch_id","completed_at","serial") WHERE "visits"."status" in ('completed');