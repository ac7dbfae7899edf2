services:
  - type: web
    name: pullfinch-relay
    runtime: docker
    dockerfilePath: ./server/Dockerfile
    dockerContext: .
    # A free service sleeps, and would miss webhooks.
    plan: starter
    healthCheckPath: /health
    envVars:
      - key: DATABASE_URL
        fromDatabase:
          name: pullfinch-relay-database
          property: connectionString
      - { key: WEBHOOK_SECRET, sync: false }
      - { key: RELAY_KEYS, sync: false }
      - { key: APNS_KEY, sync: false }
      - { key: APNS_KEY_ID, sync: false }
      - { key: APNS_TEAM_ID, sync: false }
      - { key: APNS_BUNDLE_ID, sync: false }
      - { key: FCM_SERVICE_ACCOUNT, sync: false }

databases:
  - name: pullfinch-relay-database
    # A free database expires after 30 days.
    plan: basic-256mb
    ipAllowList: []
