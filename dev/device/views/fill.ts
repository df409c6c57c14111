import type { CSSProperties } from 'react'

/** Takes its parent's size whatever its content, as a native view with `flex: 1` does. */
export const FILL: CSSProperties = { flex: '1 1 0', width: '100%', minHeight: 0, border: 0 }
