CREATE TABLE "day_totals" (
	"date" date NOT NULL,
	"neighborhood_id" text NOT NULL,
	"score_sums" integer[] NOT NULL,
	"sample_counts" integer[] NOT NULL,
	CONSTRAINT "day_totals_date_neighborhood_id_pk" PRIMARY KEY("date","neighborhood_id")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"device_id" uuid PRIMARY KEY NOT NULL,
	"push_token" text,
	"platform" text,
	"language" text DEFAULT 'en' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feeds" (
	"name" text PRIMARY KEY NOT NULL,
	"updated_at" timestamptz,
	"last_error" text
);
--> statement-breakpoint
CREATE TABLE "grid_days" (
	"date" date PRIMARY KEY NOT NULL,
	"cells" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "meta" (
	"key" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "outbox" (
	"device_id" uuid NOT NULL,
	"occasion" text NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"neighborhood_id" text,
	"created_at" timestamptz NOT NULL,
	"expires_at" timestamptz NOT NULL,
	CONSTRAINT "outbox_device_id_occasion_pk" PRIMARY KEY("device_id","occasion")
);
--> statement-breakpoint
CREATE TABLE "readings" (
	"neighborhood_id" text NOT NULL,
	"observed_at" timestamptz NOT NULL,
	"level" text NOT NULL,
	"pop_min" integer NOT NULL,
	"pop_max" integer NOT NULL,
	CONSTRAINT "readings_observed_at_neighborhood_id_pk" PRIMARY KEY("observed_at","neighborhood_id")
);
--> statement-breakpoint
CREATE TABLE "recorded_days" (
	"date" date PRIMARY KEY NOT NULL,
	"weekday" smallint NOT NULL,
	"reading_count" integer NOT NULL,
	"archived_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "region_forecasts" (
	"region_code" text PRIMARY KEY NOT NULL,
	"fetched_at" timestamptz NOT NULL,
	"sites" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "region_places" (
	"region_code" text PRIMARY KEY NOT NULL,
	"fetched_at" timestamptz NOT NULL,
	"places" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"device_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"neighborhood_id" text NOT NULL,
	"level" text NOT NULL,
	"created_at" timestamptz NOT NULL,
	CONSTRAINT "reports_device_id_id_pk" PRIMARY KEY("device_id","id")
);
--> statement-breakpoint
CREATE TABLE "sent_alerts" (
	"device_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"subject" text NOT NULL,
	"sent_at" timestamptz NOT NULL,
	CONSTRAINT "sent_alerts_device_id_kind_subject_pk" PRIMARY KEY("device_id","kind","subject")
);
--> statement-breakpoint
CREATE TABLE "snapshots" (
	"neighborhood_id" text PRIMARY KEY NOT NULL,
	"observed_at" timestamptz NOT NULL,
	"level" text NOT NULL,
	"pop_min" integer NOT NULL,
	"pop_max" integer NOT NULL,
	"fetched_at" timestamptz NOT NULL,
	"calmed_at" timestamptz
);
--> statement-breakpoint
CREATE TABLE "stars" (
	"device_id" uuid NOT NULL,
	"neighborhood_id" text NOT NULL,
	"position" smallint NOT NULL,
	"created_at" text NOT NULL,
	"quiet_alert_since" timestamptz,
	"briefing_since" timestamptz,
	"briefing_time" text NOT NULL,
	"early_warn" boolean NOT NULL,
	CONSTRAINT "stars_device_id_neighborhood_id_pk" PRIMARY KEY("device_id","neighborhood_id")
);
--> statement-breakpoint
ALTER TABLE "outbox" ADD CONSTRAINT "outbox_device_id_devices_device_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("device_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sent_alerts" ADD CONSTRAINT "sent_alerts_device_id_devices_device_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("device_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stars" ADD CONSTRAINT "stars_device_id_devices_device_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("device_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "reports_neighborhood_id_created_at_index" ON "reports" USING btree ("neighborhood_id","created_at");