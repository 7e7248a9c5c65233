-- A check constraint sees one row, and this rule spans all of a payment's refunds.
CREATE FUNCTION refuse_refund_above_capture() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  captured_cents integer;
BEGIN
  -- The lock makes simultaneous refunds take turns, so that each sees the one before.
  SELECT CASE WHEN status IN ('captured', 'refunded') THEN amount_cents ELSE 0 END INTO captured_cents
  FROM payments WHERE id = NEW.payment_id FOR NO KEY UPDATE;
  IF (SELECT sum(amount_cents) FROM refunds WHERE payment_id = NEW.payment_id AND status <> 'failed') > captured_cents THEN
    RAISE check_violation USING MESSAGE = 'Refunds would exceed what was captured', CONSTRAINT = 'refunds_within_capture';
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER refunds_within_capture AFTER INSERT OR UPDATE OF amount_cents, status, payment_id ON refunds
FOR EACH ROW EXECUTE FUNCTION refuse_refund_above_capture();
