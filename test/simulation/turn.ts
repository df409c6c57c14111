import type { Vault } from '@mortise/core/app/vault'
import type { Device } from './device'
import type { View } from './model/view'
import type { Run } from './run'

/** A user's moment with an unlocked device. `view` is what the model says that it shows. */
export type Turn = Run & { device: Device; vault: Vault; view: View; action: string }

export type Action = {
  name: string
  weight: number
  /** The model can predict it even on a device that lacks some commits' parents. */
  despiteGaps?: true
  /** Does nothing when the vault has nothing for it. */
  play(turn: Turn): Promise<void>
}

export type OpenScreen = { opened: Turn; save(turn: Turn): Promise<void> }

/** Saves at once, or leaves the screen open, through syncs, locks and kills, as a draft would. */
export async function nowOrLater(turn: Turn, save: OpenScreen['save']): Promise<void> {
  if (turn.random.chance(0.25)) turn.device.screens.push({ opened: turn, save })
  else await save(turn)
}
