/*
 * React Navigation hides a covered screen with `display: none`. FlashList then measures every row as 0 high
 * and mounts them all. `content-visibility` keeps the layout, and spares the browser from updating it.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
  opacity: 0;

  @supports not (content-visibility: hidden) {
    visibility: hidden;
  }
}

/*
 * An inactive tab gets only `z-index: -1`, which leaves it in the keyboard focus order. Its list measures rows
 * while it is hidden, which is slow under `content-visibility`.
 */
#root [style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}
