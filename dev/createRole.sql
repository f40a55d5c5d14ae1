-- Creates the PostgreSQL login of the default development DATABASE_URL, unless it exists.
SELECT 'CREATE ROLE palier LOGIN CREATEDB PASSWORD ''palier'''
WHERE NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'palier') \gexec
