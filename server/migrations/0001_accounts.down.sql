DROP TABLE rate_limits, glasses_codes, sign_in_codes, device_sessions, users;
