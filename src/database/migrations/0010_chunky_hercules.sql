ALTER TABLE `statement` ADD `archived` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `statement` ADD `pdf_key` text;--> statement-breakpoint
ALTER TABLE `statement` ADD `link_expires_at` integer;--> statement-breakpoint
ALTER TABLE `statement` ADD `signer_name` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `statement` ADD `signature_key` text;--> statement-breakpoint
ALTER TABLE `statement` ADD `signed_at` integer;--> statement-breakpoint
ALTER TABLE `statement` ADD `dispute_comment` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `statement` ADD `content_hash` text;--> statement-breakpoint
ALTER TABLE `statement` ADD `cutoff_entry_ids` text;--> statement-breakpoint
ALTER TABLE `statement` ADD `frozen_content` text;--> statement-breakpoint
CREATE INDEX `statement_by_date` ON `statement` (`to_date`);--> statement-breakpoint
CREATE INDEX `statement_by_sign_state` ON `statement` (`sign_state`,`to_date`);