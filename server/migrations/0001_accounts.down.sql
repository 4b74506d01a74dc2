DROP TABLE device_sessions, users;
