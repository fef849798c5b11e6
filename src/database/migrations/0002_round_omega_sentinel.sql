CREATE TABLE `orphan_files` (
	`path` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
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
CREATE INDEX `visits_without_place_label` ON `visits` (`started_at`) WHERE lat is not null and place_label is null;