# This file has never been run: no Docker engine was at hand.
# Copy .env.example to .env, and set POSTGRES_PASSWORD, TOKEN_SECRET and SIGNUP in it.
services:
  database:
    image: postgres:15-bookworm
    restart: unless-stopped
    environment:
      POSTGRES_USER: care_binder
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: ['CMD', 'pg_isready', '-h', '127.0.0.1', '-U', 'care_binder']
      interval: 5s
      retries: 12

  server:
    build: .
    restart: unless-stopped
    init: true
    depends_on:
      database:
        condition: service_healthy
    env_file: .env
    environment:
      HOST: 0.0.0.0
      PORT: 3000
      DATA_DIR: /data
      DATABASE_URL: postgresql://care_binder:${POSTGRES_PASSWORD}@database/care_binder
      TOKEN_SECRET: ${TOKEN_SECRET:?Set TOKEN_SECRET in .env}
      SIGNUP: ${SIGNUP:?Set SIGNUP in .env}
    volumes:
      - files:/data
    ports:
      # Only this machine's https proxy should reach it.
      - 127.0.0.1:3000:3000

volumes:
  database:
  files:
