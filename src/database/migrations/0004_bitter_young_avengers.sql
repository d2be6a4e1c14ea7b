CREATE TABLE `batch_cost` (
	`batch_id` text PRIMARY KEY NOT NULL,
	`product_id` text NOT NULL,
	`basis` text NOT NULL,
	`unit_cost` integer NOT NULL,
	`value` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `batch_cost_by_product` ON `batch_cost` (`product_id`,`value`);--> statement-breakpoint
CREATE TABLE `move_value` (
	`move_id` text PRIMARY KEY NOT NULL,
	`batch_id` text NOT NULL,
	`product_id` text NOT NULL,
	`document_type` text NOT NULL,
	`document_id` text NOT NULL,
	`line_id` text,
	`business_date` text NOT NULL,
	`quantity` integer NOT NULL,
	`value` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `move_value_by_batch` ON `move_value` (`batch_id`);--> statement-breakpoint
CREATE INDEX `move_value_by_business_date` ON `move_value` (`business_date`,`document_type`,`value`);--> statement-breakpoint
CREATE TABLE `output_cost` (
	`order_id` text NOT NULL,
	`batch_id` text NOT NULL,
	`quantity` integer NOT NULL,
	`value` integer NOT NULL,
	`is_provisional` integer NOT NULL,
	PRIMARY KEY(`order_id`, `batch_id`)
);
--> statement-breakpoint
CREATE INDEX `output_cost_by_batch` ON `output_cost` (`batch_id`);--> statement-breakpoint
CREATE TABLE `processing_cost` (
	`order_id` text PRIMARY KEY NOT NULL,
	`input_value` integer NOT NULL,
	`fee` integer NOT NULL,
	`extras` integer NOT NULL,
	`value_at_processor` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `stock_loss` (
	`source_id` text PRIMARY KEY NOT NULL,
	`business_date` text NOT NULL,
	`lost_value` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `processing_progress` (
	`order_id` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	`received_quantity` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `processing_progress_by_state` ON `processing_progress` (`state`);--> statement-breakpoint
ALTER TABLE `processing_order` ADD `draft_lines` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `processing_order` ADD `started_date` text;