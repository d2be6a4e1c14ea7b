DROP INDEX `sales_line_by_order`;--> statement-breakpoint
DROP INDEX `sales_line_by_product`;--> statement-breakpoint
CREATE INDEX `sales_line_by_order` ON `sales_line` (`order_id`,`product_id`);--> statement-breakpoint
CREATE INDEX `sales_line_by_product` ON `sales_line` (`product_id`,`order_id`);--> statement-breakpoint
DROP INDEX `sales_order_by_business_date`;--> statement-breakpoint
CREATE INDEX `sales_order_by_business_date` ON `sales_order` (`business_date`,`id`,`state`,`document_number`,`customer_id`);