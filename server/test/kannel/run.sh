#!/bin/sh
# Kannel's fake SMSC listens on every interface, so the tests run in a network namespace that has
# only loopback. Needs Linux, and the Debian packages kannel and iproute2.
set -eu
cd "$(dirname "$0")/../.."
export PATH="$PATH:/usr/sbin"
exec unshare --map-root-user --net sh -c \
  'ip link set lo up && npm test -- --config test/kannel/jest.config.js'
