CREATE TABLE `customer_segment` (
	`customer_id` text PRIMARY KEY NOT NULL,
	`scored_date` text NOT NULL,
	`segment` text NOT NULL,
	`recency_score` integer NOT NULL,
	`frequency_score` integer NOT NULL,
	`monetary_score` integer NOT NULL,
	`last_order_date` text NOT NULL,
	`order_count` integer NOT NULL,
	`net_sales` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `document_sales` (
	`document_id` text NOT NULL,
	`business_date` text NOT NULL,
	`customer_id` text,
	`salesperson_id` text,
	`order_count` integer NOT NULL,
	`net_sales` integer NOT NULL,
	`cost_of_sales` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `document_sales_by_document` ON `document_sales` (`document_id`);--> statement-breakpoint
CREATE INDEX `document_sales_by_business_date` ON `document_sales` (`business_date`,`order_count`,`net_sales`,`cost_of_sales`,`customer_id`,`salesperson_id`);--> statement-breakpoint
CREATE TABLE `last_purchase` (
	`product_id` text PRIMARY KEY NOT NULL,
	`receipt_line_id` text NOT NULL,
	`supplier_id` text NOT NULL,
	`business_date` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `product_sales` (
	`document_id` text NOT NULL,
	`business_date` text NOT NULL,
	`product_id` text NOT NULL,
	`batch_id` text NOT NULL,
	`quantity` integer NOT NULL,
	`net_sales` integer NOT NULL,
	`cost_of_sales` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `product_sales_by_document` ON `product_sales` (`document_id`);--> statement-breakpoint
CREATE INDEX `product_sales_by_product` ON `product_sales` (`product_id`,`business_date`,`net_sales`,`cost_of_sales`);