name: pullfinch-relay

services:
  relay:
    build:
      context: ../../..
      dockerfile: server/Dockerfile
      target: relay
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: postgres://relay:${POSTGRES_PASSWORD:?}@database/relay
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: relay
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username relay
      interval: 5s
      retries: 12

  # Gets a certificate for RELAY_DOMAIN. Leave it out if you already run a TLS proxy.
  tls:
    image: caddy:2
    restart: unless-stopped
    command: caddy reverse-proxy --from ${RELAY_DOMAIN:?} --to relay:8080
    ports:
      - '80:80'
      - '443:443'
    volumes:
      - certificates:/data

volumes:
  database:
  certificates:
