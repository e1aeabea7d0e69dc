p,
h1,
h2,
h3,
.item {
  margin: 0.55rem 0 0;
  /* Each block takes its direction from its own text. */
  unicode-bidi: plaintext;
}

/*
 * Any other block ends a numbered list; see createItemStyle. Counters add layout time, so only a
 * block that follows an item, or a widget such as the item's comment marker, resets them.
 */
:is(.item, .ProseMirror-widget, .block-group) + :is(p, h1, h2, h3, .embed),
.block-group > :is(p, h1, h2, h3, .embed):first-child {
  counter-reset: depth0 depth1 depth2 depth3 depth4 depth5 depth6 depth7 depth8;
}

h1,
h2,
h3 {
  margin-top: 1.15rem;
  font-weight: 700;
  line-height: 1.32;
  letter-spacing: -0.012em;
}

h1 {
  font-size: calc(1rem + 6px);
}

h2 {
  font-size: calc(1rem + 3px);
}

h3 {
  font-size: 1rem;
  line-height: 1.5625;
}

a {
  color: var(--document);
  text-decoration: underline;
  text-underline-offset: 0.15em;
  cursor: pointer;
}

code {
  padding: 0.12em 0.3em;
  border-radius: 5px;
  background: var(--surfaceVariant);
  font:
    0.875em ui-monospace,
    Menlo,
    monospace;
}

.item {
  --indent: min(1.5rem, 5.5vw);
  position: relative;
  margin-left: calc(var(--depth) * var(--indent));
  padding-left: 1.875rem;
}

.bulleted,
.numbered {
  margin-top: 0.35rem;
}

.bulleted::before,
.numbered::before {
  content: var(--marker);
  position: absolute;
  right: calc(100% - 1.375rem);
  min-width: 1.375rem;
  color: var(--onSurfaceVariant);
  font-variant-numeric: tabular-nums;
  text-align: center;
  white-space: nowrap;
}

.checkbox {
  position: absolute;
  top: -0.275rem;
  left: calc(1.875rem - 48px);
  width: 44px;
  height: 2.11rem;
  cursor: pointer;
  -webkit-user-select: none;
  user-select: none;
}

.checkbox::before,
.checkbox::after {
  content: '';
  position: absolute;
  box-sizing: border-box;
}

.checkbox::before {
  top: 0.43rem;
  right: calc(0.625rem - 4px);
  width: 1.25rem;
  height: 1.25rem;
  border: 2px solid var(--outline);
  border-radius: 0.375rem;
}

.checkbox:active::before {
  opacity: 0.6;
}

.checkbox[aria-checked='true']::before {
  border-color: var(--primary);
  background: var(--primary);
}

.checkbox[aria-checked='true']::after {
  top: 0.64rem;
  right: calc(1.06rem - 4px);
  width: 0.38rem;
  height: 0.7rem;
  border: solid var(--onPrimary);
  border-width: 0 2px 2px 0;
  transform: rotate(45deg);
}

.checkbox[aria-checked='true'] + div {
  color: var(--onSurfaceVariant);
  text-decoration: line-through;
}
