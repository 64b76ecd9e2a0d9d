# Build from the repository root: docker build --file backend/Dockerfile .
FROM node:24-slim AS base
WORKDIR /app
COPY package.json package-lock.json ./
COPY packages/domain/package.json packages/domain/
COPY backend/package.json backend/

FROM base AS build
RUN npm ci --workspace backend --ignore-scripts
COPY packages/domain packages/domain
COPY backend backend
RUN npm run build

FROM base
RUN npm ci --workspace backend --omit dev --ignore-scripts && npm cache clean --force
COPY backend/data backend/data
COPY backend/migrations backend/migrations
COPY backend/views backend/views
COPY --from=build /app/backend/dist backend/dist

# sharp recommends this limit, which stops glibc from fragmenting memory across its threads.
ENV MALLOC_ARENA_MAX=2
ENV NODE_ENV=production HOST=0.0.0.0 MEDIA_DIRECTORY=/var/lib/teledial
RUN install --directory --owner node --group node "$MEDIA_DIRECTORY"
USER node
EXPOSE 4928
HEALTHCHECK --start-period=30s \
  CMD ["node", "--eval", "fetch('http://127.0.0.1:4928/api/health').then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "--heap-growing-percent=50", "backend/dist/index.js"]
