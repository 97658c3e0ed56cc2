-- Every call writes here. Losing the counts in a crash costs nothing, so they need not wait for the disk.
ALTER TABLE "rate_windows" SET UNLOGGED;
