# The server on PostgreSQL, behind Caddy for HTTPS. Settings go in .env: see docs/server.md.
name: household-meter-reading

services:
  db:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: meters
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, because the socket already answers while a new database is being set up.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=meters]
      interval: 5s
      retries: 12

  server:
    build: .
    restart: unless-stopped
    depends_on:
      db:
        condition: service_healthy
    environment:
      DATABASE_URL: postgres://meters@db/meters
      # Apart from the address, where some characters would need escaping.
      PGPASSWORD: ${POSTGRES_PASSWORD}
      PUBLIC_URL: https://${DOMAIN:?Set DOMAIN in .env}
      TRUSTED_PROXIES: 1
      # Left empty, the server takes one account and no more.
      REGISTRATION: ${REGISTRATION:-}
      SMTP_URL: ${SMTP_URL:-}
      MAIL_FROM: ${MAIL_FROM:-}
      SUPPORT_EMAIL: ${SUPPORT_EMAIL:-}
      ACCOUNT_STORAGE_MB: ${ACCOUNT_STORAGE_MB:-}
      LOG_LEVEL: ${LOG_LEVEL:-}
    volumes:
      - data:/data

  caddy:
    image: caddy:2
    restart: unless-stopped
    depends_on:
      - server
    environment:
      DOMAIN: ${DOMAIN}
      UPSTREAM: server:3000
    ports:
      - '80:80'
      - '443:443'
    volumes:
      - ./deploy/Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

volumes:
  database:
  data:
  certificates:
