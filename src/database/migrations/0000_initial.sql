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
CREATE INDEX `document_sales_by_customer` ON `document_sales` (`customer_id`,`business_date`,`net_sales`);--> statement-breakpoint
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
	`customer_id` text,
	`product_id` text NOT NULL,
	`batch_id` text NOT NULL,
	`quantity` integer NOT NULL,
	`net_sales` integer NOT NULL,
	`cost_of_sales` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `product_sales_by_document` ON `product_sales` (`document_id`);--> statement-breakpoint
CREATE INDEX `product_sales_by_customer` ON `product_sales` (`customer_id`,`batch_id`,`business_date`);--> statement-breakpoint
CREATE INDEX `product_sales_by_product` ON `product_sales` (`product_id`,`business_date`,`net_sales`,`cost_of_sales`);--> statement-breakpoint
CREATE TABLE `batch_stock` (
	`batch_id` text PRIMARY KEY NOT NULL,
	`product_id` text NOT NULL,
	`quantity` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `batch_stock_by_product` ON `batch_stock` (`product_id`,`quantity`);--> statement-breakpoint
CREATE TABLE `open_bill` (
	`bill_id` text PRIMARY KEY NOT NULL,
	`party_id` text NOT NULL,
	`party_type` text NOT NULL,
	`entry_id` text NOT NULL,
	`business_date` text NOT NULL,
	`due_date` text NOT NULL,
	`open_amount` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `open_bill_by_party` ON `open_bill` (`party_id`,`business_date`);--> statement-breakpoint
CREATE INDEX `open_bill_by_party_type` ON `open_bill` (`party_type`,`party_id`,`due_date`,`open_amount`);--> statement-breakpoint
CREATE TABLE `party_balance` (
	`party_id` text PRIMARY KEY NOT NULL,
	`party_type` text NOT NULL,
	`balance` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `roll_stock` (
	`roll_id` text PRIMARY KEY NOT NULL,
	`batch_id` text NOT NULL,
	`quantity` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `roll_stock_by_batch` ON `roll_stock` (`batch_id`);--> statement-breakpoint
CREATE TABLE `search_text` (
	`entity` text NOT NULL,
	`record_id` text NOT NULL,
	`text` text NOT NULL,
	PRIMARY KEY(`entity`, `record_id`)
);
--> statement-breakpoint
CREATE TABLE `stale_key` (
	`cache_name` text NOT NULL,
	`key` text NOT NULL,
	PRIMARY KEY(`cache_name`, `key`)
);
--> statement-breakpoint
CREATE TABLE `product` (
	`id` text PRIMARY KEY NOT NULL,
	`version` text,
	`code` text NOT NULL,
	`name` text NOT NULL,
	`unit` text NOT NULL,
	`category` text DEFAULT '' NOT NULL,
	`composition` text DEFAULT '' NOT NULL,
	`width_cm` real,
	`gsm` real,
	`yarn_count` text DEFAULT '' NOT NULL,
	`density` text DEFAULT '' NOT NULL,
	`barcode` text DEFAULT '' NOT NULL,
	`list_price` integer,
	`cost` integer,
	`colours` text DEFAULT '[]' NOT NULL,
	`reorder_point` integer,
	`photo_key` text,
	`archived` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `product_by_code` ON `product` (code collate nocase);--> statement-breakpoint
CREATE INDEX `product_by_name` ON `product` (`name`);--> statement-breakpoint
CREATE INDEX `product_by_barcode` ON `product` (`barcode`);--> statement-breakpoint
CREATE TABLE `batch_cost` (
	`batch_id` text PRIMARY KEY NOT NULL,
	`product_id` text NOT NULL,
	`basis` text NOT NULL,
	`unit_cost` integer NOT NULL,
	`value` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `batch_cost_by_product` ON `batch_cost` (`product_id`,`value`);--> statement-breakpoint
CREATE TABLE `move_value` (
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
CREATE INDEX `move_value_by_business_date` ON `move_value` (`business_date`,`document_type`,`value`,`product_id`,`quantity`);--> statement-breakpoint
CREATE TABLE `output_cost` (
	`order_id` text NOT NULL,
	`batch_id` text NOT NULL,
	`quantity` integer NOT NULL,
	`value` integer NOT NULL,
	`is_provisional` integer NOT NULL,
	PRIMARY KEY(`order_id`, `batch_id`)
);
--> statement-breakpoint
CREATE INDEX `output_cost_by_batch` ON `output_cost` (`batch_id`);--> statement-breakpoint
CREATE TABLE `processing_cost` (
	`order_id` text PRIMARY KEY NOT NULL,
	`input_value` integer NOT NULL,
	`fee` integer NOT NULL,
	`extras` integer NOT NULL,
	`value_at_processor` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `stock_loss` (
	`source_id` text PRIMARY KEY NOT NULL,
	`business_date` text NOT NULL,
	`lost_value` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `daily_cash` (
	`business_date` text NOT NULL,
	`payment_method` text NOT NULL,
	`opening_cash` integer NOT NULL,
	`inflow` integer NOT NULL,
	`outflow` integer NOT NULL,
	PRIMARY KEY(`business_date`, `payment_method`)
);
--> statement-breakpoint
CREATE TABLE `ledger_entry` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`party_type` text,
	`party_id` text,
	`amount` integer NOT NULL,
	`cash_amount` integer DEFAULT 0 NOT NULL,
	`payment_method` text,
	`category` text DEFAULT '' NOT NULL,
	`document_type` text,
	`document_id` text,
	`bill_id` text,
	`due_date` text,
	`reverses_id` text,
	`device_code` text,
	`note` text DEFAULT '' NOT NULL,
	`business_date` text NOT NULL,
	`created_by` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `ledger_entry_by_party` ON `ledger_entry` (`party_id`,`business_date`,`id`,`amount`,`kind`,`created_at`,`due_date`,`bill_id`);--> statement-breakpoint
CREATE INDEX `ledger_entry_by_bill` ON `ledger_entry` (`bill_id`,`party_id`,`amount`);--> statement-breakpoint
CREATE INDEX `ledger_entry_by_document` ON `ledger_entry` (`document_id`);--> statement-breakpoint
CREATE INDEX `ledger_entry_by_business_date` ON `ledger_entry` (`business_date`);--> statement-breakpoint
CREATE INDEX `ledger_entry_by_reversed_entry` ON `ledger_entry` (`reverses_id`) WHERE reverses_id is not null;--> statement-breakpoint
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
CREATE TABLE `audit_entry` (
	`id` text PRIMARY KEY NOT NULL,
	`sequence` integer NOT NULL,
	`user_id` text,
	`device_code` text,
	`action` text NOT NULL,
	`entity` text,
	`entity_id` text,
	`occurred_at` integer NOT NULL,
	`status` integer NOT NULL,
	`error` text,
	`differences` text,
	`rejected_changes` text
);
--> statement-breakpoint
CREATE INDEX `audit_entry_by_time` ON `audit_entry` (`occurred_at`,`sequence`,`user_id`);--> statement-breakpoint
CREATE INDEX `audit_entry_by_entity` ON `audit_entry` (`entity`,`occurred_at`,`sequence`,`user_id`);--> statement-breakpoint
CREATE INDEX `audit_entry_rejections_by_time` ON `audit_entry` (`occurred_at`,`sequence`) WHERE status <> 200;--> statement-breakpoint
CREATE INDEX `audit_entry_rejections` ON `audit_entry` (`user_id`,`sequence`) WHERE error is not null;--> statement-breakpoint
CREATE TABLE `local_state` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`action` text NOT NULL,
	`timestamp` integer NOT NULL,
	`state` text DEFAULT 'pending' NOT NULL,
	`changes` text NOT NULL,
	`creation_indexes` text NOT NULL,
	`error` text,
	`acknowledged_at` integer
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_id_unique` ON `outbox` (`id`);--> statement-breakpoint
CREATE INDEX `outbox_by_state` ON `outbox` (`state`);--> statement-breakpoint
CREATE INDEX `outbox_by_acknowledgement` ON `outbox` (`acknowledged_at`);--> statement-breakpoint
CREATE TABLE `customer` (
	`id` text PRIMARY KEY NOT NULL,
	`version` text,
	`name` text NOT NULL,
	`phone` text DEFAULT '' NOT NULL,
	`email` text DEFAULT '' NOT NULL,
	`address` text DEFAULT '' NOT NULL,
	`note` text DEFAULT '' NOT NULL,
	`credit_limit` integer,
	`credit_rating` text DEFAULT 'B' NOT NULL,
	`due_days` integer DEFAULT 30 NOT NULL,
	`due_basis` text DEFAULT 'orderDate' NOT NULL,
	`remind` integer DEFAULT true NOT NULL,
	`remind_by_email` integer DEFAULT false NOT NULL,
	`archived` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `customer_by_name` ON `customer` (`name`);--> statement-breakpoint
CREATE TABLE `supplier` (
	`id` text PRIMARY KEY NOT NULL,
	`version` text,
	`name` text NOT NULL,
	`is_processor` integer DEFAULT false NOT NULL,
	`phone` text DEFAULT '' NOT NULL,
	`address` text DEFAULT '' NOT NULL,
	`note` text DEFAULT '' NOT NULL,
	`due_days` integer DEFAULT 30 NOT NULL,
	`due_basis` text DEFAULT 'orderDate' NOT NULL,
	`lead_time_days` integer DEFAULT 7 NOT NULL,
	`archived` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `supplier_by_name` ON `supplier` (`name`);--> statement-breakpoint
CREATE TABLE `incoming_goods` (
	`id` text PRIMARY KEY NOT NULL,
	`version` text,
	`document_number` text NOT NULL,
	`processing_order_id` text NOT NULL,
	`batch_id` text NOT NULL,
	`quantity` integer NOT NULL,
	`rolls` text DEFAULT '[]' NOT NULL,
	`fee` integer NOT NULL,
	`note` text DEFAULT '' NOT NULL,
	`business_date` text NOT NULL,
	`created_by` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `incoming_goods_by_processing_order` ON `incoming_goods` (`processing_order_id`);--> statement-breakpoint
CREATE INDEX `incoming_goods_by_batch` ON `incoming_goods` (`batch_id`);--> statement-breakpoint
CREATE TABLE `processing_order` (
	`id` text PRIMARY KEY NOT NULL,
	`version` text,
	`document_number` text NOT NULL,
	`processor_id` text NOT NULL,
	`process` text NOT NULL,
	`draft_lines` text DEFAULT '[]' NOT NULL,
	`inputs` text NOT NULL,
	`output_product_id` text NOT NULL,
	`output_colour` text DEFAULT '' NOT NULL,
	`expected_quantity` integer NOT NULL,
	`expected_date` text,
	`fee_basis` text NOT NULL,
	`fee_rate` integer DEFAULT 0 NOT NULL,
	`lump_sum_fee` integer DEFAULT 0 NOT NULL,
	`state` text NOT NULL,
	`started_date` text,
	`closed_date` text,
	`note` text DEFAULT '' NOT NULL,
	`business_date` text NOT NULL,
	`created_by` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `processing_order_by_business_date` ON `processing_order` (`business_date`,`id`);--> statement-breakpoint
CREATE TABLE `processing_progress` (
	`order_id` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	`received_quantity` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `processing_progress_by_state` ON `processing_progress` (`state`);--> statement-breakpoint
CREATE TABLE `goods_receipt` (
	`id` text PRIMARY KEY NOT NULL,
	`version` text,
	`document_number` text NOT NULL,
	`purchase_order_id` text NOT NULL,
	`supplier_id` text NOT NULL,
	`total` integer NOT NULL,
	`state` text DEFAULT 'confirmed' NOT NULL,
	`void_reason` text DEFAULT '' NOT NULL,
	`void_date` text,
	`note` text DEFAULT '' NOT NULL,
	`business_date` text NOT NULL,
	`created_by` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `goods_receipt_by_purchase_order` ON `goods_receipt` (`purchase_order_id`);--> statement-breakpoint
CREATE INDEX `goods_receipt_by_business_date` ON `goods_receipt` (`business_date`,`id`,`state`,`document_number`,`supplier_id`);--> statement-breakpoint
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
CREATE TABLE `purchase_order` (
	`id` text PRIMARY KEY NOT NULL,
	`version` text,
	`document_number` text NOT NULL,
	`supplier_id` text NOT NULL,
	`lines` text NOT NULL,
	`total` integer NOT NULL,
	`state` text NOT NULL,
	`expected_date` text,
	`note` text DEFAULT '' NOT NULL,
	`business_date` text NOT NULL,
	`created_by` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `purchase_order_by_business_date` ON `purchase_order` (`business_date`,`id`,`state`,`document_number`,`supplier_id`);--> statement-breakpoint
CREATE INDEX `purchase_order_by_supplier` ON `purchase_order` (`supplier_id`,`business_date`,`id`);--> statement-breakpoint
CREATE TABLE `receipt_line` (
	`id` text PRIMARY KEY NOT NULL,
	`receipt_id` text NOT NULL,
	`purchase_line_id` text NOT NULL,
	`line_number` integer NOT NULL,
	`product_id` text NOT NULL,
	`batch_id` text NOT NULL,
	`unit` text NOT NULL,
	`quantity` integer NOT NULL,
	`stock_quantity` integer NOT NULL,
	`rolls` text DEFAULT '[]' NOT NULL,
	`unit_price` integer NOT NULL,
	`amount` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `receipt_line_by_receipt` ON `receipt_line` (`receipt_id`);--> statement-breakpoint
CREATE INDEX `receipt_line_by_product` ON `receipt_line` (`product_id`);--> statement-breakpoint
CREATE TABLE `reminder` (
	`id` text PRIMARY KEY NOT NULL,
	`version` text,
	`customer_id` text NOT NULL,
	`due_date` text NOT NULL,
	`amount` integer NOT NULL,
	`language` text DEFAULT 'en' NOT NULL,
	`state` text DEFAULT 'scheduled' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `reminder_by_customer` ON `reminder` (`customer_id`,`due_date`);--> statement-breakpoint
CREATE INDEX `reminder_by_state` ON `reminder` (`state`,`amount`);--> statement-breakpoint
CREATE TABLE `goods_return` (
	`id` text PRIMARY KEY NOT NULL,
	`version` text,
	`document_number` text NOT NULL,
	`kind` text NOT NULL,
	`source_id` text NOT NULL,
	`party_id` text,
	`refund_amount` integer NOT NULL,
	`refund_method` text NOT NULL,
	`note` text DEFAULT '' NOT NULL,
	`business_date` text NOT NULL,
	`created_by` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `goods_return_by_source` ON `goods_return` (`source_id`);--> statement-breakpoint
CREATE INDEX `goods_return_by_business_date` ON `goods_return` (`business_date`,`id`);--> statement-breakpoint
CREATE TABLE `return_line` (
	`id` text PRIMARY KEY NOT NULL,
	`return_id` text NOT NULL,
	`kind` text NOT NULL,
	`source_line_id` text NOT NULL,
	`product_id` text NOT NULL,
	`batch_id` text NOT NULL,
	`unit` text NOT NULL,
	`quantity` integer NOT NULL,
	`stock_quantity` integer NOT NULL,
	`rolls` text DEFAULT '[]' NOT NULL,
	`amount` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `return_line_by_return` ON `return_line` (`return_id`);--> statement-breakpoint
CREATE INDEX `return_line_by_source_line` ON `return_line` (`source_line_id`);--> statement-breakpoint
CREATE TABLE `sales_draft` (
	`id` text PRIMARY KEY NOT NULL,
	`version` text,
	`customer_id` text,
	`content` text NOT NULL,
	`total` integer NOT NULL,
	`business_date` text NOT NULL,
	`needs_approval` integer DEFAULT false NOT NULL,
	`approved_by` text,
	`state` text DEFAULT 'open' NOT NULL,
	`created_by` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sales_draft_by_state` ON `sales_draft` (`state`,`customer_id`);--> statement-breakpoint
CREATE TABLE `sales_line` (
	`id` text PRIMARY KEY NOT NULL,
	`order_id` text NOT NULL,
	`line_number` integer NOT NULL,
	`product_id` text NOT NULL,
	`batch_id` text NOT NULL,
	`unit` text NOT NULL,
	`quantity` integer NOT NULL,
	`stock_quantity` integer NOT NULL,
	`billed_quantity` integer NOT NULL,
	`roll_count` integer DEFAULT 0 NOT NULL,
	`rolls` text DEFAULT '[]' NOT NULL,
	`roll_deduction` integer DEFAULT 0 NOT NULL,
	`billing_basis_points` integer DEFAULT 10000 NOT NULL,
	`billing_adjustment` integer DEFAULT 0 NOT NULL,
	`unit_price` integer NOT NULL,
	`amount` integer NOT NULL,
	`net_amount` integer NOT NULL,
	`is_sample` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sales_line_by_order` ON `sales_line` (`order_id`);--> statement-breakpoint
CREATE TABLE `sales_order` (
	`id` text PRIMARY KEY NOT NULL,
	`version` text,
	`document_number` text NOT NULL,
	`customer_id` text,
	`mode` text NOT NULL,
	`discount` integer NOT NULL,
	`other_charges` integer NOT NULL,
	`total` integer NOT NULL,
	`note` text DEFAULT '' NOT NULL,
	`state` text DEFAULT 'confirmed' NOT NULL,
	`void_reason` text DEFAULT '' NOT NULL,
	`void_date` text,
	`business_date` text NOT NULL,
	`due_date` text NOT NULL,
	`created_by` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sales_order_by_business_date` ON `sales_order` (`business_date`,`id`,`state`,`document_number`,`customer_id`);--> statement-breakpoint
CREATE INDEX `sales_order_by_customer` ON `sales_order` (`customer_id`,`business_date`,`id`);--> statement-breakpoint
CREATE TABLE `member` (
	`id` text PRIMARY KEY NOT NULL,
	`version` text,
	`name` text NOT NULL,
	`login` text,
	`role` text NOT NULL,
	`active` integer DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE `shop` (
	`id` text PRIMARY KEY NOT NULL,
	`version` text,
	`name` text NOT NULL,
	`currency` text NOT NULL,
	`time_zone` text NOT NULL,
	`allow_negative_stock` integer DEFAULT false NOT NULL,
	`length_unit` text DEFAULT 'm' NOT NULL,
	`accent` text DEFAULT 'indigo' NOT NULL,
	`logo_key` text,
	`payment_qr_key` text,
	`phone` text DEFAULT '' NOT NULL,
	`address` text DEFAULT '' NOT NULL,
	`bill_terms` text DEFAULT '' NOT NULL,
	`write_off_cap` integer DEFAULT 0 NOT NULL,
	`shares_prices` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `statement` (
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
	`created_at` integer NOT NULL,
	`archived` integer DEFAULT false NOT NULL,
	`pdf_key` text,
	`link_expires_at` integer,
	`signer_name` text DEFAULT '' NOT NULL,
	`signature_key` text,
	`signed_at` integer,
	`dispute_comment` text DEFAULT '' NOT NULL,
	`content_hash` text,
	`cutoff_entry_ids` text,
	`frozen_content` text
);
--> statement-breakpoint
CREATE INDEX `statement_by_party` ON `statement` (`party_id`,`to_date`);--> statement-breakpoint
CREATE INDEX `statement_by_date` ON `statement` (`to_date`,`archived`,`party_id`);--> statement-breakpoint
CREATE INDEX `statement_by_sign_state` ON `statement` (`sign_state`,`to_date`);--> statement-breakpoint
CREATE TABLE `batch` (
	`id` text PRIMARY KEY NOT NULL,
	`version` text,
	`product_id` text NOT NULL,
	`colour` text DEFAULT '' NOT NULL,
	`batch_number` text DEFAULT '' NOT NULL,
	`source` text NOT NULL,
	`received_date` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `batch_by_product` ON `batch` (`product_id`,`colour`,`batch_number`,`id`);--> statement-breakpoint
CREATE TABLE `cost_entry` (
	`id` text PRIMARY KEY NOT NULL,
	`batch_id` text NOT NULL,
	`quantity` integer NOT NULL,
	`amount` integer NOT NULL,
	`document_type` text NOT NULL,
	`document_id` text NOT NULL,
	`line_id` text,
	`business_date` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `cost_entry_by_batch` ON `cost_entry` (`batch_id`);--> statement-breakpoint
CREATE INDEX `cost_entry_by_document` ON `cost_entry` (`document_id`);--> statement-breakpoint
CREATE TABLE `roll` (
	`id` text PRIMARY KEY NOT NULL,
	`batch_id` text NOT NULL,
	`roll_number` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `roll_by_batch` ON `roll` (`batch_id`);--> statement-breakpoint
CREATE TABLE `stock_move` (
	`id` text PRIMARY KEY NOT NULL,
	`product_id` text NOT NULL,
	`batch_id` text NOT NULL,
	`roll_id` text,
	`quantity` integer NOT NULL,
	`document_type` text NOT NULL,
	`document_id` text NOT NULL,
	`line_id` text,
	`reverses_id` text,
	`business_date` text NOT NULL,
	`occurred_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `stock_move_by_batch` ON `stock_move` (`batch_id`,`occurred_at`,`quantity`);--> statement-breakpoint
CREATE INDEX `stock_move_by_roll` ON `stock_move` (`roll_id`) WHERE roll_id is not null;--> statement-breakpoint
CREATE INDEX `stock_move_by_product` ON `stock_move` (`product_id`,`occurred_at`);--> statement-breakpoint
CREATE INDEX `stock_move_by_document` ON `stock_move` (`document_id`);--> statement-breakpoint
CREATE TABLE `adjustment` (
	`id` text PRIMARY KEY NOT NULL,
	`version` text,
	`document_number` text NOT NULL,
	`type` text NOT NULL,
	`stocktake_id` text,
	`note` text DEFAULT '' NOT NULL,
	`business_date` text NOT NULL,
	`created_by` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `adjustment_by_business_date` ON `adjustment` (`business_date`,`id`);--> statement-breakpoint
CREATE INDEX `adjustment_by_stocktake` ON `adjustment` (`stocktake_id`);--> statement-breakpoint
CREATE TABLE `stocktake_line` (
	`id` text PRIMARY KEY NOT NULL,
	`version` text,
	`stocktake_id` text NOT NULL,
	`batch_id` text NOT NULL,
	`roll_id` text,
	`system_quantity` integer NOT NULL,
	`postdated_quantity` integer DEFAULT 0 NOT NULL,
	`counted_quantity` integer,
	`counted_at` integer NOT NULL,
	`counted_by` text NOT NULL,
	`business_date` text NOT NULL,
	`is_superseded` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `stocktake_line_by_stocktake` ON `stocktake_line` (`stocktake_id`,`batch_id`);--> statement-breakpoint
CREATE INDEX `stocktake_line_by_batch` ON `stocktake_line` (`batch_id`,`counted_at`);--> statement-breakpoint
CREATE TABLE `stocktake` (
	`id` text PRIMARY KEY NOT NULL,
	`version` text,
	`document_number` text NOT NULL,
	`mode` text NOT NULL,
	`category` text,
	`product_ids` text,
	`state` text NOT NULL,
	`business_date` text NOT NULL,
	`created_by` text NOT NULL,
	`created_at` integer NOT NULL
);
