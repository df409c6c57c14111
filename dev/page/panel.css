.preview aside {
  display: grid;
  grid-template: auto minmax(0, 1fr) auto / minmax(0, 1fr);
  border-left: 1px solid var(--hairline);
  background: var(--panel);
  contain: size;
}
.preview aside section {
  display: flex;
  flex-direction: column;
  gap: 6px;
}
.preview aside > section {
  padding: 10px 14px;
  border-top: 1px solid var(--hairline);
}
.preview aside h2 {
  color: var(--secondary);
  font-size: 11px;
  font-weight: 600;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
.preview aside .buttons > * {
  flex: auto;
  padding-inline: 7px;
}
.preview [role='tablist'] {
  display: flex;
  margin: 12px 14px;
  padding: 2px;
  border-radius: 10px;
  background: var(--canvas);
}
.preview [role='tab'] {
  flex: 1;
  border: 0;
}
.preview [role='tab'][aria-selected='false'] {
  background: none;
  color: var(--secondary);
}
.preview [role='tabpanel'] {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 0 14px 14px;
  overflow-y: auto;
}
.preview .card {
  border-radius: 10px;
  background: var(--raised);
  list-style: none;
  overflow-wrap: anywhere;
}
.preview .card > *,
.preview pre.card {
  padding: 7px 12px;
}
.preview .card > * + * {
  border-top: 1px solid var(--hairline);
}
.preview .switch {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
  white-space: nowrap;
  cursor: pointer;
}
.preview .switch input {
  width: 32px;
  height: 18px;
  margin: 0;
  border-radius: 9px;
  background: radial-gradient(circle, white 6.5px, transparent 7.5px) 0 0 / 18px 18px no-repeat
    #454b55;
  appearance: none;
  cursor: inherit;
  transition: background 0.15s;
}
.preview .switch input:checked {
  background-color: var(--accent);
  background-position: 100% 0;
}
.preview textarea,
.preview form input {
  min-width: 0;
  padding: 6px 8px;
  border: 1px solid var(--hairline);
  border-radius: 8px;
  background: var(--canvas);
  color: inherit;
  font: var(--mono);
}
.preview textarea {
  resize: vertical;
}
.preview ::placeholder {
  color: var(--secondary);
}
.preview summary {
  font: var(--mono);
  cursor: pointer;
}
.preview summary .hint {
  float: right;
}
.preview pre {
  color: var(--secondary);
  font: var(--mono);
  white-space: pre-wrap;
  word-break: break-all;
}
