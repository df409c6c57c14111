export type Size = { width: number; height: number }
export type Insets = { top: number; right: number; bottom: number; left: number }

export const MODELS = {
  phone: { name: 'Phone', size: { width: 390, height: 844 } },
  tablet: { name: 'Tablet', size: { width: 1080, height: 810 } },
}

export type DeviceId = keyof typeof MODELS

export const DEVICE_IDS = Object.keys(MODELS) as DeviceId[]

export function safeArea(id: DeviceId, { width, height }: Size): Insets {
  if (id === 'tablet') return { top: 24, right: 0, bottom: 20, left: 0 }
  return width > height
    ? { top: 0, right: 47, bottom: 21, left: 47 }
    : { top: 47, right: 0, bottom: 34, left: 0 }
}
