-- Every verification writes a counter. Without the write-ahead log that write waits for no disk,
-- and a PostgreSQL crash only resets the counters.
ALTER TABLE "rate_limits" SET UNLOGGED;
