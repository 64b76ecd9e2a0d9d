name: teledial

x-service-defaults: &service-defaults
  restart: unless-stopped
  # Unlike the default driver, this one rotates its files.
  logging:
    driver: local

services:
  database:
    <<: *service-defaults
    image: postgres:17
    environment:
      POSTGRES_USER: teledial
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: ['CMD', 'pg_isready', '--host', '127.0.0.1', '--username', 'teledial']
      interval: 5s
      retries: 12

  backend:
    <<: *service-defaults
    build:
      context: .
      dockerfile: backend/Dockerfile
    env_file: .env
    environment:
      DATABASE_URL: postgres://teledial:${POSTGRES_PASSWORD}@database/teledial
      MEDIA_DIRECTORY: /var/lib/teledial
      TRUST_PROXY_HOPS: 1
      HOST: 0.0.0.0
      PORT: 4928
    volumes:
      - media:/var/lib/teledial
    depends_on:
      database:
        condition: service_healthy

  proxy:
    <<: *service-defaults
    image: caddy:2
    environment:
      PUBLIC_URL: ${PUBLIC_URL:?Set PUBLIC_URL in .env}
      BACKEND_ADDRESS: backend:4928
    ports:
      - '80:80'
      - '443:443'
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

volumes:
  database:
  media:
  certificates:
