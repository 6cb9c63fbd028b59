CREATE TABLE `coefficient_tables` (
	`version` text PRIMARY KEY NOT NULL,
	`effective_from` text NOT NULL,
	`content` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `inventories` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`location_label` text,
	`parcel_code` text,
	`date` text NOT NULL,
	`notes` text,
	`price_per_m3` integer NOT NULL,
	`currency` text NOT NULL,
	`functional_type` text NOT NULL,
	`volume_decimal_places` integer NOT NULL,
	`coefficient_table_version` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`coefficient_table_version`) REFERENCES `coefficient_tables`(`version`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "inventories_name" CHECK(length(name) between 1 and 80),
	CONSTRAINT "inventories_notes" CHECK(length(notes) <= 1000),
	CONSTRAINT "inventories_price" CHECK(price_per_m3 >= 0),
	CONSTRAINT "inventories_currency" CHECK(currency glob '[A-Z][A-Z][A-Z]'),
	CONSTRAINT "inventories_rounding" CHECK(volume_decimal_places between 0 and 4)
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`stump_id` text NOT NULL,
	`file_path` text NOT NULL,
	`thumbnail_path` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`caption` text,
	`taken_at` integer NOT NULL,
	`latitude` real,
	`longitude` real,
	FOREIGN KEY (`stump_id`) REFERENCES `stumps`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "photos_caption" CHECK(length(caption) <= 200)
);
--> statement-breakpoint
CREATE INDEX `photos_stump_time` ON `photos` (`stump_id`,`taken_at`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY DEFAULT 1 NOT NULL,
	`default_price_per_m3` integer,
	`currency` text NOT NULL,
	`default_functional_type` text,
	`rounding` integer NOT NULL,
	`min_diameter_cm` text NOT NULL,
	`max_diameter_cm` text NOT NULL,
	`max_diameter_ratio` text NOT NULL,
	`inspector_name` text,
	`active_table_version` text NOT NULL,
	FOREIGN KEY (`active_table_version`) REFERENCES `coefficient_tables`(`version`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "settings_single_row" CHECK(id = 1),
	CONSTRAINT "settings_rounding" CHECK(rounding between 0 and 4)
);
--> statement-breakpoint
CREATE TABLE `stump_drafts` (
	`inventory_id` text PRIMARY KEY NOT NULL,
	`saved_stump_id` text,
	`form_values` text NOT NULL,
	FOREIGN KEY (`inventory_id`) REFERENCES `inventories`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`saved_stump_id`) REFERENCES `stumps`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `stumps` (
	`id` text PRIMARY KEY NOT NULL,
	`inventory_id` text NOT NULL,
	`number` integer NOT NULL,
	`species_group` text NOT NULL,
	`d1_cm` text NOT NULL,
	`d2_cm` text NOT NULL,
	`over_bark` integer NOT NULL,
	`quality_class` text,
	`avg_diameter_cm` text NOT NULL,
	`volume_m3` integer NOT NULL,
	`value_amount` integer NOT NULL,
	`tree_damage_amount` integer,
	`lost_functions_amount` integer,
	`legal_damage_amount` integer,
	`latitude` real,
	`longitude` real,
	`accuracy_m` real,
	`location_source` text NOT NULL,
	`notes` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`inventory_id`) REFERENCES `inventories`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "stumps_number" CHECK(number between 1 and 999999),
	CONSTRAINT "stumps_figures" CHECK(volume_m3 >= 0 and value_amount >= 0),
	CONSTRAINT "stumps_legal_damage" CHECK(legal_damage_amount is tree_damage_amount + lost_functions_amount),
	CONSTRAINT "stumps_location_source" CHECK(location_source in ('gps', 'map', 'none')),
	CONSTRAINT "stumps_location" CHECK((location_source = 'none') = (latitude is null or longitude is null)),
	CONSTRAINT "stumps_coordinates" CHECK(abs(latitude) <= 90 and abs(longitude) <= 180),
	CONSTRAINT "stumps_notes" CHECK(length(notes) <= 1000)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `stumps_inventory_number` ON `stumps` (`inventory_id`,`number`);--> statement-breakpoint
CREATE INDEX `stumps_totals` ON `stumps` (`inventory_id`,`species_group`,`volume_m3`,`value_amount`,`tree_damage_amount`,`lost_functions_amount`,`legal_damage_amount`);