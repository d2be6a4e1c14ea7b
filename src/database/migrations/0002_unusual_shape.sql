CREATE TABLE `daily_cash` (
	`business_date` text NOT NULL,
	`payment_method` text NOT NULL,
	`opening_cash` integer NOT NULL,
	`inflow` integer NOT NULL,
	`outflow` integer NOT NULL,
	PRIMARY KEY(`business_date`, `payment_method`)
);
--> statement-breakpoint
CREATE TABLE `payment_review` (
	`id` text PRIMARY KEY NOT NULL,
	`version` text,
	`first_entry_id` text NOT NULL,
	`second_entry_id` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `payment_review_by_entries` ON `payment_review` (`first_entry_id`,`second_entry_id`);--> statement-breakpoint
CREATE TABLE `similar_payment` (
	`first_entry_id` text NOT NULL,
	`second_entry_id` text NOT NULL,
	`earlier_date` text NOT NULL,
	`later_date` text NOT NULL,
	PRIMARY KEY(`first_entry_id`, `second_entry_id`)
);
--> statement-breakpoint
DROP INDEX `reminder_by_customer`;--> statement-breakpoint
ALTER TABLE `reminder` ADD `language` text DEFAULT 'en' NOT NULL;--> statement-breakpoint
CREATE INDEX `reminder_by_state` ON `reminder` (`state`,`amount`);--> statement-breakpoint
CREATE INDEX `reminder_by_customer` ON `reminder` (`customer_id`,`due_date`);--> statement-breakpoint
ALTER TABLE `ledger_entry` ADD `device_code` text;--> statement-breakpoint
CREATE INDEX `ledger_entry_by_reversed_entry` ON `ledger_entry` (`reverses_id`) WHERE reverses_id is not null;--> statement-breakpoint
CREATE INDEX `open_bill_by_party_type` ON `open_bill` (`party_type`,`party_id`,`due_date`,`open_amount`);