#!/bin/sh
# Runs the built server with its memory settings. Arguments are passed to Node as options.

# glibc gives each thread a malloc arena, and each arena keeps the peak of the photos it has resized.
export MALLOC_ARENA_MAX="${MALLOC_ARENA_MAX:-1}"

# With a lower heap limit, V8 lets less garbage accumulate between collections.
exec node --max-old-space-size=1024 "$@" "$(dirname "$0")/dist/main.js"
