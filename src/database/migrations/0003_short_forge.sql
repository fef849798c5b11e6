CREATE TABLE `file_deletions` (
	`path` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE INDEX `clients_deleted_at` ON `clients` (`deleted_at`);--> statement-breakpoint
CREATE INDEX `visits_unsent_card` ON `visits` (`ended_at`) WHERE card_sent_at IS NULL;