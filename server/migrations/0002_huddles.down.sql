DROP TABLE turns, huddles;
