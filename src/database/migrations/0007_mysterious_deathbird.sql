DROP INDEX `stocktake_line_by_stocktake`;--> statement-breakpoint
ALTER TABLE `stocktake_line` ADD `postdated_quantity` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `stocktake_line` ADD `counted_by` text NOT NULL;--> statement-breakpoint
ALTER TABLE `stocktake_line` ADD `business_date` text NOT NULL;--> statement-breakpoint
ALTER TABLE `stocktake_line` ADD `is_superseded` integer DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX `stocktake_line_by_batch` ON `stocktake_line` (`batch_id`,`counted_at`);--> statement-breakpoint
CREATE INDEX `stocktake_line_by_stocktake` ON `stocktake_line` (`stocktake_id`,`batch_id`);--> statement-breakpoint
CREATE INDEX `adjustment_by_stocktake` ON `adjustment` (`stocktake_id`);