/*
 * A group that was never shown has an estimated height. Only with scroll anchoring does the text
 * stay still when the real height replaces it. groupLayoutPlugin.ts sets the classes.
 */
@supports (overflow-anchor: auto) {
  .block-group {
    content-visibility: auto;
    contain-intrinsic-block-size: auto 100rem;
    /* The containment of `auto`, so that `visible` does not move the text. */
    contain: layout style paint;
    /* Checkboxes, comment markers and the highlight extend past their blocks. */
    overflow-clip-margin: 44px;
  }

  /* The arrow keys move the caret past a group that is not laid out. */
  .block-group.near-selection {
    content-visibility: visible;
  }

  /*
   * Chromium lays out every selected block that has a box, even in a hidden group. The group keeps
   * its height. A read-only page is left alone, since there the browser itself copies the text.
   */
  .long-selection[contenteditable='true']
    > .block-group:not(.near-viewport, .near-selection, :has(> .highlighted)) {
    content-visibility: hidden;
  }

  .long-selection[contenteditable='true']
    > .block-group:not(.near-viewport, .near-selection, :has(> .highlighted))
    > * {
    display: none;
  }
}
