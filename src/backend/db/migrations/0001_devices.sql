CREATE TABLE "deleted_devices" (
	"id_hash" text PRIMARY KEY NOT NULL,
	"deleted_at" timestamptz NOT NULL
);
--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "heard_at" timestamptz DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "sent_alerts" ADD COLUMN "collected" boolean DEFAULT true NOT NULL;