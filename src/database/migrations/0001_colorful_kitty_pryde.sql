CREATE TABLE `entitlements` (
	`purchase_ref` text PRIMARY KEY NOT NULL,
	`product_id` text NOT NULL,
	`valid_until` integer,
	`verified_at` integer NOT NULL,
	`will_renew` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `queued_receipts` (
	`purchase_token` text PRIMARY KEY NOT NULL,
	`store` text NOT NULL,
	`product_id` text NOT NULL,
	`transaction_id` text,
	`is_verified` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE `sitters` ADD `has_unsynced_profile` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `sitters` ADD `has_unsynced_logo` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `sitters` ADD `logo_version` text;--> statement-breakpoint
ALTER TABLE `sitters` ADD `deletion_requested_at` integer;