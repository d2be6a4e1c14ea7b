DROP INDEX `audit_entry_by_sequence`;--> statement-breakpoint
CREATE INDEX `audit_entry_by_time` ON `audit_entry` (`occurred_at`,`sequence`,`user_id`,`entity`,`status`);--> statement-breakpoint
CREATE INDEX `audit_entry_rejections` ON `audit_entry` (`user_id`,`sequence`) WHERE error is not null;--> statement-breakpoint
ALTER TABLE `outbox` ADD `acknowledged_at` integer;--> statement-breakpoint
CREATE INDEX `outbox_by_acknowledgement` ON `outbox` (`acknowledged_at`);