PRAGMA foreign_keys=OFF;--> statement-breakpoint
CREATE TABLE `__new_statement` (
	`id` text PRIMARY KEY NOT NULL,
	`version` text,
	`party_type` text NOT NULL,
	`party_id` text NOT NULL,
	`from_date` text NOT NULL,
	`to_date` text NOT NULL,
	`opening_balance` integer,
	`closing_balance` integer,
	`sign_state` text DEFAULT 'none' NOT NULL,
	`created_by` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
INSERT INTO `__new_statement`("id", "version", "party_type", "party_id", "from_date", "to_date", "opening_balance", "closing_balance", "sign_state", "created_by", "created_at") SELECT "id", "version", "party_type", "party_id", "from_date", "to_date", "opening_balance", "closing_balance", "sign_state", "created_by", "created_at" FROM `statement`;--> statement-breakpoint
DROP TABLE `statement`;--> statement-breakpoint
ALTER TABLE `__new_statement` RENAME TO `statement`;--> statement-breakpoint
PRAGMA foreign_keys=ON;--> statement-breakpoint
CREATE INDEX `statement_by_party` ON `statement` (`party_id`,`to_date`);