/* The devices' frames load these sheets too, so every rule is scoped to the page. */
body:has(.preview) {
  overflow: visible;
}
html:has(.preview),
.preview * {
  scrollbar-width: thin;
}

.preview {
  --canvas: #0b0d10;
  --panel: #121417;
  --raised: #1c1f24;
  --hairline: #2a2f36;
  --text: #e6edf3;
  --secondary: #9aa4af;
  --accent: #4f5fe0;
  --accent-text: #9aa8ff;
  --mono: 12px/1.45 ui-monospace, Menlo, Consolas, monospace;
  display: grid;
  flex: 1 0 auto;
  grid-template: auto 1fr / 1fr 320px;
  height: max-content;
  min-height: 100%;
  color: var(--text);
  font:
    13px/18px system-ui,
    sans-serif;
}
.preview.fit {
  flex-shrink: 1;
  grid-template: auto minmax(0, 1fr) / minmax(0, 1fr) 320px;
  height: 100%;
}
.preview :where(h1, h2, p, ul, pre) {
  margin: 0;
  padding: 0;
}
.preview :focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 1px;
}
.preview header {
  display: flex;
  grid-column: 1 / -1;
  gap: 12px;
  align-items: center;
  padding: 10px 16px;
  border-bottom: 1px solid var(--hairline);
  background: var(--panel);
}
.preview header > .hint {
  flex: 1;
}
.preview h1 {
  display: flex;
  gap: 10px;
  align-items: center;
  font-size: 17px;
  font-weight: 800;
  white-space: nowrap;
}
.preview .badge {
  padding: 2px 9px;
  border-radius: 99px;
  background: #ffd1661f;
  color: #ffd166;
  font-size: 12px;
  font-weight: 600;
}
.preview .hint {
  color: var(--secondary);
  font-size: 12px;
  font-weight: 400;
}
.preview [role='alert'] {
  color: #ffd166;
}
.preview main {
  display: flex;
  gap: 28px;
  align-items: center;
  justify-content: center;
  padding: 8px;
  background: #181b21;
}
/* Whole pixels, so that a screen at actual size is sharp. */
.preview:not(.fit) main {
  align-items: start;
  justify-content: start;
}
.preview .buttons {
  display: flex;
  gap: 6px;
  align-items: center;
}
.preview button {
  padding: 6px 10px;
  border: 1px solid var(--hairline);
  border-radius: 8px;
  background: #22262d;
  color: inherit;
  font: inherit;
  font-weight: 500;
  white-space: nowrap;
  cursor: pointer;
}
.preview button:hover:enabled {
  filter: brightness(1.2);
}
.preview button:disabled {
  opacity: 0.45;
  cursor: default;
}
.preview button.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: white;
}
.preview button.danger {
  color: #ff6b66;
}
