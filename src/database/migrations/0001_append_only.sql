CREATE TRIGGER `stock_move_is_append_only` BEFORE UPDATE ON `stock_move` BEGIN SELECT raise(ABORT, 'stock_move is append-only'); END;--> statement-breakpoint
CREATE TRIGGER `ledger_entry_is_append_only` BEFORE UPDATE ON `ledger_entry` BEGIN SELECT raise(ABORT, 'ledger_entry is append-only'); END;
