// Installs the loader for the bundles below.
import 'expo'

// One export serves the page and each device's frame in it, and each loads only its own part.
void (new URLSearchParams(location.search).has('device')
  ? import('./device/main')
  : import('./page/main'))
