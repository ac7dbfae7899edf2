# Build from the repository's root, where the lock file is:
#   docker build -f server/Dockerfile --target relay .    (or log-proxy, or log-helper)

FROM node:24-slim AS build
WORKDIR /app
COPY package.json package-lock.json ./
COPY server/package.json server/
RUN npm ci --workspace server --ignore-scripts
COPY server server
RUN npm run build --workspace server

FROM node:24-slim AS service
ENV NODE_ENV=production
WORKDIR /app
COPY --from=build /app ./
USER node
HEALTHCHECK CMD node -e "fetch('http://127.0.0.1:$PORT/health').then((reply) => process.exit(reply.ok ? 0 : 1))"

# Stays on loopback until HOST says otherwise.
FROM service AS log-helper
ENV PORT=8082
CMD ["node", "server/dist/log-helper/main.js"]

FROM service AS log-proxy
ENV HOST=0.0.0.0 PORT=8081
EXPOSE 8081
CMD ["node", "server/dist/log-proxy/main.js"]

# Last, because Render and Railway build the last stage.
FROM service AS relay
ENV HOST=0.0.0.0 PORT=8080
EXPOSE 8080
CMD ["node", "server/dist/relay/main.js"]
