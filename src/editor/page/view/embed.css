.embed {
  position: relative;
  min-height: 46px;
  margin-top: 0.65rem;
  overflow: hidden;
  border: 1px solid var(--outlineVariant);
  border-radius: 12px;
  font-size: min(0.8125rem, 13px * 1.5);
  white-space: nowrap;
  -webkit-user-select: none;
  user-select: none;
}

.embed + :is(p, .item) {
  margin-top: 0.9rem;
}

.ProseMirror-focused .embed.ProseMirror-selectednode {
  outline: 2px solid var(--primary);
}

.embed-header {
  display: flex;
  align-items: center;
  padding-left: 12px;
  color: var(--onSurfaceVariant);
}

.embed-header svg {
  width: 18px;
}

.embed-header > svg {
  margin-right: 8px;
  color: var(--primary);
}

.embed-header span {
  flex: 1;
  overflow: hidden;
  color: var(--onSurface);
  font-weight: 600;
  text-overflow: ellipsis;
}

/* The whole preview opens the spreadsheet. */
.embed-open::after {
  content: '';
  position: absolute;
  inset: 0;
}

.embed-open:active::after {
  background: var(--onSurface);
  opacity: 0.08;
}

.embed-menu {
  z-index: 1;
}

.embed-menu:active {
  background: var(--surfaceVariant);
}

.embed table {
  width: 100%;
  border-spacing: 0;
  table-layout: fixed;
  font-variant-numeric: tabular-nums;
}

.embed td {
  height: 2.77em;
  padding: 0 8px;
  overflow: hidden;
  border-top: 1px solid var(--outlineVariant);
  background-image: var(--comment-corner, none), var(--note-corner, none);
  text-overflow: ellipsis;
}

.embed td + td {
  border-left: 1px solid var(--outlineVariant);
}

.embed .has-comment {
  --comment-corner: linear-gradient(225deg, var(--commentMarker) 7px, transparent 7px);
}

.embed .has-note {
  --note-corner: linear-gradient(135deg, var(--document) 6px, transparent 6px);
}

.embed-footer {
  padding: 7px 12px;
  border-top: 1px solid var(--outlineVariant);
  color: var(--onSurfaceVariant);
  font-size: 0.923em;
  white-space: normal;
}
