DROP TABLE credit_ledger, credit_packs, huddle_search_terms, turns, rounds, huddles;
