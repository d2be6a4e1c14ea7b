CREATE TABLE `daily_sales` (
	`business_date` text NOT NULL,
	`salesperson_id` text,
	`order_count` integer NOT NULL,
	`net_sales` integer NOT NULL,
	`reversed_sales` integer NOT NULL,
	`cost_of_sales` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `daily_sales_by_business_date` ON `daily_sales` (`business_date`);--> statement-breakpoint
DROP INDEX `sales_line_by_product`;--> statement-breakpoint
DROP INDEX `sales_line_by_order`;--> statement-breakpoint
CREATE INDEX `sales_line_by_order` ON `sales_line` (`order_id`);--> statement-breakpoint
DROP INDEX `move_value_by_business_date`;--> statement-breakpoint
CREATE INDEX `move_value_by_business_date` ON `move_value` (`business_date`,`document_type`,`value`,`product_id`,`quantity`);--> statement-breakpoint
DROP INDEX `ledger_entry_by_party`;--> statement-breakpoint
DROP INDEX `ledger_entry_by_bill`;--> statement-breakpoint
CREATE INDEX `ledger_entry_by_party` ON `ledger_entry` (`party_id`,`business_date`,`id`,`amount`,`kind`,`created_at`,`due_date`,`bill_id`);--> statement-breakpoint
CREATE INDEX `ledger_entry_by_bill` ON `ledger_entry` (`bill_id`,`party_id`,`amount`);--> statement-breakpoint
DROP INDEX `audit_entry_by_time`;--> statement-breakpoint
CREATE INDEX `audit_entry_by_entity` ON `audit_entry` (`entity`,`occurred_at`,`sequence`);--> statement-breakpoint
CREATE INDEX `audit_entry_by_entity_and_user` ON `audit_entry` (`entity`,`user_id`,`occurred_at`,`sequence`);--> statement-breakpoint
CREATE INDEX `audit_entry_rejections_by_time` ON `audit_entry` (`occurred_at`,`sequence`) WHERE status <> 200;--> statement-breakpoint
CREATE INDEX `audit_entry_by_time` ON `audit_entry` (`occurred_at`,`sequence`,`user_id`);--> statement-breakpoint
DROP INDEX `goods_receipt_by_business_date`;--> statement-breakpoint
CREATE INDEX `goods_receipt_by_business_date` ON `goods_receipt` (`business_date`,`id`,`state`,`document_number`,`supplier_id`);--> statement-breakpoint
DROP INDEX `purchase_order_by_business_date`;--> statement-breakpoint
CREATE INDEX `purchase_order_by_business_date` ON `purchase_order` (`business_date`,`id`,`state`,`document_number`,`supplier_id`);--> statement-breakpoint
DROP INDEX `statement_by_date`;--> statement-breakpoint
CREATE INDEX `statement_by_date` ON `statement` (`to_date`,`archived`,`party_id`);--> statement-breakpoint
DROP INDEX `batch_by_product`;--> statement-breakpoint
CREATE INDEX `batch_by_product` ON `batch` (`product_id`,`colour`,`batch_number`,`id`);--> statement-breakpoint
ALTER TABLE `product_sales` ADD `customer_id` text;--> statement-breakpoint
CREATE INDEX `product_sales_by_customer` ON `product_sales` (`customer_id`,`batch_id`,`business_date`);--> statement-breakpoint
CREATE INDEX `document_sales_by_customer` ON `document_sales` (`customer_id`,`business_date`,`net_sales`);