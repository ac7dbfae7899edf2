name: pullfinch-logs

services:
  log-helper:
    build:
      context: ../../..
      dockerfile: server/Dockerfile
      target: log-helper
    restart: unless-stopped
    read_only: true
    user: ${FORGE_USER:?}
    environment:
      # For the proxy's container. No port is published.
      HOST: 0.0.0.0
      DATABASE_URL: ${FORGE_DATABASE_URL:?}
      LOG_DIRECTORY: /forge/actions_log
      LOG_HELPER_SECRET: ${LOG_HELPER_SECRET:?}
    volumes:
      # The whole folder, because SQLite needs the -wal and -shm files beside the database.
      - ${FORGE_DATA:?}:/forge:ro

  log-proxy:
    build:
      context: ../../..
      dockerfile: server/Dockerfile
      target: log-proxy
    restart: unless-stopped
    read_only: true
    environment:
      LOG_HELPER_URL: http://log-helper:8082
      LOG_HELPER_SECRET: ${LOG_HELPER_SECRET:?}
      LOG_PROXY_KEYS: ${LOG_PROXY_KEYS:?}
    ports:
      # For the TLS proxy on this machine.
      - 127.0.0.1:8081:8081
    depends_on:
      - log-helper
