-- From here on the card stand-in creates its own tables. A demo keeps those that it has, with its ledger.
DO $$ BEGIN
  IF NOT EXISTS (SELECT FROM installation WHERE kind = 'demo') THEN
    DROP TABLE stand_in_cards, stand_in_customers, stand_in_settings, stand_in_transactions;
  END IF;
END $$;
