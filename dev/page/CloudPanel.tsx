import prettyBytes from 'pretty-bytes'
import type { ReactNode } from 'react'
import type { CloudControls } from '../simulator/cloud'
import { Section, Switch } from './controls'

const MOST_ROWS = 100
const MOST_CHARACTERS = 3000

function RawRecord({ name, size, text }: { name: string; size: number; text: string }): ReactNode {
  return (
    <details>
      <summary>
        {name} <span className="hint">{prettyBytes(size)}</span>
      </summary>
      <pre>{text.length > MOST_CHARACTERS ? `${text.slice(0, MOST_CHARACTERS)}…` : text}</pre>
    </details>
  )
}

function countOf({ length }: readonly unknown[]): string {
  return length > MOST_ROWS ? `latest ${MOST_ROWS} of ${length}` : String(length)
}

export function CloudPanel({ cloud }: { cloud: CloudControls }): ReactNode {
  const { header, commits, records } = cloud.raw()
  return (
    <>
      <div className="card">
        <Switch label="Cloud is full" on={cloud.isFull()} onChange={cloud.setFull} />
      </div>
      <Section
        title="Faults"
        hint="Only a device that hasn’t fetched a record yet sees its damage: take one offline, edit on the other, then corrupt."
      >
        <button disabled={commits.length === 0} onClick={cloud.corruptLatestCommit}>
          Corrupt the latest record
        </button>
        <button disabled={!header} onClick={cloud.addNewerCommit}>
          Add a commit of a newer format
        </button>
      </Section>
      <Section title="Vault header">
        {header ? (
          <pre className="card">{JSON.stringify(header, null, 1)}</pre>
        ) : (
          <p className="hint">The cloud holds no vault.</p>
        )}
      </Section>
      <Section title={`Commits (${countOf(commits)})`}>
        <div className="card">
          {commits
            .slice(-MOST_ROWS)
            .reverse()
            .map(({ id, data }) => (
              <RawRecord key={id} name={id.slice(0, 18)} size={data.length} text={data} />
            ))}
        </div>
      </Section>
      <Section title={`File chunks (${countOf(records)})`}>
        <div className="card">
          {records
            .slice(-MOST_ROWS)
            .reverse()
            .map(({ entityId, index, bytes }) => (
              <RawRecord
                key={`${entityId}:${index}`}
                name={`${entityId.slice(0, 13)} #${index}`}
                size={bytes.length}
                text={btoa(String.fromCharCode(...bytes.subarray(0, MOST_CHARACTERS)))}
              />
            ))}
        </div>
      </Section>
    </>
  )
}
