#!/bin/sh
# Fails a Release build whose settings file has no HTTPS API address.
[ "$CONFIGURATION" = Release ] || exit 0
cd "$SRCROOT/.." || exit 1
settings_file="${ENVFILE:-.env}"
if ! grep -Eqs "^API_URL=[\"']?https://" "$settings_file"; then
  echo "error: API_URL in $settings_file must be an HTTPS URL" >&2
  exit 1
fi
