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
