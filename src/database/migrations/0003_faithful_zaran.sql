CREATE TABLE `on_order_line` (
	`purchase_order_id` text NOT NULL,
	`line_id` text NOT NULL,
	`product_id` text NOT NULL,
	`colour` text NOT NULL,
	`quantity` integer NOT NULL,
	PRIMARY KEY(`purchase_order_id`, `line_id`)
);
--> statement-breakpoint
CREATE TABLE `price_correction` (
	`id` text PRIMARY KEY NOT NULL,
	`receipt_line_id` text NOT NULL,
	`correction_number` integer NOT NULL,
	`unit_price` integer NOT NULL,
	`amount` integer NOT NULL,
	`business_date` text NOT NULL,
	`created_by` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `price_correction_by_receipt_line` ON `price_correction` (`receipt_line_id`,`correction_number`);--> statement-breakpoint
DROP INDEX `purchase_order_by_supplier`;--> statement-breakpoint
CREATE INDEX `purchase_order_by_supplier` ON `purchase_order` (`supplier_id`,`business_date`,`id`);--> statement-breakpoint
CREATE INDEX `goods_receipt_by_business_date` ON `goods_receipt` (`business_date`,`id`);