FROM node:24-slim AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp

FROM node:24-slim
WORKDIR /opt/lawn
# The package is unpacked beside the lock file, so that the image holds the versions that were tested.
COPY --from=build /source/package-lock.json ./
RUN --mount=from=build,source=/tmp,target=/packed \
  tar -xzf /packed/on-demand-lawn-care-*.tgz --strip-components 1 \
  && npm ci --omit=dev --ignore-scripts --workspaces=false \
  && npm cache clean --force \
  && ln -s /opt/lawn/bin/lawn.js /usr/local/bin/lawn

# Only the demo writes to DATA_DIR.
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/home/node/data
USER node
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/api/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["lawn"]
CMD ["serve"]
