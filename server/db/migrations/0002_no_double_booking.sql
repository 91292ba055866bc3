-- A range excludes its end, so back-to-back jobs do not overlap.
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_no_double_booking"
  EXCLUDE USING gist ("accepted_by" WITH =, tstzrange("starts_at", "ends_at") WITH &&)
  WHERE ("status" IN ('filled', 'completed'));
