import type { ReactNode } from 'react'

type SwitchProps = { label: string; on: boolean; onChange(on: boolean): void }

export function Switch({ label, on, onChange }: SwitchProps): ReactNode {
  return (
    <label className="switch">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={on}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  )
}

type SectionProps = { title: string; hint?: string; children: ReactNode }

export function Section({ title, hint, children }: SectionProps): ReactNode {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
      {hint && <p className="hint">{hint}</p>}
    </section>
  )
}

export function Lines({ lines, empty }: { lines: string[]; empty: string }): ReactNode {
  if (lines.length === 0) return <p className="hint">{empty}</p>
  return (
    <ul className="card">
      {lines.map((line, index) => (
        <li key={index}>{line}</li>
      ))}
    </ul>
  )
}
