-- Reports read daily sums. Whatever changes a summed row notes it here, in the same transaction, so no writer can forget to.
CREATE FUNCTION note_changed_job() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO report_changes (at)
  SELECT DISTINCT at FROM unnest(ARRAY[OLD.completed_at, NEW.completed_at]) AS at WHERE at IS NOT NULL;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER job_added AFTER INSERT ON orders
FOR EACH ROW WHEN (NEW.completed_at IS NOT NULL) EXECUTE FUNCTION note_changed_job();
--> statement-breakpoint
CREATE TRIGGER job_changed AFTER UPDATE ON orders
FOR EACH ROW WHEN (
  coalesce(OLD.completed_at, NEW.completed_at) IS NOT NULL
  AND (OLD.completed_at, OLD.mower_id, OLD.mower_pay_cents, OLD.service_by_date, OLD.reschedule_count, OLD.rating_stars)
  IS DISTINCT FROM (NEW.completed_at, NEW.mower_id, NEW.mower_pay_cents, NEW.service_by_date, NEW.reschedule_count, NEW.rating_stars)
) EXECUTE FUNCTION note_changed_job();
--> statement-breakpoint
CREATE FUNCTION note_changed_charge() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO report_changes (at)
  SELECT DISTINCT at FROM unnest(ARRAY[OLD.captured_at, NEW.captured_at]) AS at WHERE at IS NOT NULL;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER charge_added AFTER INSERT ON payments
FOR EACH ROW WHEN (NEW.captured_at IS NOT NULL) EXECUTE FUNCTION note_changed_charge();
--> statement-breakpoint
CREATE TRIGGER charge_changed AFTER UPDATE OF captured_at, status, amount_cents ON payments
FOR EACH ROW WHEN (coalesce(OLD.captured_at, NEW.captured_at) IS NOT NULL) EXECUTE FUNCTION note_changed_charge();
--> statement-breakpoint
CREATE FUNCTION note_changed_refund() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- A payment's refunds share out its tax between them, so one changes them all.
  INSERT INTO report_changes (at)
  SELECT succeeded_at FROM refunds WHERE order_id = NEW.order_id AND succeeded_at IS NOT NULL
  UNION SELECT OLD.succeeded_at WHERE OLD.succeeded_at IS NOT NULL;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER refund_changed AFTER INSERT OR UPDATE OF succeeded_at, status, amount_cents ON refunds
FOR EACH ROW EXECUTE FUNCTION note_changed_refund();
