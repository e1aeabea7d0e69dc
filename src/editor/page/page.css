@import './view/fonts.css';
@import './view/blocks.css';
@import './view/groups.css';
@import './view/embed.css';

/* Every colour is a custom property that the host sets from the app's theme. */

* {
  box-sizing: border-box;
  -webkit-tap-highlight-color: transparent;
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

html {
  background: var(--surface);
  color: var(--onSurface);
  caret-color: var(--primary);
  font:
    16px/1.5625 Inter,
    system-ui,
    sans-serif;
  -webkit-text-size-adjust: none;
  text-size-adjust: none;
}

::selection {
  background: color-mix(in srgb, var(--primary) 26%, transparent);
}

main {
  /* Centres a 720-point column, while the whole width stays tappable. */
  --gutter: max(20px, 50vw - 340px);
  height: 100%;
  overflow: hidden auto;
  overscroll-behavior: contain;
}

footer {
  height: 45%;
  cursor: text;
}

button {
  display: grid;
  place-items: center;
  min-width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  border-radius: 10px;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
  outline-color: var(--primary);
}

svg {
  flex: none;
  fill: currentColor;
}

.title {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  padding: 18px var(--gutter) 0;
  /* Headings grow by the same amount as the text, not in proportion. */
  font-size: calc(1rem + 10px);
  font-weight: 800;
  line-height: 1.23;
  letter-spacing: -0.023em;
}

.title::after {
  content: attr(data-text) ' ';
  visibility: hidden;
}

.title::after,
.title textarea {
  grid-area: 1 / 1;
  margin: 0;
  padding: 0;
  border: 0;
  outline: 0;
  overflow: hidden;
  resize: none;
  background: none;
  color: inherit;
  font: inherit;
  letter-spacing: inherit;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

.title textarea::placeholder {
  color: var(--outline);
}

.ProseMirror {
  position: relative;
  padding: 0 var(--gutter);
  outline: 0;
  white-space: pre-wrap;
  overflow-wrap: break-word;
  font-variant-ligatures: none;
}

.ProseMirror-hideselection {
  caret-color: transparent;
}

.ProseMirror-hideselection *::selection {
  background: transparent;
}

.ProseMirror-gapcursor {
  display: none;
  position: absolute;
  width: 20px;
  margin-top: 4px;
  border-top: 2px solid var(--primary);
  pointer-events: none;
}

.ProseMirror-focused .ProseMirror-gapcursor {
  display: block;
}

.ProseMirror.empty p::before {
  content: var(--placeholder);
  position: absolute;
  color: var(--onSurfaceVariant);
  pointer-events: none;
}

.highlighted {
  border-radius: 4px;
  background: var(--highlight);
  box-shadow: 0 0 0 4px var(--highlight);
  animation: highlight-fade 300ms 2100ms forwards;
}

@keyframes highlight-fade {
  to {
    background: transparent;
    box-shadow: 0 0 0 4px transparent;
  }
}

.commented:not(.embed) {
  padding-right: 2.5rem;
}

/* Follows its block with no height, so the button sits beside the block's last line. */
.comment-marker {
  position: relative;
  -webkit-user-select: none;
  user-select: none;
}

.comment-marker button {
  position: absolute;
  right: -8px;
  bottom: calc(0.78rem - 22px);
}

.embed + .comment-marker button {
  bottom: -22px;
}

.comment-marker span {
  display: flex;
  align-items: center;
  gap: 3px;
  padding: 2px 7px;
  border-radius: 999px;
  background: var(--warningContainer);
  color: var(--warning);
  font-size: 0.75rem;
  font-weight: 700;
}

.comment-marker button:active {
  opacity: 0.6;
}

.comment-marker svg {
  width: 1em;
}

@media (prefers-reduced-motion: reduce) {
  .highlighted {
    animation: none;
  }
}
