CREATE TABLE `cards` (
	`id` text PRIMARY KEY NOT NULL,
	`catalog_id` text,
	`name` text NOT NULL,
	`name_key` text NOT NULL,
	`manufacturer` text,
	`cut` text NOT NULL,
	`strength` integer NOT NULL,
	`moisture` integer NOT NULL,
	`stock_mode` text NOT NULL,
	`package_size_ug` integer,
	`stock_ug` integer NOT NULL,
	`low_threshold_ug` integer NOT NULL,
	`name_only` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL,
	`notes` text NOT NULL,
	CONSTRAINT "stock_not_negative" CHECK(stock_ug >= 0),
	CONSTRAINT "packages_have_a_size" CHECK(stock_mode = 'weight' or ifnull(package_size_ug, 0) > 0)
);
--> statement-breakpoint
CREATE INDEX `cards_by_name` ON `cards` (`name_key`);--> statement-breakpoint
CREATE TABLE `drying_estimates` (
	`id` text PRIMARY KEY NOT NULL,
	`card_id` text,
	`cut` text NOT NULL,
	`moisture` integer NOT NULL,
	`temp_c` real NOT NULL,
	`humidity_pct` real NOT NULL,
	`wind_kph` real NOT NULL,
	`minutes` integer NOT NULL,
	`source` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`card_id`) REFERENCES `cards`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `estimates_by_card` ON `drying_estimates` (`card_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `entitlement` (
	`id` integer PRIMARY KEY NOT NULL,
	`active` integer NOT NULL,
	`plan` text NOT NULL,
	`expires_at` integer,
	`checked_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `last_restore` (
	`id` integer PRIMARY KEY NOT NULL,
	`safety_copy` text,
	`pending_settings` text
);
--> statement-breakpoint
CREATE TABLE `loose_photos` (
	`file_name` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pipe_photos` (
	`id` text PRIMARY KEY NOT NULL,
	`pipe_id` text NOT NULL,
	`file_name` text NOT NULL,
	`position` integer NOT NULL,
	FOREIGN KEY (`pipe_id`) REFERENCES `pipes`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "four_photos" CHECK(position between 0 and 3)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `pipe_photos_file_name_unique` ON `pipe_photos` (`file_name`);--> statement-breakpoint
CREATE INDEX `photos_by_pipe` ON `pipe_photos` (`pipe_id`,`position`,`file_name`);--> statement-breakpoint
CREATE TABLE `pipes` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`name_key` text NOT NULL,
	`maker` text,
	`shape` text,
	`material` text NOT NULL,
	`length_mm` real,
	`weight_g` real,
	`bowl_depth_mm` real,
	`chamber_mm` real,
	`filter` text NOT NULL,
	`rest_hours` real NOT NULL,
	`bowl_size_ug` integer,
	`in_rotation` integer NOT NULL,
	`drying_until` integer,
	`name_only` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `pipes_by_name` ON `pipes` (`name_key`);--> statement-breakpoint
CREATE TABLE `recording_order` (
	`id` integer PRIMARY KEY NOT NULL,
	`last` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`pipe_id` text,
	`card_id` text,
	`started_at` integer NOT NULL,
	`ended_at` integer NOT NULL,
	`utc_offset` integer NOT NULL,
	`amount_ug` integer NOT NULL,
	`counted_in` text,
	`puffs` integer NOT NULL,
	`rating` integer,
	`notes_key` text NOT NULL,
	`notes` text NOT NULL,
	FOREIGN KEY (`pipe_id`) REFERENCES `pipes`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`card_id`) REFERENCES `cards`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "amount_above_zero" CHECK(amount_ug > 0),
	CONSTRAINT "ends_after_start" CHECK(ended_at >= started_at)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sessions_id_unique` ON `sessions` (`id`);--> statement-breakpoint
CREATE INDEX `sessions_by_start` ON `sessions` (`started_at`,`seq`,`utc_offset`,`amount_ug`,`pipe_id`,`card_id`,`rating`);--> statement-breakpoint
CREATE INDEX `sessions_by_pipe` ON `sessions` (`pipe_id`,`started_at`,`seq`);--> statement-breakpoint
CREATE INDEX `sessions_by_pipe_end` ON `sessions` (`pipe_id`,`ended_at`);--> statement-breakpoint
CREATE INDEX `sessions_by_pairing` ON `sessions` (`pipe_id`,`card_id`,`rating`,`amount_ug`);--> statement-breakpoint
CREATE INDEX `sessions_by_card` ON `sessions` (`card_id`,`started_at`,`seq`,`amount_ug`,`counted_in`);--> statement-breakpoint
CREATE INDEX `sessions_by_card_order` ON `sessions` (`card_id`,`seq`,`started_at`,`amount_ug`,`counted_in`);--> statement-breakpoint
CREATE INDEX `sessions_rated` ON `sessions` (`card_id`,`pipe_id`,`rating`,`amount_ug`) WHERE rating is not null;--> statement-breakpoint
CREATE INDEX `sessions_with_notes` ON `sessions` (`started_at`,`seq`,`notes_key`) WHERE notes_key <> '';--> statement-breakpoint
CREATE TABLE `stock_entries` (
	`seq` integer PRIMARY KEY NOT NULL,
	`card_id` text NOT NULL,
	`kind` text NOT NULL,
	`amount_ug` integer NOT NULL,
	`packages` real,
	`at` integer NOT NULL,
	FOREIGN KEY (`card_id`) REFERENCES `cards`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "entry_not_negative" CHECK(amount_ug >= 0)
);
--> statement-breakpoint
CREATE INDEX `entries_by_card` ON `stock_entries` (`card_id`);