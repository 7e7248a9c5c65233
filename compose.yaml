# The server, PostgreSQL, and Caddy for HTTPS. Copy .env.example to .env and fill it in first.
services:
  server:
    build: .
    init: true
    restart: unless-stopped
    stop_grace_period: 30s
    # Each request is logged, and Docker's usual driver never rotates its files.
    logging: { driver: local }
    env_file: .env
    environment:
      DATABASE_URL: postgres://lawn:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}@database/lawn
      # Only Caddy can reach the server, from this network.
      TRUSTED_PROXIES: 172.29.0.0/24
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:17
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: lawn
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, lawn]
      interval: 5s

  # Road times and lines. It runs only with COMPOSE_PROFILES=roads: see docs/roads.md.
  osrm:
    profiles: [roads]
    image: ghcr.io/project-osrm/osrm-backend:v5.27.1
    init: true
    restart: unless-stopped
    # Its log of requests would hold every customer's coordinates.
    environment: { DISABLE_ACCESS_LOGGING: '1' }
    command: [osrm-routed, --algorithm, mld, /data/map.osrm]
    volumes:
      - ./roads:/data

  proxy:
    image: caddy:2
    restart: unless-stopped
    command: [caddy, reverse-proxy, --from, '${PUBLIC_URL:?Set PUBLIC_URL in .env}', --to, 'server:3000']
    ports: ['80:80', '443:443', '443:443/udp']
    volumes:
      - certificates:/data

networks:
  default:
    ipam:
      config:
        - subnet: 172.29.0.0/24

volumes:
  database:
  certificates:
