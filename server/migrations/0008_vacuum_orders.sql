-- An open order changes several times, and the board reads each old version until it is vacuumed.
-- By default that waits for a fifth of the table to change, which takes longer the more history there is.
ALTER TABLE orders SET (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 5000, vacuum_index_cleanup = on);
