#!/usr/bin/env bash
# Packs the project, installs the tarball into an empty folder, and uses its command as an operator would.
set -euo pipefail
cd "$(dirname "$0")/.."

source_folder=$PWD
folder=$(mktemp -d)
server=
trap '[ -z "$server" ] || kill "$server"; rm -rf "$folder"' EXIT
trap 'echo "The package check failed at line $LINENO" >&2' ERR

# An argument names another source to install, such as git+file:///path/to/clone.
package=${1:-}
if [ -z "$package" ]; then
  npm pack --silent --pack-destination "$folder" >&2
  package=$(echo "$folder"/*.tgz)
fi
mkdir "$folder/home" "$folder/empty"
(cd "$folder/home" && npm install --prefix . --no-audit --no-fund --loglevel error "$package")
cd "$folder/empty"

command=$folder/home/node_modules/.bin/household-meter-reading
unset DATA_DIR DATABASE_URL WEB_DIR SMTP_URL
export HOST=127.0.0.1 PORT=0

serve() {
  : >"$folder/log"
  "$command" >>"$folder/log" &
  server=$!
  for _ in $(seq 300); do
    url=$(sed -n 's/.* is running at //p' "$folder/log")
    [ -z "$url" ] || return 0
    sleep 0.1
  done
  return 1
}

stop() {
  kill "$server"
  wait "$server"
  server=
}

call() { curl --silent --show-error --fail --compressed --noproxy '*' "${@:2}" "$url$1"; }
post() { call "$1" --header 'Content-Type: application/json' --data "$2" "${@:3}"; }

"$command" --help | grep 'restore <folder>' >/dev/null
serve
script=$(call /link/reset --header 'Accept: text/html' | grep -o '/_expo/static/js/[^"]*' | tail -1)
call "$script" --output /dev/null --dump-header - | grep -i '^content-encoding: gzip' >/dev/null

token=$(post /auth/register '{"email":"home@example.com","password":"kitchen drawer"}' | cut -d '"' -f 4)
bearer=(--header "Authorization: Bearer $token")
id=3f0c1a52-7d1e-4b55-9c0a-0d6f1f1b2a11
row='"id":"'$id'","updatedAt":"2025-01-01T00:00:00.000Z"'
post /sync/push '{"changes":[{"table":"note",'"$row"',"fields":{"title":"Boiler"}},{"table":"attachment",'"$row"',"fields":{}}]}' \
  "${bearer[@]}" >/dev/null
call /attachments "${bearer[@]}" --form id=$id --form ownerType=note --form ownerId=$id \
  --form "file=@$source_folder/app/assets/icon.png" >/dev/null

"$command" backup saved
call /account "${bearer[@]}" --request DELETE
stop
"$command" restore saved
serve
call /sync/pull "${bearer[@]}" | grep Boiler >/dev/null
call "/attachments/$id?size=thumb" "${bearer[@]}" --output /dev/null
stop
echo 'The installed command serves the app and the API, backs up and restores.'
