CREATE TABLE `clients` (
	`id` text PRIMARY KEY NOT NULL,
	`sitter_id` text NOT NULL,
	`owner_name` text NOT NULL,
	`phone` text NOT NULL,
	`channel` text NOT NULL,
	`lang` text NOT NULL,
	`created_at` integer NOT NULL,
	`deleted_at` integer,
	FOREIGN KEY (`sitter_id`) REFERENCES `sitters`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `clients_deleted_at` ON `clients` (`deleted_at`);--> statement-breakpoint
CREATE TABLE `medications` (
	`id` text PRIMARY KEY NOT NULL,
	`pet_id` text NOT NULL,
	`name` text NOT NULL,
	`dose` text NOT NULL,
	`sort_index` integer NOT NULL,
	`archived_at` integer,
	FOREIGN KEY (`pet_id`) REFERENCES `pets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `medications_pet_id` ON `medications` (`pet_id`);--> statement-breakpoint
CREATE TABLE `pets` (
	`id` text PRIMARY KEY NOT NULL,
	`client_id` text NOT NULL,
	`name` text NOT NULL,
	`species` text NOT NULL,
	`notes` text,
	`photo_uri` text,
	`sort_index` integer NOT NULL,
	`archived_at` integer,
	FOREIGN KEY (`client_id`) REFERENCES `clients`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `pets_client_id` ON `pets` (`client_id`);--> statement-breakpoint
CREATE TABLE `journal_links` (
	`id` text PRIMARY KEY NOT NULL,
	`stay_id` text NOT NULL,
	`token` text NOT NULL,
	`url` text NOT NULL,
	`created_at` integer NOT NULL,
	`expires_at` integer NOT NULL,
	`revoked` integer NOT NULL,
	`expired` integer NOT NULL,
	`last_viewed_at` integer,
	FOREIGN KEY (`stay_id`) REFERENCES `stays`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `journal_links_stay_id_unique` ON `journal_links` (`stay_id`);--> statement-breakpoint
CREATE INDEX `journal_links_active` ON `journal_links` (`revoked`,`expired`,`expires_at`);--> statement-breakpoint
CREATE TABLE `journals` (
	`stay_id` text PRIMARY KEY NOT NULL,
	`is_share_requested` integer DEFAULT false NOT NULL,
	`has_unconfirmed_link` integer DEFAULT false NOT NULL,
	`revision` integer DEFAULT 0 NOT NULL,
	`conflicting_revision` integer,
	`sent_snapshot_hash` text,
	`uploaded_snapshot_hash` text,
	`rejected_snapshot_hash` text,
	`uploaded_visit_hashes` text DEFAULT '[]' NOT NULL,
	`failed_photo_ids` text DEFAULT '[]' NOT NULL,
	FOREIGN KEY (`stay_id`) REFERENCES `stays`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `revocations` (
	`target` text PRIMARY KEY NOT NULL,
	`may_have_active_link` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `orphan_files` (
	`path` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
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
CREATE TABLE `sitters` (
	`id` text PRIMARY KEY NOT NULL,
	`business_name` text NOT NULL,
	`logo_uri` text,
	`default_lang` text NOT NULL,
	`accent_color` text NOT NULL,
	`plan` text NOT NULL,
	`plan_expires_at` integer,
	`has_unsynced_profile` integer DEFAULT false NOT NULL,
	`has_unsynced_logo` integer DEFAULT false NOT NULL,
	`logo_version` text,
	`deletion_requested_at` integer
);
--> statement-breakpoint
CREATE TABLE `stays` (
	`id` text PRIMARY KEY NOT NULL,
	`client_id` text NOT NULL,
	`pet_ids` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text NOT NULL,
	`scheduled_end_at` integer NOT NULL,
	`ended_at` integer,
	`visits_per_day` integer NOT NULL,
	`visit_weekdays` text NOT NULL,
	FOREIGN KEY (`client_id`) REFERENCES `clients`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "stays_date_order" CHECK(end_date >= start_date)
);
--> statement-breakpoint
CREATE INDEX `stays_client_id` ON `stays` (`client_id`);--> statement-breakpoint
CREATE INDEX `stays_scheduled_end_at` ON `stays` (`scheduled_end_at`);--> statement-breakpoint
CREATE TABLE `not_due_medications` (
	`visit_id` text NOT NULL,
	`medication_id` text NOT NULL,
	PRIMARY KEY(`visit_id`, `medication_id`),
	FOREIGN KEY (`visit_id`) REFERENCES `visits`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`medication_id`) REFERENCES `medications`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `not_due_medications_medication_id` ON `not_due_medications` (`medication_id`);--> statement-breakpoint
CREATE TABLE `note_drafts` (
	`visit_id` text PRIMARY KEY NOT NULL,
	`text` text NOT NULL,
	FOREIGN KEY (`visit_id`) REFERENCES `visits`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `photo_picker_targets` (
	`visit_id` text PRIMARY KEY NOT NULL,
	FOREIGN KEY (`visit_id`) REFERENCES `visits`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `medication_records` (
	`visit_id` text NOT NULL,
	`medication_id` text NOT NULL,
	`pet_name` text NOT NULL,
	`medication_name` text NOT NULL,
	`dose` text NOT NULL,
	`outcome` text NOT NULL,
	`recorded_at` integer NOT NULL,
	PRIMARY KEY(`visit_id`, `medication_id`),
	FOREIGN KEY (`visit_id`) REFERENCES `visits`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`medication_id`) REFERENCES `medications`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `medication_records_medication_id_recorded_at` ON `medication_records` (`medication_id`,`recorded_at`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`visit_id` text NOT NULL,
	`local_uri` text NOT NULL,
	`thumbnail_uri` text NOT NULL,
	`remote_key` text,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`taken_at` integer NOT NULL,
	`sort_index` integer NOT NULL,
	FOREIGN KEY (`visit_id`) REFERENCES `visits`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `photos_visit_id_sort_index` ON `photos` (`visit_id`,`sort_index`);--> statement-breakpoint
CREATE TABLE `visits` (
	`id` text PRIMARY KEY NOT NULL,
	`stay_id` text NOT NULL,
	`status` text NOT NULL,
	`started_at` integer NOT NULL,
	`start_utc_offset_minutes` integer NOT NULL,
	`ended_at` integer,
	`end_utc_offset_minutes` integer,
	`start_time_source` text NOT NULL,
	`time_source` text NOT NULL,
	`lat` real,
	`lng` real,
	`accuracy_m` real,
	`place_label` text,
	`location_status` text NOT NULL,
	`tasks` text NOT NULL,
	`note` text NOT NULL,
	`needs_attention` integer NOT NULL,
	`card_sent_at` integer,
	FOREIGN KEY (`stay_id`) REFERENCES `stays`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "visits_time_order" CHECK(ended_at >= started_at)
);
--> statement-breakpoint
CREATE INDEX `visits_stay_id_started_at` ON `visits` (`stay_id`,`started_at`);--> statement-breakpoint
CREATE INDEX `visits_started_at` ON `visits` (`started_at`);--> statement-breakpoint
CREATE INDEX `visits_unsent_card` ON `visits` (`ended_at`) WHERE card_sent_at IS NULL;--> statement-breakpoint
CREATE UNIQUE INDEX `visits_one_in_progress_per_stay` ON `visits` (`stay_id`) WHERE status = 'in_progress';--> statement-breakpoint
CREATE INDEX `visits_without_place_label` ON `visits` (`started_at`) WHERE lat is not null and place_label is null;