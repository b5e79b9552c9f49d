# This file has never been built: no Docker engine was at hand. The tarball that it installs is tested.
FROM node:22-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp

FROM node:22-bookworm-slim
RUN --mount=from=build,source=/tmp,target=/packed \
    npm install --global /packed/care-binder-*.tgz \
    && npm cache clean --force \
    && install -d -o node -g node -m 700 /data
USER node
ENV HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
VOLUME /data
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:3000/health').then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["care-binder"]
CMD ["serve"]
