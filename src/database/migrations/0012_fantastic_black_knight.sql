PRAGMA foreign_keys=OFF;--> statement-breakpoint
CREATE TABLE `__new_move_value` (
	`move_id` text NOT NULL,
	`batch_id` text NOT NULL,
	`product_id` text NOT NULL,
	`document_type` text NOT NULL,
	`document_id` text NOT NULL,
	`line_id` text,
	`business_date` text NOT NULL,
	`quantity` integer NOT NULL,
	`value` integer NOT NULL,
	PRIMARY KEY(`batch_id`, `move_id`)
);
--> statement-breakpoint
INSERT INTO `__new_move_value`("move_id", "batch_id", "product_id", "document_type", "document_id", "line_id", "business_date", "quantity", "value") SELECT "move_id", "batch_id", "product_id", "document_type", "document_id", "line_id", "business_date", "quantity", "value" FROM `move_value`;--> statement-breakpoint
DROP TABLE `move_value`;--> statement-breakpoint
ALTER TABLE `__new_move_value` RENAME TO `move_value`;--> statement-breakpoint
PRAGMA foreign_keys=ON;--> statement-breakpoint
CREATE INDEX `move_value_by_business_date` ON `move_value` (`business_date`,`document_type`,`value`,`product_id`,`quantity`);--> statement-breakpoint
DROP INDEX `audit_entry_by_entity_and_user`;--> statement-breakpoint
DROP INDEX `audit_entry_by_entity`;--> statement-breakpoint
CREATE INDEX `audit_entry_by_entity` ON `audit_entry` (`entity`,`occurred_at`,`sequence`,`user_id`);