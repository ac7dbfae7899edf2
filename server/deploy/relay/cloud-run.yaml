apiVersion: serving.knative.dev/v1
kind: Service
metadata:
  name: pullfinch-relay
spec:
  template:
    metadata:
      annotations:
        # Pushes are sent between requests, so one instance stays up and keeps its CPU.
        autoscaling.knative.dev/minScale: '1'
        autoscaling.knative.dev/maxScale: '2'
        run.googleapis.com/cpu-throttling: 'false'
        run.googleapis.com/cloudsql-instances: PROJECT:REGION:INSTANCE
    spec:
      containers:
        - image: IMAGE
          ports:
            - containerPort: 8080
          startupProbe:
            httpGet:
              path: /health
          env:
            - name: DATABASE_URL
              valueFrom: { secretKeyRef: { name: relay-database-url, key: latest } }
            - name: WEBHOOK_SECRET
              valueFrom: { secretKeyRef: { name: relay-webhook-secret, key: latest } }
            - name: RELAY_KEYS
              valueFrom: { secretKeyRef: { name: relay-keys, key: latest } }
            # For Android.
            - name: FCM_SERVICE_ACCOUNT
              valueFrom: { secretKeyRef: { name: relay-fcm-service-account, key: latest } }
            # For iOS.
            - name: APNS_KEY
              valueFrom: { secretKeyRef: { name: relay-apns-key, key: latest } }
            - { name: APNS_KEY_ID, value: KEY_ID }
            - { name: APNS_TEAM_ID, value: TEAM_ID }
            - { name: APNS_BUNDLE_ID, value: BUNDLE_ID }
